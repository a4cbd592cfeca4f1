import { DialogHost } from '@/components/ui';
import {
    FILTER,
    IMPORTANCE,
    NotificationCentre,
} from '@/device/reminders/testing/notificationCentre';
import { markDoses } from '@/features/medications';
import { FRESH } from '@/reminders/deviceState';
import { startReminders } from '@/startup/reminders';
import { engine } from '@/stores/reminders';
import { useSession } from '@/stores/session';
import { afterAll, beforeEach, expect, test } from '@jest/globals';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
    act,
    fireEvent,
    render,
    screen,
    waitFor,
} from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import {
    aPlan,
    aVisit,
    inTaipei,
    taipei,
} from '../../../../../packages/core/src/doses/testing/builders';
import { ReminderCheckScreen } from './ReminderCheckScreen';
import { ReminderHost } from './ReminderHost';
import { ReminderNotices, ReminderQuestion } from './ReminderNotices';

jest.mock('@/device/reminders/systemPages', () => {
    const { Platform } = jest.requireActual<any>('react-native');
    Object.defineProperty(Platform, 'Version', { value: 34 });
    return jest.requireActual('@/device/reminders/systemPages');
});
jest.mock('expo-constants', () => ({
    expoConfig: { android: { package: 'an.app' } },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
    BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
    registerTaskAsync: async () => {},
}));
jest.mock('expo-intent-launcher', () => ({
    ...jest.requireActual<object>('expo-intent-launcher'),
    startActivityAsync: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));
jest.mock('@/features/medications/marking', () => ({
    markDoses: jest.fn(async () => true),
}));
jest.mock('@/lib/timeZone', () => ({ deviceTimeZone: () => 'Asia/Taipei' }));
jest.mock('@/startup/reminderRecords', () => ({
    readReminderRecords: async () => mockRecords,
}));

const plan = aPlan({ customName: 'Aspirin' });
const mockRecords = {
    plans: [plan],
    recorded: [],
    visits: [aVisit(taipei('03-12 14:30'), { department: 'Cardiology' })],
    supplies: [
        { id: plan.id, count: 19, unitsPerDose: 1, countedAt: plan.createdAt },
    ],
};
const { system } = Notifications as unknown as { system: NotificationCentre };
const onAndroid = Platform.OS === 'android';
const signIn = () =>
    useSession.setState({
        restored: true,
        account: { id: 'patient', profile: { role: 'patient' } },
    });
const client = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity } },
});
const show = (part) =>
    render(
        <QueryClientProvider client={client}>
            <NavigationContainer>{part}</NavigationContainer>
        </QueryClientProvider>,
    );
const press = (name: RegExp) =>
    act(async () => void fireEvent.press(screen.getByRole('button', { name })));

jest.useFakeTimers({ now: taipei('03-10 07:55'), advanceTimers: true });
startReminders();
const [[, topUp]] = jest.mocked(defineTask).mock.calls;

beforeEach(async () => {
    jest.clearAllMocks();
    Object.assign(system, {
        permission: 'granted',
        exactAlarms: true,
        interruptionFilter: FILTER.all,
    });
    signIn();
    await engine.choose({ ...FRESH, accountId: 'patient' });
});
afterAll(() => void jest.useRealTimers());

test('a background run waits for the stored account, then tops the reminders up', async () => {
    useSession.setState({ restored: false, account: null });
    system.emptyQueue();
    const finished = jest.fn(() => system.alarms.size);
    const run = topUp({}).then((result) => [result, finished()]);
    await jest.advanceTimersByTimeAsync(1000);
    expect(finished).not.toHaveBeenCalled();
    signIn();
    // 28 doses, the visit, and the refill, renew and three lapsed notices.
    expect(await run).toEqual(['success', 34]);
});

test('notifications name no medicine or hospital until that is allowed', async () => {
    const bodies = () =>
        [...system.listed.values()].map(({ content }) => content.body);
    expect(JSON.stringify([...system.listed.values()])).not.toMatch(
        /Aspirin|tablet|Hospital|Cardiology/,
    );
    expect(bodies()).toContain(
        'One of your medicines will run out around Sat, Mar 20.',
    );

    await engine.choose({ ringWhenSilent: true });
    show(<ReminderQuestion />);
    await press(/Show names/);
    await waitFor(() =>
        expect(bodies()).toEqual(
            expect.arrayContaining([
                'Wed, Mar 10 08:00 · 1 medicine\nAspirin · 1 tablet',
                'Fri, Mar 12 14:30 · Sample Hospital Cardiology',
                'Aspirin will run out around Sat, Mar 20.',
            ]),
        ),
    );
});

test("Home's banner leads to the system's page when notifications are refused", async () => {
    system.permission = 'denied';
    await engine.rebuild();
    show(<ReminderNotices />);
    expect(screen.getByText('Reminders are off')).toBeTruthy();
    const allow = async () => void (system.permission = 'granted');
    jest.mocked(
        onAndroid ? startActivityAsync : openSettings,
    ).mockImplementationOnce(allow);
    await press(/Turn on reminders/);
    await waitFor(() =>
        expect(screen.queryByText('Reminders are off')).toBeNull(),
    );
});

test('a phone that has silenced the reminders is told so, until their sound is back', async () => {
    const setSound = async (on: boolean) => {
        system.allowsSound = on;
        const channel = system.channels.get('dose-alarms');
        if (channel) channel.importance = on ? IMPORTANCE.MAX : IMPORTANCE.LOW;
    };
    await setSound(false);
    await engine.rebuild();
    show(<ReminderCheckScreen />);
    expect(screen.getByText('Reminders make no sound')).toBeTruthy();
    expect(screen.queryByText('Reminders are on')).toBeNull();
    jest.mocked(
        onAndroid ? startActivityAsync : openSettings,
    ).mockImplementationOnce(() => setSound(true));
    await press(/Open settings/);
    await screen.findByText('Reminders are on');
});

test('the reminder check opens each system page, and Android then sets its alarms afresh', async () => {
    show(<ReminderCheckScreen />);
    await press(/Notifications/);
    if (!onAndroid) {
        expect(openSettings).toHaveBeenCalledTimes(1);
        return expect(screen.queryByText('Ring on time')).toBeNull();
    }
    await press(/Battery saving/);
    await act(() => engine.rebuild());
    system.alarms.clear();
    await press(/Ring on time/);
    expect(jest.mocked(startActivityAsync).mock.calls).toEqual([
        [
            'android.settings.APP_NOTIFICATION_SETTINGS',
            { extra: { 'android.provider.extra.APP_PACKAGE': 'an.app' } },
        ],
        ['android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'],
        [
            'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
            { data: 'package:an.app' },
        ],
    ]);
    await waitFor(() => expect(system.alarms.size).toBe(34));
});

test('an action waits until a screen can show what it marked', async () => {
    const request = system.listed.get(
        `dose:${taipei('03-10 08:00').toISOString()}`,
    );
    system.respond({ request }, 'taken');
    await jest.advanceTimersByTimeAsync(1000);
    expect(markDoses).not.toHaveBeenCalled();
    show(<ReminderHost />);
    await waitFor(() => expect(markDoses).toHaveBeenCalledTimes(1));
});

test('the primer comes before the system asks, and on Android goes on to exact alarms', async () => {
    system.permission = 'undetermined';
    system.exactAlarms = false;
    await engine.rebuild();
    show(
        <>
            <ReminderHost />
            <DialogHost />
        </>,
    );
    expect(
        screen.queryAllByRole('checkbox', {
            name: /Ring even when silent/,
            checked: true,
        }),
    ).toHaveLength(Number(onAndroid));
    await press(/^Turn on$/);
    await waitFor(() => expect(screen.queryByText('Not now')).toBeNull());
    expect([system.permission, engine.state.current.showNames]).toEqual([
        'granted',
        false,
    ]);
    if (onAndroid) await press(/Open settings/);
    await waitFor(() =>
        expect(startActivityAsync).toHaveBeenCalledTimes(Number(onAndroid)),
    );
});

test("Android's warning of late reminders stays until exact alarms are really allowed", async () => {
    system.exactAlarms = false;
    await engine.rebuild();
    show(<ReminderNotices />);
    const warning = () => screen.queryByText('Reminders may come late');
    if (!onAndroid) return expect(warning()).toBeNull();
    await press(/Open settings/);
    await act(() => engine.rebuild());
    expect(warning()).toBeTruthy();
    jest.mocked(startActivityAsync).mockImplementationOnce(
        async () => void (system.exactAlarms = true),
    );
    await press(/Open settings/);
    await waitFor(() => expect(warning()).toBeNull());
});

test('Android asks once about silent mode, and warns of Do Not Disturb where it mutes a dose', async () => {
    system.interruptionFilter = FILTER.priority;
    show(
        <>
            <ReminderNotices />
            <ReminderQuestion />
        </>,
    );
    if (!onAndroid) return expect(screen.queryByText(/silent/)).toBeNull();
    await press(/Stay silent/);
    await screen.findByText('Do Not Disturb is on');
    expect(screen.queryByText('Stay silent')).toBeNull();
    await press(/Ring even when silent/);
    await waitFor(() =>
        expect(screen.queryByText('Do Not Disturb is on')).toBeNull(),
    );
});

test('a test reminder names its minute, and is far enough off to come late as a dose would', async () => {
    Object.assign(system, { exactAlarms: false, now: Date.now() });
    show(<ReminderCheckScreen />);
    await press(/Send a test reminder/);
    await waitFor(() => expect(system.alarms.has('test')).toBe(true));
    const { testAt } = engine.state.current;
    expect(system.listed.get('test').content.body).toContain(
        inTaipei(testAt).slice(-5),
    );
    expect(system.alarms.get('test') - Date.parse(testAt) > 40_000).toBe(
        onAndroid,
    );
});
