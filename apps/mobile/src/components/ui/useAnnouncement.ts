import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a phone's screen reader say the text. A browser needs `role="alert"`. */
export function useAnnouncement(text: string | undefined): void {
    useEffect(() => {
        // Queued, or of a form's errors an iPhone would finish only the last.
        if (text && Platform.OS !== 'web')
            AccessibilityInfo.announceForAccessibilityWithOptions(text, {
                queue: true,
            });
    }, [text]);
}
