import {
    DAY,
    daysBetween,
    HOUR,
    MINUTE,
    TAIPEI,
    toWallClock,
    type DateSpan,
} from '@medication-reminder/core';
import { i18n } from '.';

const STYLES = {
    /** 3/10 */
    numeric: { month: 'numeric', day: 'numeric' },
    /** Mar 10 */
    short: { month: 'short', day: 'numeric' },
    /** Wed, Mar 10 */
    day: { month: 'short', day: 'numeric', weekday: 'short' },
    /** Mar 10, 2027 */
    full: { year: 'numeric', month: 'short', day: 'numeric' },
    /** March 2027 */
    month: { year: 'numeric', month: 'long' },
    /** Wed */
    weekday: { weekday: 'short' },
    /** W */
    initial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof STYLES;

/** Hermes shortens a tag until the phone lists it, so `zh-TW` would end as the Simplified `zh`. */
const localeOf = (language: string): string =>
    language === 'zh-TW' ? 'zh-Hant-TW' : language;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Words a `YYYY-MM-DD` date in the current language. */
export function formatDate(date: string, style: DateStyle = 'day'): string {
    const key = `${i18n.language} ${style}`;
    let formatter = formatters.get(key);
    if (!formatter) {
        formatter = new Intl.DateTimeFormat(localeOf(i18n.language), {
            ...STYLES[style],
            timeZone: 'UTC',
        });
        formatters.set(key, formatter);
    }
    return formatter.format(new Date(date));
}

/** 1 is Monday. */
export function formatWeekday(
    weekday: number,
    style: 'weekday' | 'initial' = 'weekday',
): string {
    // 2024 began on a Monday.
    return formatDate(`2024-01-0${weekday}`, style);
}

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** "Today" and its neighbours by name; other dates with their year if it differs. */
export function formatDay(date: string, today: string): string {
    const near = NEAR_DAYS[daysBetween(today, date) + 1];
    if (near) return i18n.t(`common.${near}`);
    return formatDate(
        date,
        date.slice(0, 4) === today.slice(0, 4) ? 'day' : 'full',
    );
}

/** "Today 08:00", on the clocks of `timeZone`. */
export function formatMoment(
    at: Date | string,
    now: Date,
    timeZone: string,
): string {
    const { date, time } = toWallClock(at, timeZone);
    return `${formatDay(date, toWallClock(now, timeZone).date)} ${time}`;
}

/** "Mar 4 – Mar 10", with both years unless it all lies in the year of `today`. */
export function formatSpan({ first, last }: DateSpan, today?: string): string {
    const dates = [first, last];
    const isThisYear = dates.every(
        (date) => date.slice(0, 4) === today?.slice(0, 4),
    );
    return dates
        .map((date) => formatDate(date, isThisYear ? 'short' : 'full'))
        .join(' – ');
}

/** In minutes, hours or days, whichever a person would say. */
export function formatDuration(milliseconds: number): string {
    const inUnits = (unit: number): { count: number } => ({
        count: Math.max(0, Math.round(milliseconds / unit)),
    });
    if (milliseconds < 2 * HOUR)
        return i18n.t('common.duration.minutes', inUnits(MINUTE));
    return milliseconds < 3 * DAY
        ? i18n.t('common.duration.hours', inUnits(HOUR))
        : i18n.t('common.duration.days', inUnits(DAY));
}

/** A time zone as people call it: "Taiwan", "New York". */
export function zoneName(timeZone: string): string {
    return timeZone === TAIPEI
        ? i18n.t('common.taiwan')
        : timeZone.replace(/.*\//, '').replace(/_/g, ' ');
}
