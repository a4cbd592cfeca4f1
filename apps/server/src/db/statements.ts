import type { SQLWrapper } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { hash } from 'node:crypto';
import type { Query } from './pipeline';

/** Plain text spares a hot path the building of its SQL on every request. */
export type Statement = SQLWrapper | { text: string; values?: unknown[] };

export const CASING = 'snake_case';
const dialect = new PgDialect({ casing: CASING });

// Every connection keeps each named statement's plan, so names are rationed.
const MAX_PREPARED = 500;
const names = new Map<string, string>();

/** A name follows from the text, so no two processes can mean different ones. */
function nameFor(text: string): string | undefined {
    if (!names.has(text) && names.size < MAX_PREPARED)
        names.set(text, hash('sha256', text, 'base64url'));
    return names.get(text);
}

export function prepare(statement: Statement): Query {
    if ('text' in statement) {
        const { text, values } = statement;
        return { text, values, name: nameFor(text) };
    }
    const { sql, params } = dialect.sqlToQuery(statement.getSQL());
    return prepare({ text: sql, values: params });
}
