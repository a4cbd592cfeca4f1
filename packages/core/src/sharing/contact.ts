import { toHalfWidth } from '../common/typing';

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

/** A phone number as people write it, tidied. Null if a dialler could not ring it. */
export function readPhoneNumber(typed: string): string | null {
    // A number copied from a phone's contacts comes with invisible direction marks.
    const text = toHalfWidth(typed.replace(/\p{Cf}/gu, '')).replace(
        /[\p{Pd}−ー]/gu,
        '-',
    );
    const digits = text.replace(/\D/g, '').length;
    const isWritten = /^\(?\+?[\d\s().-]+$/.test(text);
    return isWritten && digits >= 7 && digits <= 15 ? text : null;
}
