import { SharingScreen } from '@/screens/sharing/SharingScreen';

export const sharingRoutes = {
    Sharing: { screen: SharingScreen, linking: 'sharing' },
};
