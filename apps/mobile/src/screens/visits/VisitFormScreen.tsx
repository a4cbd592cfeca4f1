import {
    ChipsField,
    FormTextField,
    MomentField,
    SaveButton,
} from '@/components/form';
import { MessageCard, WhenLoaded } from '@/components/state';
import { Button, Inline, Screen } from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import { useRecordOwner } from '@/features/records';
import { markAttended } from '@/features/visits/actions';
import {
    useVisitEditor,
    type VisitForm,
} from '@/features/visits/useVisitEditor';
import { useVisits } from '@/features/visits/useVisits';
import { distinctClocks } from '@/features/visits/visitClock';
import { placeText, recentPlaces } from '@/features/visits/visitForm';
import { zoneName } from '@/i18n/dates';
import { reasonText } from '@/i18n/reasons';
import { useNow } from '@/lib/useNow';
import {
    instantOf,
    TAIPEI,
    VISIT_LEAD_MINUTES,
    visitReminderAt,
    type Visit,
} from '@medication-reminder/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

type Props = StaticScreenProps<{ visitId?: string } | undefined>;

export function VisitFormScreen({ route: { params } }: Props): ReactNode {
    const { t } = useTranslation();
    const { rows, status, retry } = useVisits();
    const visit = rows.find(({ id }) => id === params?.visitId);
    if (visit || !params?.visitId)
        return <VisitEditor key={visit?.id} visit={visit} />;
    return (
        <Screen title={t('visits.edit')}>
            <WhenLoaded status={status} retry={retry}>
                <MessageCard icon="calendar" title={t('visits.gone')} />
            </WhenLoaded>
        </Screen>
    );
}

function VisitEditor({ visit }: { visit: Visit | undefined }): ReactNode {
    const { t } = useTranslation();
    const { form, save, remove } = useVisitEditor(visit);
    const { control } = form;
    return (
        <Screen
            title={t(visit ? 'visits.edit' : 'visits.add')}
            footer={<SaveButton control={control} onPress={save} />}
        >
            <FormTextField
                control={control}
                name="hospital"
                icon="business-outline"
                label={t('visits.hospital')}
            />
            <RecentPlaces form={form} />
            <FormTextField
                control={control}
                name="department"
                label={t('visits.department')}
            />
            <TimeFields form={form} />
            <FormTextField
                control={control}
                name="notes"
                multiline
                label={t('visits.notes')}
                hint={t('visits.notesHint')}
            />
            {visit?.status === 'attended' && (
                <Button
                    variant="outline"
                    label={t('visits.unattend')}
                    onPress={() => markAttended(visit, false)}
                />
            )}
            {visit && (
                <Button
                    variant="danger"
                    icon="trash-outline"
                    label={t('visits.delete')}
                    onPress={remove}
                />
            )}
        </Screen>
    );
}

function RecentPlaces({ form }: { form: VisitForm }): ReactNode {
    const places = recentPlaces(useVisits().rows);
    const typed = useWatch({ control: form.control, name: 'hospital' });
    if (typed || places.length === 0) return null;
    const fill = (place: Visit): void => {
        for (const name of ['hospital', 'department'] as const)
            form.setValue(name, place[name], {
                shouldDirty: true,
                shouldValidate: true,
            });
    };
    return (
        <Inline wrap gap="sm">
            {places.map((place) => (
                <Button
                    key={place.id}
                    compact
                    variant="tinted"
                    label={placeText(place)}
                    onPress={() => fill(place)}
                />
            ))}
        </Inline>
    );
}

function TimeFields({ form: { control } }: { form: VisitForm }): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const momentText = useMomentText();
    const {
        field: { ref, ...clock },
        fieldState: { error },
    } = useController({ control, name: 'clock' });
    const { field: lead } = useController({ control, name: 'leadMinutes' });
    const { field: zone, formState } = useController({
        control,
        name: 'timeZone',
    });
    const here = useRecordOwner().timeZone;
    const zones = distinctClocks(
        [formState.defaultValues?.timeZone ?? TAIPEI, TAIPEI, here],
        now,
    );
    const at = instantOf(clock.value, zone.value);
    const ringsAt =
        at &&
        visitReminderAt({ at: at.toISOString(), leadMinutes: lead.value });
    const hint =
        ringsAt &&
        t(ringsAt > now ? 'visits.reminder' : 'visits.late.message', {
            when: momentText(ringsAt),
        });
    return (
        <>
            <MomentField
                ref={ref}
                value={clock.value}
                onChange={clock.onChange}
                error={error && reasonText(error.message ?? '')}
            />
            {zones.length > 1 && (
                <ChipsField
                    label={t('visits.clock')}
                    options={zones.map((value) => ({
                        value,
                        label:
                            value === here && here !== TAIPEI
                                ? t('visits.localTime')
                                : t('visits.zoneTime', {
                                      zone: zoneName(value),
                                  }),
                    }))}
                    value={zone.value}
                    onChange={zone.onChange}
                />
            )}
            <ChipsField
                label={t('visits.remind')}
                hint={hint ?? undefined}
                options={VISIT_LEAD_MINUTES.map((value) => ({
                    value,
                    label: t(`visits.leads.${value}`),
                }))}
                value={lead.value}
                onChange={lead.onChange}
            />
        </>
    );
}
