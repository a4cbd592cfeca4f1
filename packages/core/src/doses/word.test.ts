import { expect, it } from 'vitest';
import { adherenceOf, doseState, limitEpisodes } from '.';
import {
    aPlan,
    doseAt,
    dosesOf,
    inTaipei,
    nextId,
    recordAsNeeded,
    taipei,
} from './testing/builders';

const plan = aPlan();
const dose = doseAt(plan, '03-10 08:00');
const iso = (time: string) => taipei(`03-10 ${time}`).toISOString();

it.each([
    ['08:30', '08:31', 'overdue'],
    ['07:59', '08:31', 'noWord'],
    ['08:30', '10:00', 'noWord'],
    ['10:00', '10:00', 'missed'],
])('reads 08:00, synced at %s and seen at %s, as %s', (synced, seen, state) => {
    expect(doseState(dose, new Date(iso(seen)), iso(synced))).toBe(state);
});

it('calls no dose missed while another device has not synced', () => {
    const state = (seen: string) =>
        doseState(dose, new Date(iso(seen)), iso(seen), iso('07:00'));
    expect([state('08:30'), state('10:30')]).toEqual(['overdue', 'noWord']);
});

it('counts the doses of a silent week as unheard, and none that is to come', () => {
    const week = dosesOf([plan], '03-03 00:00', '03-11 00:00', '03-10 07:00');
    expect(
        adherenceOf(week, taipei('03-02 12:00').toISOString()),
    ).toMatchObject({ percent: null, missed: 0, unheard: 7 });
});

it('finds one episode in five tablets, and another after a break', () => {
    const asNeeded = aPlan({
        asNeeded: true,
        times: [],
        asNeededLimit: { amount: 3, minutes: 15 },
    });
    const rows = '15:10 15:15 15:20 15:25 15:30 17:00 17:00 17:00'
        .split(' ')
        .map((time) => recordAsNeeded(asNeeded, nextId(), new Date(iso(time))));
    expect(limitEpisodes(asNeeded, rows).map(({ at }) => inTaipei(at))).toEqual(
        ['03-10 15:20', '03-10 17:00'],
    );
});
