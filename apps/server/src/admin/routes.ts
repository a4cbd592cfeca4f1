import { loginSchema } from '@medication-reminder/core';
import { z } from 'zod';
import { addressOf } from '../http/guards';
import type { Routes } from '../http/routes';
import { normalizeEmail } from './editors';
import { resourceRoutes } from './resourceRoutes';
import { reviewRoutes } from './reviewRoutes';
import { identifyEditor, signInEditor, signOutEditor } from './signIns';

declare module 'fastify' {
    interface FastifyRequest {
        /** The editor's e-mail address, on the admin tool's routes. */
        editor: string;
    }
}

const editorRoutes: Routes = async (app) => {
    app.decorateRequest('editor', '');
    app.addHook('onRequest', async (request) => {
        request.editor = await identifyEditor(app, request);
        request.db = app.db.asContentTeam();
    });
    await app.register(resourceRoutes);
    await app.register(reviewRoutes);

    app.post(
        '/logout',
        { schema: { summary: "End an editor's sign-in" } },
        async (request, reply) => {
            await signOutEditor(app, request);
            return reply.code(204).send();
        },
    );
};

export const adminRoutes: Routes = async (app) => {
    // An editor's token takes the place of a patient's on all of these.
    app.addHook('onRoute', (route) => {
        route.config = { ...route.config, public: true };
    });

    app.post(
        '/admin/api/login',
        {
            schema: {
                summary: 'Sign in to the admin tool',
                body: loginSchema,
                response: {
                    200: z.object({ token: z.string(), email: z.string() }),
                },
            },
        },
        async (request) => {
            const { identifier, password } = request.body;
            const email = normalizeEmail(identifier);
            const address = addressOf(request);
            return {
                email,
                token: await signInEditor(app, { email, password, address }),
            };
        },
    );
    await app.register(editorRoutes, { prefix: '/admin/api' });
};
