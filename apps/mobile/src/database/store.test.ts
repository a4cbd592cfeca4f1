import { Device, NO_FAULTS } from '@/sync/testing/device';
import { at, DISK_FULL, setUpHousehold } from '@/sync/testing/household';
import type { AnyRow, TableName } from '@medication-reminder/core';
import { describe, expect, test } from 'vitest';
import { rowFor } from '../../../server/src/records/testing/rows';
import type { Edit } from './drafts';
import { keepIdentity } from './selection';

const { patient, newDevice } = await setUpHousehold();
const TODAY = { from: at(0), to: at(24) };

/** The chunks of rows on which an operation is done from now on. */
function watch(device: Device, watched: string) {
    const chunks: string[] = [];
    device.faults = {
        ...NO_FAULTS,
        async storage(operation, key, run) {
            const chunk = key.split('/rows/')[1];
            if (operation === watched && chunk) chunks.push(chunk);
            return run();
        },
    };
    return chunks;
}

async function deviceWithThreeMonths() {
    const phone = await newDevice();
    for (const table of ['dose-events', 'vitals'] as const)
        for (const month of ['01', '02', '03'])
            await phone.save(
                table,
                rowFor(table, `2027-${month}-05T00:00:00Z`),
            );
    await phone.sync();
    return phone;
}

test('a save of several rows stores all of them or none', async () => {
    const phone = await newDevice();
    const edits = [128, 999].map(
        (v1) =>
            ({ table: 'vitals', row: rowFor('vitals', at(7), { v1 }) }) as Edit,
    );
    await expect(phone.store.save(edits)).rejects.toThrow('out_of_range');
    phone.device.faults = DISK_FULL;
    await expect(phone.store.save(edits.slice(0, 1))).rejects.toThrow('full');
    expect(phone.store.rows('vitals')).toEqual([]);
    expect(phone.device.disk.size).toBe(0);
});

test('a cold start reads only the months asked for', async () => {
    const { device } = await deviceWithThreeMonths();
    const read = watch(device, 'getItem');
    const relaunched = device.launch(patient().id);
    await relaunched.read('dose-events', TODAY);
    await relaunched.sync();
    expect(read).toEqual(['dose-events/2027-03']);
});

test('marking a dose writes only its own month', async () => {
    const phone = await deviceWithThreeMonths();
    const written = watch(phone.device, 'setItem');
    await phone.save('dose-events', rowFor('dose-events', at(8)));
    await phone.sync();
    expect(written).toEqual(['dose-events/2027-03']);
});

test('rows keep their identity through a sync, and through changes outside their range', async () => {
    const phone = await deviceWithThreeMonths();
    await phone.save('vitals', rowFor('vitals', at(7)));
    const before = await phone.read('vitals', TODAY);
    await phone.save('vitals', rowFor('vitals', at(-48)));
    await phone.sync();
    expect(keepIdentity(before, await phone.read('vitals', TODAY))).toBe(
        before,
    );
    await phone.save('vitals', rowFor('vitals', at(6)));
    expect(keepIdentity(before, await phone.read('vitals', TODAY))[1]).toBe(
        before[0],
    );
});

test('a wipe leaves nothing, even with a sync under way in another tab', async () => {
    const phone = await deviceWithThreeMonths();
    const tab = phone.device.openTab(patient().id, {
        ...NO_FAULTS,
        network: (send) => phone.store.wipe().then(send),
    });
    await expect(tab.sync()).rejects.toThrow('wiped');
    await expect(phone.save('vitals', rowFor('vitals', at(7)))).rejects.toThrow(
        'closed',
    );
    expect([...phone.device.disk.keys()]).toEqual([]);
});

describe('an older app', () => {
    /** Stores a row as if a newer server had sent it. */
    async function holding(table: TableName, fields: object) {
        const phone = await newDevice();
        await phone.sync();
        const row = { ...rowFor(table, at(7)), ...fields } as AnyRow;
        await phone.store.exclusively(() =>
            phone.store.replica.apply([{ table, row }], {}),
        );
        return { phone, row, queued: () => phone.store.outbox.changes[0]?.row };
    }

    test('passes on a field and a choice that it does not know', async () => {
        const newer = { room: '3F', leadMinutes: 30 };
        const { phone, row, queued } = await holding('visits', newer);
        const { room: _, ...known } = row;
        await phone.save('visits', { ...known, notes: 'fasting' });
        expect(queued()).toMatchObject({ ...newer, notes: 'fasting' });
        await expect(
            phone.save('visits', { ...known, leadMinutes: 5 }),
        ).rejects.toThrow();
    });

    test('keeps, and does not show, a reading of a type that it does not know', async () => {
        const { phone } = await holding('vitals', { type: 'temperature' });
        await phone.save('vitals', rowFor('vitals', at(7)));
        await phone.sync();
        expect(await phone.read('vitals')).toMatchObject([{ type: 'bp' }]);
        expect([...phone.device.disk.values()].join()).toContain('temperature');
    });
});
