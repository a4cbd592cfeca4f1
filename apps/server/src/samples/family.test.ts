import { DAY, TAIPEI, toWallClock } from '@medication-reminder/core';
import { expect, test } from 'vitest';
import { httpClient, succeeded } from '../testing';
import { bearer, serverForFile } from '../testing/suite';
import { loadSampleFamily } from './family';

const server = await serverForFile({
    now: '2027-03-10T01:00:00Z',
    samples: true,
});
const { members, password } = server.sampleFamily!;

async function signIn(identifier: string) {
    const tokens = await succeeded(
        server.post('/auth/login', { identifier, password }),
    );
    return httpClient(server.url, bearer(tokens));
}

async function datesOfReadings(identifier: string) {
    const { records } = await succeeded(
        (await signIn(identifier)).get('/account/export'),
    );
    const times: string[] = records.vitals.map(({ takenAt }) => takenAt);
    expect(Date.parse(times.at(-1)!)).toBeLessThan(+server.clock.now());
    return [...new Set(times.map((time) => toWallClock(time, TAIPEI).date))];
}

test('two patients have 90 days of records that end today', async () => {
    expect(members.map(({ role }) => role)).toEqual([
        'patient',
        'patient',
        'relative',
    ]);
    for (const { identifier } of members.slice(0, 2)) {
        const dates = await datesOfReadings(identifier);
        expect([dates.length, dates.at(-1)]).toEqual([90, '2027-03-10']);
    }
});

test('the relative views both, under names that say they are samples', async () => {
    const relative = await signIn(members[2]!.identifier);
    const { items: grants } = await succeeded(relative.get('/share/grants'));
    expect(grants).toHaveLength(2);
    for (const { patient, patientId } of grants) {
        expect(patient.name).toContain('sample');
        const statusesIn = async (table: string): Promise<string[]> =>
            (
                await succeeded(
                    relative.get(`/${table}?patientId=${patientId}`),
                )
            ).items.map(({ status }) => status);
        const doses = await statusesIn('dose-events');
        expect(doses).toContain('pending');
        expect(
            doses.filter((status) => status === 'taken').length,
        ).toBeGreaterThan(0.75 * doses.length);
        expect((await statusesIn('visits')).join()).toMatch(
            /^(attended,){3,}upcoming$/,
        );
    }
});

test('their medicines show the shapes that bags have', async () => {
    const amounts = new Map<string, number[]>();
    for (const { identifier } of members.slice(0, 2)) {
        const patient = await signIn(identifier);
        const plans = await succeeded(patient.get('/med-plans'));
        const doses = await succeeded(
            patient.get('/dose-events?from=2027-03-10&to=2027-03-13'),
        );
        for (const { id, customName, medicineName } of plans.items)
            amounts.set(
                medicineName?.name ?? customName.replace(/^\S+ /, ''),
                doses.items
                    .filter(({ planId }) => planId === id)
                    .map(({ amount }) => amount),
            );
    }
    expect(Object.fromEntries(amounts)).toMatchObject({
        'Premixed insulin': [14, 8, 14, 8, 14, 8, 14, 8],
        Warfarin: [0.5, 1, 0.5, 1],
        Prednisolone: [3, 3, 2, 2],
        Antibiotic: [1, 1, 1, 1, 1],
        Nitroglycerin: [],
    });
});

test('a later start brings the records up to date, and no deleted member back', async () => {
    const [first, second, relative] = members;
    await succeeded(
        (await signIn(second!.identifier)).delete('/account', { password }),
    );
    server.clock.advance(40 * DAY);
    expect(await loadSampleFamily(server.app)).toEqual({
        members: [first, relative],
        password,
    });
    expect(await datesOfReadings(first!.identifier)).toHaveLength(130);
});
