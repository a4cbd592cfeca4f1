// The phones' gesture library would be a tenth of a browser's first script.
import {
    useRef,
    type CSSProperties,
    type PointerEvent,
    type ReactNode,
} from 'react';
import type { SidewaysDragProps } from './types';

export { View as DragRoot } from 'react-native';

const STYLE: CSSProperties = {
    touchAction: 'pan-y',
    userSelect: 'none',
    WebkitUserSelect: 'none',
};

export function SidewaysDrag({
    startAfter,
    onMove,
    onEnd,
    children,
}: SidewaysDragProps): ReactNode {
    const touch = useRef<{ x: number; y: number; dragging?: true }>(null);

    function begin(event: PointerEvent): void {
        // React also passes on the events of a sheet that a child has opened.
        const isOwn = event.currentTarget.contains(event.target as Node);
        if (isOwn && event.isPrimary && event.button === 0)
            touch.current = { x: event.clientX, y: event.clientY };
    }

    function move(event: PointerEvent): void {
        const from = touch.current;
        if (!from || !event.isPrimary) return;
        const distance = event.clientX - from.x;
        if (from.dragging) return onMove(distance);
        if (!event.buttons || Math.abs(event.clientY - from.y) > startAfter)
            touch.current = null;
        else if (Math.abs(distance) > startAfter) {
            touch.current = { ...from, x: event.clientX, dragging: true };
            event.currentTarget.setPointerCapture(event.pointerId);
        }
    }

    function end({ isPrimary, clientX, type }: PointerEvent): void {
        const from = touch.current;
        if (!isPrimary) return;
        touch.current = null;
        if (from?.dragging) onEnd(clientX - from.x, type === 'pointerup');
    }

    return (
        <div
            style={STYLE}
            onPointerDown={begin}
            onPointerMove={move}
            onPointerUp={end}
            onPointerCancel={end}
        >
            {children}
        </div>
    );
}
