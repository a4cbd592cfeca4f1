import {
    compareText,
    HOUR,
    NEWS_FOR,
    SECOND,
    toWallClock,
    wakingHours,
    type AlertKind,
} from '@medication-reminder/core';
import type { FastifyInstance } from 'fastify';
import { setImmediate } from 'node:timers/promises';
import type { Queries } from '../db/access';
import type { Statement } from '../db/statements';
import { FIND_CAUSES, type Findings } from './causes';
import { IS_ALLOWED } from './tables';

/** A patient's write waits while their choices are locked, so batches are small. */
const BATCH = 20;
/** Milliseconds of one round that a patient may take in batches with others. */
const FAIR_TIME = 250;
/** Of one round, for all who took more. Each then rests `REST` times what it took. */
const SLOW_TIME = 2 * SECOND;
const REST = 10;
/** So that a stall of the database delays nobody's alert past a minute. */
const LONGEST_REST = 45 * SECOND;

/** Patients who are searched after the others, and not before the time given. */
export type SlowPatients = Map<string, number>;

class TooSlow extends Error {}

/** For each viewer. The two higher limits only bound what a flood can cost. */
const DAILY_LIMIT: Record<AlertKind, number> = {
    unrecordedDose: 3,
    dangerousReading: 12,
    asNeededLimit: 12,
};

interface DueChoice {
    grantId: string;
    kind: AlertKind;
    patientId: string;
    viewerId: string;
    since: string;
    sinceSeq: number;
    allowed: boolean;
    /** The viewer's. */
    timeZone: string;
    /** Causes that have been sent, or are waiting to be. */
    known: string[];
}

/** An alert that was sent or still waits, and so was not withdrawn or given up. */
const IS_TOLD = '(sent_at is not null or next_try_at is not null)';

const dueAmong = (patients: string, limit: number): string => `
    select c.grant_id as "grantId", c.kind, c.patient_id as "patientId",
        c.viewer_id as "viewerId", c.since, c.since_seq as "sinceSeq",
        (select ${IS_ALLOWED} from share_grants g where g.id = c.grant_id) as allowed,
        (select time_zone from profiles where id = c.viewer_id) as "timeZone",
        array(
            select unnest(causes)::text from alerts a
            where (a.grant_id, a.kind) = (c.grant_id, c.kind)
                and ${IS_TOLD}
        ) as known
    from alert_choices c where due_at <= $1 and ${patients}
    order by due_at limit ${limit} for update of c skip locked`;
const DUE_OF_OTHERS = dueAmong('c.patient_id <> all ($2)', BATCH);
const DUE_OF_ONE = dueAmong('c.patient_id = $2', 1);

const WRITTEN_SINCE = `
    select id from records
    where owner_id = $1 and table_name = $2 and id = any ($3) and seq > $4`;

const WAITING = 'grant_id = $1 and kind = $2 and next_try_at is not null';

/** As when the dose was recorded while the mail server was down. */
const WITHDRAW = `
    update alerts set next_try_at = null
    where ${WAITING} and (not causes && $3::uuid[] or created_at < $4 or expires_at <= $5)`;

/** An alert that is still waiting takes the new causes along. */
const RAISE = `
    with joined as (
        update alerts set causes = causes || $3::uuid[], expires_at = $5
        where ${WAITING} returning id
    )
    insert into alerts
        (grant_id, kind, causes, created_at, next_try_at, expires_at, viewer_id, day, nth)
    select $1, $2, $3, $4, $4, $5, $6, $7, coalesce(max(nth), 0) + 1
    from alerts where viewer_id = $6 and kind = $2 and day = $7
    having count(*) filter (where ${IS_TOLD}) < $8 and not exists (select from joined)
    on conflict do nothing`;

const LOOK_AGAIN =
    'update alert_choices set due_at = $3 where grant_id = $1 and kind = $2';

/** The causes that came about after both sides consented, and have not been told. */
async function newsIn(
    tx: Queries,
    { patientId, since, sinceSeq, known }: DueChoice,
    { causes, table }: Findings,
): Promise<string[]> {
    const told = new Set(known);
    const untold = causes
        .filter(({ at }) => table || at > Date.parse(since))
        .map(({ id }) => id)
        .filter((id) => !told.has(id));
    if (!table || untold.length === 0) return untold;
    const [written] = await tx.run<[{ id: string }[]]>({
        text: WRITTEN_SINCE,
        values: [patientId, table, untold, sinceSeq],
    });
    return written.map(({ id }) => id);
}

function lookAgain({ grantId, kind }: DueChoice, at?: Date): Statement {
    return { text: LOOK_AGAIN, values: [grantId, kind, at ?? null] };
}

/** Reads the patient's records, and gives the statements that act on them. */
async function inspect(
    tx: Queries,
    choice: DueChoice,
    now: Date,
    pause: () => Promise<void>,
): Promise<Statement[]> {
    const { grantId, kind, patientId, viewerId, since, timeZone } = choice;
    if (!choice.allowed) return [lookAgain(choice)];
    const reading = {
        db: tx,
        userId: patientId,
        ownerId: patientId,
        now,
        pause,
    };
    const findings = await FIND_CAUSES[kind](reading);
    const news = await newsIn(tx, choice, findings);
    const current = findings.causes.map(({ id }) => id);

    const hours = kind === 'unrecordedDose' ? wakingHours(now, timeZone) : null;
    const statements: Statement[] = [];
    if (choice.known.length > 0)
        statements.push({
            text: WITHDRAW,
            values: [grantId, kind, current, since, now],
        });
    if (news.length > 0 && !hours?.isNight) {
        const expiresAt = hours?.nextNight ?? new Date(+now + NEWS_FOR);
        const day = toWallClock(now, timeZone).date;
        const slot = [viewerId, day, DAILY_LIMIT[kind]];
        statements.push({
            text: RAISE,
            values: [grantId, kind, news, now, expiresAt, ...slot],
        });
    }
    // What the night held back, or an outage lost, goes in the morning.
    const morning = current.length > 0 ? hours?.nextMorning : undefined;
    const { nextAt } = findings;
    const isSooner = morning && (!nextAt || morning < nextAt);
    return [...statements, lookAgain(choice, isSooner ? morning : nextAt)];
}

type App = Pick<FastifyInstance, 'db' | 'clock' | 'log'>;

/** Runs one choice's search. `TooSlow` leaves the choice due. */
type Supervisor = (
    patientId: string,
    search: (pause: () => Promise<void>) => Promise<Statement[]>,
) => Promise<Statement[]>;

/** Gives how many choices were due. */
function inspectBatch(
    { db, clock, log }: App,
    [text, patients]: [text: string, patients: string | string[]],
    supervise: Supervisor,
): Promise<number> {
    return db.privileged('alertFamily').transaction(async (tx) => {
        const now = clock.now();
        const [due] = await tx.run<[DueChoice[]]>({
            text,
            values: [now, patients],
        });
        const statements: Statement[] = [];
        // In one order everywhere, since a viewer's daily numbers are contended.
        due.sort((a, b) =>
            compareText(a.viewerId + a.kind, b.viewerId + b.kind),
        );
        for (const choice of due)
            statements.push(
                ...(await supervise(choice.patientId, (pause) =>
                    inspect(tx, choice, now, pause),
                ).catch((error: unknown) => {
                    if (error instanceof TooSlow) return [];
                    // One patient's records must not hold up everybody's alerts.
                    log.error({ err: error }, 'an alert could not be checked');
                    return [lookAgain(choice, new Date(+now + HOUR))];
                })),
            );
        if (statements.length > 0) await tx.run(...statements);
        return due.length;
    });
}

/** Breaks off a patient who takes more than `FAIR_TIME`, and adds them to `slow`. */
function withinFairTime(slow: SlowPatients): Supervisor {
    const spent = new Map<string, number>();
    return async (patientId, search) => {
        const started = performance.now() - (spent.get(patientId) ?? 0);
        const requireTime = (): void => {
            if (performance.now() - started <= FAIR_TIME) return;
            slow.set(patientId, 0);
            throw new TooSlow();
        };
        requireTime();
        const statements = await search(() => setImmediate().then(requireTime));
        spent.set(patientId, performance.now() - started);
        return statements;
    };
}

/** One choice at a time, so that nobody else's is locked meanwhile. */
async function inspectSlow(app: App, slow: SlowPatients): Promise<number> {
    const toTheEnd: Supervisor = (_, search) => search(() => setImmediate());
    const end = performance.now() + SLOW_TIME;
    let total = 0;
    for (const [patientId, restsUntil] of [...slow]) {
        const started = performance.now();
        if (started > end) break;
        if (started < restsUntil) continue;
        try {
            while (
                performance.now() <= end &&
                (await inspectBatch(app, [DUE_OF_ONE, patientId], toTheEnd))
            )
                total++;
        } finally {
            const took = performance.now() - started;
            slow.delete(patientId);
            if (took > FAIR_TIME)
                slow.set(
                    patientId,
                    performance.now() + Math.min(REST * took, LONGEST_REST),
                );
        }
    }
    return total;
}

/**
 * One round: looks at the choices that are due, and at no others. Processes that
 * run it at once share the work. Gives how many it looked at.
 */
export async function inspectDueChoices(
    app: App,
    slow: SlowPatients = new Map(),
): Promise<number> {
    const supervise = withinFairTime(slow);
    for (let total = 0; ;) {
        const count = await inspectBatch(
            app,
            [DUE_OF_OTHERS, [...slow.keys()]],
            supervise,
        );
        total += count;
        if (count < BATCH) return total + (await inspectSlow(app, slow));
    }
}
