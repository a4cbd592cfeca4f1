import { currentLanguage, i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import {
    toWallClock,
    type Dose,
    type DoseVerb,
    type PlanFields,
} from '@medication-reminder/core';
import { amountText, doseWords } from './amountWords';
import { medicineNameOf } from './names';

export function joinParts(
    parts: (string | null | undefined | false)[],
): string {
    return parts.filter(Boolean).join(' · ');
}

/** "Taken", "Injected" */
export function doneText(verb: DoseVerb): string {
    return i18n.t(`doses.verbs.${verb}.done`);
}

/** Its amount, and the planned one where they differ. */
export function takenAmountText(dose: Dose): string {
    if (!dose.plannedAmount) return doseWords(dose);
    return i18n.t('doses.insteadOf', {
        amount: doseWords(dose),
        planned: amountText(dose.plannedAmount, dose.unit),
    });
}

/** "500 mg · After meals", and then the bag's instructions. */
export function bagText({ strength, meal, instructions }: PlanFields): string {
    return joinParts([
        strength,
        meal && i18n.t(`dosing.meals.${meal}`),
        instructions,
    ]);
}

/** "Injected 07:05", with the date if it was not the planned one. */
export function takenText(
    { actedAt, scheduledAt }: Pick<Dose, 'actedAt' | 'scheduledAt'>,
    verb: DoseVerb,
    timeZone: string,
): string {
    const { date, time } = toWallClock(actedAt ?? scheduledAt, timeZone);
    const sameDay = date === toWallClock(scheduledAt, timeZone).date;
    return i18n.t('doses.doneAt', {
        verb: doneText(verb),
        time: sameDay ? time : `${formatDate(date, 'numeric')} ${time}`,
    });
}

type Version = [medicine: PlanFields, dose: Dose];

/** What a due dose was before an edit, if the edit bears on it. */
export function changeText(was: Version, is: Version): string | undefined {
    const [before, after] = [was, is].map(([medicine, dose]) => [
        medicineNameOf(medicine, currentLanguage()),
        medicine.strength,
        doseWords(dose),
    ]);
    // A strength that was only filled in changes nothing.
    const from = joinParts(
        before!.filter((part, index) => part !== after![index]),
    );
    return from ? i18n.t('doses.medical.changed', { from }) : undefined;
}
