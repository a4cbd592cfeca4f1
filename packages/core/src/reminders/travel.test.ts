import { describe, expect, it } from 'vitest';
import { journeyOf, reviewTravel } from '.';
import {
    aPlan,
    dosesOf,
    inTaipei,
    marked,
    taipei,
    timesOf,
} from '../doses/testing/builders';
import { sampleCase } from '../doses/testing/sampleCase';
import { HOUR } from '../time';

const LOS_ANGELES = 'America/Los_Angeles';

const answersFor = (plan, now: string, zone: string, recorded = []) =>
    reviewTravel({ plans: [plan], recorded, now: taipei(now) }, zone)[0];

describe('a journey', () => {
    const now = taipei('03-10 08:30');

    it('is none where the clocks agree, or no plan has times to keep', () => {
        expect(journeyOf([aPlan()], 'Asia/Hong_Kong', now)).toBeNull();
        const resting = [
            aPlan({ removed: true }),
            aPlan({ endDate: '2027-03-09' }),
            aPlan({ asNeeded: true }),
        ];
        expect(journeyOf(resting, 'Asia/Bangkok', now)).toBeNull();
    });

    it('shows the last and the next dose under each choice', () => {
        const plan = aPlan();
        const { keep, later, today } = answersFor(
            plan,
            '03-10 08:30',
            'Asia/Bangkok',
            [marked(plan, '03-10 08:00')],
        );
        expect(
            timesOf([
                keep.lastDose,
                keep.nextDose,
                later.nextDose,
                today.nextDose,
            ]),
        ).toEqual(['03-10 08:00', '03-11 08:00', '03-11 09:00', '03-10 09:00']);
        expect([keep.edit, later.gap, today.gap.kind]).toEqual([
            null,
            null,
            'short',
        ]);
    });

    it('lasts while the switch waits, which can be brought forward or cancelled', () => {
        const bangkok = 'Asia/Bangkok';
        const { plan } = answersFor(
            aPlan({ times: ['20:00'] }),
            '03-10 08:30',
            bangkok,
        ).later;
        expect(journeyOf([plan], bangkok, now)).toMatchObject({
            homeZone: 'Asia/Taipei',
            switching: true,
        });
        const { keep, today } = answersFor(plan, '03-10 08:30', bangkok);
        const doses = ({ plan }) =>
            timesOf(dosesOf([plan], '03-10 00:00', '03-12 00:00'));
        expect(doses(keep)).toEqual(['03-10 20:00', '03-11 20:00']);
        expect(doses(today)).toEqual(['03-10 21:00', '03-11 21:00']);
    });
});

describe.each(['today', 'later'])('a switch from %s', (start) => {
    const weekly = { weekdays: [2], times: ['07:00'] };

    it("keeps Tuesday's dose on landing in Taipei from Los Angeles", () => {
        const { plan, gap } = answersFor(
            aPlan({ ...weekly, timeZone: LOS_ANGELES }),
            '03-09 05:45',
            'Asia/Taipei',
        )[start];
        const days = timesOf(dosesOf([plan], '03-08 00:00', '03-17 00:00'));
        expect(days).toEqual([
            start === 'today' ? '03-09 07:00' : '03-09 23:00',
            '03-16 07:00',
        ]);
        expect(gap).toBeNull();
    });

    it("does not repeat Tuesday's dose on landing in Los Angeles", () => {
        const plan = aPlan(weekly);
        const { nextDose } = answersFor(plan, '03-09 22:00', LOS_ANGELES, [
            marked(plan, '03-09 07:00'),
        ])[start];
        expect(inTaipei(nextDose.scheduledAt)).toBe('03-16 22:00');
    });

    it('gives every step of a taper once', () => {
        const { prednisolone } = sampleCase().plans;
        const { plan } = answersFor(prednisolone, '01-14 22:00', LOS_ANGELES)[
            start
        ];
        expect(
            dosesOf([plan], '01-11 00:00', '02-01 00:00').map(
                ({ amount }) => amount,
            ),
        ).toEqual([4, 4, 4, 3, 3, 3, 2, 2, 2, 1, 1, 1]);
        expect(plan.timeZone).toBe(LOS_ANGELES);
    });
});

it('gives a daily medicine a gap of 32 hours on the way east, rather than one of 8', () => {
    const { gap } = answersFor(
        aPlan({ timeZone: LOS_ANGELES }),
        '03-09 05:45',
        'Asia/Taipei',
    ).later;
    expect(gap).toMatchObject({ kind: 'long', milliseconds: 32 * HOUR });
});
