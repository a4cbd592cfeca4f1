import { expect, test } from 'vitest';
import { startTestServer } from '../../../server/src/testing';
import { simulate } from './testing/simulation';

test('three devices under faults lose nothing and agree in the end', async ({
    onTestFinished,
}) => {
    const server = await startTestServer();
    onTestFinished(() => server.close());
    const events = await simulate(server, 0, 20);
    expect(Object.keys(events).sort()).toEqual([
        'account switches',
        'expired tokens',
        'failed storage calls',
        'kills',
        'lost replies',
        'lost requests',
        'repeated or delayed requests',
        'restores',
        'saved writes',
    ]);
});
