import {
    drugSchema,
    drugSearchSchema,
    pageSchema,
} from '@medication-reminder/core';
import type { Routes } from '../http/routes';
import { DrugIndex } from './drugIndex';
import { drugImports, drugs } from './tables';

export const drugRoutes: Routes = async (app) => {
    let held: { importId: string; index: Promise<DrugIndex> } | undefined;

    /** An import runs in another process, and is noticed by its new id. */
    function indexFor({
        id,
        sample,
    }: typeof drugImports.$inferSelect): Promise<DrugIndex> {
        if (held?.importId === id) return held.index;
        const index = app.db
            .asVisitor()
            .orm.select()
            .from(drugs)
            .orderBy(drugs.code)
            .then((rows) => new DrugIndex(rows, sample));
        held = { importId: id, index };
        index.catch(() => (held = undefined));
        return index;
    }

    // A POST, since what a patient looks for must stay out of addresses.
    app.post(
        '/drugs/search',
        {
            // The slow lane would have to build an index of its own.
            config: { isSlow: () => false },
            schema: {
                summary:
                    'Products of the national drug table, by name or by code',
                body: drugSearchSchema,
                response: { 200: pageSchema(drugSchema) },
            },
        },
        async ({ db, body: { text = '', codes } }) => {
            const [imported] = await db.orm.select().from(drugImports);
            if (!imported) return { items: [], nextCursor: null };
            const index = await indexFor(imported);
            const items = codes ? index.withCodes(codes) : index.search(text);
            return { items, nextCursor: null };
        },
    );
};
