import { i18n } from '@/i18n';
import { formatDate, formatSpan, formatWeekday } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import {
    COLUMNS_OF_MEAL,
    EVERY_WEEKDAY,
    lastMeasuringDate,
    listMeasurements,
    spanEnding,
    toWallClock,
    type Measurement,
    type MeasuringPlan,
    type MeasuringSource,
} from '@medication-reminder/core';
import { columnName, vitalName } from '../vitals/words';

/** "Blood glucose, before lunch" */
export function measurementName({ plan, around }: Measurement): string {
    const name = vitalName(plan.type);
    if (!around) return name;
    const when = columnName(COLUMNS_OF_MEAL[around.meal][around.context]);
    return i18n.t('measuring.around', { name, when });
}

/** What a reminder for this instant asks for. */
export function measuredThen(
    source: MeasuringSource | undefined,
    at: string,
): string {
    if (!source) return '';
    const days = spanEnding(toWallClock(at, source.timeZone).date, 2);
    return listText(
        listMeasurements(source, days)
            .filter((due) => due.at === Date.parse(at) && due.lacks > 0)
            .map(measurementName),
    );
}

export function planName({ kind, type }: MeasuringPlan): string {
    return kind === 'homeWeek' || kind === 'pairs'
        ? i18n.t(`measuring.kinds.${kind}.name`)
        : vitalName(type);
}

/** Its times, weekdays and dates. */
export function planDetail(plan: MeasuringPlan, today: string): string {
    const { slots, weekdays, startDate } = plan;
    const last = lastMeasuringDate(plan);
    return [
        listText(slots.map(({ time }) => time)),
        weekdays.length < EVERY_WEEKDAY.length &&
            listText(weekdays.map((day) => formatWeekday(day))),
        last === startDate
            ? formatDate(last)
            : last && formatSpan({ first: startDate, last }, today),
    ]
        .filter(Boolean)
        .join('\n');
}
