import {
    doseIdFor,
    firstRevision,
    medPlanSchema,
    RECORD_FORMAT,
} from '@medication-reminder/core';
import { planRow, rowFor } from './rows';

/** Rows as a made-up later version might write them, for 10 March 2027. */
export function futureRows() {
    const at = '2027-03-08T00:00:00.000Z';
    const plan = (customName: string) =>
        firstRevision(
            medPlanSchema.parse(
                planRow(at, { customName, times: ['07:00', '08:00'] }),
            ),
        );
    const [beyond, plain] = [plan('Moon pills'), plan('Plain pills')];
    const dueAt = '2027-03-09T23:00:00.000Z';
    return {
        beyond: {
            ...beyond,
            needs: RECORD_FORMAT + 1,
            changes: { ...beyond.changes, lunar: { days: [1, 15] } },
        },
        plain: {
            ...plain,
            changes: { ...plain.changes, form: 'implant', maker: 'Sample' },
        },
        mark: rowFor('dose-events', dueAt, {
            id: doseIdFor(plain.id, dueAt),
            planId: plain.id,
            status: 'halved',
        }),
    };
}
