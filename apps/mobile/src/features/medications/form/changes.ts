import {
    changedFields,
    daysBetween,
    lengthOf,
    shiftDate,
    type MedPlan,
    type PlanChanges,
} from '@medication-reminder/core';
import { fieldsOf, type EditedFields } from './planForm';
import type { PlanValues } from './values';

type Field = keyof EditedFields;

/** A stored plan, and the values that the editor showed for it. */
export interface Opened {
    plan: MedPlan;
    values: PlanValues;
}

/** Fields that only mean something together. */
function groupsOf(hasCourse: boolean): Field[][] {
    const dose: Field[] = ['doseText', 'amount', 'unit'];
    return [
        hasCourse ? [...dose, 'course', 'times'] : dose,
        ['startDate', 'startTime'],
        ['asNeeded', 'weekdays', 'everyDays'],
    ];
}

/**
 * Rounds count from the start date, so a new length would move today to another
 * part of the round. Counting from this round's first day keeps its place.
 */
function sameRound(
    { plan, values: before }: Opened,
    values: PlanValues,
    fields: EditedFields,
    today: string,
): PlanChanges {
    const { course, startDate, endDate, doseCount } = fields;
    if (!plan.course?.repeats || !course?.repeats || doseCount) return {};
    if (values.pattern !== before.pattern || values.pattern === 'hourly')
        return {};
    const round = lengthOf(plan.course);
    const last = endDate && endDate < today ? endDate : today;
    const days = daysBetween(startDate, last);
    if (
        startDate !== plan.startDate ||
        lengthOf(course) === round ||
        days < round
    )
        return {};
    return {
        startDate: shiftDate(startDate, days - (days % round)),
        startTime: null,
    };
}

/**
 * What she changed, and nothing else. The editor may spell a stored plan in
 * another way, so its values are compared with those that it opened with.
 */
export function changesOf(
    opened: Opened,
    values: PlanValues,
    today: string,
): PlanChanges {
    const [before, fields] = [fieldsOf(opened.values), fieldsOf(values)];
    const touched = (Object.keys(fields) as Field[]).filter(
        (field) =>
            JSON.stringify(fields[field]) !== JSON.stringify(before[field]),
    );
    const written = groupsOf(!!(opened.plan.course ?? fields.course))
        .filter((group) => group.some((field) => touched.includes(field)))
        .flat()
        .concat(touched);
    return changedFields(opened.plan, {
        ...Object.fromEntries(written.map((field) => [field, fields[field]])),
        ...sameRound(opened, values, fields, today),
    });
}
