import {
    assemblePlans,
    DAY,
    firstRevision,
    HOUR,
    listDoses,
    medPlanSchema,
    recordDose,
    vitalReadingSchema,
    type MedPlan,
} from '@medication-reminder/core';
import type { Queries } from '../../db/access';
import { writeRecords, type Write } from '../write';
import { planRow, rowFor } from './rows';

const READINGS = [
    { type: 'bp', v1: 132, v2: 81 },
    { type: 'glucose', v1: 104, v2: null, glucoseContext: 'fasting' },
    { type: 'weight', v1: 65.5, v2: null },
    { type: 'hr', v1: 72, v2: null },
];
const ROWS_PER_WRITE = 5000;

function sixPlans(from: Date) {
    return Array.from({ length: 6 }, (_, index) =>
        medPlanSchema.parse(
            planRow(from.toISOString(), {
                customName: `Test medicine ${index + 1}`,
                times: ['08:00', '12:00', '18:00', '22:00'],
            }),
        ),
    );
}

/** Six medicines four times a day, or `plans`, all taken, and eight readings a day, up to `now`. */
export async function seedHeavyUser(
    db: Queries,
    ownerId: string,
    { days, now, plans }: { days: number; now: Date; plans?: MedPlan[] },
) {
    const from = new Date(+now - days * DAY);
    const revisions = (plans ?? sixPlans(from)).map((plan) =>
        firstRevision(plan),
    );
    const doses = listDoses(assemblePlans(revisions), [], {
        from,
        to: now,
        now,
    });
    const writes: Write[] = revisions.map((row) => ({
        table: 'plan-revisions',
        row,
    }));
    for (const dose of doses) {
        const marked = recordDose(dose, 'taken', new Date(dose.scheduledAt));
        writes.push({
            table: 'dose-events',
            row: { ...marked, updatedAt: dose.scheduledAt },
        });
    }
    for (let index = 0; index < days * 8; index++) {
        const takenAt = new Date(+from + index * 3 * HOUR);
        const reading = rowFor(
            'vitals',
            takenAt,
            READINGS[index % READINGS.length],
        );
        writes.push({
            table: 'vitals',
            row: vitalReadingSchema.parse(reading),
        });
    }
    while (writes.length > 0)
        await writeRecords(db, ownerId, writes.splice(0, ROWS_PER_WRITE), now);
}
