import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP_REACH, DOUBLE_TAP_TIME } from './limits';

/** Lays an unseen cover on the spot, which also shields a browser's own fields and links. */
export function guardSpot(press?: GestureResponderEvent): void {
    const click: unknown = press?.nativeEvent;
    // A key or a screen reader counts no clicks.
    if (!(click instanceof MouseEvent) || click.detail === 0) return;
    const cover = document.createElement('div');
    Object.assign(cover.style, {
        position: 'fixed',
        zIndex: String(2 ** 31 - 1),
        left: `${click.clientX - DOUBLE_TAP_REACH}px`,
        top: `${click.clientY - DOUBLE_TAP_REACH}px`,
        padding: `${DOUBLE_TAP_REACH}px`,
        borderRadius: '50%',
        touchAction: 'manipulation',
    });
    // The focus stays where the first tap put it.
    cover.onmousedown = (event) => event.preventDefault();
    document.body.append(cover);
    setTimeout(() => cover.remove(), DOUBLE_TAP_TIME);
}

/** The cover takes it, so no control ever hears one. */
export const isSecondTap = (): boolean => false;
