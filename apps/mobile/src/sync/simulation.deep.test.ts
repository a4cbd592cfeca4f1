import { test } from 'vitest';
import { startTestServer } from '../../../server/src/testing';
import { simulate } from './testing/simulation';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 0);
const SCHEDULES = Number(process.env.SCHEDULES ?? 500);

test(`${SCHEDULES} schedules of three devices under faults`, async ({
    onTestFinished,
}) => {
    const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
    onTestFinished(() => server.close());
    console.table(await simulate(server, FIRST_SEED, SCHEDULES));
});
