import { currentLanguage, i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { listText } from '@/i18n/lists';
import {
    foldText,
    type Adherence,
    type AsNeededTotal,
    type MedicineChange,
    type MedicineStory,
    type PlanFields,
} from '@medication-reminder/core';
import { amountText, medicineNameOf, scheduleLines } from '../../medications';

/** One medicine in words, for paper and for the phone. */
export interface MedicineLines {
    id: string;
    name: string;
    /** Unless it is simply being taken. */
    state: string | null;
    schedule: string;
    /** When it entered the app, which may be long after it was first prescribed. */
    since: string | null;
    changes: string | null;
    taken: string;
}

/** With its strength, unless the name holds that. */
export function fullName(fields: PlanFields): string {
    const name = medicineNameOf(fields, currentLanguage());
    const { strength } = fields;
    return strength && !foldText(name).includes(foldText(strength))
        ? `${name} ${strength}`
        : name;
}

function scheduleText(fields: PlanFields): string {
    const meal = fields.meal && i18n.t(`dosing.meals.${fields.meal}`);
    return [...scheduleLines(fields), meal].filter(Boolean).join(' · ');
}

function changeText(
    { kind, date, before, step }: MedicineChange,
    fields: PlanFields,
): string {
    const amounts = step?.doses.map(({ amount }) =>
        amountText(amount, fields.unit),
    );
    const renamed = before && fullName(before) !== fullName(fields);
    return i18n.t(`report.changes.${kind}`, {
        date: formatDate(date, 'numeric'),
        before:
            before &&
            listText([renamed && fullName(before), scheduleText(before)]),
        amounts: amounts?.join(' + ') || i18n.t('dosing.schedule.rest'),
    });
}

/** "5 tablets", or "5 times" where the amounts do not add up. */
export function totalText({ times, amount, unit }: AsNeededTotal): string {
    return amount && unit
        ? amountText(amount, unit)
        : i18n.t('report.medicines.times', { count: times });
}

export function adherenceText(adherence: Adherence): string {
    return adherence.percent === null
        ? i18n.t('report.medicines.noDoses')
        : i18n.t('report.medicines.adherence', { ...adherence });
}

function takenText({ adherence, held, asNeeded }: MedicineStory): string {
    const { taken, skipped, missed, percent } = adherence;
    const due = taken + skipped + missed;
    return (
        listText([
            due > 0 &&
                i18n.t('report.medicines.taken', { taken, due, percent }),
            skipped > 0 && i18n.t('report.medicines.skipped', { skipped }),
            held > 0 && i18n.t('report.medicines.held', { held }),
            asNeeded &&
                (asNeeded.times > 0
                    ? i18n.t('report.medicines.used', {
                          total: totalText(asNeeded),
                      })
                    : i18n.t('report.medicines.unused')),
        ]) || i18n.t('report.medicines.noneDue')
    );
}

export function medicineLines(story: MedicineStory): MedicineLines {
    const { id, fields, state } = story;
    const textOf = (isFirstDay: boolean): string | null =>
        story.changes
            .filter(({ kind }) => (kind === 'recorded') === isFirstDay)
            .map((change) => changeText(change, fields))
            .join(' · ') || null;
    return {
        id,
        name: fullName(fields),
        state: state === 'active' ? null : i18n.t(`report.states.${state}`),
        schedule: state === 'needsUpdate' ? '' : scheduleText(fields),
        since: textOf(true),
        changes: textOf(false),
        taken: takenText(story),
    };
}
