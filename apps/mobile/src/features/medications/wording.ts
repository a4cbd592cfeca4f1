import { i18n } from '@/i18n';
import { formatWeekday } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import { EVERY_WEEKDAY, type PlanFields } from '@medication-reminder/core';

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
