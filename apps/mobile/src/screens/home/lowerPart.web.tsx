import { WhenLoaded } from '@/components/state';
import { afterDrawing } from '@/device/frames';
import { useTodaysDoses } from '@/features/medications/useTodaysDoses';
import { useFetchedScreen, useScripts } from '@/stores/scripts';
import { createElement, useEffect, type ReactNode } from 'react';

/** In a browser they come with the other screens, once the checklist is drawn. */
export function LowerCards(): ReactNode {
    return createElement(useFetchedScreen('LowerCards') ?? Waiting);
}

function Waiting(): ReactNode {
    const { failed, fetch } = useScripts();
    // A new device first fetches its records, perhaps over a slow link.
    const isDrawn = useTodaysDoses().status !== 'loading';
    useEffect(() => {
        if (isDrawn) afterDrawing(() => fetch());
    }, [isDrawn, fetch]);
    return failed && <WhenLoaded status="unavailable" retry={() => fetch()} />;
}
