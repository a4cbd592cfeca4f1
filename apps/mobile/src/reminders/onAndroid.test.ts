import {
    FILTER,
    IMPORTANCE,
} from '@/device/reminders/testing/notificationCentre';
import { describe, expect, it } from 'vitest';
import {
    aPlan,
    doseAt,
    taipei,
} from '../../../../packages/core/src/doses/testing/builders';
import { FOUR_TIMES, opened, outline, until } from './testing/steps';

const dosesAmong = (rings) =>
    rings.filter(({ payload }) => payload.kind === 'dose');
const statusOf = (phone) => phone.engine.status.getState();
const fourTimes = () => [aPlan({ times: FOUR_TIMES })];

describe('for a patient who neither marks nor swipes', () => {
    it('all 28 days ring, and the newest ten stay on screen', async () => {
        const phone = await opened('android', fourTimes());
        phone.kill();
        expect(dosesAmong(await until(phone, '04-06 22:10'))).toHaveLength(112);
        const onScreen = outline([...phone.system.shown.values()]);
        expect([onScreen.length, onScreen.at(-1)]).toEqual([
            10,
            '04-06 22:05 renew',
        ]);
    });

    it('a build without the native code makes room at each rebuild', async () => {
        const phone = await opened('android', fourTimes(), { native: null });
        const rings = [];
        for (const day of [13, 16, 19, 22]) {
            rings.push(...(await until(phone, `03-${day} 07:00`)));
            await phone.open();
        }
        expect(rings).toHaveLength(12 * 4);
        expect(statusOf(phone).hindrances).toEqual(['lateAlarms']);
    });
});

describe('without exact alarms', () => {
    const late = (plans = [aPlan()]) =>
        opened('android', plans, { exactAlarms: false });

    it('doses ring late and the app says so, until they are allowed', async () => {
        const phone = await late();
        expect(statusOf(phone).hindrances).toEqual(['lateAlarms']);
        expect(outline(await until(phone, '03-11 12:00')).at(-1)).toBe(
            '03-11 09:00 dose',
        );
        phone.system.exactAlarms = true;
        await phone.open();
        expect(statusOf(phone).hindrances).toEqual([]);
        expect(outline(await until(phone, '03-12 12:00'))).toEqual([
            '03-12 08:00 dose',
        ]);
    });

    it('a rebuild shows a dose whose alarm is late, once, unless it is recorded', async () => {
        const phone = await late();
        await until(phone, '03-11 08:10');
        await phone.open();
        expect(outline(await until(phone, '03-12 08:10'))).toEqual([
            '03-11 08:10 dose',
        ]);
        phone.mark(doseAt(phone.plans[0], '03-12 08:00'), 'taken');
        await phone.open();
        expect(await until(phone, '03-12 23:00')).toEqual([]);
    });

    it('standby leaves an unopened app one ring a day after eight days, which exact alarms escape', async () => {
        const counts = [];
        for (const exactAlarms of [false, true]) {
            const phone = await opened('android', fourTimes(), { exactAlarms });
            await until(phone, '03-20 00:00');
            counts.push((await until(phone, '03-25 00:00')).length);
        }
        expect(counts).toEqual([5, 20]);
    });
});

describe('silent mode and Do Not Disturb', () => {
    it('let a dose ring unless the patient chose otherwise, also among those already set', async () => {
        const phone = await opened('android', [aPlan()], { silentMode: true });
        const heard = [];
        for (const [day, ringWhenSilent] of [
            [10, null],
            [11, false],
            [12, true],
        ] as const) {
            await phone.engine.choose({ ringWhenSilent });
            heard.push((await until(phone, `03-${day} 09:00`))[0].audible);
        }
        expect(heard).toEqual([true, false, true]);
    });

    it.each([
        ['all', false, false, true],
        ['priority', true, false, true],
        ['priority', false, false, false],
        ['priority', false, true, true],
        ['alarms', true, false, true],
        ['alarms', false, true, false],
        ['none', true, false, false],
    ])(
        'filter %s, as an alarm %s, bypassing %s: heard %s, or else warned of',
        async (filter, ringWhenSilent, bypassDnd, heard) => {
            const phone = await opened('android', [aPlan()], {
                interruptionFilter: FILTER[filter],
            });
            await phone.engine.choose({ ringWhenSilent });
            for (const channel of phone.system.channels.values())
                channel.bypassDnd = bypassDnd;
            await phone.open();
            const [{ audible }] = await until(phone, '03-10 08:00');
            expect([audible, statusOf(phone).hindrances]).toEqual([
                heard,
                heard ? [] : ['doNotDisturb'],
            ]);
        },
    );

    it.each([
        ['denied', { importance: IMPORTANCE.NONE }],
        ['muted', { importance: IMPORTANCE.LOW }],
        ['muted', { sound: null, enableVibrate: false }],
        ['granted', { sound: null }],
        ['granted', { importance: IMPORTANCE.DEFAULT }],
    ])(
        'the answer is %s for a dose channel set to %o',
        async (answer, choices) => {
            const phone = await opened('android');
            const channel = phone.system.channels.get('dose-alarms');
            expect(channel.importance).toBe(IMPORTANCE.MAX);
            Object.assign(channel, choices);
            await phone.open();
            expect(statusOf(phone).permission).toBe(answer);
        },
    );
});

describe('a dose that never rang', () => {
    it('shows at the first rebuild after a night-time restart, and a missed one only as not recorded', async () => {
        const phone = await opened('android', [
            aPlan({ times: ['05:00', '07:00', '22:00'] }),
        ]);
        await until(phone, '03-11 03:00');
        phone.switchOffUntil(taipei('03-11 07:40'));
        await phone.open();
        const rings = await until(phone, '03-11 07:41');
        expect(outline(rings)).toEqual([
            '03-11 07:40 followUp',
            '03-11 07:40 dose',
        ]);

        phone.system.shown.clear();
        await phone.open();
        expect(await until(phone, '03-11 21:00')).toEqual([]);
        await phone.press(rings[1], 'taken');
        expect([...phone.recorded.keys()]).toEqual([
            doseAt(phone.plans[0], '03-11 07:00').id,
        ]);
    });

    it('shows after a force stop', async () => {
        const phone = await opened('android');
        phone.forceStop();
        await until(phone, '03-10 08:20');
        await phone.open();
        expect(outline(await until(phone, '03-10 23:00'))).toEqual([
            '03-10 08:20 dose',
        ]);
    });

    it('is told from one that was swiped away, or fell due with reminders off', async () => {
        const phone = await opened('android', fourTimes());
        await until(phone, '03-10 08:20');
        phone.system.shown.clear();
        await phone.open();
        await phone.engine.choose({ enabled: false });
        const rings = await until(phone, '03-10 12:20');
        await phone.open();
        await phone.engine.choose({ enabled: true });
        rings.push(...(await until(phone, '03-10 17:00')));
        expect(rings).toEqual([]);
    });
});
