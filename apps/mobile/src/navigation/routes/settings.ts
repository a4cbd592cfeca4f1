import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';

export const settingsRoutes = {
    DeleteAccount: { screen: DeleteAccountScreen, linking: 'delete-account' },
};
