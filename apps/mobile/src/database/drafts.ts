import {
    definitionOf,
    idSchema,
    withNeeds,
    type AnyRow,
    type RowDraft,
    type TableName,
} from '@medication-reminder/core';
import type { core } from 'zod';

export type RecordDraft = {
    [Table in TableName]: { table: Table; row: RowDraft<Table> };
}[TableName];

export type Edit =
    | (RecordDraft & { deleted?: undefined })
    | { table: TableName; row: { id: string }; deleted: true };

/** The row to store. Throws the schema's error for an invalid draft. */
export function rowOfEdit(
    { table, row, deleted }: Edit,
    updatedAt: string,
    current: AnyRow | undefined,
): AnyRow {
    const { schema, immutable } = definitionOf(table);
    if (deleted) {
        if (immutable) throw new Error(`Rows of ${table} cannot be deleted`);
        return { id: idSchema.parse(row.id), updatedAt };
    }
    // Fields and choices that only a newer app knows are passed along.
    const draft: AnyRow = { ...row, updatedAt };
    const unknown = Object.entries(current ?? {}).filter(
        ([field]) => !(field in schema.shape),
    );
    const { data, error } = schema.safeParse(draft);
    const isNewerChoice = ({ code, path }: core.$ZodIssue): boolean => {
        const field = String(path[0]);
        return (
            code === 'invalid_value' &&
            current?.[field] !== undefined &&
            current[field] === draft[field]
        );
    };
    if (error && !error.issues.every(isNewerChoice)) throw error;
    return withNeeds(table, {
        ...((data ?? draft) as AnyRow),
        ...Object.fromEntries(unknown),
    });
}
