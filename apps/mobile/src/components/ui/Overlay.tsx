import { createStyles } from '@/styles/theme';
import { size } from '@/styles/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import {
    KeyboardAvoidingView,
    Modal,
    Pressable,
    StyleSheet,
    View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface Props extends PropsWithChildren {
    label: string;
    align: 'center' | 'flex-end';
    onClose: () => void;
}

/** The dark scrim under sheets and dialogs. */
export function Overlay({ label, align, onClose, children }: Props): ReactNode {
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    // Not animated: iOS drops a modal that opens while another is closing.
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
                <View
                    style={[
                        styles.column,
                        { justifyContent: align, paddingTop: top + size.tick },
                    ]}
                >
                    <Pressable
                        aria-hidden
                        accessible={false}
                        tabIndex={-1}
                        style={StyleSheet.absoluteFill}
                        onPress={onClose}
                    />
                    {children}
                </View>
            </KeyboardAvoidingView>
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
