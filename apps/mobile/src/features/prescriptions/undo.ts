import {
    reverseChanges,
    type MedPlan,
    type Prescription,
    type Supply,
} from '@medication-reminder/core';
import { revisionEdit } from '../medications/planActions';
import type { RecordEdit } from '../records';

/** The rows as they are before a save. */
export interface Before {
    plans: readonly MedPlan[];
    supplies: readonly Supply[];
    prescriptions: readonly Prescription[];
}

function reverse(edit: RecordEdit, before: Before): RecordEdit {
    const { id } = edit.row;
    if (edit.table === 'plan-revisions' && !edit.deleted) {
        const { planId, changes, effectiveAt } = edit.row;
        const plan = before.plans.find((each) => each.id === planId);
        // From the same instant, so that no dose of the undone plan is left in between.
        return revisionEdit(
            planId,
            plan ? reverseChanges(plan, changes) : { removed: true },
            {
                effectiveAt: new Date(effectiveAt),
            },
        );
    }
    const supply =
        edit.table === 'supplies' &&
        before.supplies.find((row) => row.id === id);
    if (supply) return { table: 'supplies', row: supply };
    const paper = before.prescriptions.find((row) => row.id === id);
    return paper
        ? { table: 'prescriptions', row: paper }
        : { table: edit.table, row: { id }, deleted: true };
}

/** Takes back a save of plans, supplies and prescriptions. */
export function undoOf(edits: RecordEdit[], before: Before): RecordEdit[] {
    return edits.map((edit) => reverse(edit, before));
}
