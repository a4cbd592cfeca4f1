import {
    conditionSchema,
    medicineSchema,
    pageSchema,
} from '@medication-reminder/core';
import type { Routes } from '../http/routes';
import { conditions, medicines } from './tables';

export const contentRoutes: Routes = async (app) => {
    const { orm } = app.db.asVisitor();

    app.get(
        '/medicines',
        {
            config: { public: true },
            schema: {
                summary: 'The medicine list',
                response: { 200: pageSchema(medicineSchema) },
            },
        },
        async () => ({
            items: await orm.select().from(medicines).orderBy(medicines.name),
            nextCursor: null,
        }),
    );

    app.get(
        '/conditions',
        {
            config: { public: true },
            schema: {
                summary: 'The condition list',
                response: { 200: pageSchema(conditionSchema) },
            },
        },
        async () => ({
            items: await orm.select().from(conditions).orderBy(conditions.name),
            nextCursor: null,
        }),
    );
};
