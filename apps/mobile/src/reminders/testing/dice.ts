import fc from 'fast-check';

/** Random choices that follow from a seed alone. */
export class Dice {
    private rolls: number[] = [];
    private batches = 0;

    constructor(private readonly seed: number) {}

    /** From `least` to `most`, both included. */
    int(least: number, most: number): number {
        if (this.rolls.length === 0)
            this.rolls = fc.sample(fc.noBias(fc.nat()), {
                seed: this.seed * 1000 + this.batches++,
                numRuns: 1000,
            });
        return least + (this.rolls.pop()! % (most - least + 1));
    }

    chance(percent: number): boolean {
        return this.int(1, 100) <= percent;
    }

    pick<Item>(items: readonly Item[]): Item {
        return items[this.int(0, items.length - 1)]!;
    }

    /** One to `most` different items, sorted. */
    some<Item>(items: readonly Item[], most: number): Item[] {
        const picked = Array.from({ length: this.int(1, most) }, () =>
            this.pick(items),
        );
        return [...new Set(picked)].sort();
    }
}
