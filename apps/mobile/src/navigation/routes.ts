import { ResetPasswordScreen } from '@/screens/account/ResetPasswordScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { WelcomeScreen } from '@/screens/account/WelcomeScreen';
import { ChooseRoleScreen } from '@/screens/setup/ChooseRoleScreen';
import { ViewerForm } from '@/screens/setup/ViewerForm';
import { JoinScreen } from '@/screens/sharedWithMe/JoinScreen';
import { later } from './later';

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
    PatientSetup: { screen: later('PatientForm'), linking: 'setup/patient' },
    ViewerSetup: { screen: ViewerForm, linking: 'setup/relative' },
};

export const memberRoutes = {
    Join: { screen: JoinScreen, linking: 'join' },
    EditProfile: {
        screen: later('EditProfileScreen'),
        linking: 'settings/profile',
    },
    SharedPatient: {
        screen: later('SharedPatientScreen'),
        linking: 'family/:patientId',
    },
    ShareSettings: {
        screen: later('ShareSettingsScreen'),
        linking: 'family/share/:grantId',
    },
    ChangePassword: {
        screen: later('ChangePasswordScreen'),
        linking: 'settings/password',
    },
    DeleteAccount: {
        screen: later('DeleteAccountScreen'),
        linking: 'delete-account',
    },
};

export const patientRoutes = {
    PlanEditor: {
        screen: later('PlanEditorScreen'),
        linking: 'medications/plan',
    },
    ComingHome: { screen: later('ComingHomeScreen'), linking: 'coming-home' },
    Scan: { screen: later('ScanScreen'), linking: 'medications/scan' },
    Refillable: {
        screen: later('RefillableScreen'),
        linking: 'medications/refillable',
    },
    Visits: { screen: later('VisitsScreen'), linking: 'visits' },
    VisitForm: { screen: later('VisitFormScreen'), linking: 'visits/visit' },
    ReminderCheck: {
        screen: later('ReminderCheckScreen'),
        linking: 'reminders',
    },
    VitalEntry: {
        screen: later('VitalEntryScreen'),
        linking: 'vitals/reading',
    },
    VitalTarget: {
        screen: later('VitalTargetScreen'),
        linking: 'vitals/target',
    },
    ImportReadings: { screen: later('ImportScreen'), linking: 'vitals/import' },
    PaperWeek: { screen: later('PaperWeekScreen'), linking: 'vitals/paper' },
    Measuring: { screen: later('MeasuringScreen'), linking: 'measuring' },
    MeasuringPlan: {
        screen: later('MeasuringPlanScreen'),
        linking: 'measuring/plan',
    },
    VisitSummary: {
        screen: later('VisitSummaryScreen'),
        linking: 'visits/summary',
    },
    AddMeal: { screen: later('AddMealScreen'), linking: 'meals/new' },
    EditMeal: { screen: later('EditMealScreen'), linking: 'meals/:date/:id' },
    AddExercise: {
        screen: later('AddExerciseScreen'),
        linking: 'exercise/new',
    },
    EditExercise: {
        screen: later('EditExerciseScreen'),
        linking: 'exercise/:date/:id',
    },
    Article: { screen: later('ArticleScreen'), linking: 'articles/:id' },
    Hotline: { screen: later('HotlineScreen'), linking: 'hotline' },
    Partners: { screen: later('PartnersScreen'), linking: 'partners' },
    Sharing: { screen: later('SharingScreen'), linking: 'sharing' },
    Invite: { screen: later('InviteScreen'), linking: 'sharing/invite' },
    AccessHistory: {
        screen: later('AccessHistoryScreen'),
        linking: 'sharing/history',
    },
    SharePreview: {
        screen: later('SharePreviewScreen'),
        linking: 'sharing/preview/:grantId',
    },
    SyncStatus: { screen: later('SyncStatusScreen'), linking: 'sync' },
};

export const publicRoutes = {
    PrivacyPolicy: { screen: later('PrivacyPolicyScreen'), linking: 'privacy' },
};
