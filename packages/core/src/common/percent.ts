/** A whole number that is 100 only for all: rounding must not hide one lapse. */
export function percentOf(part: number, all: number): number {
    return Math.min(Math.round((100 * part) / all), part < all ? 99 : 100);
}
