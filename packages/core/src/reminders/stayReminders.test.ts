import { expect, test } from 'vitest';
import { revisePlan } from '../doses';
import { aPlan, inTaipei, nextId, taipei } from '../doses/testing/builders';
import { stayReminders } from './stayReminders';

test('a stay goes on asking while the only medicine is paused until a date', () => {
    const paused = revisePlan(
        aPlan(),
        { active: false },
        taipei('03-05 12:00'),
    );
    const resuming = revisePlan(
        paused,
        { active: true },
        taipei('03-12 00:00'),
    );
    const from = taipei('03-08 05:00').toISOString();
    const stays = [{ id: nextId(), from, to: null, updatedAt: from }];
    const asked = (plan) =>
        stayReminders({
            plans: [plan],
            recorded: [],
            stays,
            now: taipei('03-10 08:00'),
        });
    expect(inTaipei(asked(resuming)[0].at)).toBe('03-10 16:30');
    expect(asked(paused)).toEqual([]);
});
