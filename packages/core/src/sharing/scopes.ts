export const SCOPES = ['vitals', 'meds', 'visits', 'dietExercise'] as const;
export type Scope = (typeof SCOPES)[number];
