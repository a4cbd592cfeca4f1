import { SECOND } from '@medication-reminder/core';
import type { FastifyInstance } from 'fastify';
import { setTimeout as pause } from 'node:timers/promises';
import { deliverAlerts } from './deliver';
import { inspectDueChoices, type SlowPatients } from './inspect';

const INTERVAL = 3 * SECOND;

/**
 * Finds and sends alerts, in two loops so that a hanging mail server holds up
 * no finding. Gives a function that stops both and waits for the last message.
 */
export function startAlerts(app: FastifyInstance): () => Promise<void> {
    const stopping = new AbortController();
    const { signal } = stopping;
    const repeat = async (work: () => Promise<unknown>): Promise<void> => {
        while (!signal.aborted) {
            await work().catch((error: unknown) =>
                app.log.error({ err: error }, 'alerts failed'),
            );
            // Rejects only to say that it was stopped.
            await pause(INTERVAL, undefined, { signal }).catch(() => {});
        }
    };
    const slow: SlowPatients = new Map();
    const loops = [
        repeat(() => inspectDueChoices(app, slow)),
        repeat(() => deliverAlerts(app, signal)),
    ];
    return async () => {
        stopping.abort();
        await Promise.all(loops);
    };
}
