import { ask, confirm } from '@/components/ui';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import {
    dangerOf,
    findSlip,
    isCurrent,
    measuredAt,
    VITALS,
    withoutStrayDigit,
    type VitalReading,
    type VitalType,
} from '@medication-reminder/core';
import { callEmergency, emergencyChoice } from '../hotline/emergency';
import { findingText, untilAnswered } from './danger';
import { withUnit } from './words';

const USUAL_STEPS = ['measureAgain', 'contactDoctor', 'ifUnwell'] as const;
const LOW_GLUCOSE_STEPS = ['sugarNow', 'sugarAgain', 'cannotSwallow'] as const;
const EARLIER_STEPS = ['measureNow', 'tellDoctor', 'ifUnwell'] as const;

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

/** Says what to do about dangerous readings. True means that another follows. */
export async function answerDanger(saved: VitalReading[]): Promise<boolean> {
    const findings = saved.filter(dangerOf).map(findingText);
    if (findings.length === 0) return false;

    const needsSugar = saved.some(
        (reading) => reading.type === 'glucose' && dangerOf(reading) === 'low',
    );
    const current = isCurrent(saved[0]!, new Date());
    const { date, time } = measuredAt(saved[0]!);
    const when = `${formatDate(date)} ${time}`;
    const stepsNow = needsSugar ? LOW_GLUCOSE_STEPS : USUAL_STEPS;
    const steps = (current ? stepsNow : EARLIER_STEPS).map(
        (step, index) => `${index + 1}. ${i18n.t(`vitals.medical.${step}`)}`,
    );
    const advise = (): Promise<'again' | 'call' | 'close' | undefined> =>
        ask({
            icon: 'warning',
            tone: 'danger',
            title: current
                ? i18n.t('vitals.medical.dangerTitle')
                : i18n.t('vitals.medical.earlierTitle', { when }),
            message: [
                findings.join('\n'),
                steps.join('\n'),
                i18n.t('vitals.medical.nobodyWatches'),
            ].join('\n\n'),
            choices: [
                {
                    label: i18n.t(
                        current
                            ? 'vitals.medical.again'
                            : 'vitals.form.anotherThen',
                    ),
                    value: 'again',
                },
                emergencyChoice(),
                { label: i18n.t('common.ok'), value: 'close' },
            ],
        });
    const answer = await untilAnswered(advise);
    if (answer === 'call') await callEmergency();
    return answer === 'again';
}
