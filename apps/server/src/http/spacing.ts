/** After each request comes a rest of this many times its length. */
const REST = 3;
/** In milliseconds, so that a download or a slow link holds up nothing else. */
const LONGEST_GAP = 100;

/** Starts requests one after another, with a rest between them. */
export class Spacing {
    private rested = Promise.resolve();

    /** Resolves when the request may start, with what to call once it has ended. */
    async next(): Promise<(took: number) => void> {
        const before = this.rested;
        let admitNext!: () => void;
        this.rested = new Promise((resolve) => (admitNext = resolve));
        await before;
        setTimeout(admitNext, LONGEST_GAP);
        return (took) => {
            if (took < LONGEST_GAP) setTimeout(admitNext, took * REST);
        };
    }
}
