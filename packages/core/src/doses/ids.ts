import { v5 } from 'uuid';
import { memoize } from '../common/memoize';

// Stored rows depend on these ids, so the derivation can never change.
const NAMESPACE = '6f1d0c52-8b0e-4f6a-9c47-3a5e2d7b9104';

export function derivedId(name: string): string {
    return v5(name, NAMESPACE);
}

const prefixOf = memoize(
    (name: string) => derivedId(name).slice(0, 24),
    10_000,
);

const suffixOf = memoize(
    (ms: number) => ms.toString(16).padStart(12, '0'),
    10_000,
);

/** A hash of the name, then the instant in the last 48 bits. Quick for many instants of one name. */
export function timedId(name: string, at: Date | string): string {
    return prefixOf(name) + suffixOf(new Date(at).getTime());
}

export const doseIdFor: (planId: string, at: Date | string) => string = timedId;
