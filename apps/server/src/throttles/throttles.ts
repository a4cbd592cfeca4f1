import { MINUTE, SECOND } from '@medication-reminder/core';
import { eq, inArray, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { Keys } from '../accounts/keys';
import type { Clock } from '../clock';
import type { Database } from '../db/database';
import { isUnavailable } from '../db/failures';
import { HttpError } from '../http/errors';
import { throttleCounts } from './tables';

export interface ThrottleRule {
    name: string;
    limit: number;
    /** In milliseconds, from the first counted attempt. */
    window: number;
    /** Of the refusal, in place of `too_many_attempts`. */
    reason?: string;
}

/** A rule, and whom it counts: an account, an identifier or an address. */
export type Counter = readonly [rule: ThrottleRule, subject: string];

const COUNT = `
    insert into throttle_counts as t (key, count, resets_at) values ($1, 1, $3)
    on conflict (key) do update set
        count = case when t.resets_at > $2 then t.count + 1 else 1 end,
        resets_at = case when t.resets_at > $2 then t.resets_at else $3 end
    returning count, resets_at as "resetsAt"`;

/** Counters in the database, which all processes therefore share. */
export class Throttles {
    constructor(
        private readonly db: Database,
        private readonly clock: Clock,
        private readonly keys: Keys,
        private readonly log: FastifyBaseLogger,
    ) {}

    /** Counts one use, and throws 429 at the first counter past its limit. */
    async count(counters: Counter[]): Promise<void> {
        const now = this.clock.now();
        for (const counter of counters) {
            const [{ name, limit, window, reason }] = counter;
            const [[{ count, resetsAt }]] = await this.db
                .privileged('throttle')
                .run<[[{ count: number; resetsAt: string }]]>({
                    text: COUNT,
                    values: [this.keyOf(counter), now, new Date(+now + window)],
                });
            if (count <= limit) continue;
            if (count === limit + 1)
                this.log.warn({ throttle: name, limit }, 'limit reached');
            const wait = Math.ceil((Date.parse(resetsAt) - +now) / SECOND);
            throw new HttpError(
                429,
                reason ?? 'too_many_attempts',
                `The limit is ${limit} in ${window / MINUTE} minutes. Try again later.`,
                { 'retry-after': String(wait) },
            );
        }
    }

    /**
     * Counts `work` only if it is refused. The count is taken first and given
     * back afterwards, so that guesses sent together cannot pass the limit.
     */
    async attempt<Result>(
        counters: Counter[],
        work: () => Promise<Result>,
    ): Promise<Result> {
        await this.count(counters);
        const result = await work();
        await this.giveBack(counters);
        return result;
    }

    /** Counts `work` only if it is done: a refusal or failure uses nothing up. */
    async spend<Result>(
        counters: Counter[],
        work: () => Promise<Result>,
    ): Promise<Result> {
        const taken: Counter[] = [];
        try {
            for (const counter of counters) {
                taken.push(counter);
                await this.count([counter]);
            }
            return await work();
        } catch (error) {
            if (!isUnavailable(error)) await this.giveBack(taken);
            throw error;
        }
    }

    async clear(counters: Counter[]): Promise<void> {
        const keys = counters.map((counter) => this.keyOf(counter));
        await this.db
            .privileged('throttle')
            .orm.delete(throttleCounts)
            .where(inArray(throttleCounts.key, keys));
    }

    private async giveBack(counters: Counter[]): Promise<void> {
        const { orm } = this.db.privileged('throttle');
        for (const counter of counters)
            await orm
                .update(throttleCounts)
                .set({ count: sql`greatest(${throttleCounts.count} - 1, 0)` })
                .where(eq(throttleCounts.key, this.keyOf(counter)));
    }

    private keyOf([rule, subject]: Counter): string {
        return this.keys.digest('throttle', `${rule.name} ${subject}`);
    }
}
