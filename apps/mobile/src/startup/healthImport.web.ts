/** A browser has no health platform, so Home's script need not hold the import. */
export function startHealthImport(): void {}
