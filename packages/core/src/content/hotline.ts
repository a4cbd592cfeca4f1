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

export function dialerUrl(phoneNumber: string): string {
    return `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
}
