import type { PlanValues } from '@/features/medications/form/values';
import type { FieldErrors } from 'react-hook-form';

/** In the order of the screen. */
const LABELS = [
    ['medicine', 'medications.editor.name'],
    ['strength', 'planEditor.about.strength'],
    ['purpose', 'planEditor.about.purpose'],
    ['instructions', 'planEditor.about.instructions'],
    ['weekdays', 'medications.editor.weekdays'],
    ['everyDays', 'medications.editor.everyDays'],
    ['monthDay', 'planEditor.monthDay'],
    ['everyMonths', 'planEditor.everyMonths'],
    ['times', 'medications.editor.times'],
    ['hours', 'planEditor.hours'],
    ['firstTime', 'planEditor.firstTime'],
    ['steps', 'planEditor.amountsAndDays'],
    ['unit', 'planEditor.unit'],
    ['restDays', 'planEditor.restDays'],
    ['limitAmount', 'planEditor.limit.amount'],
    ['limitWithin', 'planEditor.limit.within'],
    ['startDate', 'medications.editor.startDate'],
    ['forDays', 'planEditor.forDays'],
    ['doseCount', 'planEditor.doseCount'],
    ['endDate', 'medications.editor.endDate'],
    ['count', 'medications.supply.count'],
    ['unitsPerDose', 'medications.supply.unitsPerDose'],
] as const satisfies [keyof PlanValues, string][];

interface WrongField {
    name: keyof PlanValues;
    label: (typeof LABELS)[number][1];
    /** Down to the input, as in `steps.1.days`. */
    path: string;
}

function pathWithin(error: object): string[] {
    if ('message' in error) return [];
    const [key, inner] = Object.entries(error)[0]!;
    return [key, ...pathWithin(inner)];
}

export function firstWrongField(
    errors: FieldErrors<PlanValues>,
): WrongField | undefined {
    const [name, label] = LABELS.find(([each]) => errors[each]) ?? [];
    return (
        name &&
        label && {
            name,
            label,
            path: [name, ...pathWithin(errors[name]!)].join('.'),
        }
    );
}
