import etag from '@fastify/etag';
import {
    accessLineSchema,
    alertChoiceSchema,
    departureSchema,
    grantChangeSchema,
    grantSchema,
    idSchema,
    inviteInputSchema,
    newInviteSchema,
    openInviteSchema,
    pageSchema,
    printSchema,
    redeemSchema,
} from '@medication-reminder/core';
import { z } from 'zod';
import { chooseAlerts } from '../alerts/choices';
import { addressOf } from '../http/guards';
import type { Routes } from '../http/routes';
import {
    acknowledgeGrant,
    changeGrant,
    endGrant,
    listDepartures,
    listGrants,
    readGrant,
} from './grants';
import { historyCursorSchema, notePrint, readAccessHistory } from './history';
import {
    cancelInvite,
    createInvite,
    listOpenInvites,
    MAKING_INVITES,
} from './invites';
import { redeemWithinLimit } from './redeem';

const params = z.object({ id: idSchema });
const noContent = { 204: z.undefined() };
/** For taking access away, and for the check by which a viewer's screen empties. */
const urgent = { urgent: true };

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
            const offer = { ...body, patientId: user.id };
            const invite = await app.throttles.spend(
                [[MAKING_INVITES, user.id]],
                () => createInvite(app, db, offer),
            );
            return reply.code(201).send(invite);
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
            config: urgent,
            schema: {
                summary: 'Cancel an unused invite',
                params,
                response: noContent,
            },
        },
        async (request, reply) => {
            await cancelInvite(request.db, request.params.id, app.clock.now());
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
            return reply.code(201).send(await readGrant(request, id));
        },
    );
};

const grantRoutes: Routes = async (app) => {
    // An open viewer screen asks every five seconds, and is mostly told 304.
    await app.register(etag);
    app.get(
        '/share/grants',
        {
            config: urgent,
            schema: {
                summary: 'The active grants, given and received',
                response: { 200: pageSchema(grantSchema) },
            },
        },
        async (request) => ({
            items: await listGrants(request),
            nextCursor: null,
        }),
    );

    app.get(
        '/share/departures',
        {
            schema: {
                summary:
                    'Ended grants whose notice the patient has not answered',
                response: { 200: pageSchema(departureSchema) },
            },
        },
        async (request) => ({
            items: await listDepartures(request),
            nextCursor: null,
        }),
    );

    app.patch(
        '/share/grants/:id',
        {
            config: urgent,
            schema: {
                summary: 'Change what a viewer may read, or allow them alerts',
                params,
                body: grantChangeSchema,
                response: { 200: grantSchema },
            },
        },
        (request) =>
            changeGrant(
                request,
                request.params.id,
                request.body,
                app.clock.now(),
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
            config: urgent,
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

const viewerRoutes: Routes = async (app) => {
    app.put(
        '/share/grants/:id/alerts',
        {
            schema: {
                summary: 'As its viewer, choose the alerts of a grant',
                params,
                body: alertChoiceSchema,
                response: { 200: grantSchema },
            },
        },
        async (request) => {
            const grant = await readGrant(request, request.params.id);
            await request.db.transaction((tx) =>
                chooseAlerts(tx, grant, request.body, app.clock.now()),
            );
            return readGrant(request, grant.id);
        },
    );

    app.post(
        '/share/grants/:id/prints',
        {
            schema: {
                summary:
                    "As its viewer, note a print in the patient's access history",
                params,
                body: printSchema,
                response: noContent,
            },
        },
        async (request, reply) => {
            const { db, body } = request;
            const grant = await readGrant(request, request.params.id);
            await notePrint(db, grant, body.printout, app.clock.now());
            return reply.code(204).send();
        },
    );
};

export const sharingRoutes: Routes = async (app) => {
    await app.register(inviteRoutes);
    await app.register(grantRoutes);
    await app.register(viewerRoutes);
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
        ({ db, user, query }) => readAccessHistory(db, user.id, query.cursor),
    );
};
