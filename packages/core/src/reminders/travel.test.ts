import { describe, expect, it } from 'vitest';
import { reviewTravel } from '.';
import { aPlan, inTaipei, marked, taipei } from '../doses/testing/builders';

describe('travel', () => {
    const daily = aPlan();
    const source = {
        plans: [daily, aPlan({ asNeeded: true })],
        recorded: [marked(daily, '03-10 08:00')],
        now: taipei('03-10 08:30'),
    };

    it('asks nothing where the clocks agree', () => {
        expect(reviewTravel(source, 'Asia/Hong_Kong')).toBeNull();
    });

    it('shows the next dose under each choice', () => {
        const { keptDose, tomorrow, today, mustAsk } = reviewTravel(
            source,
            'Asia/Bangkok',
        );
        expect(
            [keptDose, tomorrow.nextDose, today.nextDose].map(
                ({ scheduledAt }) => inTaipei(scheduledAt),
            ),
        ).toEqual(['03-11 08:00', '03-11 09:00', '03-10 09:00']);
        expect([mustAsk, tomorrow.gap, today.gap.kind]).toEqual([
            true,
            null,
            'short',
        ]);
        expect(tomorrow.edits).toEqual([
            { planId: daily.id, effectiveAt: taipei('03-11 00:00') },
        ]);
    });
});

describe('travel with several plans', () => {
    const now = taipei('03-10 08:30');
    const toBangkok = (...plans) =>
        reviewTravel({ plans, recorded: [], now }, 'Asia/Bangkok');

    it('leaves alone those that are removed or over', () => {
        expect(
            toBangkok(
                aPlan({ removed: true }),
                aPlan({ endDate: '2027-03-09' }),
            ),
        ).toBeNull();
    });

    it('shows the earliest dose of any, and asks if one of them would', () => {
        const { mustAsk, keptDose, tomorrow } = toBangkok(
            aPlan({ times: ['20:00'] }),
            aPlan({ times: ['07:00', '12:00'] }),
            aPlan({ times: ['18:00'] }),
            aPlan({ active: false }),
        );
        expect(mustAsk).toBe(true);
        expect(
            [keptDose, tomorrow.nextDose, tomorrow.firstLocalDose].map(
                ({ scheduledAt }) => inTaipei(scheduledAt),
            ),
        ).toEqual(['03-10 12:00', '03-10 12:00', '03-11 08:00']);
    });

    it('warns of a short gap before a long one', () => {
        const gapOf = (...times: string[]) =>
            reviewTravel(
                {
                    plans: times.map((time) => aPlan({ times: [time] })),
                    recorded: [],
                    now,
                },
                'Europe/London',
            ).today.gap.kind;
        expect(gapOf('12:00')).toBe('long');
        expect(gapOf('12:00', '08:00')).toBe('short');
    });
});
