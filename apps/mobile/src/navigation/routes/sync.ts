import { SyncStatusScreen } from '@/screens/sync/SyncStatusScreen';

export const syncRoutes = {
    SyncStatus: { screen: SyncStatusScreen, linking: 'sync' },
};
