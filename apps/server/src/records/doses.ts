import {
    DAY,
    doseEventSchema,
    gatherBy,
    LIMITS,
    listDoses,
    rangeOfDates,
    shiftDate,
    toWallClock,
    type Dose,
    type MedPlan,
    type Page,
    type Row,
} from '@medication-reminder/core';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import { timeZoneOf } from './lists';
import { readNearbyMarks } from './nearbyMarks';
import {
    PART,
    positionOf,
    readPages,
    rowsOf,
    type Reading,
    type RowFilter,
} from './read';
import { readPlans } from './readPlans';

const DEFAULT_DAYS = 90;

/** Doses are derived this much at a time, until a page is full. */
const STRIDE = 14 * DAY;

export const listedDoseSchema = z.object({
    ...doseEventSchema.shape,
    status: z.enum([
        'pending',
        'taken',
        'skipped',
        'missed',
        'held',
        'recorded',
    ]),
    actedAt: doseEventSchema.shape.actedAt.nullable(),
    plannedAmount: z.number().optional(),
    movedFrom: doseEventSchema.shape.scheduledAt.optional(),
});

type ListedDose = Dose & { profileId: string; updatedAt: string };

async function boundsOf(
    reading: Reading,
    { from, to }: RowFilter,
): Promise<[from: number, to: number]> {
    if (to) {
        const end = Date.parse(to);
        return [from ? Date.parse(from) : end - DEFAULT_DAYS * DAY, end];
    }
    const zone = await timeZoneOf(reading);
    const today = toWallClock(reading.now, zone).date;
    const days = rangeOfDates(shiftDate(today, 1 - DEFAULT_DAYS), today, zone);
    return [from ? Date.parse(from) : +days.from, +days.to];
}

function doseAt(dose: Dose): string {
    return positionOf('dose-events', { ...dose, updatedAt: '' });
}

function instantOf(position: string): number {
    return Date.parse(position.slice(0, position.indexOf('_')));
}

type Placed = [position: string, dose: Dose];

interface Sources {
    plans: MedPlan[];
    recorded: Row<'dose-events'>[];
    stays: Row<'stays'>[];
}

/**
 * A page of doses and the one after it. The range shrinks as the page fills, so
 * each further plan gives only the doses that could still be on it.
 */
async function firstDoses(
    { now, pause }: Reading,
    { plans, recorded, stays }: Sources,
    { from, to }: { from: number; to: number },
    isWanted: (position: string) => boolean,
): Promise<Placed[]> {
    const recordedOf = gatherBy(recorded, ({ planId }) => planId);
    const found: Placed[] = [];
    function keepFirst(): void {
        found.sort(([a], [b]) => (a < b ? -1 : 1)).splice(LIMITS.pageRows + 1);
        const next = found[LIMITS.pageRows];
        if (next) to = instantOf(next[0]) + 1;
    }
    for (; from < to && found.length <= LIMITS.pageRows; from += STRIDE)
        for (const plan of plans) {
            await pause?.();
            for (const dose of listDoses(
                [plan],
                recordedOf.get(plan.id) ?? [],
                {
                    from: new Date(from),
                    to: new Date(Math.min(to, from + STRIDE)),
                    now,
                    stays,
                },
            )) {
                const position = doseAt(dose);
                if (isWanted(position)) found.push([position, dose]);
            }
            if (found.length > 1.5 * LIMITS.pageRows) keepFirst();
        }
    keepFirst();
    return found;
}

/** Every dose in the range with its status, recorded or not. */
export async function listAllDoses(
    reading: Reading,
    filter: RowFilter,
): Promise<Page<ListedDose>> {
    let [from, to] = await boundsOf(reading, filter);
    if (to - from > LIMITS.rangeDays * DAY)
        throw new HttpError(
            422,
            'range_too_long',
            `The limit is ${LIMITS.rangeDays} days.`,
        );
    const { cursor } = filter;
    const range = {
        from: new Date(from).toISOString(),
        to: new Date(to).toISOString(),
    };
    const [revisions, stayed, page] = await readPages(
        reading,
        ['plan-revisions', PART],
        ['stays', { all: true }],
        ['dose-events', { ...range, cursor }],
    );
    const plans = await readPlans(reading, revisions);
    const recorded = rowsOf<'dose-events'>(page);
    // A dose that nobody has recorded is as new as its plan.
    const stamps = new Map(
        [...plans, ...recorded].map((row) => [row.id, row.updatedAt]),
    );

    // Beyond the recorded rows that were read, a taken dose would seem missed.
    const end = page.nextCursor;
    if (cursor) from = Math.max(from, instantOf(cursor));
    if (end) to = instantOf(end) + 1;
    const nearby = await readNearbyMarks(reading, plans, {
        from: new Date(from),
        to: new Date(to),
    });
    const found = await firstDoses(
        reading,
        {
            plans,
            recorded: [...nearby, ...recorded],
            stays: rowsOf<'stays'>(stayed),
        },
        { from, to },
        (position) => position >= (cursor ?? '') && (!end || position < end),
    );
    return {
        items: found.slice(0, LIMITS.pageRows).map(([, dose]) => ({
            ...dose,
            profileId: reading.ownerId,
            updatedAt: stamps.get(dose.id) ?? stamps.get(dose.planId)!,
        })),
        nextCursor: found[LIMITS.pageRows]?.[0] ?? end,
    };
}
