import {
    rangeOfMarks,
    type InstantRange,
    type MedPlan,
    type Row,
} from '@medication-reminder/core';
import { readPages, rowsOf, type Reading, type RowFilter } from './read';

/** Two months of the heaviest real patient. */
const MOST_ROWS = 3000;

/** The marks on either side of `range` that may count for its doses. Most plans have none to read. */
export async function readNearbyMarks(
    reading: Reading,
    plans: readonly MedPlan[],
    range: InstantRange,
): Promise<Row<'dose-events'>[]> {
    const { from, to } = rangeOfMarks(plans, range);
    if (+from === +range.from && +to === +range.to) return [];
    const side = (start: number, end: number): ['dose-events', RowFilter] => [
        'dose-events',
        {
            from: new Date(start).toISOString(),
            to: new Date(end).toISOString(),
            rows: MOST_ROWS,
        },
    ];
    // A page may begin or end amid the rows of one instant.
    const pages = await readPages(
        reading,
        side(+from, +range.from + 1),
        side(+range.to - 1, +to),
    );
    return pages.flatMap(rowsOf<'dose-events'>);
}
