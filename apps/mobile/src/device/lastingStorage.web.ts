/** Asks the browser to spare this site when it frees space. It may say no. */
export function askToKeepStorage(): void {
    navigator.storage?.persist().catch(() => undefined);
}

/** Only Apple's browsers have `standalone`, and a Mac has no Home Screen. */
export const isErasedUnlessOnHomeScreen: boolean =
    'standalone' in navigator &&
    !navigator.standalone &&
    navigator.maxTouchPoints > 0;
