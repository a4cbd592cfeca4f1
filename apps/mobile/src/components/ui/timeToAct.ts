import { MINUTE, SECOND } from '@medication-reminder/core';
import { AccessibilityInfo, Platform } from 'react-native';

const USUAL = 10 * SECOND;
let wanted = USUAL;

/** How long a toast stays that can be acted on, or that tells of a failure. */
export const timeToAct = (): number => Math.max(USUAL, wanted);

/** Follows a phone's screen reader, and Android's "Time to take action". */
export function followTimeToAct(): (() => void) | undefined {
    // A browser cannot tell, and always claims a screen reader.
    if (Platform.OS === 'web') return undefined;
    const read = async (): Promise<void> => {
        const least = (await AccessibilityInfo.isScreenReaderEnabled())
            ? MINUTE
            : USUAL;
        wanted = await AccessibilityInfo.getRecommendedTimeoutMillis(least);
    };
    const refresh = (): void => void read().catch(() => (wanted = USUAL));
    refresh();
    const subscription = AccessibilityInfo.addEventListener(
        'screenReaderChanged',
        refresh,
    );
    return () => subscription.remove();
}
