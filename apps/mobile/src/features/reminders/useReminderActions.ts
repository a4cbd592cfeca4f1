import type { ReminderPayload } from '@/device/reminders/service';
import { navigationRef } from '@/lib/navigationRef';
import { engine, useStage } from '@/stores/reminders';
import { isAboutSupply } from '@medication-reminder/core';
import { useEffect } from 'react';

function openScreenFor({ kind }: ReminderPayload): void {
    useStage.setState({ tapped: null });
    if (kind === 'visit') return navigationRef.navigate('Visits');
    if (kind === 'renew' || kind === 'lapsed' || kind === 'test')
        return navigationRef.navigate('ReminderCheck');
    const screen = isAboutSupply(kind) ? 'Medications' : 'Home';
    navigationRef.navigate('Tabs', { screen }, { pop: true });
}

/** Lets waiting actions run, and opens what a tapped notification is about. */
export function useReminderActions(): void {
    useEffect(() => {
        useStage.setState({ shown: true });
        void engine.rebuild();
        return () => useStage.setState({ shown: false });
    }, []);

    const tapped = useStage((stage) => stage.tapped);
    useEffect(() => {
        if (!tapped) return;
        const open = (): void => openScreenFor(tapped);
        return navigationRef.isReady()
            ? open()
            : navigationRef.addListener('ready', open);
    }, [tapped]);
}
