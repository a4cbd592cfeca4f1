import {
    challengeSchema,
    loginSchema,
    refreshSchema,
    registerSchema,
    requestResetSchema,
    resetPasswordSchema,
    tokensSchema,
    verifyCodeSchema,
} from '@medication-reminder/core';
import { z } from 'zod';
import { addressOf } from '../http/guards';
import type { Routes } from '../http/routes';
import { redeemCode, sendCode } from './challenges';
import { createAccount, logIn, replacePassword } from './credentials';
import { normalizeIdentifier } from './identifier';
import { endSignIn, refreshSignIn, startSignIn } from './signIns';
import { guessingCodes, guessingPassword } from './throttleRules';

const config = { public: true };

export const authRoutes: Routes = async (app) => {
    const { throttles } = app;

    app.post(
        '/auth/register',
        {
            config,
            schema: {
                summary: 'Send a sign-up code',
                body: registerSchema,
                response: { 202: challengeSchema },
            },
        },
        async (request, reply) => {
            reply.code(202);
            return sendCode(app, 'register', request.body, addressOf(request));
        },
    );

    app.post(
        '/auth/verify-code',
        {
            config,
            schema: {
                summary: 'Make the account and sign in',
                body: verifyCodeSchema,
                response: { 200: tokensSchema },
            },
        },
        (request) =>
            throttles.attempt(guessingCodes(addressOf(request)), () =>
                redeemCode(app, 'register', request.body, async (tx, sent) => {
                    const id = await createAccount(
                        app,
                        tx,
                        sent.identifier,
                        sent.passwordHash!,
                    );
                    return startSignIn(app, tx, id);
                }),
            ),
    );

    app.post(
        '/auth/login',
        {
            config,
            schema: {
                summary: 'Sign in with a password',
                body: loginSchema,
                response: { 200: tokensSchema },
            },
        },
        async (request) =>
            logIn(app, {
                identifier: normalizeIdentifier(request.body.identifier),
                password: request.body.password,
                address: addressOf(request),
            }),
    );

    app.post(
        '/auth/refresh',
        {
            config,
            schema: {
                summary: 'Trade a refresh token for new tokens',
                body: refreshSchema,
                response: { 200: tokensSchema },
            },
        },
        ({ body }) => refreshSignIn(app, body.refreshToken),
    );

    app.post(
        '/auth/logout',
        {
            config,
            schema: {
                summary: 'End one sign-in',
                body: refreshSchema,
                response: { 204: z.undefined() },
            },
        },
        async ({ body }, reply) => {
            await endSignIn(app, body.refreshToken);
            return reply.code(204).send();
        },
    );

    app.post(
        '/auth/request-reset',
        {
            config,
            schema: {
                summary: 'Send a password reset code',
                body: requestResetSchema,
                response: { 202: challengeSchema },
            },
        },
        async (request, reply) => {
            reply.code(202);
            return sendCode(app, 'reset', request.body, addressOf(request));
        },
    );

    app.post(
        '/auth/reset-password',
        {
            config,
            schema: {
                summary: 'Set a new password, end other sign-ins and sign in',
                body: resetPasswordSchema,
                response: { 200: tokensSchema },
            },
        },
        async (request) => {
            const { body } = request;
            const address = addressOf(request);
            const { identifier, tokens } = await throttles.attempt(
                guessingCodes(address),
                () =>
                    redeemCode(
                        app,
                        'reset',
                        body,
                        async (tx, { identifier }) => {
                            const id = await replacePassword(
                                app,
                                tx,
                                identifier,
                                body.password,
                            );
                            const tokens = await startSignIn(app, tx, id);
                            return { identifier, tokens };
                        },
                    ),
            );
            await throttles.clear(guessingPassword(identifier, address));
            return tokens;
        },
    );
};
