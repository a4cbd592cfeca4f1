import { SidewaysDrag } from '@/device/drag';
import { size, space } from '@/styles/tokens';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { Dragged } from './Touchable';

// Long enough that an unsteady scroll swipes nothing.
const START_AFTER = space.xxl;
const COUNTS_AFTER = size.target * 2;
const REACH = COUNTS_AFTER + space.xxl;

export type SwipeDirection = 'left' | 'right';

interface Props extends PropsWithChildren {
    onSwipe: (direction: SwipeDirection) => void;
    /** What a drag in that direction uncovers. */
    underlay?: (direction: SwipeDirection) => ReactNode;
}

/** Follows a finger sideways, and springs back when it is let go. */
export function Swipe({ onSwipe, underlay, children }: Props): ReactNode {
    const [translateX] = useState(() => new Animated.Value(0));
    const [dragged, setDragged] = useState<SwipeDirection>();
    const directionOf = (x: number): SwipeDirection =>
        x > 0 ? 'right' : 'left';
    async function putBack(): Promise<void> {
        if (await AccessibilityInfo.isReduceMotionEnabled()) {
            translateX.setValue(0);
            return setDragged(undefined);
        }
        Animated.spring(translateX, {
            toValue: 0,
            overshootClamping: true,
            useNativeDriver: false,
        }).start(() => setDragged(undefined));
    }
    function follow(distance: number): void {
        translateX.setValue(Math.max(-REACH, Math.min(REACH, distance)));
        setDragged(directionOf(distance));
    }
    function finish(distance: number, released: boolean): void {
        if (released && Math.abs(distance) >= COUNTS_AFTER)
            onSwipe(directionOf(distance));
        void putBack();
    }
    return (
        <View>
            {dragged && (
                <View aria-hidden style={StyleSheet.absoluteFill}>
                    {underlay?.(dragged)}
                </View>
            )}
            <SidewaysDrag
                startAfter={START_AFTER}
                onMove={follow}
                onEnd={finish}
            >
                <Animated.View style={{ transform: [{ translateX }] }}>
                    <Dragged value={!!dragged}>{children}</Dragged>
                </Animated.View>
            </SidewaysDrag>
        </View>
    );
}
