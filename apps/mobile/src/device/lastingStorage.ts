// A phone never erases an app's storage by itself.

export function askToKeepStorage(): void {}

export const isErasedUnlessOnHomeScreen: boolean = false;
