import { DAY, HOUR, MINUTE } from '@medication-reminder/core';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { readSettings } from '../settings';
import { share, shareWithAlerts } from '../sharing/testing/share';
import { refusal, serverForFile } from '../testing/suite';
import { PRODUCTION_ENV } from '../testing/testServer';
import { inspectDueChoices } from './inspect';
import { alertChoices } from './tables';
import { actsOf, NITROGLYCERIN, watched } from './testing/watched';

const server = await serverForFile({
    env: { PUBLIC_URL: 'https://care.example.com/' },
});
const taipei = (time: string, day = 10) =>
    new Date(`2027-03-${day}T${time}+08:00`);
const at = (time: string, day?: number) => server.clock.set(taipei(time, day));

beforeEach(() => server.clock.freeze(taipei('05:00')));
afterEach(async () => {
    await server.db.privileged('operate').orm.delete(alertChoices);
});

describe('consent', () => {
    it("needs the patient's first, then the viewer's, and each kind's scope", async () => {
        const patient = await server.signUpPatient();
        const viewer = await server.signUpViewer();
        const path = `/share/grants/${(await share(patient, viewer, ['vitals'])).id}`;
        const choose = (...kinds: string[]) =>
            viewer.put(`${path}/alerts`, { kinds });

        expect(await choose('dangerousReading')).toMatchObject(
            refusal(403, 'alerts_not_allowed'),
        );
        expect((await viewer.patch(path, { mayAlert: true })).status).toBe(403);
        expect(
            (await patient.patch(path, { mayAlert: true })).body,
        ).toMatchObject({ scopes: ['vitals'], mayAlert: true, alerts: [] });
        expect(await choose('unrecordedDose')).toMatchObject(
            refusal(403, 'not_shared'),
        );
        expect(await choose('weather')).toMatchObject(
            refusal(422, 'unknown_alert'),
        );
        expect((await choose('dangerousReading')).body).toMatchObject({
            alerts: ['dangerousReading'],
            alertChannel: 'mail',
        });
        expect((await choose()).body.alerts).toEqual([]);
    });

    it('offers no texts unless the operator does', async () => {
        await expect(
            watched(server, undefined, { identifier: '0912345678' }),
        ).rejects.toThrow('no_alert_channel');
    });

    it('offers nothing in production without an address to link to', () => {
        const channels = (env: object) =>
            readSettings({
                ...PRODUCTION_ENV,
                MODE: 'production',
                DATABASE_URL: 'unused',
                ...env,
            }).alertChannels;
        const PUBLIC_URL = 'https://care.example.com';
        expect(channels({})).toEqual([]);
        expect(channels({ PUBLIC_URL })).toEqual(['mail']);
        expect(channels({ PUBLIC_URL, FAMILY_ALERTS: 'mail, sms' })).toEqual([
            'mail',
            'sms',
        ]);
        expect(channels({ PUBLIC_URL, FAMILY_ALERTS: 'none' })).toEqual([]);
        expect(() => channels({ FAMILY_ALERTS: 'sms' })).toThrow('PUBLIC_URL');
    });

    it('sends nothing from a spell without it, and goes on afterwards', async () => {
        const { patient, grant, glucose, told } = await watched(server);
        await patient.patch(grant, { scopes: ['meds'] });
        await glucose(62);
        await patient.patch(grant, { scopes: ['meds', 'vitals'] });
        expect(await told()).toBe(0);
        await glucose(55);
        expect(await told()).toBe(1);
    });
});

describe('a dangerous reading', () => {
    it('sends a link and nothing else, once, also at night', async () => {
        const { glucose, put, told } = await watched(server);
        const reading = await glucose(62);
        expect(await told()).toBe(1);
        expect(server.messages.at(-1)).toMatchObject({
            subject: 'Please look at Medication Reminder',
            text: 'Medication Reminder: there is something for you to look at. This is not an emergency service.\nhttps://care.example.com/app/family',
        });
        at('05:10');
        await put('vitals', { ...reading, note: 'Had some juice' });
        expect(await told()).toBe(1);
    });

    it('sends nothing if it is not dangerous, old, imported or not chosen', async () => {
        const { glucose, told } = await watched(server);
        await glucose(70);
        await glucose(62, {
            takenAt: new Date(+server.clock.now() - 6 * HOUR).toISOString(),
        });
        await glucose(62, { source: 'import' });
        await glucose(62, { source: 'healthPlatform' });
        const dosesOnly = await watched(server, ['unrecordedDose']);
        await dosesOnly.glucose(62);
        expect([await told(), await dosesOnly.told()]).toEqual([0, 0]);
    });
});

it('tells once of five nitroglycerin tablets, at the third', async () => {
    const { plan, takeAsNeeded, told } = await watched(server);
    const { id } = await plan(NITROGLYCERIN);
    const counts = [];
    for (const time of ['15:10', '15:15', '15:20', '15:25', '15:30']) {
        at(time);
        await takeAsNeeded(id);
        counts.push(await told());
    }
    expect(counts).toEqual([0, 0, 1, 1, 1]);
});

describe('an unrecorded dose', () => {
    it('is found two hours after its time with no word from the phone, in one message for all medicines', async () => {
        const { plan, told } = await watched(server);
        await plan({ times: ['08:00'] });
        await plan({ times: ['08:00'] });
        const counts = [];
        for (const time of ['05:00', '09:59', '10:00', '10:01', '21:00']) {
            at(time);
            counts.push(await told());
        }
        at('10:00', 11);
        expect([...counts, await told()]).toEqual([0, 0, 1, 1, 1, 2]);
    });

    it('sends nothing once recorded, held, paused, or from before the consent', async () => {
        const [taken, held, paused] = [
            await watched(server),
            await watched(server),
            await watched(server),
        ];
        const { id } = await taken.plan({ times: ['08:00'] });
        await held.plan({ times: ['08:00'] });
        await paused.plan({ times: ['08:00'], active: false });
        await held.put('stays', {
            id: randomUUID(),
            from: taipei('05:00').toISOString(),
            to: null,
        });
        const late = await watched(server, []);
        await late.plan({ times: ['08:00'] });
        at('09:58');
        await taken.take(id, taipei('08:00'));
        at('10:30');
        await late.viewer.put(`${late.grant}/alerts`, {
            kinds: ['unrecordedDose'],
        });
        for (const { told } of [taken, held, paused, late])
            expect(await told()).toBe(0);
    });

    it('reaches a relative three times a day at most, for all her patients', async () => {
        const { plan, viewer, told } = await watched(server);
        await plan({ times: ['06:00', '08:00', '12:00'] });
        const father = await server.signUpPatient();
        await shareWithAlerts(father, viewer);
        await actsOf(father, () => server.clock.now()).plan({
            times: ['07:00', '11:00'],
        });
        for (
            at('08:00');
            server.clock.now() < taipei('23:00');
            server.clock.advance(HOUR)
        )
            await told();
        expect(await told()).toBe(3);
    });

    it("waits out the relative's night, and is dropped if recorded by then", async () => {
        const [forgot, mended] = [await watched(server), await watched(server)];
        await forgot.plan({ times: ['20:00', '22:00'] });
        const { id } = await mended.plan({ times: ['20:00'] });
        at('22:00');
        expect([await forgot.told(), await mended.told()]).toEqual([0, 0]);
        at('06:59', 11);
        await mended.take(id, taipei('20:00'));
        expect(await forgot.told()).toBe(0);
        at('07:00', 11);
        expect([await forgot.told(), await mended.told()]).toEqual([1, 0]);
    });

    it('goes by her clock when she lives abroad', async () => {
        const { plan, told } = await watched(server, undefined, {
            timeZone: 'Europe/Berlin',
        });
        await plan({ times: ['08:00'] });
        at('10:00');
        expect(await told()).toBe(0);
        at('14:00');
        expect(await told()).toBe(1);
    });
});

it('looks at nobody for whom nothing is due', async () => {
    const { plan, take } = await watched(server, ['unrecordedDose']);
    const { id } = await plan({ times: ['08:00'] });
    await inspectDueChoices(server.app);
    at('08:00');
    expect(await inspectDueChoices(server.app)).toBe(0);
    await take(id, taipei('08:00'));
    expect(await inspectDueChoices(server.app)).toBe(1);
    server.clock.advance(DAY + 2 * HOUR - MINUTE);
    expect(await inspectDueChoices(server.app)).toBe(0);
});
