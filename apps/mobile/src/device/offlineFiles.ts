/** A phone app is installed whole, and its store updates it. */
export function keepFilesOffline(_isOnFirstScreen: () => boolean): void {}
