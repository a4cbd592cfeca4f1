import { useIsCovered, useSession } from '@/stores/session';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { LockPanel } from './LockPanel';

/** Hides the screens without closing them, so that a half-typed form outlasts the lock. */
export function LockCover({ children }: PropsWithChildren): ReactNode {
    const covered = useIsCovered();
    return (
        <>
            <View aria-hidden={covered} collapsable={false} style={styles.fill}>
                {children}
            </View>
            {covered && <Cover />}
        </>
    );
}

function Cover(): ReactNode {
    useEffect(() => {
        Keyboard.dismiss();
        // Back would otherwise act on the screen beneath.
        const back = BackHandler.addEventListener('hardwareBackPress', () => {
            BackHandler.exitApp();
            return true;
        });
        return () => back.remove();
    }, []);
    return (
        <View style={StyleSheet.absoluteFill}>
            <LockPanel
                atOnce
                askPassword={() => useSession.setState({ locked: true })}
            />
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
