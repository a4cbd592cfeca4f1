import { focusInside } from '@/device/focus';
import {
    use,
    useImperativeHandle,
    useRef,
    type Ref,
    type RefObject,
} from 'react';
import { Platform, type View } from 'react-native';
import { RevealContext } from '../ui/keyboard';

/** The `ref` of a controller, by which a refused form moves to its first error. */
export type ErrorTarget = Ref<{ focus(): void }>;

/** Lets a field that is no text input be moved to. The result goes on its view. */
export function useErrorTarget(
    target: ErrorTarget | undefined,
): RefObject<View | null> {
    const view = useRef<View>(null);
    const reveal = use(RevealContext);
    const moveTo = Platform.OS === 'web' ? focusInside : reveal;
    useImperativeHandle(
        target,
        () => ({ focus: () => view.current && moveTo(view.current) }),
        [moveTo],
    );
    return view;
}
