import {
    assemblePlans,
    DAY,
    doseIdFor,
    EVERY_WEEKDAY,
    HOUR,
    listDoses,
    medPlanSchema,
    MINUTE,
    moveChoiceOf,
    moveTo,
    revisePlan,
    staySchema,
    VISIT_LEAD_MINUTES,
    visitSchema,
} from '@medication-reminder/core';
import { randomUUID } from 'node:crypto';
import type { Dice } from './dice';
import type { Ledger } from './ledger';
import { NaivePlan, type NaiveFields } from './naiveSchedule';
import type { Phone } from './phone';
import { someAmount, someShape, someTimes } from './randomShapes';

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

/** As in the editor, a new amount comes with its words. */
const textOf = ({ amount }: Partial<NaiveFields>) =>
    amount === undefined ? {} : { doseText: String(amount ?? 'A little') };

/** Changes the phone's records at random, and writes each change in the ledger. */
export class RandomPatient {
    private zone: string;

    constructor(
        private readonly dice: Dice,
        private readonly phone: Phone,
        private readonly ledger: Ledger,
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
            ...someShape(dice),
            startDate: this.dateIn(-10, dice.chance(15) ? 40 : 0),
            endDate: dice.chance(30) ? this.dateIn(40, 90) : null,
            timeZone: this.zone,
            active: true,
            removed: false,
        };
        const [id, createdAt] = [randomUUID(), phone.now().toISOString()];
        const names = { customName: 'Sample', ...textOf(first) };
        phone.plans.push(
            medPlanSchema.parse({
                ...first,
                ...names,
                id,
                createdAt,
                updatedAt: createdAt,
            }),
        );
        this.ledger.plans.push(new NaivePlan(id, this.now, first));
    }

    editPlan(changes?: Partial<NaiveFields>, planId?: string) {
        const { dice, phone } = this;
        const inUse = phone.plans.filter(({ removed }) => !removed);
        if (inUse.length === 0) return;
        const plan = inUse.find(({ id }) => id === planId) ?? dice.pick(inUse);
        changes ??= dice.pick<Partial<NaiveFields>>([
            { times: someTimes(dice) },
            { amount: someAmount(dice) },
            { ...someShape(dice), active: true },
            plan.monthly ? {} : { weekdays: dice.some(EVERY_WEEKDAY, 7) },
            plan.monthly ? {} : { everyDays: dice.int(1, 4) },
            { endDate: dice.chance(50) ? this.dateIn(0, 30) : null },
            { active: !plan.active },
            { removed: dice.chance(50) },
        ]);
        const wait = dice.chance(50) ? 0 : dice.int(1, 24 * 60) * MINUTE;
        const effectiveAt = new Date(this.now + wait);
        phone.plans[phone.plans.indexOf(plan)] = revisePlan(
            plan,
            { ...changes, ...textOf(changes) },
            effectiveAt,
        );
        this.ledger.plans
            .find(({ id }) => id === plan.id)!
            .edit(effectiveAt.getTime(), changes);
        // The referee cannot tell which new time such a mark counts for.
        for (const { id, planId, scheduledAt } of phone.recorded.values())
            if (planId === plan.id && new Date(scheduledAt) >= effectiveAt) {
                phone.recorded.delete(id);
                this.ledger.recorded.delete(id);
            }
    }

    /** Now and then another device has marked it meanwhile, where it was. */
    moveMissedDose() {
        const { dice, phone, ledger } = this;
        const now = phone.now();
        const month = {
            from: new Date(+now - 31 * DAY),
            to: now,
            now,
            stays: phone.stays,
        };
        for (const [place, plan] of phone.plans.entries()) {
            const dose = listDoses(
                [plan],
                [...phone.recorded.values()],
                month,
            ).at(-1);
            const choice = dose && moveChoiceOf(plan, dose, now);
            if (!choice) continue;
            const date = dice.pick([choice.first, choice.last]);
            const move = moveTo(plan, dose, { date, time: choice.time });
            const { revisions } = revisePlan(plan, {}, now);
            phone.plans[place] = assemblePlans([
                ...revisions.slice(0, -1),
                { ...revisions.at(-1)!, move },
            ])[0]!;
            ledger.plans[place]!.move(
                Date.parse(move.from),
                Date.parse(move.to),
            );
            ledger.moved.add(doseIdFor(plan.id, move.to));
            if (dice.chance(25)) {
                phone.mark(dose, 'taken');
                ledger.recorded.add(dose.id);
            }
        }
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
            if (this.ledger.recorded.delete(dose.id))
                phone.recorded.delete(dose.id);
            else {
                phone.mark(dose, dice.pick(['taken', 'skipped'] as const));
                this.ledger.recorded.add(dose.id);
            }
    }

    get isInHospital(): boolean {
        return this.ledger.isInHospital(this.now);
    }

    /** Going in and coming home are both often entered late. */
    goInOrComeHome() {
        const { dice, phone, ledger } = this;
        const late = dice.chance(50) ? 0 : dice.int(1, 48 * 60) * MINUTE;
        const at = this.now - late;
        if (this.isInHospital) {
            const stay = ledger.stays.at(-1)!;
            stay.to = Math.max(stay.from + 1, at);
        } else ledger.stays.push({ from: at, to: Infinity });
        const { from, to } = ledger.stays.at(-1)!;
        phone.stays[ledger.stays.length - 1] = staySchema.parse({
            id: randomUUID(),
            from: new Date(from).toISOString(),
            to: to === Infinity ? null : new Date(to).toISOString(),
            updatedAt: phone.now().toISOString(),
        });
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
        this.ledger.visits.set(id, at - leadMinutes * MINUTE);
    }

    private dateIn(least: number, most: number): string {
        return new Date(this.now + this.dice.int(least, most) * DAY)
            .toISOString()
            .slice(0, 10);
    }
}
