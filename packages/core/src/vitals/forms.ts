import { z } from 'zod';
import { noteSchema, wallClockSchema } from '../common';
import { fromWallClock, MINUTE, type WallClock } from '../time';
import {
    contextOf,
    GLUCOSE_CONTEXTS,
    MAIN_MEALS,
    VITALS,
    type GlucoseContext,
    type MainMeal,
    type TargetLimits,
    type VitalType,
} from './definitions';
import { needsMeal } from './meals';
import { parseVital, readNumber, readTypedVital } from './parse';
import { addProblems, type VitalReading } from './schemas';
import { checkTarget, NO_LIMITS, type TargetLimit } from './targets';

export interface VitalForm {
    v1: string;
    v2: string;
    /** The pulse beside a blood pressure. It may stay empty. */
    companion: string;
    glucoseContext: GlucoseContext | null;
    /** Null leaves it to the clock. */
    meal: MainMeal | null;
    /** Null until the person chooses a time. */
    when: WallClock | null;
    note: string;
}

export interface VitalEntry {
    v1: number;
    v2: number | null;
    companion: number | null;
    glucoseContext: GlucoseContext | null;
    meal?: MainMeal;
    /** Null when no time was chosen. */
    takenAt: string | null;
    note: string;
}

const vitalFormFields = z.object({
    v1: z.string(),
    v2: z.string(),
    companion: z.string(),
    glucoseContext: z.enum(GLUCOSE_CONTEXTS).nullable(),
    meal: z.enum(MAIN_MEALS).nullable(),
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
            meal: (needsMeal(form.glucoseContext) && form.meal) || undefined,
            takenAt: chosen?.toISOString() ?? null,
            note: form.note,
        };
    });
}

/** A stored reading, with the pulse that was recorded beside it. */
export interface EditedReading {
    reading: VitalReading;
    companion?: VitalReading;
}

/** What a new reading's form may be opened with. */
export type FormPreset = Partial<
    Pick<VitalForm, 'when' | 'glucoseContext' | 'meal'>
>;

/** Empty but for the preset, or filled from the reading that is being edited. */
export function formFor(
    editing: EditedReading | undefined,
    preset: FormPreset = {},
): VitalForm {
    const { reading, companion } = editing ?? {};
    return {
        v1: String(reading?.v1 ?? ''),
        v2: String(reading?.v2 ?? ''),
        companion: String(companion?.v1 ?? ''),
        glucoseContext: reading
            ? contextOf(reading)
            : (preset.glucoseContext ?? null),
        meal:
            MAIN_MEALS.find((meal) => meal === (reading ?? preset).meal) ??
            null,
        when: preset.when ?? null,
        note: reading?.note ?? '',
    };
}

interface EntryCircumstances {
    type: VitalType;
    timeZone: string;
    editing?: EditedReading;
    /** The stored readings of the chosen minute, at least. */
    neighbours: readonly VitalReading[];
    now: Date;
    newId: () => string;
}

/** Of readings that are given one time, each falls just after the one before. */
function instantFor(
    chosen: string | null,
    { type, editing, neighbours, now }: EntryCircumstances,
): string {
    const kept = editing?.reading.takenAt;
    if (!chosen) return kept ?? now.toISOString();
    const start = Date.parse(chosen);
    const inMinute = (at: number): boolean =>
        at >= start && at < start + MINUTE;
    if (kept && inMinute(Date.parse(kept))) return kept;
    const taken = neighbours
        .filter((other) => [type, VITALS[type].companion].includes(other.type))
        .map(({ takenAt }) => Date.parse(takenAt) + 1)
        .filter(inMinute);
    return new Date(Math.max(start, ...taken)).toISOString();
}

/** The rows to store: the reading, then its companion if it has one. */
export function readingsFrom(
    { companion, takenAt, ...values }: VitalEntry,
    circumstances: EntryCircumstances,
): Omit<VitalReading, 'updatedAt'>[] {
    const { type, timeZone, editing, newId } = circumstances;
    const moment = { takenAt: instantFor(takenAt, circumstances), timeZone };
    const reading = {
        id: editing?.reading.id ?? newId(),
        source: 'manual' as const,
        ...editing?.reading,
        ...values,
        ...moment,
        type,
    };
    const beside = VITALS[type].companion;
    if (!beside || companion === null) return [reading];
    const pulse = editing?.companion ?? {
        id: newId(),
        type: beside,
        source: 'manual' as const,
        v2: null,
        glucoseContext: null,
        note: '',
    };
    return [reading, { ...pulse, ...moment, v1: companion }];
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
