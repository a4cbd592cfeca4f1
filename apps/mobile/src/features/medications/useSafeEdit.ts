import { useNow } from '@/lib/useNow';
import {
    reviewEdit,
    type EditOutcome,
    type EditReview,
    type EditStart,
    type MedPlan,
    type PlanChanges,
    type RecordedDose,
} from '@medication-reminder/core';
import { useState } from 'react';
import { useDaysAround } from '../clock/ownerClock';
import { useRecords, type RecordEdit } from '../records';
import { revisionEdit } from './planActions';

export interface StartQuestion {
    review: EditReview;
    /** Null backs out. */
    answer: (start: EditStart | null) => void;
}

export interface SafeEdit {
    /** The recorded doses that an edit is judged by. */
    recorded: readonly RecordedDose[];
    /** What `changes` would do under the suggested answer, for a preview. */
    outcomeOf(plan: MedPlan, changes: PlanChanges): EditOutcome;
    /** Asks when they start, if that matters. Null if the patient backs out. */
    editsFor(plan: MedPlan, changes: PlanChanges): Promise<RecordEdit[] | null>;
    /** While there is one, show `<StartSheet {...question} />`. */
    question: StartQuestion | null;
}

/** The one way to change a stored plan's schedule. `changes` come from `changedFields`. */
export function useSafeEdit(): SafeEdit {
    const now = useNow();
    const { rows: recorded } = useRecords('dose-events', useDaysAround(2, 2));
    const [question, setQuestion] = useState<StartQuestion | null>(null);

    function outcomeOf(plan: MedPlan, changes: PlanChanges): EditOutcome {
        const review = reviewEdit(plan, changes, recorded, now);
        return review[review.suggested];
    }

    async function editsFor(
        plan: MedPlan,
        changes: PlanChanges,
    ): Promise<RecordEdit[] | null> {
        if (Object.keys(changes).length === 0) return [];
        const reviewNow = (): EditReview =>
            reviewEdit(plan, changes, recorded, new Date());
        const review = reviewNow();
        const start = review.mustAsk
            ? await new Promise<EditStart | null>((answer) =>
                  setQuestion({ review, answer }),
              ).finally(() => setQuestion(null))
            : review.suggested;
        if (!start) return null;
        // Read the clock again: the question may have stood open for long.
        const { effectiveAt } = reviewNow()[start];
        return [revisionEdit(plan.id, changes, { effectiveAt })];
    }

    return { recorded, outcomeOf, editsFor, question };
}
