import { useIsCovered } from '@/stores/session';
import { createStyles } from '@/styles/theme';
import { size } from '@/styles/tokens';
import {
    createContext,
    use,
    useId,
    useLayoutEffect,
    type PropsWithChildren,
    type ReactNode,
} from 'react';
import {
    Keyboard,
    Modal,
    Platform,
    Pressable,
    StyleSheet,
    View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { AboveKeyboard } from './keyboardViews';
import { oncePerTap } from './oncePerTap';

interface Props extends PropsWithChildren {
    label: string;
    align: 'center' | 'flex-end';
    onClose: () => void;
}

// With any index at all, a browser's focus trap would stop at the scrim.
const NO_FOCUS = Platform.OS === 'web' ? null! : -1;

/** The id of the overlay around this point, if any. */
const Around = createContext('');
const useWaiting = create<{ id: string; around: string }[]>(() => []);

/** iOS never shows a second modal beside an open one, so siblings take turns. */
function useHasTurn(id: string): boolean {
    const around = use(Around);
    useLayoutEffect(() => {
        useWaiting.setState((all) => [...all, { id, around }], true);
        return () =>
            useWaiting.setState(
                (all) => all.filter((other) => other.id !== id),
                true,
            );
    }, [id, around]);
    return useWaiting(
        (all) => all.find((other) => other.around === around)?.id === id,
    );
}

/** The dark scrim under sheets and dialogs. */
export function Overlay({ label, align, onClose, children }: Props): ReactNode {
    const id = useId();
    const styles = useStyles();
    const { top, bottom } = useSafeAreaInsets();
    const room = {
        justifyContent: align,
        paddingTop: top + size.tick,
        // A sheet reaches the edge, and keeps its own content off the home bar.
        paddingBottom: align === 'center' ? bottom : 0,
    };
    useLayoutEffect(() => {
        // The keyboard of the screen beneath would only take its room.
        if (Keyboard.isVisible()) Keyboard.dismiss();
    }, []);
    const isCovered = useWaiting((all) =>
        all.some(({ around }) => around === id),
    );
    // A modal would lie over the lock.
    const isUnderLock = useIsCovered();
    if (!useHasTurn(id) || isUnderLock) return null;
    // Not animated: iOS drops a modal that opens while another is closing.
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            aria-hidden={isCovered}
            onRequestClose={onClose}
        >
            <View style={styles.scrim} onAccessibilityEscape={onClose}>
                <AboveKeyboard>
                    <View style={[styles.column, room]}>
                        <Pressable
                            aria-hidden
                            accessible={false}
                            tabIndex={NO_FOCUS}
                            style={StyleSheet.absoluteFill}
                            onPress={oncePerTap(onClose)}
                        />
                        <Around value={id}>{children}</Around>
                    </View>
                </AboveKeyboard>
            </View>
        </Modal>
    );
}

const useStyles = createStyles((colors) => ({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    column: {
        flex: 1,
        width: '100%',
        maxWidth: size.column,
        alignSelf: 'center',
    },
}));
