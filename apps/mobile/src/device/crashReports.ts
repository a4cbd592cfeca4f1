import { TurboModuleRegistry } from 'react-native';

const FRAME = /^\s*at [\w$.<> ]*\(?[\w$.<>/: -]*:\d+:\d+\)?$/;
const ERROR_NAME = /^[A-Za-z]*Error$/;

let record: ((error: Error) => void) | undefined;

/** Its kind and its place in the code. A message may quote a patient's data. */
function scrub(thrown: unknown): Error {
    const {
        name,
        message,
        stack = '',
    } = thrown instanceof Error ? thrown : new Error();
    const kind = ERROR_NAME.test(name) ? name : 'Error';
    const frames = stack
        .replace(message, '')
        .split('\n')
        .filter((line) => FRAME.test(line));
    return Object.assign(new Error(kind), {
        stack: [kind, ...frames].join('\n'),
    });
}

/** Does nothing in development, or in a build without Google's service files. */
export async function startCrashReports(): Promise<void> {
    if (__DEV__ || !TurboModuleRegistry.get('NativeRNFBTurboCrashlytics'))
        return;
    const system = ErrorUtils.getGlobalHandler();
    const sendCrashesTo = (handler: typeof system): void =>
        ErrorUtils.setGlobalHandler((error, fatal) =>
            (fatal ? handler : system)(scrub(error), fatal),
        );

    // Already now, since the native half reports a crash with its message.
    sendCrashesTo(system);
    try {
        const { getCrashlytics, recordError } =
            await import('@react-native-firebase/crashlytics');
        // This installs the library's handler, which sends whatever it is given.
        const crashlytics = getCrashlytics();
        record = (error) => recordError(crashlytics, error);
        sendCrashesTo(ErrorUtils.getGlobalHandler());
    } catch {
        // The app does without reports.
    }
}

/** For a crash that an error boundary has caught. */
export function reportCrash(error: unknown): void {
    record?.(scrub(error));
}
