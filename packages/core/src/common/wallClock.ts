import { z } from 'zod';
import { fromWallClock, type WallClock } from '../time';
import { dateSchema, timeOfDaySchema } from './fields';

/** A date and a time as one field of a form, so that it has one message. */
export const wallClockSchema = z
    .custom<WallClock>()
    .superRefine(({ date, time }, context) => {
        const [issue] = [
            ...(dateSchema.safeParse(date).error?.issues ?? []),
            ...(timeOfDaySchema.safeParse(time).error?.issues ?? []),
        ];
        if (issue) context.addIssue(issue.message);
    });

/** Null while the date or the time is incomplete. */
export function instantOf(clock: WallClock, timeZone: string): Date | null {
    return wallClockSchema.safeParse(clock).success
        ? fromWallClock(clock, timeZone)
        : null;
}
