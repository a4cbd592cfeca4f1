import { MINUTE, SECOND } from '@medication-reminder/core';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { Budget } from './budget';
import { Spacing } from './spacing';

// One thread serves everybody, so each account has a share of its time. An
// account that has used its own waits, but only while others are being served.
// All times are in milliseconds.

/** Requests of one account under way. More wait their turn. */
const AT_ONCE = 4;
/** Past this, a request waits for what comes back, but only `LONGEST_WAIT` in all. */
const ALLOWANCE = { size: 150, refill: 0.005, mostOwed: 20 };
/** Well inside the app's timeout, so that an import or a first sync never fails. */
const LONGEST_WAIT = 4 * SECOND;
/** No ordinary use empties this. Past it, a request waits however long it takes. */
const RESERVE = { size: 1000, refill: 0.01, mostOwed: 300 };
/** A stretch of work this short delays nobody, and counts only a tenth. */
const HARMLESS = 1;
/**
 * The wait for the database counts a fiftieth, up to this much of it, and only
 * against the reserve: on a busy server it is long for everybody.
 */
const LONGEST_COUNTED = 500;
/** A body beyond an ordinary batch is paid for unread, or four would come at once. */
export const ORDINARY_BODY_BYTES = 300_000;
const PER_BODY_BYTE = 1 / 20_000;
/**
 * For how long it has had requests under way, which takes in the database's work
 * too. Past this the account is heavy, and its requests are spaced out.
 */
const BURST = { size: 200, refill: 0.05, mostOwed: 100 };
/** So that one hiccup of the database makes nobody heavy. */
const MOST_OF_BURST = 50;
/** Bytes to and from the slow lane. 12 MB a second is more than most phones' links carry. */
const TRAFFIC = { size: 500_000, refill: 12_000, mostOwed: Infinity };
const OTHERS_PRESENT_FOR = 2 * SECOND;

interface Pool {
    /** Multiplies the allowance and its refill. */
    scale: number;
    /** When an account that had most of its allowance left last made a request. */
    lastModest: [accountId: string, at: number][];
}

/** A request that has been let in. */
export interface Turn {
    /** It belongs in the slow lane, since its account keeps the server busy among others. */
    isHeavy: boolean;
    /** Ends the stretch if it is long enough, and otherwise costs nothing. */
    pause(): Promise<void> | undefined;
    leave(): void;
}

export class Share {
    private readonly allowance: Budget;
    private readonly reserve: Budget;
    private readonly burst: Budget;
    private readonly traffic: Budget;
    private readonly spacing = new Spacing();
    private stretchStart = 0;
    private running = 0;
    private readonly waiting: (() => void)[] = [];

    constructor(
        private readonly pool: Pool,
        private readonly accountId: string,
    ) {
        this.allowance = new Budget(ALLOWANCE, pool.scale);
        this.reserve = new Budget(RESERVE, pool.scale);
        this.burst = new Budget(BURST, pool.scale);
        this.traffic = new Budget(TRAFFIC, pool.scale);
    }

    get isIdle(): boolean {
        return (
            this.running === 0 &&
            this.reserve.balance >= RESERVE.size &&
            this.allowance.balance >= ALLOWANCE.size
        );
    }

    /** Counts the work from here until the thread next turns to other things. */
    readonly meter = (): void => {
        if (this.stretchStart) return;
        this.stretchStart = performance.now();
        // From a microtask, the tick comes after all promises have run on.
        queueMicrotask(() =>
            process.nextTick(() => {
                const took = performance.now() - this.stretchStart;
                this.stretchStart = 0;
                this.charge(took - 0.9 * Math.min(took, HARMLESS));
            }),
        );
    };

    /** Resolves once so many bytes may be passed on. */
    readonly carry = async (bytes: number): Promise<void> => {
        this.traffic.charge(bytes, { onCredit: this.hasCompany() });
        const wait = this.traffic.repaidIn;
        if (wait > 0) await setTimeout(wait);
    };

    /** Resolves once the request may start. */
    async enter(
        isAbandoned: () => boolean,
        { bodyBytes = 0, canBeRelayed = false } = {},
    ): Promise<Turn> {
        let deadline = performance.now() + LONGEST_WAIT;
        const owed = (): number => this.waitOwed(deadline);
        const repay = async (): Promise<void> => {
            while (owed() > 0 && !isAbandoned())
                await setTimeout(Math.min(owed(), SECOND / 4));
        };
        if (this.running < AT_ONCE) this.running++;
        else await new Promise<void>((resolve) => this.waiting.push(resolve));
        const isHeavy = canBeRelayed && this.isHeavy();
        // It will take none of this thread's time, so need not wait for any.
        if (isHeavy && bodyBytes <= ORDINARY_BODY_BYTES) deadline = 0;
        if (owed() > 0) await repay();
        const rest = isHeavy ? await this.spacing.next() : undefined;
        const started = performance.now();
        if (!isHeavy && this.allowance.balance > ALLOWANCE.size / 2)
            this.notePresence(started);
        this.charge(
            Math.max(0, bodyBytes - ORDINARY_BODY_BYTES) * PER_BODY_BYTE,
        );
        return {
            isHeavy,
            pause: () => {
                this.meter();
                const isShort =
                    performance.now() - this.stretchStart < HARMLESS / 2;
                if (isShort && owed() <= 0) return undefined;
                return setImmediate().then(repay).then(this.meter);
            },
            leave: () => {
                const took = performance.now() - started;
                this.chargeWait(took);
                rest?.(took);
                const next = this.waiting.shift();
                if (next) next();
                else this.running--;
            },
        };
    }

    private isHeavy(): boolean {
        const isInDebt = this.burst.repaidIn > 0 || this.allowance.repaidIn > 0;
        return isInDebt && this.hasCompany();
    }

    private waitOwed(deadline: number): number {
        const wait = Math.max(
            this.reserve.repaidIn,
            Math.min(this.allowance.repaidIn, deadline - performance.now()),
        );
        return wait > 0 && this.hasCompany() ? wait : 0;
    }

    /** The latest two accounts are kept, so that one of them is another. */
    private notePresence(at: number): void {
        const { lastModest } = this.pool;
        if (lastModest[0]?.[0] === this.accountId) lastModest[0][1] = at;
        else
            this.pool.lastModest = [
                [this.accountId, at],
                ...lastModest.slice(0, 1),
            ];
    }

    private hasCompany(): boolean {
        const since = performance.now() - OTHERS_PRESENT_FOR;
        return this.pool.lastModest.some(
            ([accountId, at]) => accountId !== this.accountId && at > since,
        );
    }

    private chargeWait(took: number): void {
        if (!this.hasCompany()) return;
        const terms = { onCredit: true };
        this.reserve.charge(Math.min(took, LONGEST_COUNTED) / 50, terms);
        this.burst.charge(Math.min(took, MOST_OF_BURST), terms);
    }

    /** What is used while nobody else is there makes no debt. */
    private charge(cost: number): void {
        const onCredit = this.hasCompany();
        this.allowance.charge(cost, { onCredit });
        if (onCredit) this.reserve.charge(cost, { onCredit });
    }
}

/**
 * Gives each account's share, and forgets those that are whole and unused.
 * Its urgent requests have a second one, which its other work cannot use up.
 */
export function sharesOf(
    scale: number,
): (accountId: string, isUrgent?: boolean) => Share {
    const pool: Pool = { scale, lastModest: [] };
    const shares = new Map<string, Share>();
    let sweptAt = performance.now();
    return (accountId, isUrgent) => {
        if (performance.now() - sweptAt > MINUTE) {
            sweptAt = performance.now();
            for (const [key, { isIdle }] of shares)
                if (isIdle) shares.delete(key);
        }
        const key = isUrgent ? `urgent ${accountId}` : accountId;
        const share = shares.get(key) ?? new Share(pool, accountId);
        shares.set(key, share);
        return share;
    };
}
