import { guardSpot, isSecondTap } from '@/device/doubleTap';
import type { GestureResponderEvent } from 'react-native';

/**
 * A double tap counts as one, whatever lies under the finger by its second
 * half: the same control, a dialog, a toast or the next screen.
 */
export function oncePerTap(
    act: () => void,
    repeats = false,
): (press?: GestureResponderEvent) => void {
    return (press) => {
        if (isSecondTap(press)) return;
        if (!repeats) guardSpot(press);
        act();
    };
}
