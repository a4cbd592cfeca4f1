import { revisePlan } from '@medication-reminder/core';
import { expect, test } from 'vitest';
import {
    aPlan,
    doseAt,
} from '../../../../packages/core/src/doses/testing/builders';
import { opened, until } from './testing/steps';

test.each(['ios', 'android'] as const)(
    'on %s, a reminder that is showing silently drops a medicine marked on Home',
    async (platform) => {
        const plans = [aPlan(), aPlan()];
        const [marked, open] = plans.map((plan) => doseAt(plan, '03-10 08:00'));
        const phone = await opened(platform, plans);
        await until(phone, '03-10 08:02');
        phone.mark(marked, 'taken');
        await phone.open();
        expect([...phone.system.shown.values()]).toMatchObject([
            { payload: { doseIds: [open.id] } },
        ]);
        expect(await until(phone, '03-10 09:00')).toEqual([]);
    },
);

test('a snoozed dose that was halved is recorded as the half, and a paused one rings no more', async () => {
    const [halved, paused] = [aPlan(), aPlan()];
    const phone = await opened('ios', [halved, paused]);
    await phone.press((await until(phone, '03-10 08:00'))[0], 'snooze');
    await until(phone, '03-10 08:05');
    phone.plans = [
        revisePlan(halved, { doseText: 'Half a tablet' }, phone.now()),
        revisePlan(paused, { active: false }, phone.now()),
    ];
    await phone.open();
    const [ring] = await until(phone, '03-10 08:10');
    expect(ring.payload.doseIds).toHaveLength(1);
    await phone.press(ring, 'taken');
    expect([...phone.recorded.values()]).toMatchObject([
        { planId: halved.id, doseText: 'Half a tablet' },
    ]);
});
