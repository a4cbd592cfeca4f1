// The library would bring Reanimated, a fifth of the whole script, to a browser.
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Swipe } from './Swipe';

interface Shown {
    key: number;
    content: ReactNode;
    duration: number;
}

const useShown = create<Shown | null>(() => null);
let count = 0;

export const toast = {
    custom(content: ReactNode, { duration }: { duration: number }): void {
        useShown.setState({ key: ++count, content, duration }, true);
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
    useEffect(() => {
        if (!shown) return;
        const timer = setTimeout(toast.dismiss, shown.duration);
        return () => clearTimeout(timer);
    }, [shown]);
    const edge = position === 'top-center' ? 'top' : 'bottom';
    return (
        <View aria-live="polite" style={[styles.place, { [edge]: offset }]}>
            {shown && (
                <Swipe key={shown.key} onSwipe={toast.dismiss}>
                    {shown.content}
                </Swipe>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    place: { position: 'absolute', left: 0, right: 0 },
});
