import { MessageCard, WhenLoaded } from '@/components/state';
import { Screen } from '@/components/ui';
import { useRecords } from '@/features/records';
import { useHeld } from '@/lib/useHeld';
import {
    companionOf,
    dateSchema,
    GLUCOSE_CONTEXTS,
    instantsAround,
    MAIN_MEALS,
    spanEnding,
    timeOfDaySchema,
    VITAL_TYPES,
    type GlucoseContext,
    type MainMeal,
    type SittingName,
    type VitalType,
} from '@medication-reminder/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { VitalEntryForm } from './VitalEntryForm';

// An address can be typed, so whatever is wrong in it is left out.
const paramsSchema = z.object({
    type: z.enum(VITAL_TYPES).catch('bp'),
    date: dateSchema.optional().catch(undefined),
    time: timeOfDaySchema.optional().catch(undefined),
    id: z.string().optional(),
    context: z.enum(GLUCOSE_CONTEXTS).optional().catch(undefined),
    meal: z.enum(MAIN_MEALS).optional().catch(undefined),
    sitting: z.string().optional(),
});

/** `date` and `time` back-date a new reading; `date` and `id` edit one. */
type Params = {
    type?: VitalType;
    date?: string;
    time?: string;
    id?: string;
    context?: GlucoseContext;
    meal?: MainMeal;
    /** Both readings of this 722 sitting are wanted. */
    sitting?: SittingName;
};

export function VitalEntryScreen({
    route,
}: StaticScreenProps<Params>): ReactNode {
    const { type, date, time, id, context, meal, sitting } = paramsSchema.parse(
        route.params ?? {},
    );
    const [start, setStart] = useState({
        type,
        when: date && time ? { date, time } : null,
    });
    if (id && date) return <EditReading id={id} date={date} />;
    return (
        <VitalEntryForm
            key={start.type}
            type={start.type}
            preset={{ when: start.when, glucoseContext: context, meal }}
            inSitting={!!sitting}
            onChangeType={(next, when) => setStart({ type: next, when })}
        />
    );
}

function EditReading({ id, date }: { id: string; date: string }): ReactNode {
    const { t } = useTranslation();
    const { rows, status, retry } = useRecords(
        'vitals',
        instantsAround(spanEnding(date, 1)),
    );
    const reading = rows.find((row) => row.id === id);
    // Held, because saving may move the reading out of the loaded day.
    const editing = useHeld(
        reading && { reading, companion: companionOf(reading, rows) },
    );

    if (editing)
        return <VitalEntryForm type={editing.reading.type} editing={editing} />;
    return (
        <Screen title={t('vitals.form.editTitle')}>
            <WhenLoaded status={status} retry={retry}>
                <MessageCard
                    icon="search"
                    title={t('vitals.form.gone')}
                    message={t('vitals.form.goneHelp')}
                />
            </WhenLoaded>
        </Screen>
    );
}
