import { expect, it } from 'vitest';
import { splitVisits, visitReminderAt, visitState, visitStatus } from '.';
import { aVisit, taipei } from '../doses/testing/builders';

const at = taipei('03-10 14:00');

it('counts a visit as missed only after more than 24 hours unattended', () => {
    expect(visitStatus(aVisit(at), taipei('03-11 14:00'))).toBe('upcoming');
    expect(visitStatus(aVisit(at), taipei('03-11 14:01'))).toBe('missed');
    expect(
        visitStatus(aVisit(at, { status: 'attended' }), taipei('04-01 00:00')),
    ).toBe('attended');
});

it('reminds by the lead time', () => {
    expect(visitReminderAt(aVisit(at, { leadMinutes: 180 }))).toEqual(
        taipei('03-10 11:00'),
    );
});

it('lists coming visits soonest first, and past ones latest first', () => {
    const [first, second, third, fourth] = [
        '03-01',
        '03-09',
        '03-11',
        '04-01',
    ].map((day) => aVisit(taipei(`${day} 09:00`)));
    expect(splitVisits([fourth, first, third, second], at)).toEqual({
        upcoming: [third, fourth],
        past: [second, first],
    });
});

it('counts a visit as past from its time on, or once attended', () => {
    const visits = [
        aVisit(taipei('03-11 09:00'), { status: 'attended' }),
        aVisit(at),
    ];
    expect(splitVisits(visits, at)).toEqual({ upcoming: [], past: visits });
});

it('never stores "missed", so moving such a visit opens it again', () => {
    expect(aVisit(at, { status: 'missed' }).status).toBe('upcoming');
    expect(aVisit(at, { status: 'upcoming' })).toMatchObject({
        status: 'upcoming',
        department: '',
    });
    expect(aVisit(at).status).toBe('upcoming');
});

it('asks its owner about a visit from its time on, until it is missed', () => {
    const states = ['03-10 13:59', '03-10 14:00', '03-11 14:01'].map((now) =>
        visitState(aVisit(at), taipei(now)),
    );
    expect(states).toEqual(['upcoming', 'unconfirmed', 'missed']);
    expect(visitState(aVisit(at, { status: 'attended' }), at)).toBe('attended');
});

it('tells a viewer "missed" only if the patient synced after that was so', () => {
    const seenAfter = (sync: string | null) =>
        visitState(
            aVisit(at),
            taipei('03-20 00:00'),
            sync && taipei(sync).toISOString(),
        );
    expect([null, '03-11 14:00', '03-11 14:01'].map(seenAfter)).toEqual([
        'noWord',
        'noWord',
        'missed',
    ]);
    expect(visitState(aVisit(at), taipei('03-10 13:59'), null)).toBe(
        'upcoming',
    );
});
