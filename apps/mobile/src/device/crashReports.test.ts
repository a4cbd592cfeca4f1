import { beforeEach, expect, test, vi } from 'vitest';

type Handler = (error: unknown, fatal: boolean) => void;

const system = vi.fn<Handler>();
const firebase = vi.fn<Handler>();
const recordError = vi.fn();
let handler: Handler;

async function start({ linked = true, broken = false } = {}) {
    vi.doMock('react-native', () => ({
        TurboModuleRegistry: { get: () => linked },
    }));
    vi.doMock('@react-native-firebase/crashlytics', () => ({
        recordError,
        // As the library does, it puts its own handler in place.
        getCrashlytics() {
            if (broken) throw new Error('No Firebase App has been created');
            handler = firebase;
        },
    }));
    const reports = await import('./crashReports');
    await reports.startCrashReports();
    return reports;
}

beforeEach(() => {
    vi.resetModules();
    vi.clearAllMocks();
    handler = system;
    vi.stubGlobal('__DEV__', false);
    vi.stubGlobal('ErrorUtils', {
        getGlobalHandler: () => handler,
        setGlobalHandler: (next: Handler) => (handler = next),
    });
});

const FRAME = '    at saveReading (address at index.android.bundle:1:52044)';

function leakyError() {
    const message = 'Metformin for 0912345678\n    at dinner 180:110:72';
    return Object.assign(new TypeError(message, { cause: 'Metformin' }), {
        stack: `TypeError: ${message}\n${FRAME}`,
        config: { data: 'Metformin' },
    });
}

function expectScrubbed(error: unknown) {
    const { message, stack, cause, ...rest } = error as Error;
    expect({ message, stack, cause, rest }).toEqual({
        message: 'TypeError',
        stack: `TypeError\n${FRAME}`,
        rest: {},
    });
}

test('a crash is sent with its kind and frames alone', async () => {
    const { reportCrash } = await start();
    handler(leakyError(), true);
    expectScrubbed(firebase.mock.lastCall?.[0]);
    reportCrash(leakyError());
    expectScrubbed(recordError.mock.lastCall?.[1]);

    handler('Metformin', true);
    expect(firebase.mock.lastCall?.[0]).toMatchObject({ message: 'Error' });
});

test('an error that is no crash is not sent', async () => {
    await start();
    handler(leakyError(), false);
    expect(system).toHaveBeenCalledOnce();
    expect(firebase).not.toHaveBeenCalled();
});

test("without Google's service files the library is left alone", async () => {
    const { reportCrash } = await start({ linked: false });
    reportCrash(leakyError());
    expect(handler).toBe(system);
    expect(recordError).not.toHaveBeenCalled();
});

test('if Firebase fails to start, the app goes on and crashes stay scrubbed', async () => {
    const { reportCrash } = await start({ broken: true });
    reportCrash(leakyError());
    handler(leakyError(), true);
    expectScrubbed(system.mock.lastCall?.[0]);
    expect(recordError).not.toHaveBeenCalled();
});
