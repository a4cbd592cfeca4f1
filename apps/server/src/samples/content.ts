import type { FastifyInstance } from 'fastify';
import { loadSampleContent } from '../content/samples';
import { StartupError } from '../startupError';
import { loadedSamples } from './tables';

/** Loads sample content once, or in production makes sure there is none. */
export async function settleSampleContent(app: FastifyInstance): Promise<void> {
    await app.db.privileged('operate').transaction(async (tx) => {
        if (app.settings.mode === 'production') {
            if ((await tx.orm.select().from(loadedSamples)).length > 0)
                throw new StartupError(
                    'This database holds sample data. Give production a DATABASE_URL of its own.',
                );
            return;
        }
        const claimed = await tx.orm
            .insert(loadedSamples)
            .values({ name: 'content' })
            .onConflictDoNothing()
            .returning();
        if (claimed.length > 0) await loadSampleContent(tx);
    });
}
