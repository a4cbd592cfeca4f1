import type { Clock } from '../clock';

/** Runs on from wherever it is set, as a browser's test clock does. */
export class TestClock implements Clock {
    private offset = 0;
    private frozenAt?: number;

    now(): Date {
        return new Date((this.frozenAt ?? Date.now()) + this.offset);
    }

    set(at: Date | string): void {
        this.advance(+new Date(at) - +this.now());
    }

    advance(ms: number): void {
        this.offset += ms;
    }

    /** From here on it moves only by `set` and `advance`. */
    freeze(at: Date | string = this.now()): void {
        this.frozenAt = Date.now();
        this.set(at);
    }
}
