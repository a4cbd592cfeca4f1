import { expect, it } from 'vitest';
import { assemblePlans, firstRevision, planAt, revisePlan } from '.';
import { aPlan, nextId, taipei } from './testing/builders';

const plan = aPlan();
const first = firstRevision(plan);
const edit = (doseText: string, written: string, effective = written) => ({
    id: nextId(),
    planId: plan.id,
    changes: { doseText },
    updatedAt: taipei(written).toISOString(),
    effectiveAt: taipei(effective).toISOString(),
});
const bothWays = <Item>(items: Item[]) => [items, items.toReversed()];

it('lists plans oldest first, and by id when made together', () => {
    const twin = aPlan();
    const older = aPlan({ createdAt: taipei('02-01 00:00').toISOString() });
    for (const plans of bothWays([twin, older, plan]))
        expect(
            assemblePlans(plans.map(firstRevision)).map(({ id }) => id),
        ).toEqual([older.id, plan.id, twin.id]);
});

it('makes no plan from a partial first revision, or from a whole later one', () => {
    expect(
        assemblePlans([{ ...first, changes: { doseText: 'Half' } }]),
    ).toEqual([]);
    expect(assemblePlans([{ ...first, id: nextId() }])).toEqual([]);
});

it('stamps a plan with its latest revision', () => {
    const [early, late] = [edit('1', '02-01 00:00'), edit('2', '03-05 00:00')];
    for (const rows of bothWays([first, early]))
        expect(assemblePlans(rows)[0].updatedAt).toBe(first.updatedAt);
    expect(assemblePlans([first, late])[0].updatedAt).toBe(late.updatedAt);
});

it('breaks a tie of stamps by the later start, then by id', () => {
    const laterStart = edit('later start', '03-05 00:00', '03-06 00:00');
    const ties = [
        edit('lower id', '03-05 00:00'),
        edit('higher id', '03-05 00:00'),
    ];
    for (const rows of bothWays([first, laterStart, ...ties])) {
        const [assembled] = assemblePlans(rows);
        expect(planAt(assembled, taipei('03-05 08:00')).doseText).toBe(
            'higher id',
        );
        expect(assembled.doseText).toBe('later start');
    }
});

it("reads a plan's revisions in any order, and keeps each once", () => {
    const revisions = [
        first,
        edit('1', '03-05 00:00'),
        edit('2', '03-06 00:00'),
    ];
    const shuffled = { ...plan, revisions: revisions.toReversed() };
    const revised = revisePlan(
        shuffled,
        { active: false },
        taipei('03-07 00:00'),
    );
    expect(revised.revisions.slice(0, -1)).toEqual(revisions);
});
