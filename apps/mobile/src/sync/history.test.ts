import { DAY, MINUTE } from '@medication-reminder/core';
import { expect, test } from 'vitest';
import { seedHeavyUser } from '../../../server/src/records/testing/heavyUser';
import { rowFor } from '../../../server/src/records/testing/rows';
import { NO_FAULTS, type Device } from './testing/device';
import { at, OFFLINE, setUpHousehold } from './testing/household';

const { server, patient, newDevice } = await setUpHousehold();

const DAYS = 5 * 365;
const daysBack = (first: number, last = 0) => ({
    from: new Date(+at(0) - first * DAY),
    to: new Date(+at(0) - last * DAY),
});

/** Holds the device to a browser's 5 million characters and Android's 2 MB a value. */
function enforceLimits(device: Device) {
    const used = { peak: 0, requests: 0 };
    device.faults = {
        async storage(_operation, _key, run) {
            const result = run();
            const sizes = [...device.disk].map(
                ([key, value]) => key.length + value.length,
            );
            used.peak = Math.max(
                used.peak,
                sizes.reduce((sum, size) => sum + size, 0),
            );
            if (used.peak > 5_000_000 || Math.max(...sizes) > 2_000_000 / 3)
                throw new Error('Over the storage limit');
            return result;
        },
        network: (send) => (used.requests++, send()),
    };
    return used;
}

test('five years of a heavy user fit the device, and every month can be opened and exported', async () => {
    const oldPhone = await newDevice();
    await oldPhone.sync();
    await seedHeavyUser(server.db.asUser(patient().user), patient().id, {
        days: DAYS,
        now: at(0),
    });

    // A new device is usable, offline too, before the history has arrived.
    const phone = await newDevice();
    const used = enforceLimits(phone.device);
    await phone.sync();
    expect(used.requests).toBeLessThan(20);
    const offline = () => phone.device.openTab(patient().id, OFFLINE);
    expect(await offline().read('plan-revisions')).toHaveLength(6);
    expect(await offline().read('vitals', daysBack(7))).toHaveLength(7 * 8);
    await expect(offline().read('vitals', daysBack(183))).rejects.toThrow(
        'unreachable',
    );

    await phone.engine.fillHistory();
    expect(await offline().read('dose-events', daysBack(183))).toHaveLength(
        183 * 24,
    );
    expect(await phone.read('vitals', daysBack(DAYS, DAYS - 30))).toHaveLength(
        30 * 8,
    );
    expect(await phone.read('vitals')).toHaveLength(DAYS * 8);

    // A device that pulls it all, as over the years, drops its oldest months.
    enforceLimits(oldPhone.device);
    await oldPhone.sync();
    expect(await oldPhone.read('dose-events')).toHaveLength(DAYS * 24);

    const { body } = await patient().get('/account/export');
    expect(body.records.vitals).toHaveLength(DAYS * 8);
    expect(body.records['dose-events']).toHaveLength(DAYS * 24);
});

test('a row dated before the account was made is found, whatever the gap', async () => {
    await seedHeavyUser(server.db.asUser(patient().user), patient().id, {
        days: 40,
        now: at(0),
    });
    const old = rowFor('vitals', '2019-06-01T00:00:00Z');
    await patient().put(`/vitals/${old.id}`, old);
    const phone = await newDevice();
    await phone.sync();
    await phone.engine.fillHistory();
    const [first] = await phone.device
        .launch(patient().id, OFFLINE)
        .read('vitals');
    expect(first?.id).toBe(old.id);
});

test('an unsynced row stays in view in a month that the device does not keep', async () => {
    await seedHeavyUser(server.db.asUser(patient().user), patient().id, {
        days: 40,
        now: at(0),
    });
    const phone = await newDevice();
    await phone.sync();
    const range = daysBack(800, 700);
    await phone.save('vitals', rowFor('vitals', range.from));
    phone.device.faults = OFFLINE;
    await expect(phone.read('vitals', range)).rejects.toThrow('unreachable');
    expect(phone.store.rows('vitals', range)).toHaveLength(1);
    phone.device.faults = NO_FAULTS;
    await phone.sync();
    expect(await phone.read('vitals', range)).toHaveLength(1);
});

test('a new device has its plans and doses while the readings hang or fail', async () => {
    await seedHeavyUser(server.db.asUser(patient().user), patient().id, {
        days: 40,
        now: at(0),
    });
    const phone = await newDevice();
    let giveUp = () => {};
    const lost = new Promise<null>((resolve) => (giveUp = () => resolve(null)));
    phone.device.faults = {
        ...NO_FAULTS,
        network: (send, url) => (url.includes('/vitals') ? lost : send()),
    };
    const readings = phone.read('vitals', daysBack(7));
    let plans: unknown[] = [];
    void phone.read('plan-revisions').then((rows) => (plans = rows));
    await expect.poll(() => plans.length, { timeout: 30_000 }).toBe(6);
    giveUp();
    await expect(readings).rejects.toThrow('unreachable');
    const offline = phone.device.launch(patient().id, OFFLINE);
    expect(await offline.read('dose-events', daysBack(7))).toHaveLength(7 * 24);

    // The next attempt goes on from there.
    const listed: string[] = [];
    const online = phone.device.launch(patient().id, {
        ...NO_FAULTS,
        network: (send, url) => (listed.push(url), send()),
    });
    expect(await online.read('vitals', daysBack(7))).toHaveLength(7 * 8);
    expect(listed.filter((url) => !url.includes('/sync'))).toEqual([
        expect.stringContaining('/vitals'),
    ]);
});

test('a month that the storage has lost is fetched again, and never read as empty', async () => {
    await seedHeavyUser(server.db.asUser(patient().user), patient().id, {
        days: 40,
        now: at(0),
    });
    const phone = await newDevice();
    await phone.sync();
    await phone.engine.fillHistory();
    const { disk } = phone.device;
    disk.delete([...disk.keys()].find((key) => key.endsWith('vitals/2027-02')));
    const offline = () => phone.device.launch(patient().id, OFFLINE);
    await expect(offline().read('vitals', daysBack(30))).rejects.toThrow(
        'unreachable',
    );
    expect(await offline().read('vitals', daysBack(7))).toHaveLength(7 * 8);

    await phone.device.launch(patient().id).engine.fillHistory();
    expect(await offline().read('vitals', daysBack(30))).toHaveLength(30 * 8);
});

test('a delete opens only the month that holds the row', async () => {
    await seedHeavyUser(server.db.asUser(patient().user), patient().id, {
        days: 40,
        now: at(0),
    });
    const { device, engine, sync, read } = await newDevice();
    await sync();
    await engine.fillHistory();
    const [{ id }] = await read('vitals', daysBack(20));
    const phone = device.launch(patient().id);
    await phone.remove('vitals', id);
    await phone.sync();
    expect(phone.store.missing('vitals', daysBack(40))).toEqual([
        'vitals/2027-01',
        'vitals/2027-03',
    ]);
    expect(await phone.read('vitals', daysBack(40))).toHaveLength(40 * 8 - 1);
});

test('a clock years ahead does not decide which months are recent', async () => {
    await seedHeavyUser(server.db.asUser(patient().user), patient().id, {
        days: 40,
        now: at(0),
    });
    const phone = await newDevice();
    phone.device.skew = 1000 * DAY;
    // Answers this slow say nothing of the clock.
    phone.device.faults = {
        ...NO_FAULTS,
        network: (send) => send().finally(() => server.clock.advance(MINUTE)),
    };
    await phone.sync();
    const offline = phone.device.launch(patient().id, OFFLINE);
    expect(await offline.read('vitals', daysBack(7))).toHaveLength(7 * 8);
});
