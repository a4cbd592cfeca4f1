import { api } from '@/api/client';
import { App } from '@/App';
import { ask } from '@/components/ui';
import { reportCrash } from '@/device/crashReports';
import { navigationRef } from '@/lib/navigationRef';
import { serverUrl } from '@/lib/serverUrl';
import { launch } from '@/startup/launch';
import { useSession } from '@/stores/session';
import * as seeded from '@/testing/fullAccount';
import { rowsThatCannotWrap } from '@/testing/wrapping';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
    AppState,
    BackHandler,
    Linking,
    Modal,
    Platform,
    ScrollView,
    StyleSheet,
} from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { RootStack } from './RootStack';
import { Tabs } from './Tabs';

jest.mock('@/device/reminders/background');
jest.mock('@/device/crashReports');
jest.mock('@/device/photos/store', () => ({
    photoStore: {
        find: async () => 'file:///meal.jpg',
        list: async () => [],
        clearCopies: async () => {},
    },
}));
jest.mock('@/device/tokens', () => ({
    tokenStore: { read: async () => null, clear: async () => {} },
}));
jest.mock('@/lib/timeZone', () => ({ deviceTimeZone: () => 'Asia/Taipei' }));
jest.mock('expo-network', () => ({
    addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-local-authentication', () => ({
    hasHardwareAsync: async () => true,
    isEnrolledAsync: async () => true,
    authenticateAsync: async () => ({ success: false, error: 'user_cancel' }),
}));
jest.mock('react-native-screens', () => ({
    ...jest.requireActual<object>('react-native-screens'),
    enableScreens: () => {},
}));

const { account } = seeded;
const date = '2027-03-10';

/** The groups that a signed-in patient does not see. */
const SESSIONS = {
    SignedOut: { account: null },
    SigningIn: { account: null },
    Locked: { locked: true },
    Setup: { account: { ...account, profile: null } },
};

/** The routes that show a record: how to name it, and a sign that it is drawn. */
const RECORDS: Record<string, [params: object | undefined, text: string]> = {
    Home: [undefined, '128/82'],
    Medications: [undefined, 'Painkiller'],
    Health: [undefined, '190/125'],
    Education: [undefined, 'Sample article'],
    Family: [undefined, 'Blood pressure 190/125 mmHg'],
    SharedPatient: [{ patientId: seeded.received.patientId }, '190/125'],
    SharePreview: [{ grantId: seeded.given.id }, 'Blood pressure 190/125 mmHg'],
    ShareSettings: [{ grantId: seeded.received.id }, 'Test Relative'],
    PlanEditor: [{ planId: seeded.plan.id }, 'Sample'],
    VisitForm: [{ visitId: seeded.visit.id }, '14:30'],
    EditMeal: [{ id: seeded.meal.id, date }, '07:00'],
    EditExercise: [{ id: seeded.exercise.id, date }, '07:00'],
    Article: [{ id: seeded.article.id }, 'Heading'],
};

const routesOf = ({ config }) =>
    Object.entries<any>({ '': config, ...config.groups }).flatMap(
        ([group, { screens = {} }]) =>
            Object.keys(screens).map((name) => ({ group, name })),
    );

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));
const currentRoute = () => navigationRef.getCurrentRoute()?.name;

/** Starts the app as a link would, with no other screen under the route. */
async function open(name: string, session = {}, params?: object) {
    await act(async () =>
        useSession.setState({ account, locked: false, ...session }),
    );
    if (!navigationRef.isReady()) render(<App />);
    await settle();
    const inTabs = routesOf(Tabs).some((tab) => tab.name === name);
    const route = { name, params };
    act(() =>
        navigationRef.resetRoot({
            routes: [
                inTabs ? { name: 'Tabs', state: { routes: [route] } } : route,
            ],
        }),
    );
    await settle();
    // Shared records are asked for only once the grants have been drawn.
    await settle();
}

const hosts = (root, matches: (node) => boolean) =>
    root.findAll((node) => typeof node.type === 'string' && matches(node));

/** A phone throws on these, and a browser just shows them. */
function bareStrings() {
    const found = (node, inText: boolean): string[] =>
        typeof node === 'string'
            ? inText
                ? []
                : [node]
            : (node.children ?? []).flatMap((child) =>
                  found(child, node.type === 'Text'),
              );
    return found({ children: [screen.toJSON()].flat() }, false);
}

/** VoiceOver reads an accessible view as one thing, and skips the controls in it. */
function buriedControls() {
    const isControl = ({ type, props }) =>
        type === 'TextInput' || (type === 'View' && props.onClick);
    return hosts(screen.UNSAFE_root, ({ props }) => props.accessible)
        .flatMap((outer) =>
            hosts(outer, (inner) => inner !== outer && isControl(inner)),
        )
        .map(({ props }) => props.accessibilityLabel ?? props.role);
}

const wordsIn = (node) =>
    node.props['aria-label'] ??
    node.props.accessibilityLabel ??
    hosts(node, ({ type, props }) => type === 'Text' && !props['aria-hidden'])
        .flatMap(({ children }) =>
            children.filter((child) => typeof child === 'string'),
        )
        .join('');

const STATE_OF_ROLE = {
    checkbox: 'checked',
    radio: 'checked',
    switch: 'checked',
    tab: 'selected',
};

/** What a screen reader could not name, or tell the role or state of. */
function muteControls() {
    const isMute = (node) => {
        const { role, accessibilityState } = node.props;
        const state = STATE_OF_ROLE[role];
        if (!wordsIn(node)) return true;
        if (node.type === 'TextInput') return false;
        if (role === 'tab' && Platform.OS === 'ios') return true;
        return !role || (state && accessibilityState[state] === undefined);
    };
    return hosts(
        screen.UNSAFE_root,
        ({ type, props }) =>
            type === 'TextInput' ||
            (type === 'View' && props.onClick && props.accessible) ||
            props.role === 'img',
    )
        .filter(isMute)
        .map((node) => `${node.props.role}: ${wordsIn(node)}`);
}

/** The sides on which something stays clear of the notch and the home bar. */
const clearedSides = () =>
    ['Top', 'Bottom'].filter(
        (side) =>
            hosts(
                screen.UNSAFE_root,
                ({ props }) =>
                    StyleSheet.flatten(props.style)?.[`padding${side}`] ===
                    INSETS[side.toLowerCase()],
            ).length > 0,
    );

const INSETS = { top: 59, bottom: 35 };
Object.assign(initialWindowMetrics.insets, INSETS);

const backListeners = new Set<() => boolean>();
const linkListeners = new Set<(event: { url: string }) => void>();
const keptIn = (listeners) => (_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) } as never;
};
jest.spyOn(BackHandler, 'addEventListener').mockImplementation(
    keptIn(backListeners),
);
jest.spyOn(Linking, 'addEventListener').mockImplementation(
    keptIn(linkListeners),
);
jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
const errors = jest.spyOn(console, 'error').mockImplementation(() => {});

async function pressAndroidBack() {
    act(() => void [...backListeners].reverse().some((handle) => handle()));
    await settle();
}

async function press(name: string) {
    fireEvent.press(screen.getByRole('button', { name }));
    await settle();
}

jest.useFakeTimers({ now: seeded.NOW });
api.defaults.adapter = seeded.recitingServer;
launch();

beforeEach(async () => {
    jest.clearAllMocks();
    await settle();
});
afterEach(() => {
    expect(jest.mocked(reportCrash).mock.calls).toEqual([]);
    expect(errors.mock.calls).toEqual([]);
});

test.each(
    [...routesOf(RootStack), ...routesOf(Tabs)].filter(
        ({ name }) => name !== 'Tabs',
    ),
)('$name draws on a phone', async ({ group, name }) => {
    const [params, text] = RECORDS[name] ?? [];
    await open(name, SESSIONS[group], params);

    expect(currentRoute()).toBe(name);
    if (text) expect(screen.getAllByText(text)).not.toEqual([]);
    expect(
        screen.queryByText(/^(Loading|This could not be loaded)/),
    ).toBeNull();
    expect(bareStrings()).toEqual([]);
    expect(buriedControls()).toEqual([]);
    expect(muteControls()).toEqual([]);
    expect(rowsThatCannotWrap()).toEqual([]);
    expect(screen.getAllByRole('heading')).not.toEqual([]);
    expect(clearedSides()).toEqual(['Top', 'Bottom']);
});

test.each(['Article', 'EditMeal', 'EditExercise', 'VitalEntry'])(
    '%s draws on a phone when its record is gone',
    async (name) => {
        await open(name, {}, { id: seeded.plan.id, date });
        expect(
            screen.getByText(/not available|deleted$|no longer/),
        ).toBeTruthy();
        expect(bareStrings()).toEqual([]);
    },
);

test("a link to the server, such as an alert's, opens its screen", async () => {
    await open('Settings');
    const url = `${serverUrl}/app/family`;
    act(() => linkListeners.forEach((hear) => hear({ url })));
    await settle();
    expect(currentRoute()).toBe('Family');
});

test("a link in the app's scheme opens its screen, and Back asks before it drops what was typed", async () => {
    await open('Settings');
    const url = 'medication-reminder://app/vitals/reading?type=weight';
    act(() => linkListeners.forEach((hear) => hear({ url })));
    await settle();
    fireEvent.changeText(screen.getByLabelText('Weight'), '61');
    await settle();

    await pressAndroidBack();
    expect(currentRoute()).toBe('VitalEntry');
    await press('Leave');
    expect(currentRoute()).toBe('Settings');
});

test('Back from the one-time code returns to the filled form', async () => {
    await open('Welcome', SESSIONS.SignedOut);
    await press('Create an account');
    fireEvent.changeText(
        screen.getByLabelText('Mobile number or e-mail'),
        'new@example.com',
    );
    fireEvent.changeText(
        screen.getByLabelText('Password'),
        'a long passphrase',
    );
    fireEvent.press(screen.getByRole('checkbox'));
    await press('Send me a code');
    expect(screen.queryByLabelText('Password')).toBeNull();

    await pressAndroidBack();
    expect(screen.getByDisplayValue('new@example.com')).toBeTruthy();
    await pressAndroidBack();
    expect(currentRoute()).toBe('Welcome');
});

test('Back from the password returns to the lock, and never gets past it', async () => {
    await open('Lock', SESSIONS.Locked);
    await press('Use my password');
    expect(currentRoute()).toBe('SignIn');

    await pressAndroidBack();
    await pressAndroidBack();
    expect(currentRoute()).toBe('Lock');
});

test('over an open screen, Back leaves the password and then the app, and never that screen', async () => {
    const exit = jest
        .spyOn(BackHandler, 'exitApp')
        .mockImplementation(() => {});
    await open('Settings');
    act(() => navigationRef.navigate('VitalEntry', { type: 'weight' }));
    act(() => useSession.setState({ covered: true }));
    await settle();
    await press('Use my password');
    expect(screen.getByLabelText('Password')).toBeTruthy();

    await pressAndroidBack();
    expect(screen.queryByLabelText('Password')).toBeNull();
    expect(exit).not.toHaveBeenCalled();
    await pressAndroidBack();
    expect(exit).toHaveBeenCalledTimes(1);
    expect(currentRoute()).toBe('VitalEntry');
    act(() => useSession.setState({ covered: false }));
    await settle();
});

test('Home returns to its top after a long absence, and at a second press on its tab', async () => {
    await open('Home');
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
    const listeners = jest
        .mocked(AppState.addEventListener)
        .mock.calls.map(([, hear]) => hear);
    const leaveFor = async (minutes: number) => {
        act(() => listeners.forEach((hear) => hear('background')));
        jest.setSystemTime(Date.now() + minutes * 60_000);
        act(() => listeners.forEach((hear) => hear('active')));
        await settle();
    };
    await leaveFor(1);
    expect(scrollTo).not.toHaveBeenCalled();
    await leaveFor(6);
    expect(scrollTo.mock.calls).toEqual([[{ y: 0, animated: false }]]);

    fireEvent.press(screen.getByText('Home'));
    await settle();
    expect(scrollTo).toHaveBeenCalledTimes(2);
});

test('a sheet closes when a link leads to another screen', async () => {
    await open('Health');
    await press('Report');
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);

    const url = 'medication-reminder://app/visits';
    act(() => linkListeners.forEach((hear) => hear({ url })));
    await settle();
    expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
});

test('a sheet waits for an open dialog, since iOS shows no modal beside another', async () => {
    await open('Health');
    const modals = () =>
        screen
            .UNSAFE_queryAllByType(Modal)
            .map(({ props }) => props['aria-label']);
    const report = screen.getByRole('button', { name: 'Report' });
    act(
        () =>
            void ask({
                title: 'First',
                choices: [{ label: 'Go on', value: 1 }],
            }),
    );
    fireEvent.press(report);
    expect(modals()).toEqual(['First']);

    await press('Go on');
    expect(modals()).toEqual(['For the clinic']);
    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
    expect(modals()).toEqual([]);
});
