import { api } from '@/api/client';
import { ApiError } from '@/api/errors';
import { App } from '@/App';
import { CrashBoundary } from '@/components/CrashBoundary';
import { ask } from '@/components/ui';
import { reportCrash } from '@/device/crashReports';
import { healthPlatform } from '@/device/healthPlatform';
import { photoStore } from '@/device/photos/store';
import type { NotificationCentre } from '@/device/reminders/testing/notificationCentre';
import { forgetAccount, restoreSession } from '@/features/account/session';
import { useHealthImport } from '@/features/healthPlatform/link';
import { navigationRef } from '@/lib/navigationRef';
import { queryClient } from '@/lib/queryClient';
import { launch } from '@/startup/launch';
import { useSession } from '@/stores/session';
import {
    afterAll,
    afterEach,
    beforeEach,
    describe,
    expect,
    test,
} from '@jest/globals';
import { firstRevision, RECORD_FORMAT } from '@medication-reminder/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
    act,
    fireEvent,
    render,
    screen,
    waitFor,
} from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Biometrics from 'expo-local-authentication';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
    aPlan,
    taipei,
} from '../../../../../packages/core/src/doses/testing/builders';

jest.mock('@/device/reminders/background');
jest.mock('@/device/crashReports');
jest.mock('@/device/healthPlatform');
jest.mock('@/device/photos/store');
jest.mock('@/device/shareFile');
jest.mock('@/device/tokens', () => ({
    tokenStore: {
        read: async () => null,
        write: async () => {},
        clear: async () => {},
    },
}));
jest.mock('@/lib/timeZone', () => ({ deviceTimeZone: () => 'Asia/Taipei' }));
jest.mock('@/screens/home/HomeScreen', () => ({ HomeScreen: () => null }));
jest.mock('react-native-screens', () => ({
    ...jest.requireActual<object>('react-native-screens'),
    enableScreens: () => {},
}));
jest.mock('expo-image-picker');
jest.mock('expo-local-authentication');

const id = '7b1c2a90-5d34-4e1f-8a6b-0c9d8e7f6a5b';
const account = {
    id,
    identifier: 'patient@example.com',
    profile: {
        id,
        role: 'patient',
        displayName: 'Test Patient',
        medicineIds: [],
        conditionIds: [],
    },
};
const tokens = {
    accessToken: `.${btoa(JSON.stringify({ sub: id }))}.`,
    refreshToken: 'refresh',
};
let uploaded: { table: string; row: object }[] = [];
let online = true;

// The browser tests use the real server. Here it only echoes what it is sent.
api.defaults.adapter = async (config) => {
    const { changes = [], cursor } = JSON.parse(config.data ?? '{}');
    uploaded.push(...changes);
    const data = {
        '/account': account,
        '/auth/login': tokens,
        '/auth/request-reset': { challengeId: id },
        '/auth/reset-password': tokens,
        '/sync': {
            cursor: String(uploaded.length),
            changes: cursor
                ? changes
                : [{ table: 'plan-revisions', row: firstRevision(aPlan()) }],
            format: RECORD_FORMAT,
            refused: [],
            more: false,
            reload: null,
            serverTime: new Date().toISOString(),
        },
    }[config.url];
    if (!data || !online) throw new ApiError(0, 'unreachable');
    return { data, status: 200, statusText: '', headers: {}, config };
};

const { system } = Notifications as unknown as { system: NotificationCentre };
const biometrics = jest.mocked(Biometrics);
const picker = jest.mocked(ImagePicker);
const platform = jest.mocked(healthPlatform);
const TAB = Platform.OS === 'ios' ? 'button' : 'tab';
const SLOW = { timeout: 30_000 };

const see = (text: string | RegExp) => screen.findByText(text, {}, SLOW);
async function press(name: string | RegExp, role = 'button') {
    const control = await screen.findByRole(
        role,
        { name, disabled: false },
        SLOW,
    );
    await act(async () => fireEvent.press(control));
}
const type = async (label: string | RegExp, text: string) =>
    fireEvent.changeText(await screen.findByLabelText(label, {}, SLOW), text);
const prompts = (...errors: (Biometrics.LocalAuthenticationError | null)[]) =>
    errors.forEach((error) =>
        biometrics.authenticateAsync.mockResolvedValueOnce(
            error ? { success: false, error } : { success: true },
        ),
    );

async function openApp(links = {}) {
    await AsyncStorage.setItem('account', JSON.stringify(account));
    await AsyncStorage.setItem(`links/${id}`, JSON.stringify(links));
    await restoreSession();
    render(<App />);
}

jest.useFakeTimers({ now: taipei('03-10 07:00'), advanceTimers: true });
launch();
const appStateListeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.flatMap(([type, listener]) =>
        type === 'change' ? listener : [],
    );

async function returnAfter(minutes: number) {
    await act(async () =>
        appStateListeners.forEach((hear) => hear('background')),
    );
    jest.setSystemTime(Date.now() + minutes * 60_000);
    await act(async () => appStateListeners.forEach((hear) => hear('active')));
}

beforeEach(() => {
    uploaded = [];
    online = true;
    for (const mock of [biometrics.authenticateAsync, platform.read])
        mock.mockReset();
    biometrics.hasHardwareAsync.mockResolvedValue(true);
    biometrics.isEnrolledAsync.mockResolvedValue(true);
    platform.isAvailable.mockResolvedValue(true);
    picker.getPendingResultAsync.mockResolvedValue(null);
    jest.mocked(photoStore.find).mockResolvedValue(null);
    jest.mocked(photoStore.list).mockResolvedValue([]);
    jest.mocked(photoStore.keep).mockReset().mockResolvedValue();
});
afterEach(async () => {
    await forgetAccount();
    queryClient.clear();
});
afterAll(() => void jest.useRealTimers());

describe('the lock', () => {
    test('falls back to the password after three failures, and stops no reminder', async () => {
        const failure = 'authentication_failed';
        prompts(failure, 'user_cancel', failure, failure);
        await openApp({ biometrics: true });
        await see('Not recognised. 2 tries are left.');
        await waitFor(
            () => expect(system.alarms.size).toBeGreaterThan(7),
            SLOW,
        );
        expect(screen.queryAllByRole(TAB, { name: 'Home' })).toEqual([]);

        await press('Unlock');
        await see('Not recognised. 2 tries are left.');
        await press('Unlock');
        await see('Not recognised. 1 try is left.');
        await press('Unlock');
        fireEvent.changeText(
            await screen.findByLabelText('Password', {}, SLOW),
            'the password',
        );
        expect(
            screen.queryByText('Unlock', { includeHiddenElements: true }),
        ).toBeNull();
        expect(useSession.getState().locked).toBe(true);
        await press('Sign in');

        await press('Settings', TAB);
        await press('Sign out');
        await see('Stay signed in');
        await act(async () =>
            fireEvent.press(
                screen.getAllByRole('button', {
                    name: 'Sign out',
                    disabled: false,
                })[0],
            ),
        );
        await see('Create an account');
        await waitFor(() => expect(system.alarms.size).toBe(0), SLOW);
    });

    test('asks again after five minutes away, and keeps a half-typed form and its dialog', async () => {
        prompts(null, 'user_cancel', null);
        await openApp({ biometrics: true });
        await screen.findByRole(TAB, { name: 'Home' }, SLOW);
        act(() => navigationRef.navigate('VitalEntry', { type: 'weight' }));
        fireEvent.changeText(
            await screen.findByLabelText('Weight', {}, SLOW),
            '61',
        );
        await returnAfter(4);
        expect(biometrics.authenticateAsync).toHaveBeenCalledTimes(1);

        act(
            () =>
                void ask({
                    title: 'Private?',
                    choices: [{ label: 'Yes', value: 1 }],
                }),
        );
        await returnAfter(5);
        await see('Welcome back');
        expect(screen.queryByDisplayValue('61')).toBeNull();
        expect(screen.queryByText('Private?')).toBeNull();

        await press('Unlock');
        await press('Yes');
        expect(screen.getByDisplayValue('61')).toBeTruthy();
    });

    test.each([
        [
            'the password',
            async () => {
                await type('Password', 'the password');
                await press('Sign in');
            },
        ],
        [
            'a new password',
            async () => {
                await press('Forgot password');
                await type('New password', 'another password');
                await press('Send me a code');
                await type('One-time code', '123456');
            },
        ],
    ])('keeps a half-typed form when it is opened with %s', async (_, open) => {
        prompts(null, 'user_cancel');
        await openApp({ biometrics: true });
        await screen.findByRole(TAB, { name: 'Home' }, SLOW);
        act(() => navigationRef.navigate('VitalEntry', { type: 'weight' }));
        await type('Weight', '61');
        await returnAfter(5);
        await press('Use my password');
        await press('Back');
        await press('Use my password');
        expect(screen.getByDisplayValue(account.identifier)).toBeTruthy();
        expect(screen.queryByDisplayValue('61')).toBeNull();

        await open();
        await screen.findByDisplayValue('61', {}, SLOW);
    });

    test('is not dodged by setting the clock back, and takes the password on a return too', async () => {
        prompts(null, 'lockout');
        await openApp({ biometrics: true });
        await screen.findByRole(TAB, { name: 'Home' }, SLOW);
        await returnAfter(-1);
        fireEvent.changeText(
            await screen.findByLabelText('Password', {}, SLOW),
            'the password',
        );
        await press('Sign in');
        await screen.findByRole(TAB, { name: 'Home' }, SLOW);
        expect(biometrics.authenticateAsync).toHaveBeenCalledTimes(2);
    });

    test('never asks while it is off', async () => {
        await openApp();
        await returnAfter(60);
        await screen.findByRole(TAB, { name: 'Home' }, SLOW);
        expect(biometrics.authenticateAsync).not.toHaveBeenCalled();
    });

    test('goes straight to the password when the phone has locked biometrics out', async () => {
        prompts('lockout');
        await openApp({ biometrics: true });
        await screen.findByLabelText('Password', {}, SLOW);
        expect(useSession.getState().locked).toBe(true);
    });

    test("is switched on only by a good check, and never opens with the phone's PIN", async () => {
        await openApp();
        await press('Settings', TAB);
        const offer = /Face or fingerprint/;
        prompts('not_available', null, null);
        await press(offer, 'switch');
        expect(await AsyncStorage.getItem(`links/${id}`)).toBe('{}');
        await press(offer, 'switch');
        await screen.findByRole('switch', { name: offer, checked: true }, SLOW);

        screen.unmount();
        await restoreSession();
        expect(useSession.getState().locked).toBe(true);
        render(<App />);
        await screen.findByRole(TAB, { name: 'Home' }, SLOW);
        expect(biometrics.authenticateAsync).toHaveBeenLastCalledWith(
            expect.objectContaining({ disableDeviceFallback: true }),
        );
    });
});

test('Settings says so where the phone has no biometrics and no health platform', async () => {
    biometrics.isEnrolledAsync.mockResolvedValue(false);
    platform.isAvailable.mockResolvedValue(false);
    await openApp();
    await press('Settings', TAB);
    await see(/^Not available/);
    await see(/^Needs a phone with a face/);
    expect(screen.getAllByRole('switch')).toHaveLength(1);
});

test('a health type that fails is told of, and the others are imported', async () => {
    platform.read.mockResolvedValue({
        some: [
            {
                type: 'weight',
                unit: 'kg',
                v1: 61,
                at: new Date(Date.now() - 60_000),
            },
        ],
    });
    await openApp({ healthPlatform: true });
    await press('Settings', TAB);
    await see(/^Some kinds of reading could not be copied/);
    expect(uploaded).toMatchObject([{ table: 'vitals', row: { v1: 61 } }]);
});

describe('a dangerous reading from the health platform', () => {
    const glucose = (v1: number, minutesAgo: number) => ({
        type: 'glucose',
        unit: 'mg/dL',
        v1,
        at: new Date(Date.now() - minutesAgo * 60_000),
    });
    const imported = () =>
        waitFor(
            () => expect(useHealthImport.getState().outcome).toBe('done'),
            SLOW,
        );

    test('is answered once, after unlocking', async () => {
        prompts('user_cancel', null);
        platform.read.mockResolvedValue([glucose(52, 10)]);
        await openApp({ healthPlatform: true, biometrics: true });
        await imported();
        expect(screen.queryByText(/52 mg/)).toBeNull();

        await press('Unlock');
        await see(/52 mg\/dL: Very low.*take 15 g of sugar now/s);
        await press('OK');
        await returnAfter(1);
        await imported();
        expect(screen.queryByText(/52 mg/)).toBeNull();
    });

    test('is answered offline too, without saying that it was saved', async () => {
        await openApp({ healthPlatform: true });
        await screen.findByRole(TAB, { name: 'Home' }, SLOW);
        online = false;
        platform.read.mockResolvedValue([glucose(53, 90)]);
        await returnAfter(1);
        await see(/53 mg\/dL: Very low, at .*measure now/s);
        expect(screen.queryByText(/Saved|sugar/)).toBeNull();
        await press('OK');
        await returnAfter(1);
        expect(screen.queryByText(/53 mg/)).toBeNull();
    });

    test('gets no first aid once a later reading has followed', async () => {
        platform.read.mockResolvedValue([glucose(55, 30), glucose(120, 4)]);
        await openApp({ healthPlatform: true });
        await see(/55 mg\/dL: Very low.*Tell your doctor/s);
        await press('OK');
    });

    test('of yesterday is only marked', async () => {
        platform.read.mockResolvedValue([glucose(54, 1440), glucose(110, 5)]);
        await openApp({ healthPlatform: true });
        await imported();
        expect(uploaded).toHaveLength(2);
        expect(screen.queryByText(/needs attention/)).toBeNull();
    });
});

test('the health switch stays off when refused, imports when allowed, and stops when off', async () => {
    const name = /Apple Health|Health Connect/;
    platform.requestAccess
        .mockResolvedValueOnce(false)
        .mockResolvedValueOnce(true);
    platform.read.mockResolvedValue([
        { type: 'weight', v1: 175.4, unit: 'lb', at: taipei('03-10 06:00') },
    ]);
    await openApp();
    await press('Settings', TAB);
    await press(name, 'switch');
    await see(/^Not allowed/);
    expect(platform.read).not.toHaveBeenCalled();

    await press(name, 'switch');
    await see(/^Checked for new readings/);
    expect(uploaded).toMatchObject([
        { table: 'vitals', row: { v1: 79.56, source: 'healthPlatform' } },
    ]);
    await press(name, 'switch');
    await screen.findByRole('switch', { name, checked: false }, SLOW);
    expect(platform.read).toHaveBeenCalledTimes(1);
});

describe("a meal's photo", () => {
    const taken = {
        canceled: false,
        assets: [{ type: 'image', uri: 'file:///cache/lunch.jpg' }],
    };
    async function openForm() {
        await openApp();
        await press('Health log', TAB);
        await press('Meals', TAB);
        await press('Add a meal');
    }
    const allowCamera = (granted: boolean) =>
        picker.requestCameraPermissionsAsync.mockResolvedValue({
            granted,
        });

    test('with the camera denied or missing, the meal still saves', async () => {
        await openForm();
        allowCamera(false);
        await press('Camera');
        await see(/^The camera is not allowed/);
        expect(picker.launchCameraAsync).not.toHaveBeenCalled();
        allowCamera(true);
        picker.launchCameraAsync.mockRejectedValueOnce(new Error('No camera'));
        await press('Camera');
        await see(/^No photo could be added/);

        fireEvent.changeText(screen.getByLabelText('What you ate'), 'Congee');
        await press('Save');
        await screen.findByRole('button', { name: /Congee/ }, SLOW);
        expect(photoStore.keep).not.toHaveBeenCalled();
    });

    test('one that cannot be stored is told of, and saving again makes no second meal', async () => {
        await openForm();
        allowCamera(true);
        picker.launchCameraAsync.mockResolvedValueOnce(taken);
        jest.mocked(photoStore.keep).mockRejectedValueOnce(new Error('Full'));
        await press('Camera');
        await press('Save');
        await see(/^The meal is saved, but/);
        await press('Save');
        expect(
            await screen.findAllByRole('button', { name: /Breakfast ·/ }, SLOW),
        ).toHaveLength(1);
        expect(photoStore.keep).toHaveBeenLastCalledWith(
            { accountId: id, rowId: expect.any(String) },
            taken.assets[0].uri,
        );
    });

    test('one taken while the app was killed is offered in the next form', async () => {
        picker.getPendingResultAsync.mockResolvedValueOnce(taken);
        await openForm();
        await screen.findByRole('button', { name: 'Remove the photo' }, SLOW);
    });
});

test('a screen that crashes is reported, and can be tried again', async () => {
    let broken = true;
    const Fragile = () => {
        if (broken) throw new Error('Broken');
        return null;
    };
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    render(
        <SafeAreaProvider>
            <CrashBoundary>
                <Fragile />
            </CrashBoundary>
        </SafeAreaProvider>,
    );
    logged.mockRestore();
    expect(reportCrash).toHaveBeenCalledWith(new Error('Broken'));
    broken = false;
    await press('Try again');
    expect(screen.queryByText('Something went wrong')).toBeNull();
});
