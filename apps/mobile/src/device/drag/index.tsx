import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SidewaysDragProps } from './types';

export { GestureHandlerRootView as DragRoot } from 'react-native-gesture-handler';

export function SidewaysDrag({
    startAfter,
    onMove,
    onEnd,
    children,
}: SidewaysDragProps): ReactNode {
    const pan = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-startAfter, startAfter])
        .failOffsetY([-startAfter, startAfter])
        .onUpdate(({ translationX }) => onMove(translationX))
        .onEnd(({ translationX }, released) => onEnd(translationX, released));
    return <GestureDetector gesture={pan}>{children}</GestureDetector>;
}
