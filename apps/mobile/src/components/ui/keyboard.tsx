import { space } from '@/styles/tokens';
import {
    createContext,
    useCallback,
    useImperativeHandle,
    useRef,
    type PropsWithChildren,
    type ReactNode,
    type Ref,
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

/** Brings a field to the top of the scrolling body around it. */
export const RevealContext = createContext<(field: View) => void>(() => {});

export interface Scroller {
    scrollToTop(): void;
}

/** The scrolling body of a screen or sheet, which may hold fields. */
export function FormScroll({
    ref,
    ...props
}: ScrollViewProps & { ref?: Ref<Scroller> }): ReactNode {
    const scroller = useRef<ScrollView>(null);
    const content = useRef<View>(null!);
    const offset = useRef(0);
    useImperativeHandle(
        ref,
        () => ({
            scrollToTop: () =>
                scroller.current?.scrollTo({ y: 0, animated: false }),
        }),
        [],
    );

    const reveal = useCallback((field: View): void => {
        field.measureLayout(content.current, (_left, top) =>
            scroller.current?.scrollTo({
                y: Math.max(0, top - space.xxl),
                animated: false,
            }),
        );
    }, []);

    function keepFocusedInView({
        nativeEvent: { layout },
    }: LayoutChangeEvent): void {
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

    // Android and browsers bring the focused field back into view by themselves.
    const onIos: ScrollViewProps = {
        onLayout: keepFocusedInView,
        onScroll: ({ nativeEvent }) => {
            offset.current = nativeEvent.contentOffset.y;
        },
    };
    return (
        <RevealContext value={reveal}>
            <ScrollView
                ref={scroller}
                innerViewRef={content}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                {...(Platform.OS === 'ios' && onIos)}
                {...props}
            />
        </RevealContext>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
