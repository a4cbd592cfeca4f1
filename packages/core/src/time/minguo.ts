import { lengthOfMonth } from './calendar';

/** Year 1 of the Republic of China calendar (民國, Minguo) was 1912. */
export const ROC_OFFSET = 1911;

/** `1160111` is 2027-01-11, and `990101` is 2010-01-01. Null if it is no date. */
export function readMinguoDate(text: string): string | null {
    const [, year, month, day] =
        /^(\d{2,3})(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])$/.exec(text.trim()) ??
        [];
    if (!year) return null;
    const yearAndMonth = `${Number(year) + ROC_OFFSET}-${month}`;
    const exists =
        Number(day) <= 28 || Number(day) <= lengthOfMonth(`${yearAndMonth}-01`);
    return exists ? `${yearAndMonth}-${day}` : null;
}
