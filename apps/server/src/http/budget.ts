interface Terms {
    size: number;
    /** What comes back in each millisecond. */
    refill: number;
    mostOwed: number;
}

/** An amount that may be used in one go, and comes back with time. */
export class Budget {
    private left = Infinity;
    private leftAt = performance.now();

    constructor(
        private readonly terms: Terms,
        private readonly scale: number,
    ) {}

    get balance(): number {
        const { size, refill } = this.terms;
        const now = performance.now();
        const refilled = this.left + (now - this.leftAt) * refill * this.scale;
        this.leftAt = now;
        return (this.left = Math.min(refilled, size * this.scale));
    }

    /** How long until its debt is paid, if it has one. */
    get repaidIn(): number {
        return this.left < 0 ? -this.balance / this.terms.refill : 0;
    }

    charge(cost: number, { onCredit }: { onCredit: boolean }): void {
        const before = this.balance;
        const floor = onCredit ? -this.terms.mostOwed : Math.min(before, 0);
        this.left = Math.max(before - cost, floor);
    }
}
