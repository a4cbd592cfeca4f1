import { sampleDrugs } from '@medication-reminder/core';
import type { Queries } from '../db/access';
import type { DrugRow } from './drugFile';
import { drugImports, drugs } from './tables';

const ROWS_PER_STATEMENT = 1000;

type Import = typeof drugImports.$inferSelect;

/** Other writers wait until `tx` ends, and searches go on. */
export async function lockDrugTable(tx: Queries): Promise<Import | undefined> {
    await tx.script('lock table drug_imports in exclusive mode');
    return (await tx.orm.select().from(drugImports))[0];
}

export async function replaceDrugs(
    tx: Queries,
    rows: DrugRow[],
    source: Omit<Import, 'id'>,
): Promise<void> {
    await tx.orm.delete(drugs);
    await tx.orm.delete(drugImports);
    await tx.orm.insert(drugImports).values(source);
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT)
        await tx.run({
            text: `insert into drugs (code, name, name_zh, ingredients, form, paid)
                select * from json_to_recordset($1) as given
                (code text, name text, "nameZh" text, ingredients text, form text, paid boolean)`,
            values: [
                JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT)),
            ],
        });
}

/** Never in place of a table that the operator has imported. */
export async function loadSampleDrugs(tx: Queries): Promise<void> {
    if (await lockDrugTable(tx)) return;
    const rows = sampleDrugs().map((drug) => ({ ...drug, paid: true }));
    await replaceDrugs(tx, rows, { fileRows: 0, sample: true });
}
