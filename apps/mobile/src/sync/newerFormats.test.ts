import {
    assemblePlans,
    listDoses,
    planReminders,
    type PlanRevision,
} from '@medication-reminder/core';
import { expect, test } from 'vitest';
import { futureRows } from '../../../server/src/records/testing/futureRows';
import { storeAsNewerServer } from '../../../server/src/records/testing/newerServer';
import { rowFor } from '../../../server/src/records/testing/rows';
import { NO_FAULTS } from './testing/device';
import { at, setUpHousehold } from './testing/household';

const { server, patient, newDevice, onServer } = await setUpHousehold();

test('rows from a later version give no guessed dose, and ask for an update', async () => {
    const { beyond, plain, mark } = futureRows();
    await storeAsNewerServer(server, patient(), {
        'plan-revisions': [beyond, plain],
        'dose-events': [mark],
    });
    const phone = await newDevice();
    const plans = assemblePlans(
        (await phone.read('plan-revisions')) as PlanRevision[],
    );
    const recorded: any = await phone.read('dose-events');
    const now = at(6);
    expect(plans.find(({ id }) => id === plain.id).form).toBeNull();
    expect(
        listDoses(plans, recorded, { from: at(0), to: at(24), now }),
    ).toMatchObject([
        { planId: plain.id, status: 'recorded' },
        { planId: plain.id, status: 'pending' },
    ]);
    const today = planReminders({
        plans,
        recorded,
        visits: [],
        now,
        capacity: 64,
    }).filter((reminder) => new Date(reminder.at) < at(24));
    expect(
        today.map(({ kind, at, doseIds }) => [
            kind,
            new Date(at),
            doseIds.length,
        ]),
    ).toEqual([
        ['dose', at(8), 1],
        ['update', at(8), 0],
        ['update', at(18), 0],
    ]);
});

test('a server of the first format is sent nothing, and the queue waits for its upgrade', async () => {
    const phone = await newDevice();
    phone.device.faults = {
        ...NO_FAULTS,
        async network(send) {
            const { statusCode, body } = await send();
            return {
                statusCode,
                body: JSON.stringify({
                    ...JSON.parse(body),
                    format: undefined,
                }),
            };
        },
    };
    await phone.sync();
    const reading = rowFor('vitals', at(7));
    await phone.save('vitals', reading);
    await expect(phone.sync()).rejects.toThrow('older than this app');
    await expect(
        phone.engine.offer([{ table: 'vitals', row: rowFor('vitals', at(6)) }]),
    ).rejects.toThrow('older than this app');
    expect(await onServer('vitals')).toEqual([]);

    phone.device.faults = NO_FAULTS;
    await phone.sync();
    expect(await onServer('vitals')).toMatchObject([{ id: reading.id }]);
});
