import { api } from '@/api/client';
import { storagePrefix } from '@/database/accountStorage';
import { onOtherTabWrite } from '@/device/tabs';
import { createStore } from '@/features/records/deviceStore';
import { syncNow } from '@/features/records/syncing';
import { NO_RECORDS, noteCrossed, useRecordsState } from '@/stores/records';
import { patientIdOf, useSession, type Session } from '@/stores/session';
import { SyncEngine } from '@/sync/syncEngine';
import { createTransport } from '@/sync/transport';
import { HOUR } from '@medication-reminder/core';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

let started = false;

/** Only patients have records, so somebody who enrols here has none yet. */
function hasJustEnrolled({ account }: Session, before?: Session): boolean {
    const enrolledAt = account?.profile?.eligibilityConfirmedAt ?? '';
    return (
        before?.account?.id === account?.id &&
        Math.abs(Date.now() - Date.parse(enrolledAt)) < HOUR
    );
}

function followSession(session: Session, before?: Session): void {
    const patientId = patientIdOf(session);
    if (before && patientIdOf(before) === patientId) {
        if (before.expired && !session.expired) void syncNow();
        return;
    }
    useRecordsState.getState().open?.store.close();
    if (!patientId) return useRecordsState.setState(NO_RECORDS);
    const store = createStore(patientId);
    const engine = new SyncEngine(
        store,
        createTransport(api, patientId),
        (marks) => {
            if (useRecordsState.getState().open?.store === store)
                noteCrossed(
                    marks.map(({ stands }) => stands.id),
                    marks,
                );
        },
    );
    // If these fail, the first screen and the first sync do the same.
    store.readCurrent().catch(() => undefined);
    if (hasJustEnrolled(session, before))
        engine.startEmpty().catch(() => undefined);
    useRecordsState.setState({ ...NO_RECORDS, open: { store, engine } });
    void syncNow();
}

function readOtherTabWrite(key: string): void {
    const store = useRecordsState.getState().open?.store;
    // Every task starts by catching up, so a failure here loses nothing.
    if (store && key.startsWith(storagePrefix(store.accountId)))
        store.exclusively(() => undefined).catch(() => undefined);
}

/** From now on the records follow the session, and keep themselves in sync. */
export function startRecords(): void {
    if (started) return;
    started = true;
    followSession(useSession.getState());
    useSession.subscribe(followSession);
    onOtherTabWrite(readOtherTabWrite);
    AppState.addEventListener('change', (state) => {
        if (state === 'active') void syncNow();
    });
    addNetworkStateListener(({ isConnected }) => {
        if (isConnected) void syncNow();
    });
}
