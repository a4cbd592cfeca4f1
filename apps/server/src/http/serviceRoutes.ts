import { operatorConfigSchema } from '@medication-reminder/core';
import { z } from 'zod';
import type { Routes } from './routes';

export const serviceRoutes: Routes = async (app) => {
    app.get(
        '/healthz',
        {
            config: { public: true, rateLimit: false },
            schema: {
                summary: 'Whether the server can reach its database',
                response: { 200: z.object({ ok: z.literal(true) }) },
            },
        },
        async () => {
            await app.db.asVisitor().run();
            return { ok: true } as const;
        },
    );

    app.get(
        '/config',
        {
            config: { public: true },
            schema: {
                summary: "The operator's hotline, links and privacy policy",
                response: { 200: operatorConfigSchema },
            },
        },
        async () => app.settings.operator,
    );

    app.get(
        '/openapi.json',
        {
            config: { public: true },
            schema: {
                summary: 'This document',
                response: { 200: z.looseObject({}) },
            },
        },
        async () => ({ ...app.swagger() }),
    );
};
