import {
    asNeededLimitCauses,
    assemblePlans,
    dangerousReadingCauses,
    MINUTE,
    MISSED_AFTER,
    NEWS_FOR,
    UNRECORDED_NEWS_FOR,
    unrecordedDoseCauses,
    type AlertCause,
    type AlertKind,
    type TableName,
} from '@medication-reminder/core';
import {
    readPages,
    rowsOf,
    type Reading,
    type RowFilter,
} from '../records/read';

export interface Findings {
    causes: AlertCause[];
    /** When the clock alone may bring another. */
    nextAt?: Date;
    /** The table whose rows the causes are, if they are rows. */
    table?: TableName;
}

const lately = ({ now }: Reading, span: number): RowFilter => ({
    from: new Date(+now - span).toISOString(),
    all: true,
});

/** Each reads only the last hours of the one patient's records. */
export const FIND_CAUSES: Record<
    AlertKind,
    (reading: Reading) => Promise<Findings>
> = {
    async dangerousReading(reading) {
        const [page] = await readPages(reading, [
            'vitals',
            lately(reading, NEWS_FOR),
        ]);
        const readings = rowsOf<'vitals'>(page);
        const causes = dangerousReadingCauses(readings, reading.now);
        return { causes, table: 'vitals' };
    },

    async asNeededLimit(reading) {
        const [revisions] = await readPages(reading, [
            'plan-revisions',
            { all: true },
        ]);
        const plans = assemblePlans(rowsOf<'plan-revisions'>(revisions)).filter(
            (plan) => plan.asNeededLimit,
        );
        if (plans.length === 0) return { causes: [] };
        // Twice: the dose before also needs its own window, to tell a new episode.
        const reach =
            2 *
            MINUTE *
            Math.max(...plans.map((plan) => plan.asNeededLimit!.minutes));
        const [page] = await readPages(reading, [
            'dose-events',
            lately(reading, NEWS_FOR + reach),
        ]);
        const recorded = rowsOf<'dose-events'>(page);
        const causes = asNeededLimitCauses(plans, recorded, reading.now);
        return { causes, table: 'dose-events' };
    },

    async unrecordedDose(reading) {
        const [revisions, stays, recorded] = await readPages(
            reading,
            ['plan-revisions', { all: true }],
            ['stays', { all: true }],
            [
                'dose-events',
                lately(reading, UNRECORDED_NEWS_FOR + MISSED_AFTER),
            ],
        );
        return unrecordedDoseCauses(
            assemblePlans(rowsOf<'plan-revisions'>(revisions)),
            rowsOf<'dose-events'>(recorded),
            { now: reading.now, stays: rowsOf<'stays'>(stays) },
        );
    },
};
