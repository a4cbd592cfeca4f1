import {
    TAP,
    type Platform,
} from '@/device/reminders/testing/notificationCentre';
import {
    DAY,
    EVERY_WEEKDAY,
    HOUR,
    listDoses,
    medPlanSchema,
    MINUTE,
    reviewEdit,
    revisePlan,
    SECOND,
    VISIT_LEAD_MINUTES,
    visitSchema,
} from '@medication-reminder/core';
import { randomUUID } from 'node:crypto';
import { Dice } from './dice';
import type { NaiveFields } from './naiveSchedule';
import { Phone, type ServiceFactory } from './phone';
import { Referee } from './referee';

// Among them a half-hour clock change, changes at midnight, and the date line.
const ZONES = [
    'Asia/Taipei',
    'America/New_York',
    'Europe/London',
    'Australia/Lord_Howe',
    'America/Santiago',
    'Asia/Kathmandu',
    'Pacific/Auckland',
];
const TIMES =
    '00:00 00:30 01:30 02:00 02:30 03:00 03:30 07:00 08:00 08:01 08:30 12:00 14:00 17:50 18:00 20:00 22:00 23:30 23:59'.split(
        ' ',
    );
const START = Date.parse('2027-01-01T00:00:00Z');

class SimulatedYear {
    readonly referee: Referee;
    private readonly phone: Phone;
    private readonly dice: Dice;
    private zone: string;

    constructor(seed: number, platform: Platform, service?: ServiceFactory) {
        this.dice = new Dice(seed);
        this.zone = this.dice.pick(ZONES);
        this.phone = new Phone(platform, new Date(START), service);
        this.referee = new Referee(platform);
    }

    private get now() {
        return this.phone.system.now;
    }

    async run() {
        const weighted: [number, () => Promise<unknown>][] = [
            [5, () => this.inApp(() => {})],
            [2, () => this.inApp(() => this.addPlan())],
            [5, () => this.inApp(() => this.editPlan())],
            [5, () => this.inApp(() => this.markOrUndo())],
            [2, () => this.inApp(() => this.bookVisit())],
            [1, () => this.inApp(() => this.travel())],
            [1, () => this.switchFollowUps()],
            [7, () => this.answer()],
            [3, async () => this.phone.kill()],
            [1, async () => this.reboot()],
            [1, async () => this.loseQueue()],
        ];
        const steps = weighted.flatMap(([weight, step]) =>
            Array<typeof step>(weight).fill(step),
        );
        await this.inApp(() => this.addPlan());
        while (this.now < START + 365 * DAY) {
            const [before, until] = [this.now, this.nextMoment()];
            this.referee.judge(
                before,
                until,
                await this.phone.waitUntil(new Date(until)),
            );
            await this.dice.pick(steps)();
            if (this.phone.system.overflows > 0)
                throw new Error("The system's limit was passed");
        }
    }

    private nextMoment(): number {
        const { dice, now } = this;
        if (dice.chance(2)) return now + dice.int(7, 45) * DAY;
        if (dice.chance(40)) return now + dice.int(1, 48 * 3600) * SECOND;
        const [next = now + HOUR] = this.referee
            .openDoses(now, now + DAY)
            .keys();
        return Math.max(
            now + 1,
            next +
                dice.pick([
                    -5 * MINUTE,
                    -1,
                    0,
                    1,
                    MINUTE,
                    20 * MINUTE,
                    2 * HOUR,
                ]),
        );
    }

    /** A change to the records, and now and then a kill halfway through the rebuild. */
    private async inApp(change: () => void) {
        change();
        const { system } = this.phone;
        if (this.dice.chance(10)) {
            let writesLeft = this.dice.int(0, 20);
            system.beforeWrite = () => writesLeft-- === 0 && this.phone.kill();
            await this.phone.open();
            system.beforeWrite = () => {};
        }
        await this.phone.open();
        this.referee.rebuilt(this.now);
    }

    private dateIn(least: number, most: number): string {
        return new Date(this.now + this.dice.int(least, most) * DAY)
            .toISOString()
            .slice(0, 10);
    }

    private addPlan() {
        const { dice, phone } = this;
        if (phone.plans.filter(({ removed }) => !removed).length >= 6)
            return this.editPlan({ removed: true });
        const first: NaiveFields = {
            times: dice.some(TIMES, dice.chance(10) ? 24 : 4),
            weekdays: dice.chance(75)
                ? EVERY_WEEKDAY
                : dice.some(EVERY_WEEKDAY, 5),
            everyDays: dice.chance(75) ? 1 : dice.pick([2, 3, 14, 30]),
            startDate: this.dateIn(-10, dice.chance(15) ? 40 : 0),
            endDate: dice.chance(30) ? this.dateIn(40, 90) : null,
            timeZone: this.zone,
            active: true,
            removed: false,
        };
        const [id, createdAt] = [randomUUID(), phone.now().toISOString()];
        const names = { customName: 'Sample', doseText: '1' };
        phone.plans.push(
            medPlanSchema.parse({
                ...first,
                ...names,
                id,
                createdAt,
                updatedAt: createdAt,
            }),
        );
        this.referee.plans.push({ id, createdAt: this.now, first, edits: [] });
    }

    private editPlan(changes?: Partial<NaiveFields>, planId?: string) {
        const { dice, phone } = this;
        const inUse = phone.plans.filter(({ removed }) => !removed);
        if (inUse.length === 0) return;
        const plan = inUse.find(({ id }) => id === planId) ?? dice.pick(inUse);
        changes ??= dice.pick<Partial<NaiveFields>>([
            { times: dice.some(TIMES, 4) },
            {
                times: dice.some(TIMES, 4),
                weekdays: EVERY_WEEKDAY,
                everyDays: 1,
                active: true,
            },
            { weekdays: dice.some(EVERY_WEEKDAY, 7) },
            { everyDays: dice.int(1, 4) },
            { endDate: dice.chance(50) ? this.dateIn(0, 30) : null },
            { active: !plan.active },
            { removed: dice.chance(50) },
        ]);
        const review = reviewEdit(
            plan,
            changes,
            [...phone.recorded.values()],
            phone.now(),
        );
        const { effectiveAt } =
            review[dice.chance(70) ? review.suggested : 'today'];
        phone.plans[phone.plans.indexOf(plan)] = revisePlan(
            plan,
            changes,
            effectiveAt,
        );
        this.referee.plans
            .find(({ id }) => id === plan.id)!
            .edits.push({ from: effectiveAt.getTime(), changes });
    }

    private travel() {
        this.zone = this.dice.pick(ZONES);
        if (this.dice.chance(30)) return;
        for (const { id, removed } of this.phone.plans)
            if (!removed) this.editPlan({ timeZone: this.zone }, id);
    }

    private markOrUndo() {
        const { dice, phone, now } = this;
        const range = {
            from: new Date(now - 3 * HOUR),
            to: new Date(now + 14 * HOUR),
            now: phone.now(),
        };
        for (const dose of listDoses(phone.plans, [], range).filter(() =>
            dice.chance(40),
        ))
            if (this.referee.recorded.delete(dose.id))
                phone.recorded.delete(dose.id);
            else {
                phone.mark(dose, dice.pick(['taken', 'skipped'] as const));
                this.referee.recorded.add(dose.id);
            }
    }

    private bookVisit() {
        const { dice, phone } = this;
        const moved = dice.chance(30) ? phone.visits.pop() : undefined;
        const id = moved?.id ?? randomUUID();
        const at = this.now + dice.int(1, 150 * 24) * HOUR;
        const leadMinutes = dice.pick(VISIT_LEAD_MINUTES);
        const times = {
            at: new Date(at).toISOString(),
            updatedAt: phone.now().toISOString(),
        };
        phone.visits.push(
            visitSchema.parse({
                id,
                hospital: 'Sample',
                leadMinutes,
                ...times,
            }),
        );
        this.referee.visits.set(id, at - leadMinutes * MINUTE);
    }

    private async switchFollowUps() {
        await this.inApp(() => {});
        this.referee.followUps = this.dice.chance(30);
        await this.phone.engine.choose({ followUps: this.referee.followUps });
    }

    private async answer() {
        const { dice, phone, referee } = this;
        const shown = [...phone.system.shown.values()].filter(
            ({ time, payload }) =>
                payload.doseIds.length > 0 && time > this.now - 7 * DAY,
        );
        const ring = dice.chance(80) ? shown.at(-1) : shown[0];
        if (!ring) return;
        const button = dice.pick([
            'taken',
            'taken',
            'skipped',
            'snooze',
            'snooze',
            TAP,
        ]);
        const due = Date.parse(ring.payload.dueAt);
        const open = (referee.openDoses(due - 1, due).get(due) ?? []).filter(
            (id) => ring.payload.doseIds.includes(id),
        );
        if (button === 'snooze' && open.length > 0 && this.now < due + 2 * HOUR)
            referee.snoozes.set(due, {
                at: this.now + 10 * MINUTE,
                doseIds: ring.payload.doseIds,
            });
        if (button === 'taken' || button === 'skipped')
            for (const id of open) referee.recorded.add(id);

        await phone.press(ring, button);
        if (dice.chance(25)) {
            if (dice.chance(50)) phone.kill();
            await phone.press(ring, button);
        }
        referee.rebuilt(this.now);
        if (phone.recorded.size !== referee.recorded.size)
            throw new Error('An action marked the wrong doses');
    }

    private reboot() {
        const until = this.now + this.dice.int(1, 600) * MINUTE;
        const renewAt = this.phone.system.alarms.get('renew') ?? Infinity;
        if (renewAt <= until) this.referee.renewDroppedAt(renewAt);
        this.phone.switchOffUntil(new Date(until));
    }

    private loseQueue() {
        this.phone.forceStop();
        if (this.phone.system.platform === 'ios')
            this.phone.system.emptyQueue();
        this.referee.queueLost();
    }
}

/** Lives through each seed's year, odd ones on Android. Throws at a broken rule. */
export async function simulateYears(
    firstSeed: number,
    years: number,
    service?: ServiceFactory,
) {
    const totals = {
        dosesRung: 0,
        dosesAfterRenew: 0,
        snoozesRung: 0,
        visitsRung: 0,
    };
    for (let seed = firstSeed; seed < firstSeed + years; seed++) {
        const year = new SimulatedYear(
            seed,
            seed % 2 ? 'android' : 'ios',
            service,
        );
        await year.run().catch((cause: Error) => {
            throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
        });
        for (const key of Object.keys(totals) as (keyof typeof totals)[])
            totals[key] += year.referee.totals[key];
    }
    return totals;
}
