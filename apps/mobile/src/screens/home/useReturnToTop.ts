import type { Scroller } from '@/components/ui/keyboard';
import { MINUTE } from '@medication-reminder/core';
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import { AppState } from 'react-native';

/** Longer than a phone's own question or a glance at another app. */
const LONG_ABSENCE = 5 * MINUTE;

/** Brings the due doses back into view after an absence, or a second press on the tab. */
export function useReturnToTop(): RefObject<Scroller | null> {
    const scroller = useRef<Scroller>(null);
    useScrollToTop(scroller);
    useEffect(() => {
        let leftAt = Infinity;
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'background') leftAt = Date.now();
            if (state !== 'active') return;
            if (Date.now() - leftAt > LONG_ABSENCE)
                scroller.current?.scrollToTop();
            leftAt = Infinity;
        });
        return () => subscription.remove();
    }, []);
    return scroller;
}
