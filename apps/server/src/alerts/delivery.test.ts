import { SECOND } from '@medication-reminder/core';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer, type Person } from '../testing';
import { createTestDatabase, POSTGRES_URL } from '../testing/database';
import { httpClient } from '../testing/http';
import { bundledCommand, serving } from '../testing/process';
import { bearer } from '../testing/suite';
import { openPostOffice } from './testing/postOffice';
import { actsOf, watched } from './testing/watched';

// Real server processes, on the real clock, sending to a real mail server.

const command = await bundledCommand();
const office = await openPostOffice();
const soon = (check: () => void) =>
    vi.waitFor(check, { timeout: 60 * SECOND, interval: 100 });

beforeEach(() => {
    Object.assign(office, { state: 'up', tries: [], delivered: [] });
});

/** Signs up a family for each address, and leaves the database to the processes. */
async function familiesOf(identifiers: string[]) {
    const database = await createTestDatabase();
    onTestFinished(() => database.remove());
    const env = { FAMILY_ALERTS: office.env.FAMILY_ALERTS };
    const server = await startTestServer({ database, env, samples: true });
    const families = [];
    for (const identifier of identifiers)
        families.push(await watched(server, undefined, { identifier }));
    await server.close();
    return {
        families,
        start: () => serving(command, { ...database.env, ...office.env }),
    };
}

const clientAt = (url: string, { tokens }: Person) =>
    httpClient(url, bearer(tokens));
const recordLow = (url: string, patient: Person) =>
    actsOf(clientAt(url, patient), () => new Date()).glucose(62);
const recipients = () => office.delivered.map(({ to }) => to).sort();

test('an alert outlasts an outage and a kill in mid-send, and a revoke stops it', async () => {
    const outage = ['+886912345678', 'outage@example.com'];
    const killed = ['+886912345679', 'killed@example.com'];
    const { families, start } = await familiesOf([
        'revoked@example.com',
        ...outage,
        ...killed,
    ]);
    const first = await start();

    office.state = 'down';
    for (const { patient } of families.slice(0, 3))
        await recordLow(first.url, patient);
    await soon(() => expect(office.tries).toHaveLength(3));
    const { patient, grant } = families[0]!;
    await clientAt(first.url, patient).delete(grant);

    office.state = 'hanging';
    for (const { patient } of families.slice(3))
        await recordLow(first.url, patient);
    await soon(() =>
        expect(office.tries).toEqual(expect.arrayContaining(killed)),
    );
    first.child.kill('SIGKILL');
    await first.exited;

    office.state = 'up';
    const second = await start();
    await soon(() => expect(office.delivered).toHaveLength(4));
    second.child.kill('SIGTERM');
    expect((await second.exited).code).toBe(0);

    expect(recipients()).toEqual([...outage, ...killed].sort());
    for (const { id, body } of office.delivered) {
        expect(id).toMatch(/^[\da-f-]{36}$/);
        expect(body.replaceAll('=\r\n', '')).toContain(
            'https://care.example.com/app/family',
        );
    }
}, 180_000);

test.runIf(POSTGRES_URL)(
    'two processes send each alert once',
    async () => {
        const addresses = Array.from({ length: 12 }, (_, index) =>
            index % 2
                ? `relative${index}@example.com`
                : `+8869123456${10 + index}`,
        );
        const { families, start } = await familiesOf(addresses);
        const processes = await Promise.all([start(), start()]);
        await Promise.all(
            families.map(({ patient }, index) =>
                recordLow(processes[index % 2]!.url, patient),
            ),
        );
        await soon(() =>
            expect(office.delivered.length).toBeGreaterThanOrEqual(12),
        );
        for (const { child } of processes) child.kill('SIGTERM');
        await Promise.all(processes.map(({ exited }) => exited));
        expect(recipients()).toEqual(addresses.toSorted());
    },
    180_000,
);
