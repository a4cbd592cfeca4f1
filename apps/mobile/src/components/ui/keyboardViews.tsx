import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
    KeyboardAvoidingView,
    KeyboardEvents,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export {
    KeyboardAwareScrollView,
    KeyboardProvider,
    KeyboardStickyView,
} from 'react-native-keyboard-controller';

/** Keeps its children above the keyboard, which may cover their own room for the home bar. */
export function AboveKeyboard({ children }: PropsWithChildren): ReactNode {
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-useSafeAreaInsets().bottom}
            style={styles.fill}
        >
            {children}
        </KeyboardAvoidingView>
    );
}

/** Returns the way to stop listening. */
export function onKeyboardShown(listener: () => void): () => void {
    const subscription = KeyboardEvents.addListener(
        'keyboardDidShow',
        listener,
    );
    return () => subscription.remove();
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
