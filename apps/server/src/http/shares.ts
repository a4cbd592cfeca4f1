import { MINUTE, SECOND } from '@medication-reminder/core';
import { setImmediate, setTimeout } from 'node:timers/promises';

// One thread serves everybody, so each account has a share of its time. An
// account that has used its own waits, but only while others are being served.
// All times are in milliseconds.

/** Requests of one account under way. More wait their turn. */
const AT_ONCE = 4;
/** What may be used in one go, and the part of all time that comes back. */
const ALLOWANCE = 150;
const REFILL = 0.005;
const MOST_OWED = 300;
/** A stretch of work this short delays nobody, and counts only a tenth. */
const HARMLESS = 1;
/** The wait for the database counts a fiftieth, up to this much of it. */
const LONGEST_COUNTED = 500;
/** A body beyond an ordinary batch is paid for unread, or four would come at once. */
const ORDINARY_BODY_BYTES = 300_000;
const PER_BODY_BYTE = 1 / 20_000;
const OTHERS_PRESENT_FOR = 2 * SECOND;

interface Pool {
    /** Multiplies the allowance and its refill. */
    scale: number;
    /** When an account that had most of its allowance left last made a request. */
    lastModest: [share: Share, at: number][];
}

export class Share {
    private left: number;
    private leftAt = performance.now();
    private stretchStart = 0;
    private running = 0;
    private readonly waiting: (() => void)[] = [];

    constructor(private readonly pool: Pool) {
        this.left = ALLOWANCE * pool.scale;
    }

    get isIdle(): boolean {
        return this.running === 0 && this.balance() >= ALLOWANCE;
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

    /** Resolves, once the request may start, with what to call at its end. */
    async enter(
        isAbandoned: () => boolean,
        bodyBytes = 0,
    ): Promise<() => void> {
        if (this.running < AT_ONCE) this.running++;
        else await new Promise<void>((resolve) => this.waiting.push(resolve));
        if (this.mustWait()) await this.repay(isAbandoned);
        const started = performance.now();
        if (this.balance() > ALLOWANCE / 2) this.notePresence(started);
        this.charge(
            Math.max(0, bodyBytes - ORDINARY_BODY_BYTES) * PER_BODY_BYTE,
        );
        return () => {
            const took = performance.now() - started;
            this.charge(Math.min(took, LONGEST_COUNTED) / 50);
            const next = this.waiting.shift();
            if (next) next();
            else this.running--;
        };
    }

    /** Ends the stretch if it is long enough, and otherwise costs nothing. */
    pause(isAbandoned: () => boolean): Promise<void> | undefined {
        this.meter();
        const isShort = performance.now() - this.stretchStart < HARMLESS / 2;
        if (isShort && !this.mustWait()) return undefined;
        return setImmediate()
            .then(() => this.repay(isAbandoned))
            .then(this.meter);
    }

    private async repay(isAbandoned: () => boolean): Promise<void> {
        while (this.mustWait() && !isAbandoned())
            await setTimeout(Math.min(-this.left / REFILL, SECOND / 4));
    }

    private mustWait(): boolean {
        return this.left < 0 && this.balance() < 0 && this.hasCompany();
    }

    /** The latest two accounts are kept, so that one of them is another. */
    private notePresence(at: number): void {
        const { lastModest } = this.pool;
        if (lastModest[0]?.[0] === this) lastModest[0][1] = at;
        else this.pool.lastModest = [[this, at], ...lastModest.slice(0, 1)];
    }

    private hasCompany(): boolean {
        const since = performance.now() - OTHERS_PRESENT_FOR;
        return this.pool.lastModest.some(
            ([share, at]) => share !== this && at > since,
        );
    }

    private balance(): number {
        const { scale } = this.pool;
        const now = performance.now();
        const refilled = this.left + (now - this.leftAt) * REFILL * scale;
        this.leftAt = now;
        return (this.left = Math.min(refilled, ALLOWANCE * scale));
    }

    /** What is used while nobody else is there makes no debt. */
    private charge(cost: number): void {
        const before = this.balance();
        this.left = before - cost;
        if (this.left >= 0) return;
        const floor = this.hasCompany() ? -MOST_OWED : Math.min(before, 0);
        this.left = Math.max(this.left, floor);
    }
}

/** Gives each account's share, and forgets those that are whole and unused. */
export function sharesOf(scale: number): (accountId: string) => Share {
    const pool: Pool = { scale, lastModest: [] };
    const shares = new Map<string, Share>();
    let sweptAt = performance.now();
    return (accountId) => {
        if (performance.now() - sweptAt > MINUTE) {
            sweptAt = performance.now();
            for (const [id, { isIdle }] of shares)
                if (isIdle) shares.delete(id);
        }
        const share = shares.get(accountId) ?? new Share(pool);
        shares.set(accountId, share);
        return share;
    };
}
