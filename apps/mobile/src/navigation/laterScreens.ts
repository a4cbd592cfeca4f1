// A browser fetches these as one script, once Home is drawn.
export {
    AddExerciseScreen,
    EditExerciseScreen,
} from '@/screens/diary/ExerciseScreens';
export { AddMealScreen, EditMealScreen } from '@/screens/diary/MealScreens';
export { ArticleScreen } from '@/screens/education/ArticleScreen';
export { EducationScreen } from '@/screens/education/EducationScreen';
export { HealthLogScreen } from '@/screens/health/HealthLogScreen';
export { LowerCards } from '@/screens/home/LowerCards';
export { HotlineScreen } from '@/screens/hotline/HotlineScreen';
export { ImportScreen } from '@/screens/imports/ImportScreen';
export { PaperWeekScreen } from '@/screens/imports/PaperWeekScreen';
export { MeasuringPlanScreen } from '@/screens/measuring/MeasuringPlanScreen';
export { MeasuringScreen } from '@/screens/measuring/MeasuringScreen';
export { MedicationsScreen } from '@/screens/medications/MedicationsScreen';
export { PlanEditorScreen } from '@/screens/medications/PlanEditorScreen';
export { ComingHomeScreen } from '@/screens/medications/stays/ComingHomeScreen';
export { PartnersScreen } from '@/screens/partners/PartnersScreen';
export { RefillableScreen } from '@/screens/prescriptions/RefillableScreen';
export { ScanScreen } from '@/screens/prescriptions/ScanScreen';
export { ReminderCheckScreen } from '@/screens/reminders/ReminderCheckScreen';
export { ChangePasswordScreen } from '@/screens/settings/ChangePasswordScreen';
export { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
export { PrivacyPolicyScreen } from '@/screens/settings/PrivacyPolicyScreen';
export { SettingsScreen } from '@/screens/settings/SettingsScreen';
export { EditProfileScreen } from '@/screens/setup/EditProfileScreen';
export { PatientForm } from '@/screens/setup/PatientForm';
export { AccessHistoryScreen } from '@/screens/sharedByMe/AccessHistoryScreen';
export { InviteScreen } from '@/screens/sharedByMe/InviteScreen';
export { SharePreviewScreen } from '@/screens/sharedByMe/SharePreviewScreen';
export { SharingScreen } from '@/screens/sharedByMe/SharingScreen';
export { FamilyScreen } from '@/screens/sharedWithMe/FamilyScreen';
export { SharedPatientScreen } from '@/screens/sharedWithMe/SharedPatientScreen';
export { ShareSettingsScreen } from '@/screens/sharedWithMe/ShareSettingsScreen';
export { SyncStatusScreen } from '@/screens/sync/SyncStatusScreen';
export { VisitFormScreen } from '@/screens/visits/VisitFormScreen';
export { VisitsScreen } from '@/screens/visits/VisitsScreen';
export { VitalEntryScreen } from '@/screens/vitals/entry/VitalEntryScreen';
export { VisitSummaryScreen } from '@/screens/vitals/report/VisitSummaryScreen';
export { VitalTargetScreen } from '@/screens/vitals/VitalTargetScreen';
export * from './homeScreens';
