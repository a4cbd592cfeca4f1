import { doseIdFor } from '@medication-reminder/core';
import type { NaivePlan } from './naiveSchedule';

/** Amounts by dose id. */
export type DueDoses = Map<string, number | null>;

/** What the patient did, as the referee knows it. */
export class Ledger {
    readonly plans: NaivePlan[] = [];
    readonly recorded = new Set<string>();
    /** The last may end at Infinity. */
    readonly stays: { from: number; to: number }[] = [];
    /** When each visit's reminder is due. */
    readonly visits = new Map<string, number>();
    /** By the instant of their doses. */
    readonly snoozes = new Map<number, { at: number; doseIds: string[] }>();
    /** The ids that doses got by being moved. */
    readonly moved = new Set<string>();
    followUps = false;
    /** When the app last looked at the plans. */
    readAt = 0;

    isInHospital(time: number): boolean {
        return this.stays.some(({ from, to }) => from <= time && time < to);
    }

    /** Doses in (after, upTo] that are neither recorded nor held, by instant, in time order. */
    openDoses(
        after: number,
        upTo: number,
        plans = this.plans,
    ): Map<number, DueDoses> {
        const open = new Map<number, DueDoses>();
        for (const plan of plans)
            for (const planned of plan.doses(after, upTo)) {
                const dose = plan.asOf(planned, this.readAt);
                if (!dose) continue;
                const { at, amount, instants = [at] } = dose;
                const idAt = (time: number) =>
                    doseIdFor(plan.id, new Date(time));
                const isMarked = instants.some((time) =>
                    this.recorded.has(idAt(time)),
                );
                if (!isMarked && !this.isInHospital(at))
                    open.set(
                        at,
                        (open.get(at) ?? new Map()).set(idAt(at), amount),
                    );
            }
        return new Map([...open].sort((a, b) => a[0] - b[0]));
    }

    openAt(time: number): DueDoses {
        return this.openDoses(time - 1, time).get(time) ?? new Map();
    }
}
