import {
    instantOf,
    toWallClock,
    type WallClock,
} from '@medication-reminder/core';
import { useState } from 'react';
import { useToday } from '../clock/ownerClock';
import { useRecordOwner } from '../records';

export interface PastMoment {
    /** For a `MomentField`. */
    field: { value: WallClock; max: string; onChange(value: WallClock): void };
    problem: string | undefined;
    /** The instant, unless it or `check` has a problem, which is then kept. */
    read(check?: (at: Date) => string | null): Date | null;
}

/** A date and time that has passed. Left untouched, it is `initial`, or else the moment of saving. */
export function usePastMoment(initial?: Date): PastMoment {
    const { timeZone } = useRecordOwner();
    const [opened] = useState(() =>
        toWallClock(initial ?? new Date(), timeZone),
    );
    const [typed, setTyped] = useState<WallClock>();
    const [problem, setProblem] = useState<string>();
    return {
        field: {
            value: typed ?? opened,
            max: useToday(),
            onChange: (value) => {
                setTyped(value);
                setProblem(undefined);
            },
        },
        problem,
        read: (check) => {
            const at = typed
                ? instantOf(typed, timeZone)
                : (initial ?? new Date());
            const found = !at
                ? 'invalid_instant'
                : at > new Date()
                  ? 'in_future'
                  : check?.(at);
            setProblem(found ?? undefined);
            return found ? null : at;
        },
    };
}
