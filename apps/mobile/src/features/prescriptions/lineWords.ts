import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import {
    dayPartOf,
    EVERY_WEEKDAY,
    isBeforeMeal,
    type PlanFields,
} from '@medication-reminder/core';
import {
    amountText,
    doseWords,
    repeatText,
    scheduleLines,
} from '../medications';
import type { Line } from './lines';

const dotted = (parts: (string | false | null | undefined)[]): string =>
    parts.filter(Boolean).join(' · ');

/** "After breakfast, At bedtime". Times by the clock have no such names. */
function momentsText({ times, meal }: PlanFields): string {
    const parts = times.map(dayPartOf);
    if (new Set(parts).size < parts.length || meal === 'with')
        return listText(times);
    const side =
        meal === 'after' ? 'after' : isBeforeMeal(meal) ? 'before' : 'any';
    return listText(
        parts.map((part) =>
            i18n.t(
                part === 'bedtime'
                    ? 'scan.bedtime'
                    : `scan.moments.${side}.${part}`,
            ),
        ),
    );
}

/** "1 tablet · After breakfast · 28 days", without whatever is still blank. */
export function dosingText({ fields, draft }: Line, days: number): string {
    const length = i18n.t('scan.days', { count: days });
    if (fields.course) return dotted([...scheduleLines(fields), length]);
    const { asNeeded, everyDays, monthly, weekdays, times } = fields;
    const isDaily =
        !asNeeded &&
        !monthly &&
        everyDays === 1 &&
        weekdays.length === EVERY_WEEKDAY.length;
    return dotted([
        doseWords(fields),
        !isDaily && weekdays.length > 0 && repeatText(fields),
        draft.frequency?.everyHours ? listText(times) : momentsText(fields),
        length,
    ]);
}

/** "Reminders at 08:00 · Supply: 28 tablets" */
export function detailText({ fields, supply, plan }: Line): string {
    const { times, everyDays, startDate, unit, instructions } = fields;
    return dotted([
        instructions,
        times.length > 0 &&
            i18n.t('scan.remindsAt', { times: listText(times) }),
        everyDays > 1 &&
            startDate !== plan?.startDate &&
            i18n.t('scan.from', { day: formatDate(startDate) }),
        supply &&
            i18n.t('scan.supply', { amount: amountText(supply.count, unit) }),
    ]);
}

/** A plan as she takes it now. */
export function planText(plan: PlanFields): string {
    return dotted([
        plan.strength,
        ...scheduleLines(plan),
        !plan.active && i18n.t('scan.paused'),
    ]);
}

/** The code's own words, which the paper prints too. */
export function printedText({ draft: { item } }: Line): string {
    return i18n.t('scan.printed', {
        text: dotted([item.code, item.frequency, item.route]),
    });
}
