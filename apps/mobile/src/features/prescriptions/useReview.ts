import { i18n } from '@/i18n';
import { useNow } from '@/lib/useNow';
import {
    comparePrescription,
    daysLeft,
    draftOf,
    prescriptionIdOf,
    termsOf,
    toWallClock,
    usualTimes,
    type Collected,
    type Drug,
    type MedPlan,
    type PickUpTerms,
    type ScannedPrescription,
} from '@medication-reminder/core';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { supplyEdit } from '../medications';
import { revisionEdit } from '../medications/planActions';
import { useSafeEdit, type StartQuestion } from '../medications/useSafeEdit';
import { useRecordOwner, type RecordEdit } from '../records';
import { isKept, lineOf, type Answers, type Line } from './lines';
import type { Stock } from './useStock';

export interface Scanned {
    paper: ScannedPrescription;
    collected: Collected;
}

/** What she can set for the prescription as a whole. */
export interface Choices {
    terms: PickUpTerms;
    /** An ordinary prescription's plans go on after its days. */
    goesOn: boolean;
    /** The ids of unlisted plans that she wants paused. */
    paused: string[];
}

export interface Review {
    lines: Line[];
    unlisted: MedPlan[];
    choices: Choices;
    question: StartQuestion | null;
    choose(choices: Partial<Choices>): void;
    answer(line: number, answers: Answers): void;
    /** False if she backs out, or it could not be saved. */
    save(): Promise<boolean>;
}

export function useReview(
    { paper, collected }: Scanned,
    drugs: Drug[] | undefined,
    stock: Stock,
): Review {
    const now = useNow();
    const { timeZone } = useRecordOwner();
    const { plans, prescriptions, restocked } = stock;
    const { editsFor, question } = useSafeEdit();
    const today = toWallClock(now, timeZone).date;
    const id = prescriptionIdOf(paper);
    const stored = prescriptions.find((row) => row.id === id);
    const [newIds] = useState(() => paper.items.map(() => randomUUID()));
    const [answers, setAnswers] = useState<Answers[]>(() =>
        paper.items.map(() => ({})),
    );
    const [choices, setChoices] = useState<Choices>(() => ({
        terms: stored ?? termsOf(paper, collected, today),
        goesOn: false,
        paused: [],
    }));

    const { drafts, pairings, unlisted } = useMemo(() => {
        const setting = {
            days: paper.days,
            usual: usualTimes(plans, now),
            now: toWallClock(now, timeZone),
        };
        const drafts = paper.items.map((item) =>
            draftOf(
                item,
                drugs?.find(({ code }) => code === item.code),
                setting,
            ),
        );
        return { drafts, ...comparePrescription(drafts, plans, now) };
    }, [paper, drugs, plans, now, timeZone]);

    const stocked = collected === 'today';
    const days = stocked ? paper.days : daysLeft(paper, today);
    const lasting =
        paper.refillable || choices.goesOn ? null : { days, whole: stocked };
    const added = stored?.items.map(({ planId }) => planId) ?? [];
    const lines = pairings.map((pairing, at) =>
        lineOf(
            {
                pairing,
                alone: drafts[at]!,
                newId: newIds[at]!,
                answers: answers[at]!,
            },
            { lasting, stocked, today, timeZone, added, restocked },
        ),
    );

    async function save(): Promise<boolean> {
        const kept = lines.filter(isKept);
        const paused = unlisted
            .filter((plan) => choices.paused.includes(plan.id))
            .map((plan) => ({
                plan,
                planId: plan.id,
                changes: { active: false },
                supply: null,
            }));
        const edits: RecordEdit[] = [];
        for (const { plan, planId, changes, supply } of [...kept, ...paused]) {
            const revisions = plan
                ? await editsFor(plan, changes)
                : [revisionEdit(planId, changes, { id: planId })];
            if (!revisions) return false;
            edits.push(...revisions);
            if (supply) edits.push(supplyEdit(planId, supply));
        }
        const items = [
            ...(stored?.items.filter(({ planId }) =>
                plans.some((plan) => plan.id === planId && !plan.removed),
            ) ?? []),
            ...kept.map(({ planId, total }) => ({ planId, total })),
        ];
        edits.push({
            table: 'prescriptions',
            row: { ...choices.terms, id, timeZone, items },
        });
        return stock.save(
            edits,
            i18n.t('scan.review.saved', { count: kept.length }),
        );
    }

    return {
        lines,
        unlisted,
        choices,
        question,
        choose: (chosen) => setChoices({ ...choices, ...chosen }),
        answer: (line, given) =>
            setAnswers(
                answers.map((old, at) =>
                    at === line ? { ...old, ...given } : old,
                ),
            ),
        save,
    };
}
