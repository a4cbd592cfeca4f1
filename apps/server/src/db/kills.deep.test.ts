import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { rowFor } from '../records/testing/rows';
import { embeddedTestDatabase, succeeded, type Client } from '../testing';
import { bundledCommand, launch, serving } from '../testing/process';

const KILLS = Number(process.env.KILLS ?? 100);
const BATCH_SIZES = [1, 1, 1, 40];
const command = await bundledCommand();

interface Batch {
    ids: string[];
    acknowledged: boolean;
}

/** Writes until the server dies under it. */
async function keepWriting(patient: Client, size: number, batches: Batch[]) {
    for (;;) {
        const rows = Array.from({ length: size }, () =>
            rowFor('vitals', new Date()),
        );
        const batch = { ids: rows.map(({ id }) => id), acknowledged: false };
        batches.push(batch);
        const changes = rows.map((row) => ({ table: 'vitals', row }));
        const sent =
            size === 1
                ? patient.put(`/vitals/${batch.ids[0]}`, rows[0])
                : patient.post('/sync', { cursor: null, changes });
        const answer = await sent.catch(() => undefined);
        if (!answer) return;
        expect(answer.status).toBe(200);
        batch.acknowledged = true;
    }
}

async function expectKept(patient: Client, batches: Batch[]) {
    const { records } = await succeeded(patient.get('/account/export'));
    const stored = new Set(records.vitals.map(({ id }) => id));
    for (const { ids, acknowledged } of batches) {
        const kept = ids.filter((id) => stored.has(id)).length;
        expect(acknowledged ? [ids.length] : [0, ids.length]).toContain(kept);
    }
}

test(`${KILLS} kills during writes lose no acknowledged write, and split no batch`, async () => {
    const database = await embeddedTestDatabase();
    onTestFinished(database.remove);
    const env = { ...database.env, REQUESTS_PER_MINUTE: '1000000' };
    const batches: Batch[] = [];

    for (let kill = 0; kill < KILLS; kill++) {
        const server = await serving(command, env);
        const patient = await server.signInAsSample();
        if (kill === 0)
            expect(await launch(command, env).exited).toEqual({
                code: 1,
                output: expect.stringContaining('Another process is using'),
            });
        const writers = BATCH_SIZES.map((size) =>
            keepWriting(patient, size, batches),
        );
        await sleep(150 + ((kill * 37) % 400));
        server.child.kill('SIGKILL');
        await Promise.all([server.exited, ...writers]);

        if (kill % 5 === 0) {
            // This one dies while it starts, or while it recovers.
            const starting = launch(command, env);
            await sleep(400 + kill * 12);
            starting.child.kill('SIGKILL');
            await starting.exited;
        }
    }

    const last = await serving(command, env);
    await expectKept(await last.signInAsSample(), batches);
    const rows = batches.flatMap((batch) =>
        batch.acknowledged ? batch.ids : [],
    );
    expect(rows.length).toBeGreaterThan(KILLS);
    console.log(`${rows.length} acknowledged rows survived ${KILLS} kills`);
});

test('when the disk fails, nothing is acknowledged and the server stops', async () => {
    const database = await embeddedTestDatabase();
    onTestFinished(database.remove);
    const breakDiskOnSignal = `data:text/javascript,
            import fs from 'node:fs';
            process.on('SIGUSR2', () => {
                console.log('disk broken');
                fs.fsyncSync = () => { throw Object.assign(new Error(), { code: 'EIO' }); };
            });`;
    const server = await serving(
        command.toSpliced(1, 0, '--import', breakDiskOnSignal),
        database.env,
    );
    const patient = await server.signInAsSample();
    const [kept, lost] = [
        rowFor('vitals', new Date()),
        rowFor('vitals', new Date()),
    ];
    await succeeded(patient.put(`/vitals/${kept.id}`, kept));

    server.child.kill('SIGUSR2');
    await server.printed(/disk broken/);
    await expect(patient.put(`/vitals/${lost.id}`, lost)).rejects.toThrow(
        'fetch failed',
    );
    expect(await server.exited).toEqual({
        code: 1,
        output: expect.stringContaining('its disk may be full or failing'),
    });
    const next = await serving(command, database.env);
    await expectKept(await next.signInAsSample(), [
        { ids: [kept.id], acknowledged: true },
    ]);
});
