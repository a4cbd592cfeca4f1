import { loadSampleContent } from '../content/samples';
import type { Queries } from '../db/access';
import { isUnused } from '../db/unused';
import { loadSampleDrugs } from '../drugs/store';
import type { Services } from '../http/routes';
import { StartupError } from '../startupError';
import { loadedSamples } from './tables';

/** True for the one transaction, of any process, that should load it. */
export async function claimSample(
    { orm }: Queries,
    name: typeof loadedSamples.$inferSelect.name,
): Promise<boolean> {
    const claimed = await orm
        .insert(loadedSamples)
        .values({ name })
        .onConflictDoNothing()
        .returning();
    return claimed.length > 0;
}

async function refuseSamples({ orm }: Queries): Promise<void> {
    if ((await orm.select().from(loadedSamples)).length > 0)
        throw new StartupError(
            'This database holds sample data. Give production a DATABASE_URL of its own.',
        );
}

/** Only production leaves a database that is in use and has no samples. */
async function loadSamplesOnce(tx: Queries): Promise<void> {
    await loadSampleDrugs(tx);
    if (!(await claimSample(tx, 'content'))) return;
    if (!(await isUnused(tx)))
        throw new StartupError(
            'This database has been used in production, and takes no sample data. Set MODE=production.',
        );
    await loadSampleContent(tx);
}

/** Keeps sample data and production's database apart, whichever came first. */
export function settleSampleContent({
    db,
    settings,
}: Pick<Services, 'db' | 'settings'>): Promise<void> {
    const settle =
        settings.mode === 'production' ? refuseSamples : loadSamplesOnce;
    return db.privileged('operate').transaction(settle);
}
