import type { FastifyInstance } from 'fastify';
import { createHash } from 'node:crypto';
import { shownAs, type ContentRow } from '../content/resources';
import { readLines } from './files';

// What a restore must not undo goes into the log too, for when the database
// itself is lost. No line says who anybody is.

type App = Pick<FastifyInstance, 'log' | 'clock'>;
type Kind = 'deletedAccount' | 'replacedPassword' | 'changedContent';

/** Written whatever `LOG_LEVEL` is. */
function note({ log }: App, kind: Kind, value: string, message: string): void {
    log.child({}, { level: 'warn' }).warn({ [kind]: value }, message);
}

export function noteDeletion(app: App, idHash: string): void {
    note(app, 'deletedAccount', idHash, 'account deleted');
}

/** The stored hash holds a random salt, so its digest lets nobody test a guess. */
export function noteReplacedPassword(app: App, oldHash: string): void {
    const digest = createHash('sha256').update(oldHash).digest('hex');
    note(app, 'replacedPassword', digest, 'password replaced');
}

/** A row that has been deleted is given as its id alone. */
export function noteContent(app: App, row: Partial<ContentRow>): void {
    const state = `${+app.clock.now()} ${row.id} ${shownAs(row)}`;
    note(app, 'changedContent', state, 'content changed');
}

export interface Journal extends Record<Kind, string[]> {
    /** Whether the files hold any line of a server's log. */
    isLog: boolean;
}

// A collector such as Docker's wraps each line in JSON of its own.
const ENTRY =
    /(deletedAccount|replacedPassword|changedContent)\\?":\\?"([\da-f -]+)/;
const LOG_LINE = /level\\?":\d/;

export async function readJournal(logs: string[]): Promise<Journal> {
    const journal: Journal = {
        deletedAccount: [],
        replacedPassword: [],
        changedContent: [],
        isLog: false,
    };
    for (const log of logs)
        for await (const line of readLines(log, {
            gzipped: log.endsWith('.gz'),
        })) {
            const [, kind, value] = ENTRY.exec(line) ?? [];
            if (value) journal[kind as Kind].push(value);
            journal.isLog ||= !!value || LOG_LINE.test(line);
        }
    return journal;
}

/** How each row was last shown, by its id. */
export function contentIn({ changedContent }: Journal): Map<string, number> {
    const entries = changedContent.map((entry) => entry.split(' '));
    return new Map(
        entries
            .sort(([a], [b]) => Number(a) - Number(b))
            .map(([, id, shown]) => [id!, Number(shown)]),
    );
}
