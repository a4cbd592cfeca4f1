import type {
    Platform,
    Ring,
} from '@/device/reminders/testing/notificationCentre';
import type { Dose } from '@medication-reminder/core';
import type { DueDoses, Ledger } from './ledger';
import { Promised } from './promised';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

export const NO_TOTALS = {
    dosesRung: 0,
    rareDosesRung: 0,
    movedDosesRung: 0,
    dosesCaughtUp: 0,
    dosesAfterRenew: 0,
    snoozesRung: 0,
    visitsRung: 0,
    stayNotices: 0,
    lapsedNotices: 0,
};

/** A notification's text, from which the referee reads each dose's amount. */
export const amountsText = (doses: Dose[]) =>
    doses.map(({ amount }) => String(amount)).join(' ');

function fail(rule: string, time: number): never {
    throw new Error(`${rule} (${new Date(time).toISOString()})`);
}

/** Judges what the phone rang by what the patient did. */
export class Referee {
    readonly totals = { ...NO_TOTALS };

    private readonly rung = new Set<string>();
    /** The instants that a dose's reminder or its follow-up was shown for. */
    private readonly shown = new Set<number>();
    /** Those that Android lost, and a rebuild has had to show. */
    private readonly owed = new Set<number>();
    private promised: Promised | undefined;
    /** The system lost its queue, and the app has not run since. */
    private wiped = false;
    private warnedAt = Infinity;

    constructor(
        private readonly platform: Platform,
        private readonly ledger: Ledger,
    ) {}

    rebuilt(time: number) {
        this.ledger.readAt = time;
        if (this.promised && this.platform === 'android') {
            const checked = this.promised.rebuiltAt - MINUTE;
            const after = Math.max(checked, time - 12 * HOUR);
            for (const due of this.ledger
                .openDoses(after, time - MINUTE)
                .keys())
                if (!this.shown.has(due)) this.owed.add(due);
        }
        this.promised = new Promised(this.platform, this.ledger, time);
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

    /** Judges (after, upTo], during which the phone was on and nobody touched it. */
    judge(after: number, upTo: number, rings: Ring[]) {
        const expected = this.ledger.openDoses(after, upTo);
        for (const ring of rings)
            if (ring.payload.doseIds.length > 0)
                this.judgeDoses(ring, expected);
            else this.judgeNotice(ring);
        for (const due of this.owed) fail('A lost dose was never shown', due);
        if (this.wiped) return;

        this.judgeSilence(expected);
        const promised = this.promised!;
        const timesOf = (kind: string) =>
            rings
                .filter(({ payload }) => payload.kind === kind)
                .map(({ time }) => time);
        const assured = {
            dose: promised.rareDoses(upTo),
            visit: promised.visits(),
            snooze: promised.snoozes(),
        };
        for (const [kind, times] of Object.entries(assured))
            for (const at of times)
                if (at > after && at <= upTo && !timesOf(kind).includes(at))
                    fail(`An assured ${kind} reminder did not ring`, at);
        this.totals.rareDosesRung += assured.dose.filter(
            (at) => at > after && at <= upTo,
        ).length;
        if (timesOf('stay').length < promised.stayNotices(after, upTo))
            fail('A day in hospital passed without a notice', upTo);
    }

    private judgeSilence(expected: Map<number, DueDoses>) {
        const silent = [...expected].filter(([, doses]) =>
            [...doses.keys()].some((id) => !this.rung.has(id)),
        );
        if (!silent[0]) return;
        const [first] = silent[0];
        if (this.promised!.isWithinCapacity(first))
            fail('A dose within the capacity did not ring', first);
        if (this.warnedAt >= first)
            fail('A dose went unrung without a renew notice', first);
        for (const [, doses] of silent)
            this.totals.dosesAfterRenew += doses.size;
    }

    private judgeDoses(
        { time, request, payload: { kind, doseIds, dueAt } }: Ring,
        expected: Map<number, DueDoses>,
    ) {
        const { ledger, totals } = this;
        const due = Date.parse(dueAt);
        if (doseIds.some((id) => ledger.recorded.has(id)))
            fail('A dose rang after being recorded', time);
        if (ledger.isInHospital(due)) fail('A held dose rang', time);
        const open = expected.get(due) ?? ledger.openAt(due);
        if (!doseIds.every((id) => open.has(id)))
            fail('A dose rang at the wrong time', time);
        const amounts = doseIds.map((id) => String(open.get(id))).join(' ');
        if (request.content.body !== amounts)
            fail('A dose rang with the wrong amount', time);

        if (kind === 'snooze') {
            if (ledger.snoozes.get(due)?.at !== time)
                fail('A snooze rang at the wrong time', time);
            totals.snoozesRung += 1;
            return;
        }
        this.shown.add(due);
        if (!request.trigger.type) {
            if (!this.owed.delete(due)) fail('A dose rang twice', time);
            if ((kind === 'dose') !== time < due + 2 * HOUR)
                fail('A missed dose was asked for', time);
            totals.dosesCaughtUp += doseIds.length;
        } else if (kind === 'dose') {
            if (time !== due) fail('A dose rang at the wrong time', time);
            if (doseIds.some((id) => this.rung.has(id)))
                fail('A dose rang twice', time);
            for (const id of doseIds) this.rung.add(id);
            totals.dosesRung += doseIds.length;
            totals.movedDosesRung += doseIds.filter((id) =>
                ledger.moved.has(id),
            ).length;
        } else if (!ledger.followUps || time !== due + 30 * MINUTE)
            fail('A follow-up rang unasked', time);
    }

    private judgeNotice({ time, payload: { id, kind, dueAt } }: Ring) {
        const { ledger, totals } = this;
        const due = Date.parse(dueAt);
        if (kind === 'renew') this.warnedAt = Math.min(this.warnedAt, time);
        else if (kind === 'visit') {
            if (ledger.visits.get(id.replace('visit:', '')) !== time)
                fail('A visit rang at the wrong time', time);
            totals.visitsRung += 1;
        } else if (kind === 'stay') {
            if (!ledger.isInHospital(time))
                fail('A stay notice came at home', time);
            totals.stayNotices += 1;
        } else if (kind === 'lapsed') {
            if (time <= due || this.shown.has(due) || !ledger.openAt(due).size)
                fail('A lapsed notice came while doses still rang', time);
            totals.lapsedNotices += 1;
        } else fail(`A ${kind} notice rang unasked`, time);
    }
}
