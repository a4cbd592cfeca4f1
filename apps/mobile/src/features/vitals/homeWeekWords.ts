import { i18n } from '@/i18n';
import {
    formatVital,
    HOME_WEEK,
    statsOf,
    type HomeWeek,
    type VitalReading,
    type VitalValues,
} from '@medication-reminder/core';

export function pressureText(values: VitalValues | null | undefined): string {
    return values ? formatVital('bp', values) : '–';
}

export function progressText({ done }: HomeWeek): string {
    return i18n.t('vitals.homeWeek.progress', {
        done,
        needed: HOME_WEEK.readings,
    });
}

/** "Mean 131/81, morning 132/82, evening 130/80" */
export function meansText({ means }: HomeWeek): string {
    return i18n.t('vitals.homeWeek.line', {
        all: pressureText(means.all),
        morning: pressureText(means.morning),
        evening: pressureText(means.evening),
    });
}

/** Null for a lone reading, which is its own mean. */
export function sittingMeanText(readings: VitalReading[]): string | null {
    const mean = pressureText(statsOf(readings)?.mean);
    return readings.length > 1
        ? i18n.t('vitals.homeWeek.mean', { mean })
        : null;
}
