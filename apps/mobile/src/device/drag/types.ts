import type { ReactElement } from 'react';

export interface SidewaysDragProps {
    /** The distance sideways that starts a drag, and up or down that prevents one. */
    startAfter: number;
    onMove(distance: number): void;
    /** `released` is false if the system took the touch away. */
    onEnd(distance: number, released: boolean): void;
    children: ReactElement;
}
