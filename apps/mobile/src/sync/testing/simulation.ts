import type { Edit } from '@/database/drafts';
import {
    DAY,
    doseIdFor,
    HOUR,
    MINUTE,
    type AnyRow,
    type TableName,
} from '@medication-reminder/core';
import { expect } from 'vitest';
import { startSignIn } from '../../../../server/src/accounts/signIns';
import { rowFor } from '../../../../server/src/records/testing/rows';
import type { TestServer } from '../../../../server/src/testing';
import { Device, type App } from './device';
import { markOf, possibleMarks, type Attempt } from './ledger';
import { Dice, Scheduler, type Process } from './scheduler';
import {
    loadBackup,
    resetRecords,
    storedRows,
    takeBackup,
} from './serverState';

const START = Date.parse('2027-03-10T00:00:00Z');
const ACTIONS = 40;
const SKEWS = [
    0,
    0,
    3 * MINUTE,
    -3 * MINUTE,
    -9 * HOUR,
    1000 * DAY,
    -1000 * DAY,
];
const idOf = (n: number) => `00000000-0000-4000-8000-00000000000${n}`;
const DOSE = { planId: idOf(9), scheduledAt: '2027-03-09T00:00:00.000Z' };

/** Few rows, so that the devices often write the same one. */
const ROWS: { table: TableName; id: string }[] = [
    ...[1, 2, 3, 4].map((n) => ({ table: 'vitals' as const, id: idOf(n) })),
    { table: 'visits', id: idOf(1) },
    { table: 'dose-events', id: doseIdFor(DOSE.planId, DOSE.scheduledAt) },
];
const TABLES = [...new Set(ROWS.map(({ table }) => table))];

interface Running {
    device: Device;
    process: Process;
    accountId: string;
    tabs: App[];
}

const ignore = () => {};

/** Three devices, the first with two tabs, and two accounts between them. */
class Schedule {
    private readonly dice: Dice;
    private readonly scheduler: Scheduler;
    private readonly running: Running[] = [];
    private readonly attempts: Attempt[] = [];
    private readonly restores: boolean;
    private backup?: string;

    constructor(
        private readonly server: TestServer,
        private readonly accounts: string[],
        seed: number,
        private readonly count: (event: string) => void,
    ) {
        this.dice = new Dice(seed);
        this.scheduler = new Scheduler(this.dice, count);
        this.restores = this.dice.chance(25);
    }

    async run(): Promise<void> {
        const { server, dice, scheduler } = this;
        server.clock.freeze(new Date(START));
        await resetRecords(server, this.accounts, {
            longHistory: dice.chance(40),
        });
        for (let index = 0; index < 3; index++) {
            const accountId = this.accounts[0]!;
            const device = new Device(server, await this.signIn(accountId));
            device.skew = dice.pick(SKEWS);
            this.launch(index, device, accountId);
        }
        for (let action = 0; action < ACTIONS; action++) {
            await this.act(dice.below(3));
            for (let steps = dice.pick([2, 10, 40, 150]); steps > 0; steps--) {
                server.clock.advance(1);
                if (!(await scheduler.step())) break;
            }
        }
        scheduler.faulty = false;
        while ((await scheduler.step()) || (await scheduler.deliverStray()));
        await this.check();
    }

    private signIn(accountId: string) {
        const { app, db } = this.server;
        return startSignIn(app, db.privileged('signIn'), accountId);
    }

    private launch(index: number, device: Device, accountId: string): void {
        const process = { alive: true };
        const faults = this.scheduler.faultsFor(process);
        const tabs = [device.launch(accountId, faults)];
        if (index === 0) tabs.push(device.openTab(accountId, faults));
        this.running[index] = { device, process, accountId, tabs };
        this.dice.pick(tabs).sync().catch(ignore);
    }

    private async act(index: number): Promise<unknown> {
        const { dice, server } = this;
        const app = dice.pick(this.running[index]!.tabs);
        const roll = dice.below(100);
        if (roll < 42) return this.edit(index, app);
        if (roll < 50) return void app.sync().catch(ignore);
        if (roll < 53) return void app.engine.fillHistory().catch(ignore);
        if (roll < 58) return void app.read(dice.pick(TABLES)).catch(ignore);
        if (roll < 76)
            return server.clock.advance((2 + dice.below(60)) * MINUTE);
        if (roll < 84) return this.scheduler.deliverStray();
        if (roll < 91) return this.kill(index);
        if (roll < 94) return this.switchAccount(index);
        if (!this.restores) return;
        if (!this.backup) return (this.backup = await takeBackup(server));
        this.count('restores');
        return loadBackup(server, this.backup);
    }

    private edit(index: number, app: App): void {
        const { dice, server } = this;
        const { accountId } = this.running[index]!;
        const { table, id } = dice.pick(ROWS);
        const mark = dice.chance(25) ? null : `write ${this.attempts.length}`;
        const seen = app.store.rows(table).find((row) => row.id === id);
        const attempt: Attempt = {
            ...{ accountId, table, id, mark, device: index },
            seenMark: seen && markOf(seen),
            startedAt: +server.clock.now(),
        };
        this.attempts.push(attempt);
        // After a restore only the months that devices keep can be sent again.
        const age = dice.pick([0, 20, 50, this.restores ? 80 : 400]) * DAY;
        const marks = { note: mark, notes: mark, doseText: mark };
        const row = rowFor(table, new Date(START - age), {
            id,
            ...DOSE,
            ...marks,
        });
        const edit = mark
            ? { table, row }
            : { table, row: { id }, deleted: true };
        const syncs = dice.chance(70);
        app.store.save([edit as Edit]).then(
            () => {
                this.count('saved writes');
                attempt.savedAt = +server.clock.now();
                if (syncs) app.sync().catch(ignore);
            },
            () => (attempt.failed = true),
        );
    }

    private kill(index: number): void {
        const { device, process, accountId } = this.running[index]!;
        this.count('kills');
        process.alive = false;
        // Nobody can tell when a write was made if the clock is then set before
        // the server has been asked the time.
        const unchecked = [...device.disk.values()]
            .join()
            .includes('provisional');
        if (!unchecked) device.skew = this.dice.pick(SKEWS);
        this.launch(index, device, accountId);
    }

    /** The old account's sync is still under way when the tokens change. */
    private async switchAccount(index: number): Promise<void> {
        const old = this.running[index]!;
        const accountId = this.accounts.find((id) => id !== old.accountId)!;
        this.count('account switches');
        old.device.tokens = await this.signIn(accountId);
        old.tabs[0]!.sync().catch(ignore);
        for (let steps = this.dice.below(60); steps > 0; steps--)
            await this.scheduler.step();
        for (const { store } of old.tabs) store.close();
        const faults = this.scheduler.faultsFor(old.process);
        const tabs = old.tabs.map(() => old.device.openTab(accountId, faults));
        this.running[index] = { ...old, accountId, tabs };
        tabs[0]!.sync().catch(ignore);
    }

    private async settle<Result>(work: Promise<Result>): Promise<Result> {
        work.catch(ignore);
        while (await this.scheduler.step());
        return work;
    }

    /** The running apps, and a new one wherever a device holds other records. */
    private async appsOf(accountId: string): Promise<App[]> {
        const apps: App[] = [];
        for (const { device, ...running } of this.running) {
            expect(device.sessionEnds).toEqual([]);
            if (running.accountId === accountId) apps.push(...running.tabs);
            else if ([...device.disk.keys()].join().includes(accountId)) {
                const copy = new Device(
                    this.server,
                    await this.signIn(accountId),
                );
                copy.skew = device.skew;
                device.disk.forEach((value, key) => copy.disk.set(key, value));
                apps.push(copy.launch(accountId));
            }
        }
        return apps;
    }

    private async check(): Promise<void> {
        for (const accountId of this.accounts) {
            const apps = await this.appsOf(accountId);
            for (const app of [...apps, ...apps]) await this.settle(app.sync());
            for (const table of TABLES) {
                const stored = await storedRows(this.server, accountId, table);
                this.checkWinners(accountId, table, stored);
                for (const app of apps) {
                    expect(await this.settle(app.read(table))).toEqual(stored);
                    expect(app.store.outbox.changes).toEqual([]);
                }
            }
        }
    }

    private checkWinners(
        accountId: string,
        table: TableName,
        stored: AnyRow[],
    ) {
        for (const { id } of ROWS.filter((row) => row.table === table)) {
            const attempts = this.attempts.filter(
                (a) =>
                    a.accountId === accountId &&
                    a.table === table &&
                    a.id === id,
            );
            const winner = stored.find((row) => row.id === id);
            expect(possibleMarks(attempts), JSON.stringify(attempts)).toContain(
                winner ? markOf(winner) : null,
            );
        }
    }
}

/** Runs the schedules with these seeds, and counts what happened in them. */
export async function simulate(
    server: TestServer,
    firstSeed: number,
    schedules: number,
) {
    const accounts = [
        await server.signUpPatient(),
        await server.signUpPatient(),
    ];
    const events: Record<string, number> = {};
    const count = (event: string) => (events[event] = (events[event] ?? 0) + 1);
    for (let seed = firstSeed; seed < firstSeed + schedules; seed++) {
        const ids = accounts.map(({ id }) => id);
        await new Schedule(server, ids, seed, count).run().catch((error) => {
            error.message = `Seed ${seed}: ${error.message}`;
            throw error;
        });
        server.logs.length = 0;
        if ((seed + 1) % 250 === 0) console.log(`Passed up to seed ${seed}`);
    }
    return events;
}
