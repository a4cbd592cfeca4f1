import { i18n } from '@/i18n';
import {
    dangerOf,
    toWallClock,
    type VitalReading,
    type VitalType,
    type VitalValues,
} from '@medication-reminder/core';
import { markText, valueText, vitalName } from './words';

/** "Blood glucose 62 mg/dL: Very low", of a dangerous reading. */
export function findingText(
    reading: { type: VitalType } & VitalValues,
): string {
    return i18n.t('vitals.medical.finding', {
        name: vitalName(reading.type),
        value: valueText(reading.type, reading),
        mark: markText({ kind: 'danger', side: dangerOf(reading)! }),
    });
}

/** The same with its time, for beside a dose. */
export function timedFindingText(
    reading: VitalReading,
    timeZone: string,
): string {
    return i18n.t('doses.medical.reading', {
        finding: findingText(reading),
        time: toWallClock(reading.takenAt, timeZone).time,
    });
}

/** A stray touch on the scrim must not close urgent advice. */
export async function untilAnswered<Answer>(
    advise: () => Promise<Answer | undefined>,
): Promise<Answer> {
    return (await advise()) ?? untilAnswered(advise);
}
