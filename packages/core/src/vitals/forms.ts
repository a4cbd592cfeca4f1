import { z } from 'zod';
import { noteSchema, wallClockSchema } from '../common';
import { fromWallClock, type WallClock } from '../time';
import {
    contextOf,
    GLUCOSE_CONTEXTS,
    VITALS,
    type GlucoseContext,
    type TargetLimits,
    type VitalType,
} from './definitions';
import { parseVital, readNumber, readTypedVital } from './parse';
import { addProblems, type VitalReading } from './schemas';
import { checkTarget, NO_LIMITS, type TargetLimit } from './targets';

export interface VitalForm {
    v1: string;
    v2: string;
    /** The pulse beside a blood pressure. It may stay empty. */
    companion: string;
    glucoseContext: GlucoseContext | null;
    /** Null until the person chooses a time. */
    when: WallClock | null;
    note: string;
}

export interface VitalEntry {
    v1: number;
    v2: number | null;
    companion: number | null;
    glucoseContext: GlucoseContext | null;
    /** Null when no time was chosen. */
    takenAt: string | null;
    note: string;
}

const vitalFormFields = z.object({
    v1: z.string(),
    v2: z.string(),
    companion: z.string(),
    glucoseContext: z.enum(GLUCOSE_CONTEXTS).nullable(),
    when: wallClockSchema.nullable(),
    note: noteSchema.unwrap(),
});

/** The clock is read when the form is checked, not when it was opened. */
export function vitalFormSchema(
    type: VitalType,
    timeZone: string,
    now: () => Date,
): z.ZodType<VitalEntry, VitalForm> {
    const { companion: companionType, contexts } = VITALS[type];
    return vitalFormFields.transform((form, context) => {
        const refuse = (field: keyof VitalForm, reason: string): void =>
            addProblems(context, [{ field, reason }]);
        const { v1, v2, problems } = readTypedVital(type, form);
        addProblems(context, problems);

        const companion =
            companionType && form.companion.trim()
                ? parseVital(companionType, { v1: form.companion })
                : null;
        if (companion?.ok === false) refuse('companion', companion.reason);
        if (contexts && !form.glucoseContext)
            refuse('glucoseContext', 'context_required');
        const chosen = form.when && fromWallClock(form.when, timeZone);
        if (chosen && chosen > now()) refuse('when', 'in_future');

        if (v1 === null) return z.NEVER;
        return {
            v1,
            v2,
            companion: companion?.ok ? companion.v1 : null,
            glucoseContext: contexts ? form.glucoseContext : null,
            takenAt: chosen?.toISOString() ?? null,
            note: form.note,
        };
    });
}

/** Empty, or filled from the reading that is being edited. */
export function formFor(
    editing: VitalReading | undefined,
    when: WallClock | null = null,
): VitalForm {
    return {
        v1: String(editing?.v1 ?? ''),
        v2: String(editing?.v2 ?? ''),
        companion: '',
        glucoseContext: editing ? contextOf(editing) : null,
        when,
        note: editing?.note ?? '',
    };
}

interface EntryCircumstances {
    type: VitalType;
    timeZone: string;
    editing?: VitalReading;
    now: Date;
    newId: () => string;
}

/** The rows to store: the reading, then its companion if one was typed. */
export function readingsFrom(
    { companion, takenAt, ...values }: VitalEntry,
    { type, timeZone, editing, now, newId }: EntryCircumstances,
): Omit<VitalReading, 'updatedAt'>[] {
    const reading = {
        ...values,
        id: editing?.id ?? newId(),
        type,
        takenAt: takenAt ?? editing?.takenAt ?? now.toISOString(),
        timeZone,
        source: editing?.source ?? 'manual',
    };
    const beside = VITALS[type].companion;
    if (!beside || companion === null) return [reading];
    const own = { id: newId(), type: beside, v1: companion };
    return [reading, { ...reading, ...own, v2: null, note: '' }];
}

export type TargetForm = Record<TargetLimit, string>;

const TARGET_LIMITS = ['low', 'high', 'low2', 'high2'] as const;

export function targetFormSchema(
    type: VitalType,
): z.ZodType<TargetLimits, TargetForm> {
    return z
        .record(z.enum(TARGET_LIMITS), z.string())
        .transform((form, context) => {
            const limits = { ...NO_LIMITS };
            for (const field of TARGET_LIMITS) {
                const { value, reason } = readNumber(type, form[field]);
                if (reason) addProblems(context, [{ field, reason }]);
                else limits[field] = value;
            }
            addProblems(context, checkTarget(type, limits));
            return limits;
        });
}
