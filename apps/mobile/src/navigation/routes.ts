import { ResetPasswordScreen } from '@/screens/account/ResetPasswordScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { WelcomeScreen } from '@/screens/account/WelcomeScreen';
import {
    AddExerciseScreen,
    EditExerciseScreen,
} from '@/screens/diary/ExerciseScreens';
import { AddMealScreen, EditMealScreen } from '@/screens/diary/MealScreens';
import { ArticleScreen } from '@/screens/education/ArticleScreen';
import { HotlineScreen } from '@/screens/hotline/HotlineScreen';
import { ImportScreen } from '@/screens/imports/ImportScreen';
import { PaperWeekScreen } from '@/screens/imports/PaperWeekScreen';
import { MeasuringPlanScreen } from '@/screens/measuring/MeasuringPlanScreen';
import { MeasuringScreen } from '@/screens/measuring/MeasuringScreen';
import { PlanEditorScreen } from '@/screens/medications/PlanEditorScreen';
import { ComingHomeScreen } from '@/screens/medications/stays/ComingHomeScreen';
import { PartnersScreen } from '@/screens/partners/PartnersScreen';
import { RefillableScreen } from '@/screens/prescriptions/RefillableScreen';
import { ScanScreen } from '@/screens/prescriptions/ScanScreen';
import { ReminderCheckScreen } from '@/screens/reminders/ReminderCheckScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { PrivacyPolicyScreen } from '@/screens/settings/PrivacyPolicyScreen';
import { ChooseRoleScreen } from '@/screens/setup/ChooseRoleScreen';
import { EditProfileScreen } from '@/screens/setup/EditProfileScreen';
import { PatientForm } from '@/screens/setup/PatientForm';
import { ViewerForm } from '@/screens/setup/ViewerForm';
import { AccessHistoryScreen } from '@/screens/sharedByMe/AccessHistoryScreen';
import { InviteScreen } from '@/screens/sharedByMe/InviteScreen';
import { SharePreviewScreen } from '@/screens/sharedByMe/SharePreviewScreen';
import { SharingScreen } from '@/screens/sharedByMe/SharingScreen';
import { JoinScreen } from '@/screens/sharedWithMe/JoinScreen';
import { SharedPatientScreen } from '@/screens/sharedWithMe/SharedPatientScreen';
import { ShareSettingsScreen } from '@/screens/sharedWithMe/ShareSettingsScreen';
import { SyncStatusScreen } from '@/screens/sync/SyncStatusScreen';
import { VisitFormScreen } from '@/screens/visits/VisitFormScreen';
import { VisitsScreen } from '@/screens/visits/VisitsScreen';
import { VitalEntryScreen } from '@/screens/vitals/entry/VitalEntryScreen';
import { VisitSummaryScreen } from '@/screens/vitals/report/VisitSummaryScreen';
import { VitalTargetScreen } from '@/screens/vitals/VitalTargetScreen';

// Parameters show in a browser's address, so they hold ids and never values.

export const welcomeRoutes = {
    Welcome: { screen: WelcomeScreen, linking: 'welcome' },
    SignUp: { screen: SignInScreen, linking: 'sign-up' },
};

export const signInRoutes = {
    SignIn: { screen: SignInScreen, linking: 'sign-in' },
    ResetPassword: { screen: ResetPasswordScreen, linking: 'reset-password' },
};

export const setupRoutes = {
    ChooseRole: { screen: ChooseRoleScreen, linking: 'setup' },
    PatientSetup: { screen: PatientForm, linking: 'setup/patient' },
    ViewerSetup: { screen: ViewerForm, linking: 'setup/relative' },
};

export const memberRoutes = {
    Join: { screen: JoinScreen, linking: 'join' },
    EditProfile: { screen: EditProfileScreen, linking: 'settings/profile' },
    SharedPatient: {
        screen: SharedPatientScreen,
        linking: 'family/:patientId',
    },
    ShareSettings: {
        screen: ShareSettingsScreen,
        linking: 'family/share/:grantId',
    },
    DeleteAccount: { screen: DeleteAccountScreen, linking: 'delete-account' },
};

export const patientRoutes = {
    PlanEditor: { screen: PlanEditorScreen, linking: 'medications/plan' },
    ComingHome: { screen: ComingHomeScreen, linking: 'coming-home' },
    Scan: { screen: ScanScreen, linking: 'medications/scan' },
    Refillable: { screen: RefillableScreen, linking: 'medications/refillable' },
    Visits: { screen: VisitsScreen, linking: 'visits' },
    VisitForm: { screen: VisitFormScreen, linking: 'visits/visit' },
    ReminderCheck: { screen: ReminderCheckScreen, linking: 'reminders' },
    VitalEntry: { screen: VitalEntryScreen, linking: 'vitals/reading' },
    VitalTarget: { screen: VitalTargetScreen, linking: 'vitals/target' },
    ImportReadings: { screen: ImportScreen, linking: 'vitals/import' },
    PaperWeek: { screen: PaperWeekScreen, linking: 'vitals/paper' },
    Measuring: { screen: MeasuringScreen, linking: 'measuring' },
    MeasuringPlan: { screen: MeasuringPlanScreen, linking: 'measuring/plan' },
    VisitSummary: { screen: VisitSummaryScreen, linking: 'visits/summary' },
    AddMeal: { screen: AddMealScreen, linking: 'meals/new' },
    EditMeal: { screen: EditMealScreen, linking: 'meals/:date/:id' },
    AddExercise: { screen: AddExerciseScreen, linking: 'exercise/new' },
    EditExercise: { screen: EditExerciseScreen, linking: 'exercise/:date/:id' },
    Article: { screen: ArticleScreen, linking: 'articles/:id' },
    Hotline: { screen: HotlineScreen, linking: 'hotline' },
    Partners: { screen: PartnersScreen, linking: 'partners' },
    Sharing: { screen: SharingScreen, linking: 'sharing' },
    Invite: { screen: InviteScreen, linking: 'sharing/invite' },
    AccessHistory: { screen: AccessHistoryScreen, linking: 'sharing/history' },
    SharePreview: {
        screen: SharePreviewScreen,
        linking: 'sharing/preview/:grantId',
    },
    SyncStatus: { screen: SyncStatusScreen, linking: 'sync' },
};

export const publicRoutes = {
    PrivacyPolicy: { screen: PrivacyPolicyScreen, linking: 'privacy' },
};
