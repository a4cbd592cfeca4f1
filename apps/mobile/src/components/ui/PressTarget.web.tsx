// Pressable renders again for every hover, focus and press, which took a
// quarter of the time that an answer has.
import type { PointerEvent, ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { DISABLED, PRESSED, type PressTargetProps } from './pressLook';

function showPress({ currentTarget, button }: PointerEvent): void {
    if (button !== 0) return;
    const look = currentTarget.animate(PRESSED, { fill: 'forwards' });
    const released = new AbortController();
    for (const type of ['pointerup', 'pointerleave'])
        currentTarget.addEventListener(
            type,
            () => {
                look.cancel();
                released.abort();
            },
            { signal: released.signal },
        );
}

export function PressTarget({
    onPress,
    disabled,
    style,
    ...rest
}: PressTargetProps): ReactNode {
    const listeners: object = {
        onPointerDown: showPress,
        onClick(click: GestureResponderEvent): void {
            click.stopPropagation();
            onPress(click);
        },
    };
    return (
        <View
            aria-disabled={disabled}
            tabIndex={disabled ? -1 : 0}
            style={[!disabled && styles.enabled, style, disabled && DISABLED]}
            {...(!disabled && listeners)}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    enabled: { cursor: 'pointer', touchAction: 'manipulation' },
});
