export const SCOPES = ['vitals', 'meds', 'visits', 'dietExercise'] as const;
export type Scope = (typeof SCOPES)[number];

/** Without those that only a newer app has a page for. */
export function knownScopes(scopes: readonly string[]): Scope[] {
    return SCOPES.filter((scope) => scopes.includes(scope));
}
