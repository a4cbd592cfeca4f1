import { ask } from '@/components/ui';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import {
    dangerOf,
    dangersBefore,
    isCurrent,
    measuredAt,
    type VitalReading,
} from '@medication-reminder/core';
import { callEmergency, emergencyChoice } from '../hotline/emergency';
import { serverNow } from '../records';
import { findingText, timedFindingText, untilAnswered } from './danger';

const USUAL_STEPS = ['measureAgain', 'contactDoctor', 'ifUnwell'] as const;
const LOW_GLUCOSE_STEPS = ['sugarNow', 'sugarAgain', 'cannotSwallow'] as const;
const EARLIER_STEPS = ['measureNow', 'tellDoctor', 'ifUnwell'] as const;

function stepsFor(readings: VitalReading[], current: boolean): string[] {
    const needsSugar = readings.some(
        (reading) => reading.type === 'glucose' && dangerOf(reading) === 'low',
    );
    const stepsNow = needsSugar ? LOW_GLUCOSE_STEPS : USUAL_STEPS;
    return (current ? stepsNow : EARLIER_STEPS).map(
        (step, index) => `${index + 1}. ${i18n.t(`vitals.medical.${step}`)}`,
    );
}

interface Advice {
    title: string;
    findings: string[];
    steps: string[];
    /** The button that leads to another reading, where a form is open. */
    again?: string;
}

async function advise({
    title,
    findings,
    steps,
    again,
}: Advice): Promise<boolean> {
    const answer = await untilAnswered(() =>
        ask<'again' | 'call' | 'close'>({
            icon: 'warning',
            tone: 'danger',
            title,
            message: [
                findings.join('\n'),
                steps.join('\n'),
                i18n.t('vitals.medical.nobodyWatches'),
            ].join('\n\n'),
            choices: [
                ...(again ? [{ label: again, value: 'again' as const }] : []),
                emergencyChoice(),
                { label: i18n.t('common.ok'), value: 'close' },
            ],
        }),
    );
    if (answer === 'call') await callEmergency();
    return answer === 'again';
}

/** Says what to do about dangerous readings. True means that another follows. */
export async function answerDanger(saved: VitalReading[]): Promise<boolean> {
    const findings = saved.filter(dangerOf).map(findingText);
    if (findings.length === 0) return false;
    const current = isCurrent(saved[0]!, new Date());
    const { date, time } = measuredAt(saved[0]!);
    const when = `${formatDate(date)} ${time}`;
    return advise({
        title: current
            ? i18n.t('vitals.medical.dangerTitle')
            : i18n.t('vitals.medical.earlierTitle', { when }),
        findings,
        steps: stepsFor(saved, current),
        again: i18n.t(
            current ? 'vitals.medical.again' : 'vitals.form.anotherThen',
        ),
    });
}

/** The same for the recent dangerous ones among readings that nobody typed in. */
export async function answerImported(readings: VitalReading[]): Promise<void> {
    const now = serverNow();
    for (const reading of dangersBefore(readings, now)) {
        const isLatest = !readings.some(
            ({ type, takenAt }) =>
                type === reading.type && takenAt > reading.takenAt,
        );
        await advise({
            title: i18n.t('doses.medical.someReading'),
            findings: [timedFindingText(reading, reading.timeZone)],
            steps: stepsFor([reading], isLatest && isCurrent(reading, now)),
        });
    }
}
