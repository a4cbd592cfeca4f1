/** Remembers up to `most` answers, and then starts afresh. */
export function memoize<Key, Value>(
    compute: (key: Key) => Value,
    most: number,
): (key: Key) => Value {
    const known = new Map<Key, Value>();
    return (key) => {
        let value = known.get(key);
        if (value === undefined) {
            if (known.size >= most) known.clear();
            value = compute(key);
            known.set(key, value);
        }
        return value;
    };
}
