import { DAY, HOUR, TABLE_NAMES } from '@medication-reminder/core';
import { describe, expect, test } from 'vitest';
import { rowFor } from '../../../server/src/records/testing/rows';
import { NO_FAULTS, type Reply } from './testing/device';
import { at, OFFLINE, setUpHousehold } from './testing/household';
import { loadBackup, storedRows, takeBackup } from './testing/serverState';

const { server, patient, newDevice, onServer } = await setUpHousehold();
const YEAR_2030 = 3 * 365 * DAY;

/** A phone and a tablet that both hold one reading. */
async function twoDevices() {
    const [phone, tablet] = [await newDevice(), await newDevice()];
    const reading = rowFor('vitals', at(7));
    await phone.save('vitals', reading);
    await phone.sync();
    await tablet.sync();
    const finalValues = async () => {
        for (const app of [phone, tablet, phone]) await app.sync();
        const views = [
            phone.read('vitals'),
            tablet.read('vitals'),
            onServer('vitals'),
        ];
        return (await Promise.all(views)).map(([row]) => row?.v1);
    };
    return { phone, tablet, reading, finalValues };
}

describe('the last write wins', () => {
    test.each([
        { clock: 'set to 2030', skew: YEAR_2030, tabletAt: 0, wins: 150 },
        { clock: 'set to 2024', skew: -YEAR_2030, tabletAt: 2, wins: 140 },
    ])(
        'against a tablet $clock that uploads at noon',
        async ({ skew, tabletAt, wins }) => {
            const { phone, tablet, reading, finalValues } = await twoDevices();
            tablet.device.skew = skew;
            server.clock.set(at(9, tabletAt));
            await tablet.save('vitals', { ...reading, v1: 140 });
            server.clock.set(at(9, 1));
            await phone.save('vitals', { ...reading, v1: 150 });
            await phone.sync();
            server.clock.set(at(12));
            expect(await finalValues()).toEqual([wins, wins, wins]);
            expect(tablet.store.now()).toBe(+at(12));
        },
    );

    test.each([YEAR_2030, -YEAR_2030])(
        'when the clock is set by %i ms between edit and upload',
        async (skew) => {
            const { tablet, reading, finalValues } = await twoDevices();
            server.clock.set(at(9));
            await tablet.save('vitals', { ...reading, v1: 140 });
            tablet.device.skew = skew;
            server.clock.set(at(12));
            await finalValues();
            expect(await onServer('vitals')).toMatchObject([
                { v1: 140, updatedAt: at(9).toISOString() },
            ]);
        },
    );

    test('against a request that the network delivers hours late', async () => {
        const { phone, tablet, reading, finalValues } = await twoDevices();
        let deliver: () => Promise<Reply>;
        tablet.device.faults = {
            ...NO_FAULTS,
            network: async (send) => ((deliver = send), null),
        };
        await tablet.save('vitals', { ...reading, v1: 140 });
        await expect(tablet.sync()).rejects.toThrow('unreachable');
        server.clock.set(at(8, 5));
        await phone.save('vitals', { ...reading, v1: 150 });
        await phone.sync();
        server.clock.set(at(8, 55));
        expect((await deliver!()).statusCode).toBe(200);
        tablet.device.faults = NO_FAULTS;
        expect(await finalValues()).toEqual([150, 150, 150]);
    });

    test('on a clock that stands still', async () => {
        const { phone, reading, finalValues } = await twoDevices();
        for (const v1 of [190, 170, 150]) {
            await phone.save('vitals', { ...reading, v1 });
            await phone.sync();
        }
        expect(await finalValues()).toEqual([150, 150, 150]);
    });

    test('also when it is a delete', async () => {
        const { phone, tablet, reading, finalValues } = await twoDevices();
        server.clock.set(at(9));
        await tablet.save('vitals', { ...reading, v1: 140 });
        server.clock.set(at(10));
        await phone.remove('vitals', reading.id);
        await phone.sync();
        server.clock.set(at(11));
        expect(await finalValues()).toEqual([undefined, undefined, undefined]);
    });
});

test('a write whose reply is lost is resent, and makes one row', async () => {
    const phone = await newDevice();
    await phone.sync();
    await phone.save('vitals', rowFor('vitals', at(7)));
    phone.device.faults = {
        ...NO_FAULTS,
        network: (send) => send().then(() => null),
    };
    await expect(phone.sync()).rejects.toThrow('unreachable');
    const [first] = await onServer('vitals');
    phone.device.faults = NO_FAULTS;
    server.clock.set(at(9));
    await phone.sync();
    expect(await onServer('vitals')).toEqual([first]);
    expect(phone.store.outbox.changes).toEqual([]);
});

test('a pull does not discard an edit made while it was under way', async () => {
    const { phone, tablet, reading, finalValues } = await twoDevices();
    await phone.save('vitals', { ...reading, v1: 140 });
    await phone.sync();
    tablet.device.faults = {
        ...NO_FAULTS,
        async network(send) {
            server.clock.set(at(8, 1));
            await tablet.save('vitals', { ...reading, v1: 150 });
            tablet.device.faults = OFFLINE;
            return send();
        },
    };
    await expect(tablet.sync()).rejects.toThrow('unreachable');
    expect(await tablet.read('vitals')).toMatchObject([{ v1: 150 }]);
    tablet.device.faults = NO_FAULTS;
    expect(await finalValues()).toEqual([150, 150, 150]);
});

test('a row moved to another month leaves the first, on a device that has not read it', async () => {
    const { phone, tablet, reading } = await twoDevices();
    await phone.save('vitals', { ...reading, takenAt: '2027-01-05T00:00:00Z' });
    await phone.sync();
    const relaunched = tablet.device.launch(patient().id);
    await relaunched.sync();
    expect(
        await relaunched.read('vitals', { from: at(0), to: at(24) }),
    ).toEqual([]);
    expect(await relaunched.read('vitals')).toHaveLength(1);
});

test('a refused row is kept, blocks no other, and can be retried or discarded', async () => {
    const phone = await newDevice();
    for (const hour of [9, 20, 7])
        await phone.save('vitals', rowFor('vitals', at(hour)));
    await phone.sync();
    const refused = phone.store.outbox.changes;
    expect(refused.map(({ refusal }) => refusal)).toEqual([
        'in_future',
        'in_future',
    ]);
    expect(await onServer('vitals')).toHaveLength(1);
    expect(await phone.device.launch(patient().id).read('vitals')).toHaveLength(
        3,
    );

    await phone.store.resolveRefusal(refused[0]!, 'retry');
    await phone.store.resolveRefusal(refused[1]!, 'discard');
    expect(phone.store.outbox.waiting).toHaveLength(1);
    await phone.sync();
    expect(await onServer('vitals')).toHaveLength(1);

    // It goes up unasked once its time has come.
    server.clock.set(at(9));
    await phone.sync();
    expect(await onServer('vitals')).toHaveLength(2);
    expect(await phone.read('vitals')).toHaveLength(2);
});

test('after a restore a device sends again what the backup lacked, deletes included', async () => {
    const { phone, tablet, reading } = await twoDevices();
    const backup = await takeBackup(server);
    server.clock.advance(HOUR);
    for (const table of TABLE_NAMES)
        await phone.save(table, rowFor(table, at(8)));
    await phone.remove('vitals', reading.id);
    await phone.sync();
    const before = await Promise.all(TABLE_NAMES.map(onServer));

    await loadBackup(server, backup);
    await tablet.sync();
    await phone.device.launch(patient().id).sync();
    await tablet.sync();
    expect(await Promise.all(TABLE_NAMES.map(onServer))).toEqual(before);
    expect(await tablet.read('vitals')).toEqual(await phone.read('vitals'));
});

test('an undone import of 2,500 readings stays undone through a restore', async () => {
    const phone = await newDevice();
    const parts = [2000, 500].map((length) =>
        Array.from({ length }, () => ({
            table: 'vitals' as const,
            row: rowFor('vitals', at(7)),
        })),
    );
    for (const part of parts) await phone.store.save(part);
    await phone.sync();
    const backup = await takeBackup(server);
    server.clock.advance(HOUR);
    for (const part of parts)
        await phone.store.save(part.map((one) => ({ ...one, deleted: true })));
    await phone.sync();

    await loadBackup(server, backup);
    expect((await storedRows(server, patient().id, 'vitals')).length).toBe(
        2500,
    );
    await phone.device.launch(patient().id).sync();
    expect((await storedRows(server, patient().id, 'vitals')).length).toBe(0);
});

test('history that has not arrived is never given as complete', async () => {
    const phone = await newDevice();
    phone.device.faults = OFFLINE;
    await expect(phone.read('dose-events')).rejects.toThrow('unreachable');
    await phone.engine.startEmpty();
    expect(await phone.read('dose-events')).toEqual([]);
});

test("the next account sees none of the last one's rows, and uploads none", async () => {
    const phone = await newDevice();
    await phone.save('vitals', rowFor('vitals', at(7)));
    const next = await server.signUpPatient();
    phone.device.tokens = await next.signIn();
    await expect(phone.sync()).rejects.toThrow('signed_out');
    expect(await phone.device.launch(next.id).read('vitals')).toEqual([]);
    expect((await next.get('/vitals')).body.items).toEqual([]);
});

test('an upgrade that brings a table loads the rows that the cursor has passed', async () => {
    const { device, sync } = await newDevice();
    await sync();
    const [key, text] = [...device.disk].find(([key]) =>
        key.endsWith('manifest'),
    )!;
    const visit = rowFor('visits', at(15));
    await patient().put(`/visits/${visit.id}`, visit);
    const { cursor } = (
        await patient().post('/sync', { cursor: null, changes: [] })
    ).body;
    device.disk.set(
        key,
        JSON.stringify({ ...JSON.parse(text), cursor, tables: ['vitals'] }),
    );
    expect(await device.launch(patient().id).read('visits')).toHaveLength(1);
});

test('thousands of rows that are saved, sent and deleted at once stay deleted', async () => {
    const phone = await newDevice();
    const saves = [0, 1, 2].map(() =>
        Array.from({ length: 2000 }, () => rowFor('vitals', at(7))),
    );
    for (const deleted of [undefined, true]) {
        for (const rows of saves)
            await phone.store.save(
                rows.map((row): any => ({ table: 'vitals', row, deleted })),
            );
        await phone.sync();
    }
    expect(await onServer('vitals')).toEqual([]);
});
