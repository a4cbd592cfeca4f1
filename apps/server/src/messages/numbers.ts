import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** In some countries, as in the USA, a number does not show which it is. */
const MOBILE_TYPES = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

// Both take a number in E.164.

export function isAbroad(number: string): boolean {
    return !number.startsWith('+886');
}

/** A text to a premium-rate or satellite number pays whoever asked for it. */
export function isMobile(number: string): boolean {
    if (!isAbroad(number)) return number.startsWith('+8869');
    const parsed = parsePhoneNumberFromString(number);
    return !!parsed?.country && MOBILE_TYPES.includes(parsed.getType() ?? '');
}
