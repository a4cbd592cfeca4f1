import { ChooseRoleScreen } from '@/screens/setup/ChooseRoleScreen';
import { EditProfileScreen } from '@/screens/setup/EditProfileScreen';
import { PatientForm } from '@/screens/setup/PatientForm';
import { ViewerForm } from '@/screens/setup/ViewerForm';

export const setupRoutes = {
    ChooseRole: { screen: ChooseRoleScreen, linking: 'setup' },
    PatientSetup: { screen: PatientForm, linking: 'setup/patient' },
    ViewerSetup: { screen: ViewerForm, linking: 'setup/relative' },
};

export const profileRoutes = {
    EditProfile: { screen: EditProfileScreen, linking: 'settings/profile' },
};
