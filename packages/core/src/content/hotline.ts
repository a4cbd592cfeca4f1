import { TAIPEI, toWallClock, weekdayOf } from '../time';

/** Monday to Friday, in Taipei. Each session ends just before its `to`. */
export const HOTLINE_HOURS = [
    { from: '09:00', to: '12:00' },
    { from: '13:00', to: '18:00' },
] as const;

const FRIDAY = 5;

/** Public holidays are not detected. */
export function hotlineStatus(now: Date): { open: boolean } {
    const { date, time } = toWallClock(now, TAIPEI);
    return {
        open:
            weekdayOf(date) <= FRIDAY &&
            HOTLINE_HOURS.some(({ from, to }) => from <= time && time < to),
    };
}

const TAIWAN_CODE = '+886';

/** The digits to dial. The 0 in `+886 (0)2…` is only for callers who leave the country code out. */
function digitsOf(phoneNumber: string): string {
    return phoneNumber
        .replace(/^(\+\d+[\s-]*)\(0\)/, '$1')
        .replace(/[^\d+]/g, '')
        .replace(`${TAIWAN_CODE}0`, TAIWAN_CODE);
}

/** Taiwan's 0800 and 0809 numbers, which are free only from within Taiwan. */
export function isTollFree(phoneNumber: string): boolean {
    return /^(0|\+886)80[09]\d{6}$/.test(digitsOf(phoneNumber));
}

/** A number without a country code is Taiwan's, and from abroad it needs one. */
export function dialerUrl(phoneNumber: string, abroad = false): string {
    const digits = digitsOf(phoneNumber);
    return `tel:${abroad ? digits.replace(/^0/, TAIWAN_CODE) : digits}`;
}
