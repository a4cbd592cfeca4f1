import { expect, it } from 'vitest';
import { revisePlan } from '../doses';
import { aPlan, taipei } from '../doses/testing/builders';
import { SAMPLE_NOW, sampleCase } from '../doses/testing/sampleCase';
import { pillChart, type PillChart } from './pillChart';

const timeZone = 'Asia/Taipei';
const linesOf = ({ scheduled }: PillChart, planId: string) =>
    scheduled
        .find(({ plan }) => plan.id === planId)!
        .entries.map(({ time, amount, weekdays, dates }) =>
            [
                time,
                amount,
                weekdays && `weekday ${weekdays}`,
                dates?.map((date) => +date.slice(-2)),
            ]
                .filter(Boolean)
                .join(' '),
        )
        .sort();

it('charts the ten medicines, with the dates of each amount that varies', () => {
    const { plans } = sampleCase();
    const chart = pillChart(Object.values(plans), {
        now: SAMPLE_NOW,
        timeZone,
    });
    expect(chart).toMatchObject({
        first: '2027-01-11',
        last: '2027-01-24',
        asNeeded: [plans.nitroglycerin],
    });
    expect(linesOf(chart, plans.metformin.id)).toEqual(['08:00 1', '19:00 1']);
    expect(linesOf(chart, plans.insulin.id)).toEqual(['07:00 14', '18:00 8']);
    expect(linesOf(chart, plans.alendronate.id)).toEqual(['06:30 1 weekday 2']);
    expect(linesOf(chart, plans.warfarin.id)).toEqual([
        '19:00 0.5 12,14,16,18,20,22,24',
        '19:00 1 11,13,15,17,19,21,23',
    ]);
    expect(linesOf(chart, plans.prednisolone.id)).toEqual([
        '08:00 1 21,22,23',
        '08:00 2 18,19,20',
        '08:00 3 15,16,17',
        '08:00 4 12,13,14',
    ]);
    expect(linesOf(chart, plans.antibiotic.id)).toContain(
        '14:00 1 12,13,14,15,16,17,18',
    );
});

it('lasts until a medicine changes when every week is the same, and reads a dose that is only text', () => {
    const plans = [aPlan({ doseText: '1顆半' }), aPlan({ active: false })];
    const chart = pillChart(plans, { now: taipei('03-10 12:00'), timeZone });
    expect(chart).toMatchObject({ last: null, paused: [plans[1]] });
    expect(chart.scheduled[0]!.entries).toEqual([
        { time: '08:00', amount: 1.5, unit: 'tablet', doseText: '1顆半' },
    ]);
});

it('dates both amounts of an edit that starts tomorrow, and drops one that is past', () => {
    const plan = revisePlan(
        aPlan(),
        { doseText: '2 tablets' },
        taipei('03-11 00:00'),
    );
    const linesAt = (time: string) =>
        linesOf(
            pillChart([plan], { now: taipei(`03-10 ${time}`), timeZone }),
            plan.id,
        );
    expect(linesAt('07:00')).toEqual([
        '08:00 1 10',
        '08:00 2 11,12,13,14,15,16,17,18,19,20,21,22,23',
    ]);
    expect(linesAt('12:00')).toEqual(['08:00 2']);
});
