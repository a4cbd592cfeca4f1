import type {
    Platform,
    Ring,
} from '@/device/reminders/testing/notificationCentre';
import { doseIdFor } from '@medication-reminder/core';
import { naiveDoses, type NaivePlan } from './naiveSchedule';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const CAPACITY = { ios: 64, android: 400 };

function fail(rule: string, time: number): never {
    throw new Error(`${rule} (${new Date(time).toISOString()})`);
}

/** Knows what the patient did, and judges what the phone rang. */
export class Referee {
    readonly plans: NaivePlan[] = [];
    readonly recorded = new Set<string>();
    /** When each visit's reminder is due. */
    readonly visits = new Map<string, number>();
    /** By the instant of their doses. */
    readonly snoozes = new Map<number, { at: number; doseIds: string[] }>();
    followUps = false;
    readonly totals = {
        dosesRung: 0,
        dosesAfterRenew: 0,
        snoozesRung: 0,
        visitsRung: 0,
    };

    private readonly rung = new Set<string>();
    private rebuiltAt = 0;
    /** The system lost its queue, and the app has not run since. */
    private wiped = false;
    private warnedAt = Infinity;

    constructor(private readonly platform: Platform) {}

    rebuilt(time: number) {
        this.rebuiltAt = time;
        this.wiped = false;
        this.warnedAt = Infinity;
    }

    queueLost() {
        this.wiped = true;
    }

    /** A renew notice that fell due while the phone was off is not the app's fault. */
    renewDroppedAt(time: number) {
        this.warnedAt = time;
    }

    /** Unrecorded doses in (after, upTo], by instant, in time order. */
    openDoses(after: number, upTo: number): Map<number, string[]> {
        const open = new Map<number, string[]>();
        for (const plan of this.plans)
            for (const ms of naiveDoses(plan, after, upTo)) {
                const id = doseIdFor(plan.id, new Date(ms));
                if (!this.recorded.has(id))
                    open.set(ms, [...(open.get(ms) ?? []), id]);
            }
        return new Map([...open].sort((a, b) => a[0] - b[0]));
    }

    /** Judges (after, upTo], during which the phone was on and nobody touched it. */
    judge(after: number, upTo: number, rings: Ring[]) {
        for (const ring of rings) this.judgeRing(ring);
        const expected = this.openDoses(after, upTo);
        for (const { time, payload } of rings)
            if (
                payload.kind === 'dose' &&
                !payload.doseIds.every((id) => expected.get(time)?.includes(id))
            )
                fail('A dose rang at the wrong time', time);
        if (this.wiped) return;

        const silent = [...expected].filter(
            ([, ids]) => !ids.every((id) => this.rung.has(id)),
        );
        if (silent[0]) {
            const [first] = silent[0];
            if (this.isWithinCapacity(first))
                fail('A dose within the capacity did not ring', first);
            if (this.warnedAt >= first)
                fail('A dose went unrung without a renew notice', first);
            this.totals.dosesAfterRenew += silent.flatMap(
                ([, ids]) => ids,
            ).length;
        }
        const rang = (kind: string, at: number) =>
            at <= after ||
            at > upTo ||
            rings.some(
                ({ time, payload }) => time === at && payload.kind === kind,
            );
        for (const at of this.visitsAhead())
            if (!rang('visit', at)) fail('A visit reminder did not ring', at);
        for (const at of this.snoozesAhead())
            if (!rang('snooze', at)) fail('A snooze did not ring', at);
    }

    private judgeRing({ time, payload: { id, kind, doseIds, dueAt } }: Ring) {
        if (doseIds.some((dose) => this.recorded.has(dose)))
            fail('A dose rang after being recorded', time);
        const due = Date.parse(dueAt);
        if (kind === 'dose') {
            if (doseIds.some((dose) => this.rung.has(dose)))
                fail('A dose rang twice', time);
            for (const dose of doseIds) this.rung.add(dose);
            this.totals.dosesRung += doseIds.length;
        } else if (kind === 'renew')
            this.warnedAt = Math.min(this.warnedAt, time);
        else if (kind === 'snooze') {
            if (this.snoozes.get(due)?.at !== time)
                fail('A snooze rang at the wrong time', time);
            this.totals.snoozesRung += 1;
        } else if (kind === 'visit') {
            if (this.visits.get(id.replace('visit:', '')) !== time)
                fail('A visit rang at the wrong time', time);
            this.totals.visitsRung += 1;
        } else if (!this.followUps || time !== due + 30 * MINUTE)
            fail('A follow-up rang unasked', time);
    }

    private visitsAhead(): number[] {
        return [...this.visits.values()]
            .filter((at) => at > this.rebuiltAt)
            .sort((a, b) => a - b)
            .slice(0, 8);
    }

    private snoozesAhead(): number[] {
        return [...this.snoozes]
            .filter(
                ([due, { at, doseIds }]) =>
                    at > this.rebuiltAt &&
                    this.openDoses(due - 1, due)
                        .get(due)
                        ?.some((id) => doseIds.includes(id)),
            )
            .map(([, { at }]) => at);
    }

    private isWithinCapacity(time: number): boolean {
        const { rebuiltAt } = this;
        if (time > rebuiltAt + 28 * DAY) return false;
        const weekEnd = rebuiltAt + 7 * DAY;
        const followUpsFirst =
            this.followUps && time > weekEnd
                ? this.openDoses(rebuiltAt - 30 * MINUTE, weekEnd).size
                : 0;
        const renew = 1;
        const others =
            this.snoozesAhead().length +
            this.visitsAhead().length +
            renew +
            followUpsFirst;
        return (
            this.openDoses(rebuiltAt, time).size + others <=
            CAPACITY[this.platform]
        );
    }
}
