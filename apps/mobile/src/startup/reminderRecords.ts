import { startOfMonth } from '@/database/chunks';
import { readRecords } from '@/features/records';
import { deviceTimeZone } from '@/lib/timeZone';
import { ANSWERABLE_FOR } from '@/reminders/actions';
import type { ReminderRecords } from '@/reminders/ports';
import { useRecordsState } from '@/stores/records';
import {
    assemblePlans,
    countAsOf,
    DANGER_LASTS,
    instantsAround,
    isMeasuring,
    rangeOfMarks,
    spanEnding,
    supplyMarksFrom,
    toWallClock,
    type InstantRange,
    type MeasuringSource,
    type MedPlan,
    type Stay,
    type Supply,
    type VitalReading,
} from '@medication-reminder/core';

function sinceCount(
    { countedAt }: Supply,
    { from, to }: InstantRange,
): InstantRange {
    const first = Date.parse(countedAt) - ANSWERABLE_FOR;
    return { from: new Date(Math.min(first, from.getTime())), to };
}

/** Dose reminders must not wait for the network to fetch older months. */
async function isOnDevice(range: InstantRange): Promise<boolean> {
    const store = useRecordsState.getState().open?.store;
    // After a cold start, most of the stored months have not been read yet.
    if (store?.missing('dose-events', range).length)
        await store.readStored('dose-events', range).catch(() => undefined);
    return store?.missing('dose-events', range).length === 0;
}

/** The count, carried forward to where the device has every mark since. */
async function countAtHand(
    plan: MedPlan,
    counted: Supply,
    stays: Stay[],
    range: InstantRange,
): Promise<Supply | undefined> {
    const { keptFrom } =
        useRecordsState.getState().open?.store.manifest.data ?? {};
    if (!keptFrom) return undefined;
    const firstKept = startOfMonth(keptFrom).getTime() + ANSWERABLE_FOR;
    // A screen may have fetched months that are not kept, so the year is tried first.
    for (const from of [supplyMarksFrom(new Date()), new Date(firstKept)]) {
        const supply = countAsOf(plan, counted, from, stays);
        if (supply === 'usedUp' || supply === 'outdated') break;
        if (await isOnDevice(sinceCount(supply, range))) return supply;
    }
    return undefined;
}

/** Only those on the device, since no reminder may wait for them. */
async function readingsAtHand(range: InstantRange): Promise<VitalReading[]> {
    const store = useRecordsState.getState().open?.store;
    if (store?.missing('vitals', range).length)
        await store.readStored('vitals', range).catch(() => undefined);
    return (store?.rows('vitals', range) ?? []) as VitalReading[];
}

function latestReadings(): Promise<VitalReading[]> {
    const now = Date.now();
    return readingsAtHand({
        from: new Date(now - DANGER_LASTS),
        to: new Date(now + DANGER_LASTS),
    });
}

async function readMeasuring(): Promise<MeasuringSource | undefined> {
    const timeZone = deviceTimeZone();
    const days = spanEnding(toWallClock(new Date(), timeZone).date, 2);
    const { rows } = await readRecords('measuring-plans');
    const plans = rows.filter((plan) => isMeasuring(plan, days.first));
    if (plans.length === 0) return undefined;
    const readings = await readingsAtHand(instantsAround(days));
    return { plans, readings, timeZone };
}

export async function readReminderRecords(
    range: InstantRange,
): Promise<ReminderRecords | null> {
    const [revisions, visits, counted, stays, prescriptions] =
        await Promise.all([
            readRecords('plan-revisions'),
            readRecords('visits'),
            readRecords('supplies'),
            readRecords('stays'),
            readRecords('prescriptions'),
        ]);
    const plans = assemblePlans(revisions.rows);
    const marks = rangeOfMarks(plans, range);
    const needed = (await isOnDevice(marks)) ? marks : range;
    const supplies: Supply[] = [];
    for (const row of counted.rows) {
        const plan = plans.find(({ id, removed }) => id === row.id && !removed);
        const supply =
            plan && (await countAtHand(plan, row, stays.rows, range));
        if (supply) supplies.push(supply);
    }
    const recorded = await readRecords(
        'dose-events',
        supplies.reduce((widest, supply) => sinceCount(supply, widest), needed),
    );
    if ([revisions, visits, recorded].some(({ status }) => status !== 'ready'))
        return null;
    return {
        plans,
        recorded: recorded.rows,
        visits: visits.rows,
        supplies,
        readings: await latestReadings(),
        // Those at hand: a device that was upgraded offline must go on ringing.
        stays: stays.rows,
        measuring: await readMeasuring(),
        prescriptions: prescriptions.rows,
    };
}
