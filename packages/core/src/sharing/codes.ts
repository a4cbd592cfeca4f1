import { HOUR } from '../time/durations';

/** Holds neither of 0/O and 1/I/L, and one of each pair in `LOOK_ALIKES`. */
export const INVITE_ALPHABET = '23456789ACDEFHJKMNPQRTVWXY';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME = 48 * HOUR;
export const JOIN_PATH = '/app/join';

const LOOK_ALIKES: Record<string, string> = {
    B: '8',
    G: '6',
    S: '5',
    U: 'V',
    Z: '2',
};

/** Spaces, invisible marks, and every dash, the one of East Asian keyboards too. */
const SEPARATORS = /[\s\p{Cf}\p{Pd}−ー]/gu;
/** Two groups of four. It only looks ahead, so that matches may overlap. */
const WRITTEN_CODE = new RegExp(
    `(?:^|[^a-z\\d])(?=([a-z\\d]{4}${SEPARATORS.source}*[a-z\\d]{4})(?![a-z\\d]))`,
    'giu',
);
const LINKED_CODE = new RegExp(
    `${JOIN_PATH.slice(1)}/?(?:\\?[^#\\s]*)?#([\\w-]+)`,
);

/** `randomBelow` must be cryptographic and unbiased. */
export function makeInviteCode(randomBelow: (limit: number) => number): string {
    return Array.from({ length: INVITE_CODE_LENGTH }, () =>
        INVITE_ALPHABET.charAt(randomBelow(INVITE_ALPHABET.length)),
    ).join('');
}

/** The code in a join link, also when the link sits in a pasted message. */
export function codeInInviteLink(text: string): string | undefined {
    return LINKED_CODE.exec(text)?.[1];
}

/** A code among other words. One with a digit or in capitals beats "hospital". */
function codeInMessage(text: string): string | undefined {
    const likeness = (found: string): number =>
        Number(/\d/.test(found)) + Number(found === found.toUpperCase());
    return Array.from(text.matchAll(WRITTEN_CODE), ([, found = '']) => found)
        .filter((found) => !/[01ILO]/i.test(found))
        .sort((a, b) => likeness(b) - likeness(a))[0];
}

/** Drops what is only a way of writing: case, width, spaces, hyphens, and the link or words around it. */
export function tidyInviteCode(typed: string): string {
    const text = typed.normalize('NFKC');
    const code = codeInInviteLink(text) ?? codeInMessage(text) ?? text;
    return code.replace(SEPARATORS, '').toUpperCase();
}

/** The code that was meant, even if an 8 was copied down as a B. */
export function readInviteCode(typed: string): string {
    return [...tidyInviteCode(typed)]
        .map((character) => LOOK_ALIKES[character] ?? character)
        .join('');
}

/** In two halves, to be read aloud. */
export function formatInviteCode(code: string): string {
    const half = INVITE_CODE_LENGTH / 2;
    return `${code.slice(0, half)}-${code.slice(half)}`;
}

/**
 * A browser never sends the fragment, so the code reaches no server's log. The
 * query makes LINE open the phone's own browser, which keeps the sign-in.
 */
export function inviteLink(serverUrl: string, code: string): string {
    return `${serverUrl.replace(/\/+$/, '')}${JOIN_PATH}?openExternalBrowser=1#${code}`;
}
