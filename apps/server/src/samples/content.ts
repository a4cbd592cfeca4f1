import { loadSampleContent } from '../content/samples';
import type { Queries } from '../db/access';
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

/** Loads sample content once, or in production makes sure there is none. */
export function settleSampleContent({ db, settings }: Services): Promise<void> {
    return db.privileged('operate').transaction(async (tx) => {
        if (settings.mode !== 'production') {
            if (await claimSample(tx, 'content')) await loadSampleContent(tx);
        } else if ((await tx.orm.select().from(loadedSamples)).length > 0) {
            throw new StartupError(
                'This database holds sample data. Give production a DATABASE_URL of its own.',
            );
        }
    });
}
