import { i18n } from '@/i18n';
import { formatWeekday } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import {
    DAY,
    EVERY_WEEKDAY,
    HOUR,
    MINUTE,
    type PlanFields,
} from '@medication-reminder/core';

/** In minutes, hours or days, whichever a person would say. */
export function durationText(milliseconds: number): string {
    const inUnits = (unit: number): { count: number } => ({
        count: Math.max(0, Math.round(milliseconds / unit)),
    });
    if (milliseconds < 2 * HOUR)
        return i18n.t('medications.duration.minutes', inUnits(MINUTE));
    return milliseconds < 3 * DAY
        ? i18n.t('medications.duration.hours', inUnits(HOUR))
        : i18n.t('medications.duration.days', inUnits(DAY));
}

/** "Every day", "Mon, Thu", "Every 3 days" or "As needed". */
export function repeatText({
    asNeeded,
    everyDays,
    weekdays,
}: PlanFields): string {
    if (asNeeded) return i18n.t('medications.repeat.asNeeded');
    const limits = [
        ...(everyDays > 1
            ? [i18n.t('medications.everyDays', { days: everyDays })]
            : []),
        ...(weekdays.length < EVERY_WEEKDAY.length
            ? weekdays.map((weekday) => formatWeekday(weekday))
            : []),
    ];
    return listText(limits) || i18n.t('medications.repeat.daily');
}
