import {
    dateSchema,
    fromWallClock,
    timeOfDaySchema,
    type WallClock,
} from '@medication-reminder/core';
import { z } from 'zod';

/** A date and a time as one field, so that it has one message. */
export const clockSchema = z
    .custom<WallClock>()
    .superRefine(({ date, time }, context) => {
        const error =
            dateSchema.safeParse(date).error ??
            timeOfDaySchema.safeParse(time).error;
        if (error)
            context.addIssue({
                code: 'custom',
                message: error.issues[0]?.message,
            });
    });

/** Null while the date or the time is incomplete. */
export function instantOf(clock: WallClock, timeZone: string): string | null {
    return clockSchema.safeParse(clock).success
        ? fromWallClock(clock, timeZone).toISOString()
        : null;
}
