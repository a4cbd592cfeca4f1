import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { DISABLED, PRESSED, type PressTargetProps } from './pressLook';

export function PressTarget({ style, ...rest }: PressTargetProps): ReactNode {
    return (
        <Pressable
            style={({ pressed }) => [
                style,
                pressed && PRESSED,
                rest.disabled && DISABLED,
            ]}
            {...rest}
        />
    );
}
