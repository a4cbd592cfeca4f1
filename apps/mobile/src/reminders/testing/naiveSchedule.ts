// A second, slow calculation of when doses are due. It shares no code with the
// core: it asks Intl about every quarter of an hour and replays every edit.

export interface NaiveFields {
    times: string[];
    weekdays: number[];
    everyDays: number;
    startDate: string;
    endDate: string | null;
    timeZone: string;
    active: boolean;
    removed: boolean;
}

export interface NaivePlan {
    id: string;
    createdAt: number;
    first: NaiveFields;
    /** In the order of writing. */
    edits: { from: number; changes: Partial<NaiveFields> }[];
}

const QUARTER = 900_000;
const HOUR = 4 * QUARTER;
const DAY = 24 * HOUR;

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
function instantOf(wall: number, timeZone: string): number {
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

function fieldsAt(plan: NaivePlan, ms: number): NaiveFields {
    const fields = { ...plan.first };
    for (const { from, changes } of plan.edits)
        if (from <= ms) Object.assign(fields, changes);
    return fields;
}

function isDoseDay(fields: NaiveFields, midnight: number): boolean {
    const sinceStart = (midnight - Date.parse(fields.startDate)) / DAY;
    return (
        fields.active &&
        !fields.removed &&
        sinceStart >= 0 &&
        sinceStart % fields.everyDays === 0 &&
        (fields.endDate === null || midnight <= Date.parse(fields.endDate)) &&
        fields.weekdays.includes(((new Date(midnight).getUTCDay() + 6) % 7) + 1)
    );
}

/** The plan's dose instants in (after, upTo], in no order. */
export function naiveDoses(
    plan: NaivePlan,
    after: number,
    upTo: number,
): number[] {
    const changesAt = plan.edits
        .map(({ from }) => from)
        .filter((from) => from > after && from <= upTo);
    const found = new Set<number>();
    for (const start of [after, ...changesAt]) {
        const end = Math.min(
            upTo + 1,
            ...changesAt.filter((from) => from > start),
        );
        const fields = fieldsAt(plan, start);
        for (
            let day = start - (start % DAY) - 2 * DAY;
            day < end + DAY;
            day += DAY
        )
            for (const time of isDoseDay(fields, day) ? fields.times : []) {
                const wall = day + Date.parse(`1970-01-01T${time}Z`);
                const ms = instantOf(wall, fields.timeZone);
                if (
                    ms > after &&
                    ms >= start &&
                    ms < end &&
                    ms >= plan.createdAt
                )
                    found.add(ms);
            }
    }
    return [...found];
}
