import { deviceTimeZone } from '@/lib/timeZone';
import { useRecordsState } from '@/stores/records';
import {
    instantsAround,
    isMeasuring,
    spanEnding,
    toWallClock,
    type MeasuringSource,
    type VitalReading,
} from '@medication-reminder/core';
import { readRecords } from '../records';

/** With the readings that the device holds: no reminder waits for the network. */
export async function readMeasuring(): Promise<MeasuringSource | undefined> {
    const timeZone = deviceTimeZone();
    const days = spanEnding(toWallClock(new Date(), timeZone).date, 2);
    const { rows } = await readRecords('measuring-plans');
    const plans = rows.filter((plan) => isMeasuring(plan, days.first));
    const store = useRecordsState.getState().open?.store;
    if (!store || plans.length === 0) return undefined;
    const range = instantsAround(days);
    await store.readStored('vitals', range).catch(() => undefined);
    const readings = store.rows('vitals', range) as VitalReading[];
    return { plans, readings, timeZone };
}
