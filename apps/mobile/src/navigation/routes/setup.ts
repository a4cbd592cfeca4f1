import { ChooseRoleScreen } from '@/screens/setup/ChooseRoleScreen';

export const setupRoutes = {
    ChooseRole: { screen: ChooseRoleScreen, linking: 'setup' },
};
