import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP_REACH, DOUBLE_TAP_TIME } from './limits';

// The touches' own times are compared, since drawing the next screen can hold
// the second one up. A screen reader's press has no place, and is never ignored.

let first: { x: number; y: number; at: number } | undefined;

export function guardSpot(press?: GestureResponderEvent): void {
    const { pageX: x, pageY: y, timestamp: at = 0 } = press?.nativeEvent ?? {};
    first = x && y ? { x, y, at } : undefined;
}

export function isSecondTap(press?: GestureResponderEvent): boolean {
    if (!first || !press?.nativeEvent) return false;
    const { pageX, pageY, timestamp } = press.nativeEvent;
    return (
        Math.abs(timestamp - first.at) < DOUBLE_TAP_TIME &&
        Math.hypot(pageX - first.x, pageY - first.y) < DOUBLE_TAP_REACH
    );
}
