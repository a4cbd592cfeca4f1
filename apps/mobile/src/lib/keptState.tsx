import {
    createContext,
    use,
    useEffect,
    useState,
    type Dispatch,
    type PropsWithChildren,
    type ReactNode,
    type SetStateAction,
} from 'react';

const Kept = createContext<Map<string, unknown> | null>(null);

/** For a screen that takes its content down, as one of shared records does while offline. */
export function KeepState({
    initial = {},
    children,
}: PropsWithChildren<{ initial?: Record<string, unknown> }>): ReactNode {
    const [kept] = useState(() => new Map(Object.entries(initial)));
    return <Kept value={kept}>{children}</Kept>;
}

/** State that outlasts its component inside `<KeepState>`. For choices of view, never for records. */
export function useKeptState<Value>(
    name: string,
    initial: Value,
): [Value, Dispatch<SetStateAction<Value>>] {
    const kept = use(Kept);
    const [value, setValue] = useState(
        () => (kept?.get(name) as Value | undefined) ?? initial,
    );
    useEffect(() => void kept?.set(name, value), [kept, name, value]);
    return [value, setValue];
}
