import {
    DAY,
    daysBetween,
    definitionOf,
    derivedId,
    firstRevision,
    fromWallClock,
    listDoses,
    medPlanSchema,
    MINUTE,
    MISSED_AFTER,
    offeredTarget,
    recordDose,
    shiftDate,
    TAIPEI,
    targetIdFor,
    toWallClock,
    weekdayOf,
    type AnyRow,
    type MedPlan,
    type TableName,
} from '@medication-reminder/core';
import { randomUUID } from 'node:crypto';
import type { Write } from '../records/write';
import { around, oneIn, roll, seedDice } from './dice';
import { SAMPLE_HOSPITAL, SAMPLE_MEALS, type SamplePatient } from './people';

const DAYS_BETWEEN_VISITS = 28;

/** Passes the table's schema, as a write from a phone must. */
function write(table: TableName, at: Date, fields: object): Write {
    const row = { id: randomUUID(), updatedAt: at.toISOString(), ...fields };
    return { table, row: definitionOf(table).schema.parse(row) as AnyRow };
}

function at(date: string, time: string, minutesLater = 0): Date {
    return new Date(
        +fromWallClock({ date, time }, TAIPEI) + minutesLater * MINUTE,
    );
}

/** The plans and the target that the patient began with. */
export function firstRecords(
    patient: SamplePatient,
    start: Date,
    today: string,
): Write[] {
    const stamp = start.toISOString();
    const plans = patient.bags.map(({ medicine, daysAgo, ...schedule }) =>
        medPlanSchema.parse({
            ...schedule,
            id: randomUUID(),
            createdAt: stamp,
            updatedAt: stamp,
            medicineId: medicine?.id,
            medicineName: medicine,
            startDate: daysAgo
                ? shiftDate(today, -daysAgo)
                : toWallClock(start, TAIPEI).date,
            timeZone: TAIPEI,
        }),
    );
    return [
        ...plans.map((plan) =>
            write('plan-revisions', start, firstRevision(plan)),
        ),
        write('vital-targets', start, {
            id: targetIdFor('bp', null),
            type: 'bp',
            ...offeredTarget('bp', null),
        }),
    ];
}

function readingsOn(date: string, { usual }: SamplePatient): Write[] {
    const reading = (takenAt: Date, fields: object): Write =>
        write('vitals', takenAt, {
            ...fields,
            takenAt: takenAt.toISOString(),
            timeZone: TAIPEI,
        });
    // A slow swell over some weeks, so that a chart has a trend to show.
    const swell = Math.sin(Date.parse(date) / (9 * DAY));
    const [morning, evening] = [
        at(date, '06:30', roll(40)),
        at(date, '20:00', roll(60)),
    ];
    const readings = (oneIn(6) ? [morning] : [morning, evening]).flatMap(
        (time) => [
            reading(time, {
                type: 'bp',
                v1: around(usual.systolic + Math.round(5 * swell), 9),
                v2: around(usual.diastolic + Math.round(2 * swell), 6),
            }),
            reading(time, { type: 'hr', v1: around(71, 7) }),
        ],
    );
    if (usual.glucose) {
        const glucose = (
            time: Date,
            glucoseContext: string,
            v1: number,
        ): Write => reading(time, { type: 'glucose', glucoseContext, v1 });
        readings.push(glucose(morning, 'fasting', around(usual.glucose, 18)));
        if (oneIn(2))
            readings.push(
                glucose(
                    at(date, '14:10'),
                    'postMeal',
                    around(usual.glucose + 35, 28),
                ),
            );
    }
    if (weekdayOf(date) % 2 === 1) {
        const tenths = around(Math.round(10 * usual.kg + 5 * swell), 3);
        readings.push(
            reading(morning, { type: 'weight', v1: tenths / 10 }),
            reading(morning, { type: 'spo2', v1: around(97, 1) }),
        );
    }
    return readings;
}

function diaryOn(date: string, { exercise }: SamplePatient): Write[] {
    const entry = (table: TableName, time: Date, fields: object): Write =>
        write(table, time, { ...fields, at: time.toISOString() });
    const entries = SAMPLE_MEALS.map(({ mealType, time, dishes }) =>
        entry('meal-logs', at(date, time, roll(15)), {
            mealType,
            description: dishes[roll(dishes.length)],
        }),
    ).filter(() => !oneIn(4));
    if (!oneIn(3))
        entries.push(
            entry('exercise-logs', at(date, '16:30'), {
                ...exercise,
                minutes: 5 * around(6, 2),
            }),
        );
    return entries;
}

/** Most are taken. A dose that is still pending is left for the reader. */
function dosesBetween(plans: MedPlan[], from: Date, now: Date): Write[] {
    const to = new Date(+now - MISSED_AFTER);
    return listDoses(plans, [], { from, to, now })
        .filter(() => !oneIn(20))
        .map((dose) => {
            const actedAt = new Date(
                Date.parse(dose.scheduledAt) + roll(25) * MINUTE,
            );
            const status = oneIn(40) ? 'skipped' : 'taken';
            // Stamped early, so that a mark made in the app stands.
            return write(
                'dose-events',
                from,
                recordDose(dose, status, actedAt),
            );
        });
}

/** Visits are on every fourth Wednesday. */
function lastVisitBy(time: Date): number {
    const firstWednesday = +at('2000-01-05', '09:30');
    return +time - ((+time - firstWednesday) % (DAYS_BETWEEN_VISITS * DAY));
}

/** Counted after the last visit's refill, with two weeks to spare. */
function suppliesAt(plans: MedPlan[], now: Date): Write[] {
    const from = new Date(lastVisitBy(now));
    const to = new Date(+from + (DAYS_BETWEEN_VISITS + 14) * DAY);
    return plans.flatMap((plan) => {
        const count = listDoses([plan], [], { from, to, now }).reduce(
            (sum, { amount }) => sum + (amount ?? 1),
            0,
        );
        const supply = { id: plan.id, count, countedAt: from.toISOString() };
        return count > 0 ? write('supplies', from, supply) : [];
    });
}

/** Up to and including the next one. */
function visitsBetween(patient: SamplePatient, from: Date, now: Date): Write[] {
    const visits: Write[] = [];
    let time = lastVisitBy(from);
    do {
        time += DAYS_BETWEEN_VISITS * DAY;
        const isPast = time < +now;
        visits.push(
            write('visits', isPast ? new Date(time) : from, {
                id: derivedId(`sample visit ${time}`),
                hospital: SAMPLE_HOSPITAL,
                department: patient.department,
                at: new Date(time).toISOString(),
                status: isPast ? 'attended' : 'upcoming',
            }),
        );
    } while (time < +now);
    return visits;
}

/** What the patient would have recorded after `from`, up to now. */
export function recordsBetween(
    patient: SamplePatient,
    plans: MedPlan[],
    from: Date,
    now: Date,
): Write[] {
    const firstDate = toWallClock(from, TAIPEI).date;
    seedDice(Date.parse(firstDate) + patient.birthYear);
    const days = daysBetween(firstDate, toWallClock(now, TAIPEI).date) + 1;
    const daily = Array.from({ length: days }, (_, day) =>
        shiftDate(firstDate, day),
    )
        .flatMap((date) => [
            ...readingsOn(date, patient),
            ...diaryOn(date, patient),
        ])
        .filter(({ row }) => {
            const time = new Date(row.updatedAt);
            return time > from && time <= now;
        });
    return [
        ...daily,
        ...dosesBetween(plans, from, now),
        ...visitsBetween(patient, from, now),
        ...suppliesAt(plans, now),
    ];
}
