// A second, plain calculation of when doses are due and how much. It shares no
// code with the core: it walks the days one by one and replays every edit.

import { instantOf } from './naiveClock';

export interface NaiveDose {
    at: number;
    amount: number | null;
    /** Of a moved dose: every instant that it has had, the planned one first. */
    instants?: number[];
}

export interface NaiveStep {
    days: number | null;
    doses: { time: string; amount: number }[];
}

export interface NaiveFields {
    times: string[];
    amount: number | null;
    course: { steps: NaiveStep[]; repeats: boolean } | null;
    weekdays: number[];
    everyDays: number;
    monthly: { day: number; every: number } | null;
    startDate: string;
    startTime: string | null;
    endDate: string | null;
    doseCount: number | null;
    asNeeded: boolean;
    timeZone: string;
    active: boolean;
    removed: boolean;
}

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

function isMonthlyDay({ monthly, startDate }: NaiveFields, midnight: number) {
    if (!monthly) return true;
    const [date, start] = [new Date(midnight), new Date(startDate)];
    const months =
        12 * (date.getUTCFullYear() - start.getUTCFullYear()) +
        (date.getUTCMonth() - start.getUTCMonth());
    const isLast = new Date(midnight + DAY).getUTCDate() === 1;
    const day = date.getUTCDate();
    return (
        months % monthly.every === 0 &&
        (day === monthly.day || (isLast && day < monthly.day))
    );
}

function ofCourse(course: NonNullable<NaiveFields['course']>, day: number) {
    let passed = 0;
    do {
        for (const { days, doses } of course.steps) {
            if (days === null || day < passed + days) return doses;
            passed += days;
        }
    } while (course.repeats);
    return [];
}

function dosesOn(fields: NaiveFields, midnight: number) {
    const { course, times, amount, startTime, endDate } = fields;
    const day = (midnight - Date.parse(fields.startDate)) / DAY;
    const weekday = ((new Date(midnight).getUTCDay() + 6) % 7) + 1;
    const isDoseDay =
        day >= 0 &&
        day % fields.everyDays === 0 &&
        (endDate === null || midnight <= Date.parse(endDate)) &&
        fields.weekdays.includes(weekday) &&
        isMonthlyDay(fields, midnight);
    if (!isDoseDay) return [];
    return (
        course ? ofCourse(course, day) : times.map((time) => ({ time, amount }))
    ).filter(({ time }) => day > 0 || !startTime || time >= startTime);
}

/** In [start, end), in time order. Of two that a clock change joins, the later stands. */
function dosesUnder(fields: NaiveFields, start: number, end: number) {
    if (!fields.active || fields.removed || fields.asNeeded) return [];
    const found = new Map<number, NaiveDose>();
    for (let day = start - (start % DAY) - 2 * DAY; day < end + DAY; day += DAY)
        for (const { time, amount } of dosesOn(fields, day)) {
            const minutes = 60 * +time.slice(0, 2) + +time.slice(3);
            const at = instantOf(day + minutes * MINUTE, fields.timeZone);
            if (at >= start && at < end) found.set(at, { at, amount });
        }
    return [...found.values()].sort((a, b) => a.at - b.at);
}

/** With the amount that later fields give it. A course that lacks it leaves it alone. */
function following(fields: NaiveFields, dose: NaiveDose): NaiveDose {
    const planned = dose.instants?.[0] ?? dose.at;
    const [same] = dosesUnder(fields, planned, planned + 1);
    return {
        ...dose,
        amount: (same ?? (fields.course ? dose : fields)).amount,
    };
}

export class NaivePlan {
    /** In the order of writing. */
    private readonly edits: { from: number; changes: Partial<NaiveFields> }[] =
        [];
    /** Every dose since the plan was made, up to `walkedTo`. */
    private walked: NaiveDose[] = [];
    private walkedTo: number;
    /** By the instant that was planned: that, and each one it was moved to. */
    private readonly moves = new Map<number, number[]>();

    constructor(
        readonly id: string,
        createdAt: number,
        private readonly first: NaiveFields,
    ) {
        this.walkedTo = createdAt;
    }

    edit(from: number, changes: Partial<NaiveFields>) {
        this.edits.push({ from, changes });
        this.walked = this.walked.filter(({ at }) => at < from);
        this.walkedTo = Math.min(this.walkedTo, from);
    }

    move(from: number, to: number) {
        this.moves.set(from, [...(this.moves.get(from) ?? [from]), to]);
    }

    fieldsAt(ms: number): NaiveFields {
        const fields = { ...this.first };
        for (const { from, changes } of this.edits)
            if (from <= ms) Object.assign(fields, changes);
        return fields;
    }

    /** Those in (after, upTo]. */
    doses(after: number, upTo: number): NaiveDose[] {
        while (this.walkedTo <= upTo) this.walkOn(upTo + 7 * DAY);
        const first = this.walked.findLastIndex(({ at }) => at <= after) + 1;
        const kept = this.walked
            .slice(first)
            .filter(({ at }) => !this.moves.has(at));
        const moved = [...this.moves.values()].flatMap((instants) =>
            this.moved(instants),
        );
        return [...kept, ...moved].filter(({ at }) => at > after && at <= upTo);
    }

    /** What is left of a dose at `now`: an edit in its two hours stops it, or gives it the new amount. */
    asOf(dose: NaiveDose, now: number): NaiveDose | undefined {
        const deadline = dose.at + 120 * MINUTE;
        if (now < dose.at) return dose;
        const fields = this.fieldsAt(Math.min(now, deadline - 1));
        if (!fields.active || fields.removed) return undefined;
        return following(fields, dose);
    }

    /** A moved dose outlasts the end that its plan had, but no earlier end and no stop. */
    private moved(instants: number[]): NaiveDose[] {
        const [was, at] = [instants[0]!, instants.at(-1)!];
        const dose = this.walked.find((each) => each.at === was);
        const fields = this.fieldsAt(at);
        const { active, removed, asNeeded, endDate, timeZone } = fields;
        if (!dose || !active || removed || asNeeded) return [];
        const isCutOff =
            endDate !== null &&
            endDate < (this.fieldsAt(was).endDate ?? '9999') &&
            at >= instantOf(Date.parse(endDate) + DAY, timeZone);
        return isCutOff ? [] : [following(fields, { ...dose, at, instants })];
    }

    private walkOn(goal: number) {
        const start = this.walkedTo;
        const changesAt = this.edits.map(({ from }) => from);
        this.walkedTo = Math.min(goal, ...changesAt.filter((at) => at > start));
        const fields = this.fieldsAt(start);
        for (const dose of dosesUnder(fields, start, this.walkedTo))
            if (this.walked.length < (fields.doseCount ?? Infinity))
                this.walked.push(dose);
    }
}
