import { setImmediate } from 'node:timers/promises';
import type { Faults, Reply } from './device';

/** A seeded generator (xorshift), so that a failing schedule can be rerun. */
export class Dice {
    private state: number;

    constructor(seed: number) {
        this.state = Math.imul(seed + 1, 0x9e3779b1) || 1;
    }

    below(limit: number): number {
        this.state ^= this.state << 13;
        this.state ^= this.state >>> 17;
        this.state ^= this.state << 5;
        return (this.state >>> 0) % limit;
    }

    chance(percent: number): boolean {
        return this.below(100) < percent;
    }

    pick<Item>(items: readonly Item[]): Item {
        return items[this.below(items.length)]!;
    }
}

/** One run of the app. Once it is dead, none of its awaits ever returns. */
export interface Process {
    alive: boolean;
}

/**
 * Holds every storage call, request and reply, and lets them go one at a time
 * in an order, and with faults, that the dice choose.
 */
export class Scheduler {
    faulty = true;
    private readonly held: (() => unknown)[] = [];
    /** Copies of requests that the network delivers much later. */
    private readonly strays: (() => Promise<Reply>)[] = [];

    constructor(
        private readonly dice: Dice,
        private readonly count: (event: string) => void,
    ) {}

    faultsFor(process: Process): Faults {
        const hold = (release: () => unknown) =>
            this.held.push(() => process.alive && release());
        return {
            storage: (operation, _key, run) =>
                new Promise((resolve, reject) =>
                    hold(() => {
                        const writes = /^(set|remove)/.test(operation);
                        if (this.fault('failed storage calls', writes ? 4 : 0))
                            return reject(new Error('The disk is full'));
                        const result = run();
                        // A kill can also come between a write and its answer.
                        if (writes) hold(() => resolve(result));
                        else resolve(result);
                    }),
                ),
            network: (send) =>
                new Promise((resolve) =>
                    this.held.push(async () => {
                        if (this.fault('repeated or delayed requests', 15))
                            this.strays.push(send);
                        const lost = this.fault('lost requests', 10);
                        const reply = lost ? null : await send();
                        if (reply?.statusCode === 401)
                            this.count('expired tokens');
                        const arrives = !this.fault('lost replies', 10);
                        hold(() => resolve(arrives ? reply : null));
                    }),
                ),
        };
    }

    /** False if nothing is waiting. */
    async step(): Promise<boolean> {
        await setImmediate();
        if (this.held.length === 0) return false;
        await this.held.splice(this.dice.below(this.held.length), 1)[0]!();
        return true;
    }

    async deliverStray(): Promise<boolean> {
        const { strays } = this;
        if (strays.length === 0) return false;
        await strays.splice(this.dice.below(strays.length), 1)[0]!();
        return true;
    }

    private fault(name: string, percent: number): boolean {
        const happens = this.faulty && this.dice.chance(percent);
        if (happens) this.count(name);
        return happens;
    }
}
