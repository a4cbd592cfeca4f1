import { shallow } from 'zustand/shallow';

/**
 * Like `useMemo`, but every component gets the same answer. The latest one is
 * kept for each subject and goes with it, so no records outlast a revoke.
 */
export function sharedMemo<Value>(): (
    subject: object,
    inputs: readonly unknown[],
    compute: () => Value,
) => Value {
    const latest = new WeakMap<
        object,
        { inputs: readonly unknown[]; value: Value }
    >();
    return (subject, inputs, compute) => {
        let known = latest.get(subject);
        if (!known || !shallow(known.inputs, inputs))
            latest.set(subject, (known = { inputs, value: compute() }));
        return known.value;
    };
}
