import { afterDrawing } from '@/device/frames';
import { runInBackground } from '@/device/reminders/background';
import { onRecordsChanged, syncNow } from '@/features/records';
import { i18n } from '@/i18n';
import { onOtherTabWriteOf } from '@/lib/otherTabs';
import { DEVICE_STATE_KEY } from '@/reminders/deviceState';
import { engine } from '@/stores/reminders';
import { untilSession, useSession } from '@/stores/session';
import { HOUR, TABLES, type TableName } from '@medication-reminder/core';
import { AppState } from 'react-native';
import { reminderPorts } from './reminderPorts';

const SOURCES: TableName[] = [
    'plan-revisions',
    'dose-events',
    'supplies',
    'stays',
    'measuring-plans',
    'vitals',
    'prescriptions',
    'visits',
];

/** The system may cut this short, so what the device knows is scheduled first. */
async function topUp(): Promise<boolean> {
    await untilSession(({ restored }) => restored);
    await engine.rebuild();
    await syncNow();
    await engine.rebuild();
    return !engine.status.getState().failed;
}

/** From now on the reminders follow the records, the session, the language and other tabs. */
export function startReminders(): void {
    const rebuild = (): void => void engine.rebuild();
    engine.connect(reminderPorts);
    useSession.subscribe(rebuild);
    i18n.on('languageChanged', rebuild);
    onOtherTabWriteOf(DEVICE_STATE_KEY, () =>
        engine.state.follow().then(rebuild),
    );
    onRecordsChanged((tables) => {
        const sources = tables.filter((table) => SOURCES.includes(table));
        // When only marks or readings have changed, they are drawn first.
        if (sources.some((table) => !TABLES[table].monthly)) rebuild();
        else if (sources.length > 0) afterDrawing(rebuild);
    });
    AppState.addEventListener('change', (state) => {
        if (state === 'active') rebuild();
    });
    // For a tablet or a page that is left open for weeks.
    setInterval(rebuild, HOUR);
    runInBackground(topUp);
    rebuild();
}
