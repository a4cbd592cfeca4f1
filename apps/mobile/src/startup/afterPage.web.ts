import { fetchTexts } from '@/i18n';
import { useScripts } from '@/stores/scripts';
import { patientIdOf, useSession } from '@/stores/session';

type HomeScript = typeof import('./homeScript');

let home: Promise<HomeScript> | undefined;

async function startHome(): Promise<HomeScript> {
    try {
        const [script] = await Promise.all([
            import('./homeScript'),
            fetchTexts('home'),
        ]);
        script.startEngines();
        useScripts.setState({ screens: script.screens });
        return script;
    } catch (error) {
        home = undefined;
        throw error;
    }
}

async function fetchUpTo(screen = ''): Promise<void> {
    const { screens, fetchLaterScreens } = await (home ??= startHome());
    if (screen in screens || useScripts.getState().screens !== screens) return;
    const [all] = await Promise.all([fetchLaterScreens(), fetchTexts('all')]);
    useScripts.setState({ screens: all });
}

function fetch(screen?: string): void {
    useScripts.setState({ failed: false });
    fetchUpTo(screen).catch(() => useScripts.setState({ failed: true }));
}

/**
 * The page holds what it takes to sign in or join. The rest is fetched for a
 * patient, for a screen that needs it, and ahead of need at the first touch.
 */
export function startAfterPage(): void {
    useScripts.setState({ fetch });
    useSession.subscribe((session) => {
        if (!home && patientIdOf(session)) fetch('HomeScreen');
    });
    // After a failure, a fetch would take Try again away from under the finger.
    const fetchAhead = (): void => {
        if (!useScripts.getState().failed) fetch();
    };
    for (const type of ['pointerdown', 'keydown'])
        window.addEventListener(type, fetchAhead, {
            capture: true,
            once: true,
        });
}
