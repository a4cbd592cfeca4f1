import { AccessHistoryScreen } from '@/screens/sharing/AccessHistoryScreen';
import { InviteScreen } from '@/screens/sharing/InviteScreen';
import { SharePreviewScreen } from '@/screens/sharing/SharePreviewScreen';
import { SharingScreen } from '@/screens/sharing/SharingScreen';

export const sharingRoutes = {
    Sharing: { screen: SharingScreen, linking: 'sharing' },
    Invite: { screen: InviteScreen, linking: 'sharing/invite' },
    AccessHistory: { screen: AccessHistoryScreen, linking: 'sharing/history' },
    SharePreview: {
        screen: SharePreviewScreen,
        linking: 'sharing/preview/:grantId',
    },
};
