import type { Queries } from '../../db/access';

export type StoredRow = Record<string, any>;

/** Everything that holds rows, whoever added it. */
export async function findTables(db: Queries) {
    const [tables] = await db.run<[{ name: string; secured: boolean }[]]>({
        text: `select relname as name, relrowsecurity as secured
            from pg_class join pg_namespace space on space.oid = relnamespace
            where relkind in ('r', 'p', 'v', 'm', 'f')
                and nspname !~ '^(pg_|information_schema)'
            order by name`,
    });
    return tables;
}

/** `version` changes with every write, even one that changes no value. */
export async function rowsIn(db: Queries, table: string): Promise<StoredRow[]> {
    const [rows] = await db.run<[{ row: StoredRow; version: string }[]]>({
        text: `select to_json(t) as row, xmin::text as version from ${table} t
            order by to_json(t)::text`,
    });
    return rows.map(({ row, version }) => ({ version, ...row }));
}

export const mentions = (row: StoredRow, id?: string) =>
    Object.values(row).includes(id);
