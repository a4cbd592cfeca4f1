/** A phone app is installed whole. */
export function keepFilesOffline(): void {}
