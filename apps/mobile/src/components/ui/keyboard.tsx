import { space } from '@/styles/tokens';
import {
    createContext,
    useCallback,
    useEffect,
    useImperativeHandle,
    useRef,
    type ReactNode,
    type Ref,
} from 'react';
import {
    ScrollView,
    TextInput,
    type ScrollViewProps,
    type View,
} from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { KeyboardAwareScrollView, onKeyboardShown } from './keyboardViews';

type Field = Pick<View, 'measureLayout'>;

/** Brings a field to the top of the scrolling body around it. */
export const RevealContext = createContext<(field: Field) => void>(() => {});

export interface Scroller {
    scrollToTop(): void;
}

interface Props extends ScrollViewProps {
    ref?: Ref<Scroller>;
    /**
     * The height of what rides on the keyboard, where that opens over this body.
     * Left out in a sheet, which moves above the keyboard whole.
     */
    footerHeight?: number;
}

/** The scrolling body of a screen or sheet, which may hold fields. */
export function FormScroll({ ref, footerHeight, ...props }: Props): ReactNode {
    const scroller = useRef<KeyboardAwareScrollViewRef>(null);
    const content = useRef<View>(null!);
    useImperativeHandle(
        ref,
        () => ({
            scrollToTop: () =>
                scroller.current?.scrollTo({ y: 0, animated: false }),
        }),
        [],
    );

    const reveal = useCallback((field: Field): void => {
        field.measureLayout(content.current, (_left, top) =>
            scroller.current?.scrollTo({
                y: Math.max(0, top - space.xxl),
                animated: false,
            }),
        );
    }, []);

    const inSheet = footerHeight === undefined;
    useEffect(() => {
        // The library's scrolling would add to the sheet's own move, and overshoot.
        if (!inSheet) return;
        return onKeyboardShown(() => {
            const field = TextInput.State.currentlyFocusedInput();
            if (field) reveal(field);
        });
    }, [inSheet, reveal]);

    const common = {
        ref: scroller,
        innerViewRef: content,
        tabIndex: 0,
        keyboardShouldPersistTaps: 'handled',
        ...props,
    } as const;
    return (
        <RevealContext value={reveal}>
            {inSheet ? (
                <ScrollView {...common} />
            ) : (
                // With room for the error under a field.
                <KeyboardAwareScrollView
                    {...common}
                    bottomOffset={footerHeight + 2 * space.xxl}
                />
            )}
        </RevealContext>
    );
}
