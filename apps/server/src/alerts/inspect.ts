import {
    compareText,
    HOUR,
    NEWS_FOR,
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

const DUE = `
    select c.grant_id as "grantId", c.kind, c.patient_id as "patientId",
        c.viewer_id as "viewerId", c.since, c.since_seq as "sinceSeq",
        (select ${IS_ALLOWED} from share_grants g where g.id = c.grant_id) as allowed,
        (select time_zone from profiles where id = c.viewer_id) as "timeZone",
        array(
            select unnest(causes)::text from alerts a
            where (a.grant_id, a.kind) = (c.grant_id, c.kind)
                and (sent_at is not null or next_try_at is not null)
        ) as known
    from alert_choices c where due_at <= $1
    order by due_at limit ${BATCH} for update of c skip locked`;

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
    having coalesce(max(nth), 0) < $8 and not exists (select from joined)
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
): Promise<Statement[]> {
    const { grantId, kind, patientId, viewerId, since, timeZone } = choice;
    if (!choice.allowed) return [lookAgain(choice)];
    const reading = {
        db: tx,
        userId: patientId,
        ownerId: patientId,
        now,
        pause: () => setImmediate(),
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

/**
 * Looks at the choices that are due, and at no others. Processes that run it
 * at once share the work. Gives how many it looked at.
 */
export async function inspectDueChoices({
    db,
    clock,
    log,
}: Pick<FastifyInstance, 'db' | 'clock' | 'log'>): Promise<number> {
    const inspectBatch = async (tx: Queries): Promise<number> => {
        const now = clock.now();
        const [due] = await tx.run<[DueChoice[]]>({ text: DUE, values: [now] });
        const statements: Statement[] = [];
        // In one order everywhere, since a viewer's daily numbers are contended.
        due.sort((a, b) =>
            compareText(a.viewerId + a.kind, b.viewerId + b.kind),
        );
        for (const choice of due)
            statements.push(
                ...(await inspect(tx, choice, now).catch((error: unknown) => {
                    // One patient's records must not hold up everybody's alerts.
                    log.error({ err: error }, 'an alert could not be checked');
                    return [lookAgain(choice, new Date(+now + HOUR))];
                })),
            );
        if (due.length > 0) await tx.run(...statements);
        return due.length;
    };
    for (let total = 0; ;) {
        const count = await db
            .privileged('alertFamily')
            .transaction(inspectBatch);
        total += count;
        if (count < BATCH) return total;
    }
}
