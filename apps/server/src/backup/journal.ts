import type { FastifyInstance } from 'fastify';
import { createHash, randomBytes } from 'node:crypto';
import { shownAs, type ContentRow } from '../content/resources';
import { epochOf, HEARTBEAT, type Place } from './coverage';
import { readLines } from './files';

// What a restore must not undo goes into the log too, for when the database
// itself is lost. No line says who anybody is.

type App = Pick<FastifyInstance, 'writeJournal' | 'clock'>;
type Kind = 'deletedAccount' | 'replacedPassword' | 'changedContent';

type WriteLine = (
    message: string,
    entry?: Partial<Record<Kind, string>>,
) => void;

declare module 'fastify' {
    interface FastifyInstance {
        writeJournal: WriteLine;
    }
}

/** Its lines are written whatever `LOG_LEVEL` is, and numbered so that a lost one shows. */
export async function keepJournal(app: FastifyInstance): Promise<void> {
    const log = app.log.child({}, { level: 'info' });
    const epoch = await epochOf(app.db.privileged('operate'));
    const run = randomBytes(4).toString('hex');
    let [number, from] = [0, Date.now()];
    const write: WriteLine = (message, entry) => {
        const to = Date.now();
        const journal = [epoch, run, number++, from, to].join(' ');
        log[entry ? 'warn' : 'info']({ ...entry, journal }, message);
        from = to;
    };
    app.decorate('writeJournal', write);
    write('started');
    const timer = setInterval(() => write('running'), HEARTBEAT).unref();
    app.addHook('onClose', async () => clearInterval(timer));
}

export function noteDeletion(app: App, idHash: string): void {
    app.writeJournal('account deleted', { deletedAccount: idHash });
}

/** The stored hash holds a random salt, so its digest lets nobody test a guess. */
export function noteReplacedPassword(app: App, oldHash: string): void {
    const digest = createHash('sha256').update(oldHash).digest('hex');
    app.writeJournal('password replaced', { replacedPassword: digest });
}

/** A row that has been deleted is given as its id alone. */
export function noteContent(app: App, row: Partial<ContentRow>): void {
    const state = `${+app.clock.now()} ${row.id} ${shownAs(row)}`;
    app.writeJournal('content changed', { changedContent: state });
}

export interface Journal extends Record<Kind, string[]> {
    places: Place[];
}

// A collector such as Docker's wraps each line in JSON of its own.
const ENTRY =
    /(deletedAccount|replacedPassword|changedContent)\\?":\\?"([\da-f -]+)/;
const PLACE = /journal\\?":\\?"([\da-f-]+) ([\da-f]+) (\d+) (\d+) (\d+)\\?"/;

function placesIn(line: string): Place[] {
    const [, epoch, run, number, from, to] = PLACE.exec(line) ?? [];
    return epoch && run
        ? [
              {
                  epoch,
                  run,
                  number: Number(number),
                  from: Number(from),
                  to: Number(to),
              },
          ]
        : [];
}

export async function readJournal(logs: string[]): Promise<Journal> {
    const journal: Journal = {
        deletedAccount: [],
        replacedPassword: [],
        changedContent: [],
        places: [],
    };
    for (const log of logs)
        for await (const line of readLines(log, {
            gzipped: log.endsWith('.gz'),
        })) {
            const [, kind, value] = ENTRY.exec(line) ?? [];
            if (value) journal[kind as Kind].push(value);
            journal.places.push(...placesIn(line));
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
