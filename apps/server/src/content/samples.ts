import type { Queries } from '../db/access';
import { STARTER_CONDITIONS, STARTER_MEDICINES } from './starterList';
import { conditions, medicines } from './tables';

/** Runs once on a new database, and never in production. */
export async function loadSampleContent({ orm }: Queries): Promise<void> {
    await orm.insert(conditions).values(STARTER_CONDITIONS);
    await orm.insert(medicines).values(STARTER_MEDICINES);
}
