import { RecordingReminderService } from '@/device/reminders/testing/recordingService';
import { describe, expect, it } from 'vitest';
import {
    aPlan,
    taipei,
} from '../../../../packages/core/src/doses/testing/builders';
import { Phone, settle } from './testing/phone';

async function start(overrides = {}) {
    const service = new RecordingReminderService();
    const phone = new Phone('ios', taipei('03-10 07:55'), () => service);
    phone.plans = [aPlan()];
    phone.overrides = overrides;
    await phone.open();
    service.calls.length = 0;
    return { phone, service };
}

describe('a rebuild', () => {
    it('runs alone, and the calls made meanwhile share one more', async () => {
        const { phone, service } = await start();
        let finish;
        const schedule = service.schedule.bind(service);
        service.schedule = (events) => {
            service.schedule = schedule;
            return new Promise(
                (resolve) => (finish = () => resolve(schedule(events))),
            );
        };
        void phone.engine.rebuild();
        await settle();
        phone.plans = [];
        const later = [1, 2, 3].map(() => phone.engine.rebuild());
        await settle();
        expect(service.calls).toEqual([]);
        finish();
        await Promise.all(later);
        expect([service.calls, service.pending]).toEqual([
            ['schedule', 'schedule'],
            [],
        ]);
    });

    it('touches nothing until the session and the records have loaded', async () => {
        const { phone, service } = await start();
        const { session } = phone;
        phone.kill();
        phone.session = { restored: false, patientId: null, locked: false };
        await phone.open();
        Object.assign(phone, { session, loaded: false, plans: [] });
        await phone.open();
        expect(service.calls).toEqual([]);
    });

    it('still schedules when storage is full or holds rubbish', async () => {
        const { phone, service } = await start({
            storage: {
                getItem: async () => '{"enabled":',
                setItem: () => Promise.reject(new Error('Full')),
            },
        });
        expect(service.pending.length).toBeGreaterThan(20);
        expect(await phone.engine.choose({ showNames: true })).toBe(false);
    });

    it('rewrites the text when privacy or language changes, and names nothing until allowed', async () => {
        const { phone, service } = await start();
        expect(service.pending[0]).toMatchObject({
            title: 'dose en',
            body: 'private',
        });
        phone.language = 'zh-TW';
        await phone.engine.choose({ showNames: true });
        expect(service.pending[0]).toMatchObject({
            title: 'dose zh-TW',
            body: 'named',
        });
    });

    it("follows this device's switch, across a restart", async () => {
        const { phone, service } = await start();
        await phone.engine.choose({ enabled: false });
        phone.kill();
        await phone.open();
        expect(service.pending).toEqual([]);
        await phone.engine.choose({ enabled: true });
        expect(service.pending.length).toBeGreaterThan(20);
    });

    it('forgets "keep home time" once the stay is over', async () => {
        const { phone } = await start();
        phone.timeZone = 'Asia/Tokyo';
        await phone.engine.choose({ keptHomeTimeIn: 'Asia/Tokyo' });
        expect(phone.engine.state.current.keptHomeTimeIn).toBe('Asia/Tokyo');
        phone.timeZone = 'Asia/Taipei';
        await phone.open();
        expect(phone.engine.state.current.keptHomeTimeIn).toBeNull();
    });
});

describe('accounts', () => {
    it('clears reminders, snoozes and choices on sign-out', async () => {
        const { phone, service } = await start();
        await phone.engine.choose({ showNames: true });
        await service.fire('snooze', service.pending[0]);
        phone.session = { ...phone.session, patientId: null };
        await phone.open();
        expect(service.pending).toEqual([]);
        expect(JSON.parse(phone.stored.get('reminders'))).toMatchObject({
            showNames: null,
            snoozes: [],
            applied: [],
        });
    });

    it("clears the last account's reminders before the next one's records load, and ignores its actions", async () => {
        const { phone, service } = await start();
        const [old] = service.pending;
        Object.assign(phone, {
            session: { ...phone.session, patientId: 'another' },
            loaded: false,
        });
        await phone.open();
        expect(service.pending).toEqual([]);
        phone.loaded = true;
        await service.fire('taken', old);
        expect([phone.recorded.size, phone.announced]).toEqual([0, []]);
    });
});

describe('an action', () => {
    it('waits for unlocking, across a restart, and keeps the time it was pressed', async () => {
        const { phone, service } = await start();
        phone.session = { ...phone.session, locked: true };
        await phone.waitUntil(taipei('03-10 08:01'));
        await service.fire('taken', service.pending[0]);
        phone.kill();
        await phone.waitUntil(taipei('03-10 12:00'));
        await phone.open();
        expect(phone.recorded.size).toBe(0);
        phone.session = { ...phone.session, locked: false };
        await phone.open();
        expect([...phone.recorded.values()]).toMatchObject([
            { actedAt: taipei('03-10 08:01').toISOString() },
        ]);
    });

    it('snoozes even while locked', async () => {
        const { phone, service } = await start();
        phone.session = { ...phone.session, locked: true };
        await phone.waitUntil(taipei('03-10 08:01'));
        await service.fire('snooze', service.pending[0]);
        expect(service.pending[0]).toMatchObject({
            kind: 'snooze',
            at: taipei('03-10 08:11').toISOString(),
        });
    });

    it('can be given again after a failed save', async () => {
        const { phone, service } = await start();
        const [reminder] = service.pending;
        phone.canSave = false;
        await service.fire('taken', reminder);
        phone.canSave = true;
        await service.fire('taken', reminder);
        expect(phone.recorded.size).toBe(1);
    });

    it('says so when its doses are recorded already or too old to correct', async () => {
        const { phone, service } = await start();
        const [first, second] = service.pending;
        await service.fire('skipped', first);
        await service.fire('taken', first);
        await phone.waitUntil(taipei('03-20 08:00'));
        await service.fire('taken', second);
        expect([...phone.recorded.values()]).toMatchObject([
            { status: 'skipped' },
        ]);
        expect(phone.announced).toEqual(['nothingToMark', 'nothingToMark']);
    });
});
