import { useLeaveGuard } from '@/components/form';
import { confirm } from '@/components/ui';
import { i18n } from '@/i18n';
import { useNow } from '@/lib/useNow';
import {
    changedFields,
    coveredUntil,
    ENDLESS,
    finalDate,
    isInUse,
    isUnderstood,
    usedIn,
    type MedPlan,
    type Prescription,
} from '@medication-reminder/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useToday } from '../clock/ownerClock';
import { useSafeEdit, type StartQuestion } from '../medications/useSafeEdit';
import { useRecordOwner, type RecordEdit } from '../records';
import {
    readRefillValues,
    type Problems,
    type RefillEntry,
    type RefillValues,
} from './refillForm';
import type { Stock } from './useStock';

export interface RefillEditor {
    values: RefillValues;
    /** Null while the date or the days cannot be read. */
    entry: RefillEntry | null;
    /** Empty until a save has been refused. */
    problems: Problems;
    plans: MedPlan[];
    /** Whether the plan would end before the prescription does. Saving then lifts its end. */
    endsEarly(plan: MedPlan): boolean;
    question: StartQuestion | null;
    update(values: Partial<RefillValues>): void;
    toggle(plan: MedPlan): void;
    save(): Promise<void>;
    remove(): Promise<void>;
}

const BY_RULE = { printed: null, collectedOn: null };

function valuesOf(
    stored: Prescription | undefined,
    today: string,
): RefillValues {
    const totals = stored?.items.map(({ planId, total }) => [
        planId,
        String(total ?? ''),
    ]);
    return {
        date: stored?.date ?? today,
        days: String(stored?.days ?? 28),
        refills: stored?.refills ?? [BY_RULE, BY_RULE],
        totals: Object.fromEntries(totals ?? []),
    };
}

export function useRefillEditor(
    stored: Prescription | undefined,
    stock: Stock,
): RefillEditor {
    const now = useNow();
    const today = useToday();
    const { timeZone } = useRecordOwner();
    const { editsFor, question } = useSafeEdit();
    const [opened] = useState(() => ({
        id: stored?.id ?? randomUUID(),
        values: valuesOf(stored, today),
    }));
    const [values, setValues] = useState(opened.values);
    const [refused, setRefused] = useState(false);
    const leave = useLeaveGuard(values !== opened.values);
    const plans = stock.plans.filter(
        (plan) => isInUse(plan, now) && isUnderstood(plan),
    );
    const { entry, problems } = readRefillValues(values, plans, today);
    const readable = !problems.date && !problems.days;

    const endsEarly = (plan: MedPlan): boolean =>
        readable &&
        plan.id in values.totals &&
        // An end that she set after the medicine joined the prescription stands.
        !(plan.id in opened.values.totals) &&
        !!(plan.endDate ?? plan.doseCount) &&
        (finalDate(plan) ?? '') < coveredUntil(entry);

    function toggle(plan: MedPlan): void {
        const { [plan.id]: total, ...others } = values.totals;
        const proposed = String(
            usedIn({ ...plan, ...ENDLESS, revisions: [] }, entry.days, now) ??
                '',
        );
        setValues({
            ...values,
            totals:
                total === undefined
                    ? { ...others, [plan.id]: proposed }
                    : others,
        });
    }

    async function save(): Promise<void> {
        if (Object.keys(problems).length > 0) return setRefused(true);
        const row = {
            ...entry,
            id: opened.id,
            timeZone: stored?.timeZone ?? timeZone,
        };
        const edits: RecordEdit[] = [{ table: 'prescriptions', row }];
        for (const plan of plans.filter(endsEarly)) {
            const revisions = await editsFor(
                plan,
                changedFields(plan, ENDLESS),
            );
            if (!revisions) return;
            edits.push(...revisions);
        }
        if (await stock.save(edits, i18n.t('common.saved'))) leave();
    }

    async function remove(): Promise<void> {
        const agreed = await confirm({
            title: i18n.t('pickUps.form.removeTitle'),
            message: i18n.t('pickUps.form.removeMessage'),
            confirmLabel: i18n.t('common.delete'),
            destructive: true,
        });
        const edit: RecordEdit = {
            table: 'prescriptions',
            row: { id: opened.id },
            deleted: true,
        };
        if (agreed && (await stock.save([edit], i18n.t('common.deleted'))))
            leave();
    }

    return {
        values,
        entry: readable ? entry : null,
        problems: refused ? problems : {},
        plans,
        endsEarly,
        question,
        update: (changed) => setValues({ ...values, ...changed }),
        toggle,
        save,
        remove,
    };
}
