export const SCOPES = ['vitals', 'meds', 'visits', 'dietExercise'] as const;
export type Scope = (typeof SCOPES)[number];

/** Without those that only a newer app has a page for. */
export function knownScopes(scopes: readonly string[]): Scope[] {
    return SCOPES.filter((scope) => scopes.includes(scope));
}

export const ALERT_KINDS = [
    'unrecordedDose',
    'dangerousReading',
    'asNeededLimit',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** The scope that each alert needs. */
export const ALERT_SCOPES: Record<AlertKind, Scope> = {
    unrecordedDose: 'meds',
    dangerousReading: 'vitals',
    asNeededLimit: 'meds',
};

export const ALERT_CHANNELS = ['mail', 'sms'] as const;
export type AlertChannel = (typeof ALERT_CHANNELS)[number];
