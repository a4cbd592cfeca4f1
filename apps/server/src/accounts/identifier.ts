import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { HttpError } from '../http/errors';

/** Spaces, and the invisible marks that come with a number copied from Contacts. */
const UNSEEN = /[\s\p{Cf}]/gu;
/** A code sent to one would never arrive. */
const TAIWAN_LANDLINE = /^\+886[^9]/;
const emailSchema = z.email();

function phoneNumber(text: string): string | undefined {
    const number = parsePhoneNumberFromString(text, {
        defaultCountry: 'TW',
        extract: false,
    });
    if (!number?.isValid() || number.ext) return undefined;
    return TAIWAN_LANDLINE.test(number.number) ? undefined : number.number;
}

export const invalidIdentifier = (): HttpError =>
    new HttpError(
        422,
        'invalid_identifier',
        'Enter a mobile number or an e-mail address.',
    );

export function isEmail(identifier: string): boolean {
    return identifier.includes('@');
}

/** The one spelling under which a phone number or e-mail address is kept. */
export function normalizeIdentifier(typed: string): string {
    const text = typed.normalize('NFKC').replace(UNSEEN, '');
    const identifier = isEmail(text)
        ? emailSchema.safeParse(text.toLowerCase().replaceAll('。', '.')).data
        : phoneNumber(text);
    if (identifier) return identifier;
    throw invalidIdentifier();
}
