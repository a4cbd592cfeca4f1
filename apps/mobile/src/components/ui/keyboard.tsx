import { space } from '@/styles/tokens';
import {
    useRef,
    type PropsWithChildren,
    type ReactNode,
    type RefAttributes,
} from 'react';
import {
    KeyboardAvoidingView,
    Platform,
    ScrollView,
    StyleSheet,
    TextInput,
    type LayoutChangeEvent,
    type ScrollViewProps,
    type View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Keeps its children above the keyboard, which may cover their own room for
 * the home bar. It hears only of a keyboard that opens after it has mounted,
 * so it wraps a whole route, whose forms may replace each other.
 */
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

/** Android and browsers bring the focused field back into view by themselves. */
function useFieldKeptInView(): ScrollViewProps & RefAttributes<ScrollView> {
    const scroller = useRef<ScrollView>(null);
    const content = useRef<View>(null!);
    const offset = useRef(0);
    if (Platform.OS !== 'ios') return {};

    function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
            content.current,
            (_left, top, _width, height) => {
                const y = Math.min(
                    top,
                    top + height + space.xxl - layout.height,
                );
                if (y > offset.current) scroller.current?.scrollTo({ y });
            },
        );
    }

    return {
        ref: scroller,
        innerViewRef: content,
        onLayout: reveal,
        onScroll: ({ nativeEvent }) => {
            offset.current = nativeEvent.contentOffset.y;
        },
    };
}

/** The scrolling body of a screen or sheet, which may hold fields. */
export function FormScroll(props: ScrollViewProps): ReactNode {
    return (
        <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            {...useFieldKeptInView()}
            {...props}
        />
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
