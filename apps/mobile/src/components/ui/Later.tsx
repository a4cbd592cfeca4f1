import {
    useDeferredValue,
    type PropsWithChildren,
    type ReactNode,
} from 'react';

/** For what lies below the fold: drawn in the background, after the rest. */
export function Later({ children }: PropsWithChildren): ReactNode {
    return useDeferredValue(true, false) && children;
}
