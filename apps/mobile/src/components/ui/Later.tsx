import {
    useDeferredValue,
    type PropsWithChildren,
    type ReactNode,
} from 'react';

/** First drawn in the background, so that what is around it answers at once. */
export function Later({
    children,
    meanwhile,
}: PropsWithChildren<{ meanwhile?: ReactNode }>): ReactNode {
    return useDeferredValue(true, false) ? children : meanwhile;
}

/** Every change is drawn in the background too, so it must hold no field. */
export function AlwaysLater({ children }: PropsWithChildren): ReactNode {
    return useDeferredValue(children, null);
}
