import {
    importIfLinked,
    linkedPatient,
    NOT_YET,
    useHealthImport,
} from '@/features/healthPlatform/link';
import { useDeviceLinks } from '@/features/settings/deviceLinks';
import { useSession } from '@/stores/session';
import { AppState } from 'react-native';

/** Imports at launch, on linking, and each time the app is returned to. */
export function startHealthImport(): void {
    let linked: string | undefined;
    const followLink = (): void => {
        if (linked === linkedPatient()) return;
        linked = linkedPatient();
        useHealthImport.setState(NOT_YET);
        // Neither platform can be read from the background.
        if (AppState.currentState !== 'background') void importIfLinked();
    };
    useSession.subscribe(followLink);
    useDeviceLinks.subscribe(followLink);
    AppState.addEventListener('change', (state) => {
        if (state === 'active') void importIfLinked();
    });
}
