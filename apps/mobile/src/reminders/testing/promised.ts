import type { Platform } from '@/device/reminders/testing/notificationCentre';
import type { Ledger } from './ledger';
import type { NaivePlan } from './naiveSchedule';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const CAPACITY = { ios: 64, android: 400 };
const FEW = 4;

/** What the manual says that one rebuild must set. */
export class Promised {
    private readonly weekEnd: number;
    private readonly reserveEnd: number;

    constructor(
        private readonly platform: Platform,
        private readonly ledger: Ledger,
        readonly rebuiltAt: number,
    ) {
        this.weekEnd = rebuiltAt + 7 * DAY;
        this.reserveEnd = rebuiltAt + 28 * DAY;
    }

    visits(): number[] {
        return [...this.ledger.visits.values()]
            .filter((at) => at > this.rebuiltAt)
            .sort((a, b) => a - b)
            .slice(0, 8);
    }

    snoozes(): number[] {
        const { ledger } = this;
        return [...ledger.snoozes]
            .filter(
                ([due, { at, doseIds }]) =>
                    at > this.rebuiltAt &&
                    doseIds.some((id) => ledger.openAt(due).has(id)),
            )
            .map(([, { at }]) => at);
    }

    /** Each rare medicine's first dose after the week, however full the phone is. */
    rareDoses(upTo: number): number[] {
        const { ledger, weekEnd } = this;
        if (upTo <= weekEnd) return [];
        return ledger.plans
            .filter((plan) => this.hasFewAfter(plan, weekEnd))
            .flatMap((plan) =>
                [...ledger.openDoses(weekEnd, upTo, [plan]).keys()].slice(0, 1),
            );
    }

    /** The least that (after, upTo] must hold. A day may last 25 hours. */
    stayNotices(after: number, upTo: number): number {
        if (!this.ledger.isInHospital(after)) return 0;
        const hasMedicine = this.ledger.plans.some((plan) => {
            const { active, removed, endDate, doseCount, course } =
                plan.fieldsAt(Infinity);
            return active && !removed && !endDate && !doseCount && !course;
        });
        const span = Math.min(upTo, this.reserveEnd) - after;
        return hasMedicine ? Math.floor(span / (25 * HOUR)) : 0;
    }

    isWithinCapacity(time: number): boolean {
        const { ledger, rebuiltAt, weekEnd, reserveEnd } = this;
        if (time > reserveEnd) return false;
        const rare = ledger.plans.filter((plan) => {
            const { active, removed, asNeeded } = plan.fieldsAt(Infinity);
            return (
                active &&
                !removed &&
                !asNeeded &&
                [weekEnd, reserveEnd].some((at) => this.hasFewAfter(plan, at))
            );
        }).length;
        const followUps = ledger.followUps
            ? ledger.openDoses(rebuiltAt - HOUR / 2, weekEnd).size
            : 0;
        const [renew, lapsed] = [1, 3];
        const others =
            this.snoozes().length +
            this.visits().length +
            renew +
            (time <= weekEnd ? rare : FEW * rare + lapsed + followUps);
        return (
            ledger.openDoses(rebuiltAt, time).size + others <=
            CAPACITY[this.platform]
        );
    }

    private hasFewAfter(plan: NaivePlan, after: number): boolean {
        return (
            this.ledger.openDoses(after, after + 28 * DAY, [plan]).size <= FEW
        );
    }
}
