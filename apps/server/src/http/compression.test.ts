import { brotliDecompressSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { seedHeavyUser } from '../records/testing/heavyUser';
import { serverForFile } from '../testing/suite';

const server = await serverForFile();
const patient = await server.signUpPatient();
await seedHeavyUser(server.db.asUser(patient.user), patient.id, {
    days: 20,
    now: server.clock.now(),
});
const { accessToken } = await patient.signIn();

const read = (url: string, headers = {}) =>
    server.app.inject({
        url,
        headers: { authorization: `Bearer ${accessToken}`, ...headers },
    });

test('records come compressed to a caller who asks, and keep their tag', async () => {
    const url = '/dose-events?recordedOnly=true';
    const plain = await read(url);
    expect(plain.json().items).toHaveLength(20 * 24);
    const asking = { 'accept-encoding': 'gzip, br' };
    const { rawPayload, headers } = await read(url, asking);
    expect(brotliDecompressSync(rawPayload).toString()).toBe(plain.body);
    expect(rawPayload.length).toBeLessThan(plain.body.length / 5);

    const again = await read(url, { ...asking, 'if-none-match': headers.etag });
    expect([again.statusCode, again.body]).toEqual([304, '']);
});
