// Wall clocks for the naive schedule. It asks Intl about every quarter of an hour.

const QUARTER = 900_000;
const HOUR = 4 * QUARTER;

const remembered = <Key, Value>(find: (key: Key) => Value) => {
    const known = new Map<Key, Value>();
    return (key: Key): Value =>
        known.get(key) ?? known.set(key, find(key)).get(key)!;
};

/** What a zone's clocks show at an instant, as if that were UTC. */
const clockIn = remembered((timeZone: string) => {
    const format = new Intl.DateTimeFormat('sv', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'short',
    });
    return remembered((quarters: number) =>
        Date.parse(`${format.format(quarters * QUARTER).replace(' ', 'T')}Z`),
    );
});

const instantsIn = remembered((timeZone: string) =>
    remembered((quarters: number): number => {
        const [clockAt, wall] = [clockIn(timeZone), quarters * QUARTER];
        for (let ms = wall - 14 * HOUR; ms <= wall + 12 * HOUR; ms += QUARTER)
            if (clockAt(ms / QUARTER) === wall) return ms;
        // The clocks skipped it, so it comes when it would have without the jump.
        return instantOf(wall - 3 * HOUR, timeZone) + 3 * HOUR;
    }),
);

/** The first instant at which the clocks show `wall`. */
export function instantOf(wall: number, timeZone: string): number {
    return instantsIn(timeZone)(Math.floor(wall / QUARTER)) + (wall % QUARTER);
}
