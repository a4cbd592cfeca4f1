import { useRecordsState, type SyncStatus } from '@/stores/records';
import { useSession } from '@/stores/session';
import { MINUTE, SECOND } from '@medication-reminder/core';
import { AppState } from 'react-native';

const INTERVAL = MINUTE;
const FIRST_RETRY = 2 * SECOND;

let timer: ReturnType<typeof setTimeout> | undefined;
let failures = 0;

function scheduleNext(): void {
    const retry = FIRST_RETRY * 2 ** (failures - 1);
    clearTimeout(timer);
    timer = setTimeout(
        () => {
            const { waiting } = useRecordsState.getState().status;
            if (AppState.currentState === 'active' || waiting.length > 0)
                void syncNow();
        },
        failures > 0 ? Math.min(retry, INTERVAL) : INTERVAL,
    );
}

/** Never rejects: the status says whether it failed, and what is left. */
export async function syncNow(): Promise<SyncStatus> {
    const { open } = useRecordsState.getState();
    if (!open) return useRecordsState.getState().status;
    const attempt = useSession.getState().expired
        ? open.store.exclusively(() => false)
        : open.engine.sync().then(() => true);
    const synced = await attempt.catch(() => false);
    const state = useRecordsState.getState();
    if (state.open !== open) return state.status;
    failures = synced ? 0 : failures + 1;
    const status = { ...state.status, failing: !synced };
    useRecordsState.setState({ status });
    scheduleNext();
    // Whatever fails here is tried again after the next sync.
    if (synced) open.engine.fillHistory().catch(() => undefined);
    return status;
}

/** One field, so that a save redraws only what shows the queue. */
export function useSyncStatus<Field extends keyof SyncStatus>(
    field: Field,
): SyncStatus[Field] {
    return useRecordsState((state) => state.status[field]);
}

/** The server's time, as best the device knows it. */
export function serverNow(): Date {
    return new Date(useRecordsState.getState().open?.store.now() ?? Date.now());
}
