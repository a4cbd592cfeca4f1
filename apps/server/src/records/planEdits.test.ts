import { describe, expect, test } from 'vitest';
import { succeeded } from '../testing';
import { serverForFile } from '../testing/suite';
import { planRow } from './testing/rows';

/** Wednesday noon in Taipei. */
const NOW = '2027-03-10T04:00:00.000Z';

const server = await serverForFile();
server.clock.freeze(NOW);

describe('putting a changed plan', () => {
    test.each([
        [
            "keeps tonight's dose when 19:00 becomes 08:00",
            { times: ['19:00'] },
            { times: ['08:00'] },
            ['03-10T11:00', '03-11T00:00'],
        ],
        [
            'moves a weekly dose from next week',
            { weekdays: [3] },
            { weekdays: [4] },
            ['03-10T00:00', '03-18T00:00'],
        ],
        [
            'does not repeat a weekly dose further west',
            { weekdays: [3] },
            { timeZone: 'America/Los_Angeles' },
            ['03-10T00:00', '03-17T15:00'],
        ],
        [
            'applies a harmless change at once',
            { times: ['16:00'] },
            { times: ['17:00'] },
            ['03-10T09:00', '03-11T09:00'],
        ],
    ])('%s', async (_, fields, changes, expected) => {
        const patient = await server.signUpPatient();
        const plan = planRow('2027-03-01T00:00:00.000Z', {
            startDate: '2027-03-01',
            times: ['08:00'],
            ...fields,
        });
        for (const row of [plan, { ...plan, ...changes, updatedAt: NOW }])
            await succeeded(patient.put(`/med-plans/${plan.id}`, row));
        const { items } = await succeeded(
            patient.get('/dose-events?from=2027-03-10&to=2027-03-20'),
        );
        expect(
            items
                .slice(0, 2)
                .map(({ scheduledAt }) => scheduledAt.slice(5, 16)),
        ).toEqual(expected);
    });
});
