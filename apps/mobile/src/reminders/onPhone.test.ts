import { TAP } from '@/device/reminders/testing/notificationCentre';
import { DAY, revisePlan } from '@medication-reminder/core';
import { describe, expect, it } from 'vitest';
import {
    aPlan,
    aVisit,
    doseAt,
    dosesOf,
    inTaipei,
    taipei,
} from '../../../../packages/core/src/doses/testing/builders';
import { Phone } from './testing/phone';
import { FOUR_TIMES, opened, outline, until } from './testing/steps';

const statusToday = (phone: Phone) =>
    dosesOf(phone.plans, '03-10 00:00', '03-11 00:00', inTaipei(phone.now()), [
        ...phone.recorded.values(),
    ]).map(({ status }) => status);

describe.each(['ios', 'android'] as const)(
    'the expo-notifications adapter on %s',
    (platform) => {
        it('acceptance check 2: rings at 08:00 with the app open, and Taken marks the dose', async () => {
            const phone = await opened(platform);
            const rings = await until(phone, '03-10 08:00');
            expect(outline(rings)).toEqual(['03-10 08:00 dose']);
            expect(rings[0].request.content.interruptionLevel).toBe(
                'timeSensitive',
            );
            await phone.press(rings[0], 'taken');
            expect(statusToday(phone)).toEqual(['taken']);
        });

        it('acceptance check 3: a dose untouched until 10:01 is missed, and rang once', async () => {
            const phone = await opened(platform, [
                aPlan({ times: ['08:00', '14:00'] }),
            ]);
            const rings = [];
            for (const time of ['08:00', '09:00', '10:01']) {
                rings.push(...(await until(phone, `03-10 ${time}`)));
                await phone.open();
            }
            expect(statusToday(phone)).toEqual(['missed', 'pending']);
            rings.push(...(await until(phone, '03-10 23:00')));
            expect(outline(rings)).toEqual([
                '03-10 08:00 dose',
                '03-10 14:00 dose',
            ]);
        });

        it('acceptance check 12: a visit with a 1 h lead rings one hour before', async () => {
            const phone = await opened(platform, []);
            phone.visits = [aVisit(taipei('03-12 14:30'), { leadMinutes: 60 })];
            await phone.open();
            phone.kill();
            expect(outline(await until(phone, '04-01 00:00'))).toEqual([
                '03-12 13:30 visit',
            ]);
        });

        const days = { ios: 15, android: 28 }[platform];
        it(`keeps ringing four times a day for ${days} days untouched, then asks to be opened`, async () => {
            const phone = await opened(
                platform,
                Array.from({ length: 6 }, () => aPlan({ times: FOUR_TIMES })),
            );
            phone.kill();
            const rings = await phone.waitUntil(
                new Date(+phone.now() + days * DAY),
            );
            expect(
                rings.filter(({ payload }) => payload.doseIds.length === 6),
            ).toHaveLength(4 * days);
            rings.push(...(await until(phone, '06-01 00:00')));
            const lapsed = (...dates: string[]) =>
                dates.map((date) => `${date} 09:00 lapsed`);
            const ending = {
                ios: [
                    '03-24 22:00 dose',
                    '03-24 22:05 renew',
                    ...lapsed(
                        '03-26',
                        '03-28',
                        '04-01',
                        '04-26',
                        '04-28',
                        '05-01',
                        '05-26',
                        '05-28',
                    ),
                ],
                android: [
                    '04-06 22:00 dose',
                    '04-06 22:05 renew',
                    ...lapsed('04-08', '04-10', '04-14'),
                ],
            }[platform];
            expect(outline(rings).slice(-ending.length)).toEqual(ending);
        });

        it('stops asking to be opened once nothing is left to ring', async () => {
            const phone = await opened(platform, [
                aPlan({ times: FOUR_TIMES }),
            ]);
            await until(
                phone,
                { ios: '03-26 09:30', android: '04-08 09:30' }[platform],
            );
            phone.plans = [];
            await phone.open();
            expect([...phone.system.shown.keys()]).not.toContain('lapsed:1');
            expect(await until(phone, '08-01 00:00')).toEqual([]);
        });

        it('rings a dose that comes every 168 days beside daily ones, with the app never opened', async () => {
            const rare = aPlan({ everyDays: 168, times: ['09:30'] });
            const phone = await opened(platform, [
                aPlan({ times: FOUR_TIMES }),
                rare,
            ]);
            phone.kill();
            await until(phone, '08-16 09:29');
            const [ring] = await until(phone, '08-16 09:30');
            await phone.press(ring, 'taken');
            expect([...phone.recorded.keys()]).toEqual([
                doseAt(rare, '08-16 09:30').id,
            ]);
        });

        it('writes only the difference', async () => {
            const phone = await opened(platform, [
                aPlan({ endDate: '2027-03-20' }),
            ]);
            phone.system.writes = 0;
            await phone.open();
            expect(phone.system.writes).toBe(0);
            phone.mark(doseAt(phone.plans[0], '03-10 08:00'), 'taken');
            await phone.open();
            expect(phone.system.writes).toBe(1);
        });

        it('has every reminder back after the queue is emptied or the app is force-stopped', async () => {
            const phone = await opened(platform);
            const alarms = new Map(phone.system.alarms);
            for (const lose of [
                () => phone.system.emptyQueue(),
                () => phone.forceStop(),
            ]) {
                lose();
                await phone.open();
                expect(phone.system.alarms).toEqual(alarms);
            }
        });

        it('leaves reminders in place when killed halfway through a rebuild', async () => {
            const phone = await opened(platform);
            let writes = 0;
            phone.system.beforeWrite = () => ++writes === 5 && phone.kill();
            phone.language = 'zh-TW';
            await phone.open();
            const titles = (await until(phone, '03-20 00:00')).map(
                ({ request }) => request.content.title,
            );
            expect(titles).toEqual([
                ...Array(4).fill('dose zh-TW'),
                ...Array(6).fill('dose en'),
            ]);
        });

        it('sets the rest when one request fails, says so, and mends it next time', async () => {
            const phone = await opened(platform, []);
            phone.plans = [aPlan({ endDate: '2027-03-12' })];
            let writes = 0;
            phone.system.beforeWrite = () => {
                if (++writes === 1) throw new Error('Failed to schedule');
            };
            await phone.open();
            expect([
                phone.system.alarms.size,
                phone.engine.status.getState().failed,
            ]).toEqual([2, true]);
            await phone.open();
            expect([
                phone.system.alarms.size,
                phone.engine.status.getState().failed,
            ]).toEqual([3, false]);
        });

        it('answers denied without permission, and rings once it is given', async () => {
            const phone = new Phone(platform, taipei('03-10 07:55'));
            phone.plans = [aPlan()];
            phone.system.permission = 'denied';
            await phone.open();
            expect(phone.engine.status.getState()).toMatchObject({
                permission: 'denied',
                failed: false,
            });
            phone.system.permission = 'granted';
            await phone.open();
            expect(await until(phone, '03-10 08:00')).toHaveLength(1);
        });

        it('goes on after a reboot, without the dose that fell while the phone was off', async () => {
            const phone = await opened(platform);
            phone.switchOffUntil(taipei('03-10 09:00'));
            expect(outline(await until(phone, '03-11 09:00'))).toEqual([
                '03-11 08:00 dose',
            ]);
        });

        it('takes once when Taken launches a killed app before storage has loaded, and arrives again', async () => {
            const phone = await opened(platform);
            phone.kill();
            const [ring] = await until(phone, '03-10 08:05');
            phone.loaded = false;
            await phone.press(ring, 'taken');
            await until(phone, '03-10 08:06');
            phone.kill();
            await phone.press(ring, 'taken');
            expect(phone.recorded.size).toBe(0);
            phone.loaded = true;
            await phone.open();
            expect([...phone.recorded.values()]).toMatchObject([
                {
                    status: 'taken',
                    actedAt: taipei('03-10 08:05').toISOString(),
                },
            ]);
            expect([phone.system.shown.size, phone.announced]).toEqual([0, []]);

            phone.recorded.clear();
            phone.kill();
            await phone.press(ring, 'taken');
            expect(
                phone.recorded.size,
                'a repeat must not redo what was undone',
            ).toBe(0);
        });

        it("marks Monday's dose when Monday's notification is answered on Tuesday", async () => {
            const phone = await opened(platform);
            const rings = await until(phone, '03-16 09:00');
            await phone.open();
            await phone.press(
                phone.system.shown.get(rings.at(-2).payload.id),
                'skipped',
            );
            expect([...phone.recorded.keys()]).toEqual([
                doseAt(phone.plans[0], '03-15 08:00').id,
            ]);
        });

        it('marks nothing on a tap, and leaves a recorded dose alone', async () => {
            const phone = await opened(platform, [aPlan(), aPlan()]);
            const [ring] = await until(phone, '03-10 08:00');
            await phone.press(ring, TAP);
            expect([phone.recorded.size, phone.announced]).toEqual([
                0,
                ['opened'],
            ]);
            phone.mark(doseAt(phone.plans[0], '03-10 08:00'), 'skipped');
            await phone.press(ring, 'taken');
            expect(statusToday(phone)).toEqual(['skipped', 'taken']);
        });

        it('takes a notification off the screen once all its doses are recorded elsewhere', async () => {
            const phone = await opened(platform, [aPlan(), aPlan()]);
            await until(phone, '03-10 08:10');
            const shown = [];
            for (const plan of phone.plans) {
                phone.mark(doseAt(plan, '03-10 08:00'), 'taken');
                await phone.open();
                shown.push(phone.system.shown.size);
            }
            expect(shown).toEqual([1, 0]);
        });

        it('rings a snooze after a restart and a rebuild, without moving the deadline', async () => {
            const phone = await opened(platform);
            const [ring] = await until(phone, '03-10 09:55');
            await phone.press(ring, 'snooze');
            phone.kill();
            await phone.open();
            const again = await until(phone, '03-10 10:06');
            expect(outline(again)).toEqual(['03-10 10:05 snooze']);
            expect(statusToday(phone)).toEqual(['missed']);
            await phone.press(again[0], 'snooze');
            expect(await until(phone, '03-10 23:00')).toEqual([]);
            expect(phone.announced).toEqual(['snoozed', 'tooLateToSnooze']);
        });
    },
);

it('answers muted when iOS allows no sound, and still shows the reminder', async () => {
    const phone = await opened('ios');
    phone.system.allowsSound = false;
    await phone.open();
    expect(phone.engine.status.getState().permission).toBe('muted');
    expect(await until(phone, '03-10 08:00')).toHaveLength(1);
});

it('swaps a full iOS queue for new times without passing the limit', async () => {
    const phone = await opened('ios', [aPlan({ times: FOUR_TIMES })]);
    phone.plans = [
        revisePlan(
            phone.plans[0],
            { times: ['09:00', '13:00', '19:00'] },
            phone.now(),
        ),
    ];
    await phone.engine.choose({ testAt: taipei('03-10 07:56').toISOString() });
    expect([phone.system.alarms.size, phone.system.overflows]).toEqual([64, 0]);
    expect(outline(await until(phone, '03-10 12:30'))).toEqual([
        '03-10 07:56 test',
        '03-10 09:00 dose',
    ]);
});
