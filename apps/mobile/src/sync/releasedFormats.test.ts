import {
    assemblePlans,
    DAY,
    listDoses,
    planReminders,
    supplyStatus,
    type AnyRow,
    type TableName,
} from '@medication-reminder/core';
import { describe, expect, test } from 'vitest';
import { Device, type App } from './testing/device';
import savedFormat1 from './testing/format1.json';
import savedPlans from './testing/format1Plans.json';
import { DISK_FULL, OFFLINE, setUpHousehold } from './testing/household';

// The first release wrote both files, and worked out what they give.

const { server, patient, newDevice, onServer } = await setUpHousehold();
const now = new Date(savedPlans.now);
const inDays = (days: number) => new Date(+now + days * DAY);

async function upgradedDevice({ storage }: { storage: object } = savedFormat1) {
    const device = new Device(server, await patient().signIn());
    for (const [key, value] of Object.entries(storage))
        device.disk.set(
            key.replace('ACCOUNT', patient().id),
            JSON.stringify(value),
        );
    return device;
}

async function derivedBy(app: App) {
    const tables = [
        'plan-revisions',
        'dose-events',
        'supplies',
        'visits',
    ] as const;
    const [revisions, recorded, supplies, visits]: any[] = await Promise.all(
        tables.map((table) => app.read(table)),
    );
    const plans = assemblePlans(revisions);
    return {
        doses: listDoses(plans, recorded, {
            from: inDays(-9),
            to: inDays(9),
            now,
        }).map(({ id, scheduledAt, doseText, status }) =>
            [id, scheduledAt, doseText, status].join(' '),
        ),
        supplies: plans.flatMap((plan) =>
            supplies
                .filter(({ id }) => id === plan.id)
                .map((supply) => supplyStatus(plan, supply, recorded, now)),
        ),
        reminders: planReminders({
            plans,
            recorded,
            visits,
            supplies,
            now,
            capacity: 30,
        })
            .filter(({ at }) => new Date(at) < inDays(7))
            .map(({ id, at, doseIds }) => [id, at, ...doseIds].join(' ')),
    };
}

describe('storage format 1, as first released', () => {
    const expected = Object.entries(savedFormat1.rows) as [
        TableName,
        string[],
    ][];
    const ids = (rows: AnyRow[]) => rows.map(({ id }) => id);

    test('opens whole, twice, and is left untouched when it cannot be written', async () => {
        const device = await upgradedDevice();
        const original = new Map(device.disk);
        for (const faults of [DISK_FULL, OFFLINE]) {
            const app = device.launch(patient().id, faults);
            for (const [table, rows] of expected)
                expect(ids(await app.read(table))).toEqual(rows);
            expect(device.disk).toEqual(original);
        }
    });

    test('uploads its queued writes, once', async () => {
        const device = await upgradedDevice();
        for (let launch = 0; launch < 2; launch++)
            await device.launch(patient().id).sync();
        const refused = savedFormat1.refusedId;
        for (const [table, rows] of expected)
            expect(ids(await onServer(table))).toEqual(
                rows.filter((id) => id !== refused),
            );
    });

    test.each([
        ['one plan', savedFormat1, savedPlans.format1Gives],
        ['five edited plans', savedPlans, savedPlans.gives],
    ])(
        'gives the doses, supplies and reminders that it gave, with %s',
        async (_, saved, gives) => {
            const device = await upgradedDevice(saved);
            expect(
                await derivedBy(device.launch(patient().id, OFFLINE)),
            ).toEqual(gives);
            await device.launch(patient().id).sync();
            expect(await derivedBy(await newDevice())).toEqual(gives);
        },
    );
});
