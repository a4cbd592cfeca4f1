import { ask, confirm } from '@/components/ui';
import { i18n } from '@/i18n';
import {
    findSlip,
    VITALS,
    withoutStrayDigit,
    type VitalType,
} from '@medication-reminder/core';
import { withUnit } from './words';

/** The value to save, or undefined when the person wants to correct it. */
export async function questionSlip(
    type: VitalType,
    typed: number,
    last: number | undefined,
): Promise<number | undefined> {
    const slip = findSlip(type, typed, last);
    if (!slip) return typed;
    const correct = i18n.t('vitals.slips.correct');
    if (slip.kind === 'jump') {
        const right = await confirm({
            icon: 'help-circle',
            tone: 'warning',
            title: i18n.t('vitals.slips.jumpTitle', {
                typed: withUnit(type, typed),
            }),
            message: i18n.t('vitals.slips.jump', {
                last: withUnit(type, slip.last),
            }),
            confirmLabel: i18n.t('vitals.slips.keep'),
            cancelLabel: correct,
        });
        return right ? typed : undefined;
    }

    const own = VITALS[type].unit;
    const inUnit = (unit: string, value: number): string =>
        i18n.t('vitals.slips.inUnit', { unit, value: withUnit(type, value) });
    return ask({
        icon: 'help-circle',
        tone: 'warning',
        title: i18n.t('vitals.slips.unitTitle'),
        message: i18n.t('vitals.slips.unit', { typed, own, other: slip.unit }),
        // Neither unit is suggested: only the person can see the meter.
        choices: [
            { label: inUnit(own, typed), value: typed, variant: 'outline' },
            { label: inUnit(slip.unit, slip.value), value: slip.value },
            { label: correct, value: undefined, variant: 'plain' },
        ],
    });
}

/** The pulse to save beside a pressure, or undefined when the person wants to correct it. */
export async function questionPulse(
    typed: number | null,
): Promise<number | null | undefined> {
    const meant = typed && withoutStrayDigit('hr', typed);
    if (!typed || !meant) return typed;
    return ask({
        icon: 'help-circle',
        tone: 'warning',
        title: i18n.t('vitals.slips.pulseTitle'),
        message: i18n.t('vitals.slips.pulse', { typed }),
        choices: [
            ...[typed, meant].map((value) => ({
                label: withUnit('hr', value),
                value,
                variant: 'outline' as const,
            })),
            {
                label: i18n.t('vitals.slips.correct'),
                value: undefined,
                variant: 'plain',
            },
        ],
    });
}
