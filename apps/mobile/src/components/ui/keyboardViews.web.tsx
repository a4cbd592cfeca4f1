import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

// A browser makes room for its keyboard by itself, and the library would bring Reanimated.

export {
    ScrollView as KeyboardAwareScrollView,
    View as KeyboardStickyView,
} from 'react-native';

export const KeyboardProvider = ({ children }: PropsWithChildren): ReactNode =>
    children;

export function AboveKeyboard({ children }: PropsWithChildren): ReactNode {
    return <View style={styles.fill}>{children}</View>;
}

export function onKeyboardShown(): void {}

const styles = StyleSheet.create({ fill: { flex: 1 } });
