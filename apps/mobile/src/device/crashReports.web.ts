// Crashlytics has no browser version.

export async function startCrashReports(): Promise<void> {}

export function reportCrash(_error: unknown): void {}
