/** Also trims. Not NFKC, which would turn `1²0` into 120. */
export function toHalfWidth(text: string): string {
    return text
        .replace(/[！-～]/g, (wide) =>
            String.fromCharCode(wide.charCodeAt(0) - 0xfee0),
        )
        .replace(/[。｡]/g, '.')
        .trim();
}

/** For comparing words whatever their case, width and spacing. */
export function foldText(text: string): string {
    return text.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}
