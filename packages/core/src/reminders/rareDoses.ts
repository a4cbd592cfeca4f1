import { mayHaveDosesFrom, nextDoses, type MedPlan } from '../doses';
import { DAY } from '../time';
import { doseRemindersAt, RESERVE, WEEK, type DoseSource } from './candidates';
import type { Reminder } from './reminder';

/** Once a week, or less often. */
const FEW = 4;
const SPAN = 28 * DAY;

function fewAfter(
    { recorded, stays }: DoseSource,
    plan: MedPlan,
    after: number,
): string[] | undefined {
    const reach = { now: new Date(after + 1), stays, count: FEW + 1 };
    const instants = nextDoses([plan], recorded, reach).map(
        ({ scheduledAt }) => scheduledAt,
    );
    const oneTooMany = instants[FEW];
    const areFew = !oneTooMany || Date.parse(oneTooMany) > after + SPAN;
    return areFew ? instants.slice(0, FEW) : undefined;
}

/**
 * For each plan with at most four doses in the 28 days after the first week,
 * the next four, however far off. A loading course may thin out only later, so
 * the days after the reserve are tried too.
 */
export function rareDoseReminders(source: DoseSource): Reminder[][] {
    const now = source.now.getTime();
    return source.plans
        .filter((plan) => mayHaveDosesFrom(plan, now))
        .map((plan) =>
            (
                fewAfter(source, plan, now + WEEK) ??
                fewAfter(source, plan, now + RESERVE) ??
                []
            ).flatMap((at) => doseRemindersAt(source, at)),
        );
}
