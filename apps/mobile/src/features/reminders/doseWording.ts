import {
    bagText,
    doseWords,
    joinParts,
    lookText,
    medicineNameOf,
} from '@/features/medications';
import { timedFindingText } from '@/features/vitals/danger';
import { currentLanguage, i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import type { ReminderRecords, Wording } from '@/reminders/ports';
import {
    dangersBefore,
    lastTakenDoses,
    medicineOf,
    sharedVerb,
    takenSoonBefore,
    toWallClock,
    verbOf,
    type Dose,
    type PlanFields,
} from '@medication-reminder/core';

// Until names are allowed, nothing here tells a medicine, its form or a reading.

type Words<Result> = (...about: Parameters<Wording>) => Result;

function medicineIn(
    { plans }: ReminderRecords,
    dose: Dose,
    at: string,
): PlanFields {
    const plan = plans.find(({ id }) => id === dose.planId)!;
    return medicineOf(plan, dose, new Date(at));
}

export const doseTitle: Words<string> = (
    { doses, at },
    records,
    { showNames },
) => {
    const verb = sharedVerb(
        doses.map((dose) => verbOf(medicineIn(records, dose, at))),
    );
    return i18n.t(
        `doses.verbs.${showNames || verb === 'swallow' ? verb : 'take'}.due`,
    );
};

const dangerLines: Words<string[]> = (
    { at },
    { readings = [] },
    { showNames, timeZone },
) => {
    const dangers = dangersBefore(readings, new Date(at));
    if (dangers.length === 0) return [];
    const findings = showNames
        ? dangers.map((reading) => timedFindingText(reading, timeZone))
        : [i18n.t('doses.medical.someReading')];
    return [...findings, i18n.t('doses.medical.askFirst')];
};

// One rebuild words hundreds of reminders from the same records.
const lastTaken = new WeakMap<
    ReminderRecords,
    ReturnType<typeof lastTakenDoses>
>();

/** Warnings come first, since a notification shows only its first lines. */
export const doseLines: Words<string[]> = (reminder, records, options) => {
    const { doses, at } = reminder;
    const taken = lastTaken.get(records) ?? lastTakenDoses(records.recorded);
    lastTaken.set(records, taken);
    const recently = (
        dose: Dose,
        text: 'lastTaken' | 'oneLastTaken',
    ): string => {
        const last = takenSoonBefore(dose, taken, new Date(at));
        if (!last) return '';
        const { date, time } = toWallClock(last, options.timeZone);
        return i18n.t(`doses.${text}`, {
            when: `${formatDate(date, 'numeric')} ${time}`,
        });
    };
    const named = (dose: Dose): string => {
        const medicine = medicineIn(records, dose, at);
        return joinParts([
            medicineNameOf(medicine, currentLanguage()),
            doseWords(dose),
            recently(dose, 'lastTaken'),
            bagText(medicine),
            medicine.look && lookText(medicine.look),
        ]);
    };
    const unnamed = (dose: Dose): string =>
        recently(dose, doses.length > 1 ? 'oneLastTaken' : 'lastTaken');
    return [
        ...dangerLines(reminder, records, options),
        ...(options.showNames ? doses.map(named) : new Set(doses.map(unnamed))),
    ].filter(Boolean);
};
