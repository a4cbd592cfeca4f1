import {
    asNeededLimitCauses,
    dangerousReadingCauses,
    gatherBy,
    MINUTE,
    MISSED_AFTER,
    NEWS_FOR,
    UNRECORDED_NEWS_FOR,
    unrecordedDoseCauses,
    type AlertCause,
    type AlertKind,
    type DoseEvent,
    type MedPlan,
    type TableName,
} from '@medication-reminder/core';
import { readNearbyMarks } from '../records/nearbyMarks';
import {
    PART,
    readPages,
    rowsOf,
    type Reading,
    type RowFilter,
} from '../records/read';
import { readPlans } from '../records/readPlans';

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

/** One plan at a time, so that an account with a thousand holds up no request. */
async function byPlan<Result>(
    { pause }: Reading,
    plans: MedPlan[],
    recorded: DoseEvent[],
    find: (plan: [MedPlan], recorded: DoseEvent[]) => Result,
): Promise<Result[]> {
    const recordedOf = gatherBy(recorded, ({ planId }) => planId);
    const results: Result[] = [];
    for (const plan of plans) {
        await pause?.();
        results.push(find([plan], recordedOf.get(plan.id) ?? []));
    }
    return results;
}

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
        const plans = (await readPlans(reading)).filter(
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
        const found = await byPlan(reading, plans, recorded, (plan, own) =>
            asNeededLimitCauses(plan, own, reading.now),
        );
        return { causes: found.flat(), table: 'dose-events' };
    },

    async unrecordedDose(reading) {
        const span = UNRECORDED_NEWS_FOR + MISSED_AFTER;
        const [revisions, stays, recorded] = await readPages(
            reading,
            ['plan-revisions', PART],
            ['stays', { all: true }],
            ['dose-events', lately(reading, span)],
        );
        const { now } = reading;
        const plans = await readPlans(reading, revisions);
        const nearby = await readNearbyMarks(reading, plans, {
            from: new Date(+now - span),
            to: now,
        });
        const when = { now, stays: rowsOf<'stays'>(stays) };
        const found = await byPlan(
            reading,
            plans,
            [...nearby, ...rowsOf<'dose-events'>(recorded)],
            (plan, own) => unrecordedDoseCauses(plan, own, when),
        );
        found.push(unrecordedDoseCauses([], [], when));
        return {
            causes: found.flatMap(({ causes }) => causes),
            nextAt: new Date(Math.min(...found.map(({ nextAt }) => +nextAt))),
        };
    },
};
