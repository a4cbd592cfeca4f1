// Wall clocks for the naive schedule. It asks Intl about every quarter of an hour.

const QUARTER = 900_000;
const HOUR = 4 * QUARTER;

function remembered<Value>(
    known: Map<string, Value>,
    key: string,
    find: () => Value,
): Value {
    if (!known.has(key)) known.set(key, find());
    return known.get(key)!;
}

const formats = new Map<string, Intl.DateTimeFormat>();
const clocks = new Map<string, number>();
const instants = new Map<string, number>();

/** What the zone's clocks show, as if that were UTC. */
function clockAt(ms: number, timeZone: string): number {
    return remembered(clocks, `${timeZone} ${ms}`, () => {
        const format = remembered(
            formats,
            timeZone,
            () =>
                new Intl.DateTimeFormat('sv', {
                    timeZone,
                    dateStyle: 'short',
                    timeStyle: 'short',
                }),
        );
        return Date.parse(`${format.format(ms).replace(' ', 'T')}Z`);
    });
}

/** The first instant at which the clocks show `wall`. */
export function instantOf(wall: number, timeZone: string): number {
    const rest = wall % QUARTER;
    const quarter = wall - rest;
    const found = remembered(instants, `${timeZone} ${quarter}`, () => {
        for (
            let ms = quarter - 14 * HOUR;
            ms <= quarter + 12 * HOUR;
            ms += QUARTER
        )
            if (clockAt(ms, timeZone) === quarter) return ms;
        // The clocks skipped it, so it comes when it would have without the jump.
        return instantOf(quarter - 3 * HOUR, timeZone) + 3 * HOUR;
    });
    return found + rest;
}

