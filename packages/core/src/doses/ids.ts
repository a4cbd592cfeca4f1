import { v5 } from 'uuid';

// Stored rows depend on these ids, so the derivation can never change.
const NAMESPACE = '6f1d0c52-8b0e-4f6a-9c47-3a5e2d7b9104';

export function derivedId(name: string): string {
    return v5(name, NAMESPACE);
}

const prefixes = new Map<string, string>();

/** A hash of the plan's id, then the instant in the last 48 bits. */
export function doseIdFor(planId: string, at: Date | string): string {
    let prefix = prefixes.get(planId);
    if (prefix === undefined) {
        if (prefixes.size > 10_000) prefixes.clear();
        prefix = derivedId(planId).slice(0, 24);
        prefixes.set(planId, prefix);
    }
    return prefix + new Date(at).getTime().toString(16).padStart(12, '0');
}
