import { i18n } from '@/i18n';
import { formatDuration, formatWeekday } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import {
    EVERY_WEEKDAY,
    gatherBy,
    lengthOf,
    MINUTE,
    shiftDate,
    weekdayOf,
    type Course,
    type CourseStep,
    type PlanFields,
} from '@medication-reminder/core';
import { amountText, doseWords } from './amountWords';

/** "Every day", "Mon, Thu", "Every 3 days" or "As needed". */
export function repeatText({
    asNeeded,
    everyDays,
    weekdays,
    monthly,
}: PlanFields): string {
    if (asNeeded) return i18n.t('medications.repeat.asNeeded');
    if (monthly)
        return i18n.t(
            `dosing.schedule.${monthly.every === 1 ? 'eachMonth' : 'monthly'}`,
            {
                count: monthly.every,
                day: monthly.day,
            },
        );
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

function dosesText({ doses }: CourseStep, { unit }: PlanFields): string {
    const parts = Array.from(
        gatherBy(doses, ({ amount }) => amount),
        ([amount, same]) =>
            i18n.t('dosing.schedule.at', {
                dose: amountText(amount, unit),
                times: listText(same.map(({ time }) => time)),
            }),
    );
    return listText(parts) || i18n.t('dosing.schedule.rest');
}

function weekLines({ steps }: Course, plan: PlanFields): string[] {
    const days = steps
        .flatMap((step) =>
            Array<string>(step.days ?? 0).fill(dosesText(step, plan)),
        )
        .map((doses, day) => ({
            doses,
            weekday: weekdayOf(shiftDate(plan.startDate, day)),
        }))
        .sort((a, b) => a.weekday - b.weekday);
    return Array.from(
        gatherBy(days, ({ doses }) => doses),
        ([doses, same]) =>
            i18n.t('dosing.schedule.step', {
                days: listText(
                    same.map(({ weekday }) => formatWeekday(weekday)),
                ),
                doses,
            }),
    );
}

function daysText(first: number, length: number | null): string {
    if (length === null)
        return i18n.t('dosing.schedule.fromDay', { day: first });
    return length === 1
        ? i18n.t('dosing.schedule.day', { day: first })
        : i18n.t('dosing.schedule.days', { first, last: first + length - 1 });
}

function courseLines(course: Course, plan: PlanFields): string[] {
    const { steps, repeats } = course;
    const texts = steps.map((step) => dosesText(step, plan));
    const round = lengthOf(course);
    if (steps.length === 1 && (repeats || round === Infinity)) return texts;
    if (repeats && round === 2)
        return [
            i18n.t('dosing.schedule.alternate', {
                first: texts[0],
                second: texts[1],
            }),
        ];
    if (repeats && round === EVERY_WEEKDAY.length)
        return weekLines(course, plan);
    const lines = steps.map(({ days }, index) =>
        i18n.t('dosing.schedule.step', {
            days: daysText(
                lengthOf({ steps: steps.slice(0, index), repeats }) + 1,
                days,
            ),
            doses: texts[index],
        }),
    );
    return repeats
        ? [...lines, i18n.t('dosing.schedule.repeats', { days: round })]
        : lines;
}

/** "At most 3 tablets in 15 minutes", if the bag gives a limit. */
export function limitText({ asNeededLimit, unit }: PlanFields): string | null {
    return (
        asNeededLimit &&
        i18n.t('dosing.schedule.limit', {
            amount: amountText(asNeededLimit.amount, unit),
            duration: formatDuration(asNeededLimit.minutes * MINUTE),
        })
    );
}

/** How much and when, for a plan of any shape, in a few short lines. */
export function scheduleLines(plan: PlanFields): string[] {
    const { course, times, asNeeded, doseCount } = plan;
    const dose = doseWords(plan);
    const repeat = repeatText(plan);
    const isDaily = repeat === i18n.t('medications.repeat.daily');
    const doses = course
        ? courseLines(course, plan)
        : [
              asNeeded
                  ? dose
                  : i18n.t('dosing.schedule.at', {
                        dose,
                        times: listText(times),
                    }),
          ];
    return [
        ...doses,
        course && isDaily ? null : repeat,
        doseCount
            ? i18n.t('dosing.schedule.doseCount', { count: doseCount })
            : null,
        limitText(plan),
    ].filter((line) => line !== null);
}

const SUMMARY_LINES = 3;

/** The schedule in one line. A long course only says what kind it is, since its first step may be long past. */
export function scheduleSummary(plan: PlanFields): string {
    const lines = scheduleLines(plan);
    const { course } = plan;
    if (!course || lines.length <= SUMMARY_LINES) return lines.join(' · ');
    const times = new Set(
        course.steps.flatMap(({ doses }) => doses.map(({ time }) => time)),
    );
    return `${i18n.t(course.repeats ? 'planList.varies' : 'medications.repeat.taper')} · ${listText([...times].sort())}`;
}
