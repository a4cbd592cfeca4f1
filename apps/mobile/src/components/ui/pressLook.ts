import {
    StyleSheet,
    type GestureResponderEvent,
    type ViewProps,
} from 'react-native';

export interface PressTargetProps extends ViewProps {
    onPress: (press: GestureResponderEvent) => void;
    disabled?: boolean;
}

export const PRESSED = { opacity: 0.85, transform: 'scale(0.97)' };

export const { DISABLED } = StyleSheet.create({ DISABLED: { opacity: 0.5 } });
