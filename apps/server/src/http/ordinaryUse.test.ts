import { SECOND } from '@medication-reminder/core';
import { setImmediate } from 'node:timers/promises';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { sharesOf, type Share } from './shares';

// What a share costs people on a server that always has others to serve.

vi.mock('node:timers/promises', async (original) => ({
    ...(await original<object>()),
    setTimeout: (ms: number) => new Promise((done) => setTimeout(done, ms)),
}));
beforeEach(
    () => void vi.useFakeTimers({ toFake: ['setTimeout', 'performance'] }),
);
afterEach(() => void vi.useRealTimers());

/** Half of the app's timeout. */
const BEARABLE = 5 * SECOND;
const never = () => false;

/** Makes a request that holds the thread for `work`, and gives how long it waited. */
async function waitOf(share: Share, work: number) {
    const arrived = performance.now();
    const { leave } = await share.enter(never);
    const waited = performance.now() - arrived;
    share.meter();
    vi.advanceTimersByTime(work);
    await setImmediate();
    leave();
    return waited;
}

async function amongOthers<Result>(act: (share: Share) => Promise<Result>) {
    const shareOf = sharesOf(1);
    await vi.advanceTimersByTimeAsync(1);
    await waitOf(shareOf('other'), 0);
    let isOver = false;
    const result = act(shareOf('own')).finally(() => (isOver = true));
    while (!isOver) {
        await waitOf(shareOf('other'), 0);
        await vi.advanceTimersByTimeAsync(250);
    }
    return result;
}

async function inTurn(share: Share, works: number[]) {
    const waits: number[] = [];
    for (const work of works) waits.push(await waitOf(share, work));
    return waits;
}

test('no batch of a 40,000-reading import waits long, even after a stall', async () => {
    const batches = Array.from({ length: 80 }, (_, i) => (i === 20 ? 200 : 30));
    const waits = await amongOthers((share) => inTurn(share, batches));
    expect(Math.max(...waits)).toBeLessThan(BEARABLE);
});

test('nor does any list of a relative who opens three patients at once', async () => {
    const waits = await amongOthers((share) =>
        Promise.all(Array.from({ length: 36 }, () => waitOf(share, 10))),
    );
    expect(Math.max(...waits)).toBeLessThan(BEARABLE);
});

test('a slow database alone makes no list wait', async () => {
    const waits = await amongOthers(async (share) => {
        const all: number[] = [];
        for (let count = 0; count < 36; count++) {
            const arrived = performance.now();
            const { leave } = await share.enter(never);
            all.push(performance.now() - arrived);
            await new Promise((done) => setTimeout(done, 500));
            leave();
        }
        return all;
    });
    expect(Math.max(...waits)).toBeLessThan(SECOND);
});

test('an account that never lets up gets about a hundredth of the time', async () => {
    const works = Array<number>(10).fill(50);
    await amongOthers((share) =>
        Promise.all(Array.from({ length: 16 }, () => inTurn(share, works))),
    );
    expect((16 * 10 * 50) / performance.now()).toBeLessThan(0.015);
});

/** Makes a request that is under way for so long, on a server with a slow lane. */
async function isRelayed(share: Share, lasting: number) {
    const { isHeavy, leave } = await share.enter(never, { canBeRelayed: true });
    await new Promise((done) => setTimeout(done, lasting));
    leave();
    return isHeavy;
}

test('with a slow lane, an import moves there and does not wait for this thread', async () => {
    const took = await amongOthers(async (share) => {
        await waitOf(share, 200);
        for (let batch = 0; batch < 80; batch++)
            expect(await isRelayed(share, 10)).toBe(true);
        return performance.now();
    });
    expect(took).toBeLessThan(BEARABLE);
});

test('one hiccup of the database sends nobody to the slow lane, nor does any work alone', async () => {
    await amongOthers(async (share) => {
        await isRelayed(share, SECOND);
        expect(await isRelayed(share, 1)).toBe(false);
    });
    const alone = sharesOf(1)('own');
    const all = Array.from({ length: 100 }, () => isRelayed(alone, 50));
    await vi.runAllTimersAsync();
    expect(await Promise.all(all)).not.toContain(true);
});

test('a heavy account leaves the database at rest for most of the time', async () => {
    await amongOthers((share) =>
        Promise.all(Array.from({ length: 400 }, () => isRelayed(share, 10))),
    );
    expect((400 * 10) / performance.now()).toBeLessThan(0.3);
});

test('a long download passes at the pace of a fast link', async () => {
    await amongOthers(async (share) => {
        for (let megabytes = 0; megabytes < 36; megabytes++)
            await share.carry(1e6);
    });
    expect(performance.now() / SECOND).toBeCloseTo(3, 0);
});
