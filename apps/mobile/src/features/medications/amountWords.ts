import { i18n } from '@/i18n';
import type { Dose, DoseUnit, Look } from '@medication-reminder/core';

/** Units that are cut in two, where `0.5` is easily read as 5. */
const HALVED: (DoseUnit | null)[] = ['tablet', 'sachet', 'patch'];

/** "tablets", for the box beside a number. */
export function unitText(unit: DoseUnit | null): string | undefined {
    return unit ? i18n.t(`dosing.units.${unit}`, { count: 2 }) : undefined;
}

/** "2 tablets", "½ tablet", or the bare number where there is no unit. */
export function amountText(amount: number, unit: DoseUnit | null): string {
    if (!unit) return String(amount);
    const word = i18n.t(`dosing.units.${unit}`, { count: Math.ceil(amount) });
    return i18n.t(
        amount === 0.5 && HALVED.includes(unit)
            ? 'dosing.half'
            : 'dosing.amount',
        { amount, unit: word },
    );
}

/** A dose, or a plan without a course: its amount in the reader's language, or else its text. */
export function doseWords({
    amount,
    unit,
    doseText,
}: Pick<Dose, 'amount' | 'unit' | 'doseText'>): string {
    return amount !== null && unit ? amountText(amount, unit) : doseText;
}

/** "Pink, Round" */
export function lookText({ color, shape }: Look): string {
    const words = i18n.t(`dosing.colors.${color}`);
    return shape
        ? i18n.t('dosing.look', {
              color: words,
              shape: i18n.t(`dosing.shapes.${shape}`),
          })
        : words;
}
