import { ApiError } from '@/api/errors';
import { SECOND, type Grant } from '@medication-reminder/core';

const CHECK_EVERY = 5 * SECOND;
const SHORTEST_PAUSE = 1.5 * SECOND;
/**
 * An answer counts for this long after it was asked for, however late it came.
 * So a revoke shows within ten seconds, also on a network that hangs.
 */
const GOOD_FOR = 9.75 * SECOND;

/** Neither is set until the first check has ended. */
export interface GrantCheck {
    grants?: Grant[];
    failure?: unknown;
}

export interface GrantWatch {
    /** Never rejects. */
    check(): Promise<void>;
    stop(): void;
}

/** On a slow link checks overlap, so that the next answer comes before this one lapses. */
function pauseAfter(took: number): number {
    return Math.max(
        SHORTEST_PAUSE,
        Math.min(CHECK_EVERY, GOOD_FOR - took - SECOND),
    );
}

/** Keeps asking for the grants, and reports them only while they are fresh. */
export function watchGrants(
    fetchGrants: (signal: AbortSignal) => Promise<Grant[]>,
    report: (check: GrantCheck) => void,
): GrantWatch {
    let [asked, settled, lastAskedAt, pause] = [0, 0, 0, CHECK_EVERY];
    let next: ReturnType<typeof setTimeout> | undefined;
    const lapses = new Set<() => void>();

    function scheduleNext(): void {
        clearTimeout(next);
        // Bounded, because the device's clock may have been set back meanwhile.
        next = setTimeout(
            check,
            Math.min(pause, lastAskedAt + pause - Date.now()),
        );
    }

    async function check(): Promise<void> {
        const turn = ++asked;
        const askedAt = (lastAskedAt = Date.now());
        const call = new AbortController();
        const settle = (outcome: GrantCheck): void => {
            if (turn < settled) return;
            settled = turn;
            report(outcome);
        };
        const drop = (): void => {
            clearTimeout(lapse);
            lapses.delete(drop);
            call.abort();
        };
        const lapse = setTimeout(() => {
            drop();
            settle({ failure: new ApiError(0, 'unreachable') });
        }, GOOD_FOR);
        lapses.add(drop);
        scheduleNext();

        const outcome = await fetchGrants(call.signal).then(
            (grants) => ({ grants }),
            (failure: unknown) => ({ failure }),
        );
        if (call.signal.aborted) return;
        settle(outcome);
        pause = pauseAfter(Date.now() - askedAt);
        scheduleNext();
    }

    void check();
    return {
        check,
        stop() {
            clearTimeout(next);
            lapses.forEach((drop) => drop());
        },
    };
}
