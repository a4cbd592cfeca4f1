import { drizzle, type PgRemoteDatabase } from 'drizzle-orm/pg-proxy';
import type { Pool, PoolClient } from 'pg';
import { asDatabaseFailure } from './failures';
import { pipeline, type Query, type Rows } from './pipeline';
import { CASING, prepare, type Statement } from './statements';

export abstract class Queries {
    private builder?: PgRemoteDatabase;

    protected abstract send(queries: Query[]): Promise<Rows[]>;

    /** One round trip and one transaction. Gives each statement's rows. */
    run<Results extends object[][] = Rows[]>(
        ...statements: Statement[]
    ): Promise<Results> {
        return this.send(statements.map(prepare)) as Promise<Results>;
    }

    /** Runs SQL that is not worth preparing, or holds several statements. */
    abstract script(text: string): Promise<Rows>;

    /** Drizzle's query builder. Each awaited query is one `run`. */
    get orm(): PgRemoteDatabase {
        return (this.builder ??= drizzle(
            async (text, values, method) => {
                const query = {
                    ...prepare({ text, values }),
                    asLists: method === 'all',
                };
                const [rows = []] = await this.send([query]);
                return { rows };
            },
            { casing: CASING },
        ));
    }
}

function throwFailure(error: unknown): never {
    throw asDatabaseFailure(error);
}

class Connection extends Queries {
    constructor(
        private readonly client: PoolClient,
        private readonly onAnswer?: () => void,
    ) {
        super();
    }

    async send(queries: Query[]): Promise<Rows[]> {
        const results = await pipeline(this.client, queries).catch(
            throwFailure,
        );
        this.onAnswer?.();
        return results;
    }

    async script(text: string): Promise<Rows> {
        const { rows = [] } = await this.client.query(text).catch(throwFailure);
        return rows;
    }
}

/** The database as one role and user. `opening` starts each transaction. */
export class Access extends Queries {
    constructor(
        private readonly pool: Pool,
        private readonly opening: Query[],
        /** Milliseconds after which a silent connection is given up. */
        private readonly deadline?: number,
        private readonly onAnswer?: () => void,
    ) {
        super();
    }

    protected async send(queries: Query[]): Promise<Rows[]> {
        const results = await this.withConnection((connection) =>
            connection.send([...this.opening, ...queries]),
        );
        return results.slice(this.opening.length);
    }

    script(text: string): Promise<Rows> {
        return this.transaction((tx) => tx.script(text));
    }

    /**
     * For work that decides between its statements. Use only `tx` inside: the
     * embedded database has one connection, which the transaction holds.
     */
    transaction<Result>(
        work: (tx: Queries) => Promise<Result>,
        begin = 'begin',
    ): Promise<Result> {
        return this.withConnection(async (connection) => {
            try {
                await connection.send([{ text: begin }, ...this.opening]);
                const result = await work(connection);
                // The select fails if `work` swallowed a failed statement.
                await connection.script('select; commit');
                return result;
            } catch (error) {
                await connection.script('rollback');
                throw error;
            }
        });
    }

    /** A transaction that only reads, and sees nothing that changes meanwhile. */
    snapshot<Result>(work: (tx: Queries) => Promise<Result>): Promise<Result> {
        return this.transaction(
            work,
            'begin isolation level repeatable read, read only',
        );
    }

    private async withConnection<Result>(
        work: (connection: Connection) => Promise<Result>,
    ): Promise<Result> {
        const client = await this.pool.connect().catch((error: unknown) => {
            throw asDatabaseFailure(error, { connecting: true });
        });
        const timer =
            this.deadline &&
            setTimeout(() => client.connection.stream.destroy(), this.deadline);
        try {
            return await work(new Connection(client, this.onAnswer));
        } finally {
            clearTimeout(timer);
            client.release();
        }
    }
}
