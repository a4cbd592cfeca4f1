import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { elementOf, focusQuietly, isModalOpen } from './page.web';

/** The first screen is left to the browser, which starts from the top. */
let hasArrivedBefore = false;

/**
 * While its screen is on view, names the page after it. On arrival the focus
 * goes to the heading, and on return to the control that led away.
 */
export function useArrival(
    frame: RefObject<View | null>,
    title: string | undefined,
): void {
    const navigation = use(NavigationContext);
    const appName = useTranslation().t('common.appName');

    const namePage = useEffectEvent(() => {
        const name =
            title || elementOf(frame.current).querySelector('h1')?.textContent;
        document.title = name ? `${name} · ${appName}` : appName;
    });
    useEffect(() => {
        if (navigation?.isFocused() !== false) namePage();
    }, [navigation, title, appName]);

    useEffect(() => {
        const screen = elementOf(frame.current);
        let left: HTMLElement | undefined;
        const remember = ({ target }: FocusEvent): void => {
            // Not a field, which would bring a phone's keyboard back.
            left = target instanceof HTMLButtonElement ? target : undefined;
        };
        const arrive = (): void => {
            namePage();
            const place = left?.isConnected ? left : screen.querySelector('h1');
            const isTaken =
                screen.contains(document.activeElement) || isModalOpen();
            if (hasArrivedBefore && place && !isTaken) focusQuietly(place);
            hasArrivedBefore = true;
        };
        if (navigation?.isFocused() !== false) arrive();
        screen.addEventListener('focusin', remember);
        const stopListening = navigation?.addListener('focus', arrive);
        return () => {
            screen.removeEventListener('focusin', remember);
            stopListening?.();
        };
    }, [frame, navigation]);
}
