const HIDDEN = '•••';

/**
 * Enough of a normalised e-mail address or phone number to recognise a
 * relative by, and too little to reach a stranger.
 */
export function maskContact(identifier: string): string {
    const at = identifier.lastIndexOf('@');
    if (at >= 0) {
        const shown = Math.min(3, Math.floor(at / 2));
        return identifier.slice(0, shown) + HIDDEN + identifier.slice(at);
    }
    const number = identifier.replace(/^\+886/, '0');
    return number.slice(0, 4) + HIDDEN + number.slice(-3);
}
