import { drizzle, type PgRemoteDatabase } from 'drizzle-orm/pg-proxy';
import type { Pool, PoolClient, QueryConfig, QueryResultRow } from 'pg';
import { asDatabaseFailure } from './failures';
import { CASING, prepare, type Statement } from './statements';

type Rows = QueryResultRow[];

export abstract class Queries {
    private builder?: PgRemoteDatabase;

    protected abstract send(queries: QueryConfig[]): Promise<Rows[]>;

    /** One round trip and one transaction. Gives each statement's rows. */
    run<Results extends object[][] = Rows[]>(
        ...statements: Statement[]
    ): Promise<Results> {
        return this.send(statements.map(prepare)) as Promise<Results>;
    }

    /** Runs SQL that is not worth preparing, or holds several statements. */
    async script(text: string): Promise<Rows> {
        const [rows = []] = await this.send([{ text }]);
        return rows;
    }

    /** Drizzle's query builder. Each awaited query is one `run`. */
    get orm(): PgRemoteDatabase {
        return (this.builder ??= drizzle(
            async (text, values, method) => {
                const query = {
                    ...prepare({ text, values }),
                    ...(method === 'all' && { rowMode: 'array' }),
                };
                const [rows = []] = await this.send([query]);
                return { rows };
            },
            { casing: CASING },
        ));
    }
}

/** Writes all the queries before it reads any answer. */
async function pipeline(
    client: PoolClient,
    queries: QueryConfig[],
): Promise<Rows[]> {
    // The embedded database has no socket to cork.
    const { stream } = client.connection;
    stream.cork?.();
    const answers = queries.map((query) => client.query(query));
    stream.uncork?.();
    return (await Promise.allSettled(answers)).map((answer) => {
        if (answer.status === 'rejected')
            throw asDatabaseFailure(answer.reason);
        return answer.value.rows;
    });
}

class Transaction extends Queries {
    constructor(private readonly client: PoolClient) {
        super();
    }

    protected send(queries: QueryConfig[]): Promise<Rows[]> {
        return pipeline(this.client, queries);
    }
}

// After a failed statement PostgreSQL takes this as a rollback.
const COMMIT = { text: 'commit' };

/** The database as one role and user. `opening` begins each transaction. */
export class Access extends Queries {
    constructor(
        private readonly pool: Pool,
        private readonly opening: QueryConfig[],
        /** Milliseconds after which a silent connection is given up. */
        private readonly deadline?: number,
    ) {
        super();
    }

    protected async send(queries: QueryConfig[]): Promise<Rows[]> {
        const results = await this.withClient((client) =>
            pipeline(client, [...this.opening, ...queries, COMMIT]),
        );
        return results.slice(this.opening.length, -1);
    }

    /**
     * For work that decides between its statements. Use only `tx` inside: the
     * embedded database has one connection, which the transaction holds.
     */
    transaction<Result>(
        work: (tx: Queries) => Promise<Result>,
    ): Promise<Result> {
        return this.withClient(async (client) => {
            try {
                await pipeline(client, this.opening);
                const result = await work(new Transaction(client));
                // The select fails if `work` swallowed a failed statement.
                await pipeline(client, [{ text: 'select' }, COMMIT]);
                return result;
            } catch (error) {
                await pipeline(client, [{ text: 'rollback' }]);
                throw error;
            }
        });
    }

    private async withClient<Result>(
        work: (client: PoolClient) => Promise<Result>,
    ): Promise<Result> {
        const client = await this.pool.connect().catch((error: unknown) => {
            throw asDatabaseFailure(error, { connecting: true });
        });
        const timer =
            this.deadline &&
            setTimeout(() => client.connection.stream.destroy(), this.deadline);
        try {
            return await work(client);
        } finally {
            clearTimeout(timer);
            client.release();
        }
    }
}
