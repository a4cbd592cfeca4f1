import { expect, test } from 'vitest';
import { nextDoses } from '../doses';
import { aPlan, inTaipei, nextId, taipei } from '../doses/testing/builders';
import { homeWeekPlan, measuringPlanSchema } from '../measuring';
import { aPrescription } from '../prescriptions/testing/builders';
import { TAIPEI } from '../time';
import { plannerAt } from './testing/planner';

const now = taipei('01-25 07:30');
const plan = plannerAt(now);
const stamp = now.toISOString();

function patientWith(timesADay: number, daysOfSupply: number) {
    const medicine = aPlan({
        times: Array.from({ length: timesADay }, (_, h) => `${10 + h}:30`),
        startDate: '2027-01-25',
        createdAt: stamp,
    });
    const count = timesADay * daysOfSupply;
    return {
        plans: [medicine],
        supplies: [{ id: medicine.id, count, countedAt: stamp }],
        deviceZone: TAIPEI,
    };
}

test.each([
    [5, true],
    [9, false],
    [12, false],
])(
    'an iPhone that %i doses a day fill (second reminders: %s) rings the next refill, pick-up and measurement',
    (timesADay, followUps) => {
        const patient = patientWith(timesADay, 10);
        const week = measuringPlanSchema.parse({
            ...homeWeekPlan(nextId(), '2027-01-26'),
            updatedAt: stamp,
        });
        const reminders = plan({
            ...patient,
            followUps,
            prescriptions: [aPrescription(patient.plans, { refills: [{}] })],
            measuring: { plans: [week], readings: [], timeZone: TAIPEI },
        });
        const first = (kind: string) =>
            reminders.find((one) => one.kind === kind)?.at;
        expect(
            ['measure', 'refill', 'pickUp']
                .map(first)
                .map((at) => at && inTaipei(at).slice(0, 5)),
        ).toEqual(['01-26', '01-28', '01-29']);

        expect(reminders).toHaveLength(64);
        const beforeRenewal = nextDoses(patient.plans, [], { now, count: 64 })
            .map(({ scheduledAt }) => scheduledAt)
            .filter((at) => at < first('renew')!);
        expect(beforeRenewal).toHaveLength(Math.min(7 * timesADay, 59));
        expect(
            reminders.filter(({ kind }) => kind === 'dose').map(({ at }) => at),
        ).toEqual(beforeRenewal);
    },
);

test('a notice that falls after the app must be opened again takes no room from a dose', () => {
    const patient = patientWith(12, 13);
    expect(plan(patient)).toEqual(plan({ ...patient, supplies: [] }));
});
