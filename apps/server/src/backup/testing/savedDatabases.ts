import { fileURLToPath } from 'node:url';
import type { Database } from '../../db/database';

/** Per schema: `<migration>.gz`, a dump, and `<migration>.json`, what it holds. */
export const SAVED = fileURLToPath(new URL('saved', import.meta.url));

/** PostgreSQL opens a data folder only if both of these are its own. */
export async function diskFormatOf(db: Database) {
    const [format] = await db
        .privileged('operate')
        .script(
            'select pg_control_version, catalog_version_no from pg_control_system()',
        );
    return format;
}
