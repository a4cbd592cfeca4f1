import {
    accountSchema,
    changePasswordSchema,
    choicesSchema,
    deleteAccountSchema,
    profileInputSchema,
    profileSchema,
} from '@medication-reminder/core';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import { addressOf } from '../http/guards';
import type { Routes } from '../http/routes';
import { readingOf, streamJson } from '../records/lists';
import { nameChoices } from './choices';
import { changePassword, checkPassword } from './credentials';
import { deleteAccount } from './deletion';
import { exportAccount, exportSchema } from './export';
import { readAccount, saveProfile } from './profiles';

/** A restore needs their lines of the log, and only the first thread flushes its own at exit. */
const journalled = { isSlow: () => false };

export const accountRoutes: Routes = async (app) => {
    app.get(
        '/account',
        {
            schema: {
                summary: 'The signed-in account, with its profile once set up',
                response: { 200: accountSchema },
            },
        },
        ({ db, user }) => readAccount(db, user.id),
    );

    app.get(
        '/account/export',
        {
            config: { isSlow: () => true },
            schema: {
                summary: "Download all of one's own data",
                response: { 200: exportSchema },
            },
        },
        async (request, reply) =>
            streamJson(reply, exportAccount(app, readingOf(request))),
    );

    app.post(
        '/account/password',
        {
            config: journalled,
            schema: {
                summary: 'Change the password, and end the other sign-ins',
                body: changePasswordSchema,
                response: { 204: z.undefined() },
            },
        },
        async (request, reply) => {
            const { db, user, body } = request;
            const { identifier } = await readAccount(db, user.id);
            await changePassword(
                app,
                {
                    identifier,
                    password: body.password,
                    address: addressOf(request),
                },
                body.newPassword,
                user.signInId,
            );
            return reply.code(204).send();
        },
    );

    app.delete(
        '/account',
        {
            config: journalled,
            schema: {
                summary: 'Delete the account, its records and its grants',
                body: deleteAccountSchema,
                response: { 204: z.undefined() },
            },
        },
        async (request, reply) => {
            const account = await readAccount(request.db, request.user.id);
            await checkPassword(app, {
                identifier: account.identifier,
                password: request.body.password,
                address: addressOf(request),
            });
            await deleteAccount(app, account);
            return reply.code(204).send();
        },
    );

    app.get(
        '/profile',
        {
            schema: {
                summary: "One's own profile",
                response: { 200: profileSchema },
            },
        },
        async ({ db, user }) => {
            const { profile } = await readAccount(db, user.id);
            if (profile) return profile;
            throw new HttpError(404, 'no_profile', 'Set up the profile first.');
        },
    );

    app.get(
        '/profile/choices',
        {
            schema: {
                summary:
                    "The names of one's own medicines and conditions, retired ones included",
                response: { 200: choicesSchema },
            },
        },
        async ({ db, user }) => {
            const { profile } = await readAccount(db, user.id);
            return nameChoices(
                app,
                profile?.medicineIds,
                profile?.conditionIds,
            );
        },
    );

    app.put(
        '/profile',
        {
            schema: {
                summary: 'Set up or change the profile',
                body: profileInputSchema,
                response: { 200: profileSchema },
            },
        },
        ({ db, user, body }) =>
            db.transaction((tx) =>
                saveProfile(tx, user.id, body, app.clock.now()),
            ),
    );
};
