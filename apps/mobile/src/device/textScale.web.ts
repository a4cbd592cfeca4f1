const DEFAULT_FONT_SIZE = 16;

/** The browser's font size setting, which sizes in pixels would ignore. */
export function browserTextScale(): number {
    const { fontSize } = getComputedStyle(document.documentElement);
    return Math.max(1, parseFloat(fontSize) / DEFAULT_FONT_SIZE);
}
