import { FORMAT_HEADER, RECORD_FORMAT } from '@medication-reminder/core';
import { afterAll, onTestFinished } from 'vitest';
import {
    startTestServer,
    type TestServer,
    type TestServerOptions,
} from './testServer';

// Apart from index.ts, which the browser tests load without vitest.

/** One server for all the tests of a file. */
export async function serverForFile(
    options?: TestServerOptions,
): Promise<TestServer> {
    const server = await startTestServer(options);
    afterAll(() => server.close());
    return server;
}

export async function serverForTest(
    options?: TestServerOptions,
): Promise<TestServer> {
    const server = await startTestServer(options);
    onTestFinished(() => server.close());
    return server;
}

export const refusal = (status: number, reason: string) => ({
    status,
    body: { reason },
});

export const bearer = ({ accessToken }: { accessToken: string }) => ({
    authorization: `Bearer ${accessToken}`,
});

/** The headers of an app of this release. */
export const asApp = (tokens: { accessToken: string }) => ({
    ...bearer(tokens),
    [FORMAT_HEADER]: String(RECORD_FORMAT),
});
