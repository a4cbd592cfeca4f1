import {
    DAY,
    EVERY_WEEKDAY,
    HOUR,
    listDoses,
    medPlanSchema,
    MINUTE,
    reviewEdit,
    revisePlan,
    VISIT_LEAD_MINUTES,
    visitSchema,
} from '@medication-reminder/core';
import { randomUUID } from 'node:crypto';
import type { Dice } from './dice';
import type { NaiveFields } from './naiveSchedule';
import type { Phone } from './phone';
import type { Referee } from './referee';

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

/** Changes the phone's records at random, and tells the referee of each change. */
export class RandomPatient {
    private zone: string;

    constructor(
        private readonly dice: Dice,
        private readonly phone: Phone,
        private readonly referee: Referee,
    ) {
        this.zone = dice.pick(ZONES);
    }

    private get now() {
        return this.phone.system.now;
    }

    addPlan() {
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

    editPlan(changes?: Partial<NaiveFields>, planId?: string) {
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

    travel() {
        this.zone = this.dice.pick(ZONES);
        if (this.dice.chance(30)) return;
        for (const { id, removed } of this.phone.plans)
            if (!removed) this.editPlan({ timeZone: this.zone }, id);
    }

    markOrUndo() {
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

    bookVisit() {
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

    private dateIn(least: number, most: number): string {
        return new Date(this.now + this.dice.int(least, most) * DAY)
            .toISOString()
            .slice(0, 10);
    }
}
