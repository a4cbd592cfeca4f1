import { useNow } from '@/lib/useNow';
import {
    EDIT_LOOKS_BACK_DAYS,
    MINUTE,
    reviewEdit,
    waitingChange,
    type DoseEvent,
    type EditOutcome,
    type EditReview,
    type EditStart,
    type MedPlan,
    type PlanChanges,
    type RecordedDose,
    type WaitingChange,
} from '@medication-reminder/core';
import { useState } from 'react';
import { useDaysAround } from '../clock/ownerClock';
import { useRecords, type RecordEdit, type RecordsResult } from '../records';
import { revisionEdit } from './planActions';
import { useStays } from './useStays';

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

export function useDosesForEdits(): RecordsResult<DoseEvent> {
    return useRecords('dose-events', useDaysAround(EDIT_LOOKS_BACK_DAYS, 2));
}

/** Not an edit that took effect since `useNow` last ticked. */
export function stillWaiting(plan: MedPlan, now: Date): WaitingChange | null {
    return waitingChange(plan, new Date(now.getTime() + MINUTE));
}

/** The one way to change a stored plan's schedule. `changes` come from `changedFields`. */
export function useSafeEdit(): SafeEdit {
    const now = useNow();
    const { rows: recorded } = useDosesForEdits();
    const { stays } = useStays();
    const [question, setQuestion] = useState<StartQuestion | null>(null);

    /** The patient sees the plan as last written, so her answer covers what still waits. A stop is not held up by it. */
    function withWaiting(
        plan: MedPlan,
        edited: PlanChanges,
    ): { changes: PlanChanges; reviewAt(at: Date): EditReview } {
        const stops = edited.active === false || edited.removed;
        const waiting = stops ? null : stillWaiting(plan, now);
        const changes = { ...waiting?.changes, ...edited };
        return {
            changes,
            reviewAt: (at) => ({
                ...reviewEdit(plan, changes, recorded, at, stays),
                ...(waiting && { mustAsk: true, suggested: 'later' }),
            }),
        };
    }

    function outcomeOf(plan: MedPlan, edited: PlanChanges): EditOutcome {
        const review = withWaiting(plan, edited).reviewAt(now);
        return review[review.suggested];
    }

    async function editsFor(
        plan: MedPlan,
        edited: PlanChanges,
    ): Promise<RecordEdit[] | null> {
        const { changes, reviewAt } = withWaiting(plan, edited);
        if (Object.keys(changes).length === 0) return [];
        const review = reviewAt(new Date());
        const start = review.mustAsk
            ? await new Promise<EditStart | null>((answer) =>
                  setQuestion({ review, answer }),
              ).finally(() => setQuestion(null))
            : review.suggested;
        if (!start) return null;
        // Read the clock again: the question may have stood open for long.
        const { effectiveAt } = reviewAt(new Date())[start];
        return [revisionEdit(plan.id, changes, { effectiveAt })];
    }

    return { recorded, outcomeOf, editsFor, question };
}
