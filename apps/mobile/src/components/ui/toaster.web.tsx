import { asPart } from '@/device/focus';
// The library would bring Reanimated, a fifth of the whole script, to a browser.
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Later } from './Later';
import { Swipe } from './Swipe';

interface Shown {
    id: number;
    content: ReactNode;
    duration: number;
}

const useShown = create<Shown | null>(() => null);
let count = 0;

export const toast = {
    custom(content: ReactNode, { duration }: { duration: number }): void {
        useShown.setState({ id: ++count, content, duration }, true);
    },
    dismiss(): void {
        useShown.setState(null, true);
    },
};

interface Props {
    position: 'top-center' | 'bottom-center';
    offset: number;
}

export function Toaster({ position, offset }: Props): ReactNode {
    const shown = useShown();
    const edge = position === 'top-center' ? 'top' : 'bottom';
    return (
        <View aria-live="polite" style={[styles.place, { [edge]: offset }]}>
            {shown && (
                <Later key={shown.id}>
                    <Timed {...shown} />
                </Later>
            )}
        </View>
    );
}

/** It stays while it has the focus, and Escape clears it from what it covers. */
function Timed({ content, duration }: Shown): ReactNode {
    const [held, setHeld] = useState(false);
    useEffect(() => {
        const timer = held ? undefined : setTimeout(toast.dismiss, duration);
        const onKey = ({ key }: KeyboardEvent): void => {
            if (key === 'Escape') toast.dismiss();
        };
        document.addEventListener('keydown', onKey, true);
        return () => {
            clearTimeout(timer);
            document.removeEventListener('keydown', onKey, true);
        };
    }, [held, duration]);
    return (
        <View
            {...asPart('floating')}
            onFocus={() => setHeld(true)}
            onBlur={() => setHeld(false)}
        >
            <Swipe onSwipe={toast.dismiss}>{content}</Swipe>
        </View>
    );
}

const styles = StyleSheet.create({
    place: { position: 'absolute', left: 0, right: 0 },
});
