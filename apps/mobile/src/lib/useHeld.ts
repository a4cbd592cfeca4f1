import { useState } from 'react';

/** The first value that is found, whatever becomes of it afterwards. */
export function useHeld<Value extends object>(
    found: Value | undefined,
): Value | undefined {
    const [held, hold] = useState(found);
    if (found && !held) hold(found);
    return held ?? found;
}
