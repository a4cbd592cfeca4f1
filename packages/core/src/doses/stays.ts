import { z } from 'zod';
import { formatSchema, instantSchema, rowFields } from '../common';
import { memoize } from '../common/memoize';

/** Time in hospital, where the ward gives the medicines. It covers [from, to). */
export const staySchema = z
    .object({
        ...rowFields,
        from: instantSchema,
        /** Null while it lasts. */
        to: instantSchema.nullable().default(null),
        needs: formatSchema.optional(),
    })
    .refine(({ from, to }) => to === null || to > from, {
        path: ['to'],
        error: 'end_before_start',
        when: ({ issues }) => issues.length === 0,
    });
export type Stay = z.infer<typeof staySchema>;
export type StaySpan = Pick<Stay, 'from' | 'to'>;

/** An app of the first format would ring through a stay. */
export const formatOfStay = (): number => 2;

// Each dose is held against each stay.
const msOf = memoize(Date.parse, 1000);

/** The stay that covers the instant, if any. */
export function stayAt<Item extends StaySpan>(
    stays: readonly Item[],
    at: Date | number,
): Item | undefined {
    return stays.find(
        ({ from, to }) => msOf(from) <= +at && (to === null || +at < msOf(to)),
    );
}

/** From when every dose is held, or Infinity if no stay is open. */
export function heldForGoodFrom(stays: readonly StaySpan[]): number {
    return Math.min(
        ...stays
            .filter(({ to }) => to === null)
            .map(({ from }) => Date.parse(from)),
    );
}
