import {
    accessLineSchema,
    grantSchema,
    idSchema,
    inviteInputSchema,
    newInviteSchema,
    openInviteSchema,
    pageSchema,
    redeemSchema,
    scopeChangeSchema,
} from '@medication-reminder/core';
import { z } from 'zod';
import { addressOf } from '../http/guards';
import type { Routes } from '../http/routes';
import {
    acknowledgeGrant,
    changeScopes,
    endGrant,
    listGrants,
    readGrant,
} from './grants';
import { historyCursorSchema, readAccessHistory } from './history';
import { cancelInvite, createInvite, listOpenInvites } from './invites';
import { redeemWithinLimit } from './redeem';

const params = z.object({ id: idSchema });
const noContent = { 204: z.undefined() };

const inviteRoutes: Routes = async (app) => {
    app.post(
        '/share/invites',
        {
            schema: {
                summary: 'Make a single-use invite, valid for 48 hours',
                body: inviteInputSchema,
                response: { 201: newInviteSchema },
            },
        },
        async ({ db, user, body }, reply) => {
            const offer = { patientId: user.id, scopes: body.scopes };
            return reply.code(201).send(await createInvite(app, db, offer));
        },
    );

    app.get(
        '/share/invites',
        {
            schema: {
                summary: "One's own open invites, without their codes",
                response: { 200: pageSchema(openInviteSchema) },
            },
        },
        async ({ db }) => ({
            items: await listOpenInvites(db, app.clock.now()),
            nextCursor: null,
        }),
    );

    app.delete(
        '/share/invites/:id',
        {
            schema: {
                summary: 'Cancel an unused invite',
                params,
                response: noContent,
            },
        },
        async (request, reply) => {
            await cancelInvite(request.db, request.params.id);
            return reply.code(204).send();
        },
    );

    app.post(
        '/share/redeem',
        {
            schema: {
                summary: 'Use an invite code and receive its grant',
                body: redeemSchema,
                response: { 201: grantSchema },
            },
        },
        async (request, reply) => {
            const { db, user, body } = request;
            // The privileged call below would not notice an ended sign-in.
            await db.run();
            const id = await redeemWithinLimit(app, {
                viewerId: user.id,
                address: addressOf(request),
                code: body.code,
            });
            return reply.code(201).send(await readGrant(db, user.id, id));
        },
    );
};

const grantRoutes: Routes = async (app) => {
    app.get(
        '/share/grants',
        {
            schema: {
                summary: 'The active grants, given and received',
                response: { 200: pageSchema(grantSchema) },
            },
        },
        async ({ db, user }) => ({
            items: await listGrants(db, user.id),
            nextCursor: null,
        }),
    );

    app.patch(
        '/share/grants/:id',
        {
            schema: {
                summary: 'Change what a viewer may read',
                params,
                body: scopeChangeSchema,
                response: { 200: grantSchema },
            },
        },
        (request) =>
            changeScopes(
                request.db,
                request.user.id,
                request.params.id,
                request.body,
            ),
    );

    app.post(
        '/share/grants/:id/acknowledge',
        {
            schema: {
                summary: 'Answer the notice about a new viewer',
                params,
                response: noContent,
            },
        },
        async (request, reply) => {
            await acknowledgeGrant(request.db, request.params.id);
            return reply.code(204).send();
        },
    );

    app.delete(
        '/share/grants/:id',
        {
            schema: {
                summary: 'Revoke a grant, or as its viewer leave it',
                params,
                response: noContent,
            },
        },
        async (request, reply) => {
            await endGrant(request.db, request.params.id, app.clock.now());
            return reply.code(204).send();
        },
    );
};

export const sharingRoutes: Routes = async (app) => {
    await app.register(inviteRoutes);
    await app.register(grantRoutes);
    app.get(
        '/share/access-history',
        {
            schema: {
                summary: "Who has read one's records, newest first",
                querystring: z.object({
                    cursor: historyCursorSchema.optional(),
                }),
                response: { 200: pageSchema(accessLineSchema) },
            },
        },
        ({ db, query }) => readAccessHistory(db, query.cursor),
    );
};
