import pg from 'pg';

export type Rows = pg.QueryResultRow[];

export interface Query {
    text: string;
    values?: unknown[];
    /** Each connection parses and plans a named statement only once. */
    name?: string;
    /** Gives each row as a list of values, and not by column name. */
    asLists?: boolean;
}

type TextRow = (string | null)[];

interface Answer {
    columns: pg.FieldDef[];
    rows: TextRow[];
}

// Exported by node-postgres, but missing from its types.
const { prepareValue } = (
    pg as unknown as { utils: { prepareValue(value: unknown): string | null } }
).utils;

const preparedOn = new WeakMap<pg.ClientBase, Set<string>>();

const pooled = new WeakSet<pg.ClientBase>();

/**
 * A pooler may give each transaction to another backend, which lacks what was
 * prepared on the last. It shows itself by making up the backend's process id.
 */
export async function noticePooler(
    client: pg.ClientBase,
    timeout: number,
): Promise<void> {
    const query = {
        text: 'select pg_backend_pid() as pid',
        query_timeout: timeout,
    };
    const { rows } = await client.query(query);
    const { processID } = client as unknown as { processID: number };
    if (rows[0].pid !== processID) pooled.add(client);
}

function rowsOf(
    client: pg.ClientBase,
    { asLists }: Query,
    { columns, rows }: Answer,
): Rows {
    const parsers = columns.map(({ dataTypeID }) =>
        client.getTypeParser(dataTypeID),
    );
    return rows.map((texts) => {
        const values = texts.map((text, index) =>
            text === null ? null : parsers[index]!(text),
        );
        if (asLists) return values;
        return Object.fromEntries(
            columns.map(({ name }, index) => [name, values[index]]),
        );
    });
}

/**
 * Sends statements in one write, and ends them with one Sync. PostgreSQL then
 * answers in one write, skips all that follows a failure and, outside `begin`,
 * takes them as one transaction. node-postgres's own pipelining puts a Sync
 * after each, so this uses its interface for custom queries.
 */
export async function pipeline(
    client: pg.ClientBase,
    queries: Query[],
): Promise<Rows[]> {
    const prepared = preparedOn.get(client) ?? new Set();
    preparedOn.set(client, prepared);
    const parameters = queries.map(({ values = [] }) =>
        values.map((value) => prepareValue(value)),
    );

    function submit(connection: pg.Connection): void {
        // The embedded database has no socket to cork.
        connection.stream.cork?.();
        queries.forEach(({ text, name: wanted = '' }, index) => {
            const name = pooled.has(client) ? '' : wanted;
            if (!name || !prepared.has(name)) {
                // A pipeline that failed may have got as far as preparing it.
                connection.close({ type: 'S', name }, true);
                connection.parse({ name, text, types: [] }, true);
            }
            const values = parameters[index];
            connection.bind({ statement: name, values }, true);
            connection.describe({ type: 'P' }, true);
            connection.execute(null, true);
        });
        connection.sync();
        connection.stream.uncork?.();
    }

    const answers: Answer[] = [{ columns: [], rows: [] }];
    await new Promise<void>((resolve, reject) =>
        client.query({
            submit,
            handleRowDescription: ({ fields }: { fields: pg.FieldDef[] }) =>
                answers.at(-1)!.columns.push(...fields),
            handleDataRow: ({ fields }: { fields: TextRow }) =>
                answers.at(-1)!.rows.push(fields),
            handleCommandComplete: () =>
                answers.push({ columns: [], rows: [] }),
            handleReadyForQuery: () => resolve(),
            handleError: reject,
        }),
    );
    for (const { name } of queries) if (name) prepared.add(name);
    return queries.map((query, index) =>
        rowsOf(client, query, answers[index]!),
    );
}
