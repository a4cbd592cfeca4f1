import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { watchGrants } from './grantWatch';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** The server answers as things stood when it was asked, `link.takes` later. */
function watched(takes: number) {
    const link = { takes, revoked: false, calls: 0 };
    const changes: [at: number, shown: boolean][] = [];
    const started = Date.now();
    const watch = watchGrants(
        () => {
            link.calls += 1;
            const grants: any[] = link.revoked ? [] : [{}];
            return new Promise((answer) =>
                setTimeout(answer, link.takes, grants),
            );
        },
        ({ grants }) => {
            const shown = !!grants?.length;
            if (changes.at(-1)?.[1] !== shown)
                changes.push([Date.now() - started, shown]);
        },
    );
    return { link, changes, watch };
}

test.each([50, 4500, 7500])(
    'a link that takes %i ms shows the records without a gap',
    async (takes) => {
        const { changes } = watched(takes);
        await vi.advanceTimersByTimeAsync(120_000);
        // The slowest link shows its pace only with its first answer.
        const steady =
            takes > 4500
                ? changes.filter(([at]) => at > 20_000)
                : changes.slice(1);
        expect(steady).toEqual([]);
        expect(changes.at(-1)![1]).toBe(true);
    },
);

test.each([50, 4500, 7500, 1e9])(
    'a revoke empties the screen within ten seconds when checks take %i ms',
    async (takes) => {
        for (const revokedAt of [20_001, 22_500, 24_999]) {
            const { link, changes, watch } = watched(Math.min(takes, 4500));
            await vi.advanceTimersByTimeAsync(revokedAt);
            Object.assign(link, { takes, revoked: true });
            await vi.advanceTimersByTimeAsync(30_000);
            watch.stop();
            expect(changes.map(([, shown]) => shown)).toEqual([true, false]);
            expect(changes[1]![0] - revokedAt).toBeLessThan(10_000);
        }
    },
);

test('it asks every five seconds, and no more once stopped', async () => {
    const { link, watch } = watched(50);
    await vi.advanceTimersByTimeAsync(59_000);
    watch.stop();
    await vi.advanceTimersByTimeAsync(60_000);
    expect(link.calls).toBe(12);
});
