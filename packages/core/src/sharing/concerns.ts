import { gatherBy } from '../common';
import {
    doseTime,
    limitEpisodes,
    planState,
    type Dose,
    type DoseState,
    type MedPlan,
    type StaySpan,
} from '../doses';
import type { PickUp } from '../prescriptions';
import { DAY } from '../time';
import { splitVisits, type Visit } from '../visits';
import { dangerOf, type VitalReading } from '../vitals';

/** How far back a relative's card looks for readings and as-needed doses. */
export const CONCERN_SPAN = 2 * DAY;
const OPEN_DOSE_SPAN = DAY;
const SILENCE_AFTER = DAY;
const VISIT_SOON = 3 * DAY;

type StatedDose = Dose & { state: DoseState };

/** What is shared of a patient. What is not shared is empty. */
export interface Situation {
    now: Date;
    lastSyncAt: string | null;
    readings: readonly VitalReading[];
    plans: readonly MedPlan[];
    /** In time order, reaching `CONCERN_SPAN` back. */
    doses: readonly StatedDose[];
    stay: StaySpan | undefined;
    lowSupplies: readonly MedPlan[];
    pickUps: readonly PickUp[];
    visits: readonly Visit[];
}

type Finding =
    /** The latest of one type and side, and how many there were. */
    | { kind: 'reading'; reading: VitalReading; count: number }
    | { kind: 'asNeeded'; plan: MedPlan; doses: Dose[]; limitReached: boolean }
    | { kind: 'missed' | 'overdue' | 'noWord'; doses: Dose[] }
    | { kind: 'stay'; stay: StaySpan }
    | { kind: 'paused' | 'lowSupply'; plans: readonly MedPlan[] }
    | { kind: 'silence'; since: string | null }
    | { kind: 'pickUp'; pickUp: PickUp }
    | { kind: 'visit'; visit: Visit };

const LEVELS = ['danger', 'warning', 'info'] as const;
export type Concern = Finding & { level: (typeof LEVELS)[number] };

function readingConcerns({ now, readings }: Situation): Concern[] {
    const dangerous = readings
        .filter(({ takenAt }) => +now - Date.parse(takenAt) <= CONCERN_SPAN)
        .filter((reading) => dangerOf(reading))
        .sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt));
    return Array.from(
        gatherBy(
            dangerous,
            (reading) => `${reading.type} ${dangerOf(reading)}`,
        ),
        ([, same]) => ({
            kind: 'reading',
            level: 'danger',
            reading: same[0]!,
            count: same.length,
        }),
    );
}

function asNeededConcerns({ now, plans, doses }: Situation): Concern[] {
    const taken = doses.filter(
        (dose) =>
            dose.asNeeded &&
            dose.status === 'taken' &&
            +now - doseTime(dose) <= CONCERN_SPAN,
    );
    return plans.flatMap((plan): Concern[] => {
        const own = taken.filter(({ planId }) => planId === plan.id);
        if (own.length === 0) return [];
        const limitReached = limitEpisodes(plan, own).length > 0;
        const level = limitReached ? 'danger' : 'warning';
        return [{ kind: 'asNeeded', level, plan, doses: own, limitReached }];
    });
}

const OPEN_LEVELS = {
    missed: 'warning',
    overdue: 'warning',
    noWord: 'info',
} as const;

function openDoseConcerns({ now, doses }: Situation): Concern[] {
    return (['missed', 'overdue', 'noWord'] as const).flatMap((kind) => {
        const open = doses.filter(
            ({ state, scheduledAt }) =>
                state === kind &&
                +now - Date.parse(scheduledAt) <= OPEN_DOSE_SPAN,
        );
        return open.length > 0
            ? { kind, level: OPEN_LEVELS[kind], doses: open }
            : [];
    });
}

/** Why no doses are due: a stay, and paused medicines. */
export function breaksIn({
    now,
    plans,
    stay,
}: Pick<Situation, 'now' | 'plans' | 'stay'>): Concern[] {
    const paused = plans.filter((plan) => planState(plan, now) === 'paused');
    const found: Concern[] = stay
        ? [{ kind: 'stay', level: 'warning', stay }]
        : [];
    if (paused.length > 0)
        found.push({ kind: 'paused', level: 'warning', plans: paused });
    return found;
}

function silence({ now, lastSyncAt: since }: Situation): Concern[] {
    return !since || +now - Date.parse(since) > SILENCE_AFTER
        ? [{ kind: 'silence', level: 'warning', since }]
        : [];
}

function errands({ now, lowSupplies, pickUps, visits }: Situation): Concern[] {
    const found: Concern[] = [];
    if (lowSupplies.length > 0)
        found.push({ kind: 'lowSupply', level: 'warning', plans: lowSupplies });
    for (const pickUp of pickUps) {
        const level = pickUp.state === 'open' ? 'info' : 'warning';
        if (pickUp.state !== 'ahead')
            found.push({ kind: 'pickUp', level, pickUp });
    }
    const [visit] = splitVisits(visits, now).upcoming;
    if (visit && Date.parse(visit.at) - +now <= VISIT_SOON)
        found.push({ kind: 'visit', level: 'info', visit });
    return found;
}

/** What a relative may want to call about, the most pressing first. None is no verdict. */
export function concernsOf(situation: Situation): Concern[] {
    const found = [
        readingConcerns,
        breaksIn,
        silence,
        asNeededConcerns,
        openDoseConcerns,
        errands,
    ].flatMap((find) => find(situation));
    return LEVELS.flatMap((wanted) =>
        found.filter(({ level }) => level === wanted),
    );
}
