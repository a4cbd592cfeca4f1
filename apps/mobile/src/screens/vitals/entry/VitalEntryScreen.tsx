import { MessageCard, WhenLoaded } from '@/components/state';
import { Screen } from '@/components/ui';
import { useRecords } from '@/features/records';
import { useHeld } from '@/lib/useHeld';
import {
    dateSchema,
    instantsAround,
    spanEnding,
    timeOfDaySchema,
    VITAL_TYPES,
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
});

/** `date` and `time` back-date a new reading; `date` and `id` edit one. */
type Params = { type?: VitalType; date?: string; time?: string; id?: string };

export function VitalEntryScreen({
    route,
}: StaticScreenProps<Params>): ReactNode {
    const { date, time, id, ...asked } = paramsSchema.parse(route.params ?? {});
    const [type, setType] = useState(asked.type);
    if (id && date) return <EditReading id={id} date={date} />;
    return (
        <VitalEntryForm
            key={type}
            type={type}
            when={date && time ? { date, time } : undefined}
            onChangeType={setType}
        />
    );
}

function EditReading({ id, date }: { id: string; date: string }): ReactNode {
    const { t } = useTranslation();
    const { rows, status, retry } = useRecords(
        'vitals',
        instantsAround(spanEnding(date, 1)),
    );
    // Held, because saving may move the reading out of the loaded day.
    const reading = useHeld(rows.find((row) => row.id === id));

    if (reading)
        return <VitalEntryForm type={reading.type} editing={reading} />;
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
