import { accounts } from '../accounts/tables';
import { medicines } from '../content/tables';
import type { Queries } from './access';

/** Whether nobody has signed up and no medicine has been listed. */
export async function isUnused({ orm }: Queries): Promise<boolean> {
    const found = await orm
        .select({ id: accounts.id })
        .from(accounts)
        .unionAll(orm.select({ id: medicines.id }).from(medicines))
        .limit(1);
    return found.length === 0;
}
