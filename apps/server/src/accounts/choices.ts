import type { Choices } from '@medication-reminder/core';
import { inArray } from 'drizzle-orm';
import { conditions, medicines } from '../content/tables';
import type { Services } from '../http/routes';

/** Only the content team's role sees retired entries, so the ids must be the caller's own. */
export async function nameChoices(
    { db }: Services,
    medicineIds: string[] = [],
    conditionIds: string[] = [],
): Promise<Choices> {
    const named = (
        table: typeof medicines | typeof conditions,
        ids: string[],
    ): Promise<Choices['medicines']> =>
        db
            .asContentTeam()
            .orm.select({
                id: table.id,
                name: table.name,
                nameZh: table.nameZh,
            })
            .from(table)
            .where(inArray(table.id, ids))
            .orderBy(table.name);
    return {
        medicines: await named(medicines, medicineIds),
        conditions: await named(conditions, conditionIds),
    };
}
