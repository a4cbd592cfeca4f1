import { ChipsField, FormTextField, useLeaveGuard } from '@/components/form';
import { Button, Screen, Sheet, Stack, Text } from '@/components/ui';
import { patientFormSchema } from '@/features/account/patientForm';
import { useProfile } from '@/features/account/useProfile';
import { useSaveProfile } from '@/features/account/useSaveProfile';
import {
    medicinesQuery,
    operatorConfigQuery,
} from '@/features/catalog/queries';
import { listText } from '@/i18n/lists';
import { reasonText } from '@/i18n/reasons';
import { zodResolver } from '@hookform/resolvers/zod';
import { SEXES } from '@medication-reminder/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConsentField } from '../account/ConsentField';
import { Refusal } from '../account/Refusal';
import { CallButton } from '../hotline/CallButton';
import { BiometricsOffer } from '../lock/BiometricsOffer';
import { BirthYearField } from './BirthYearField';
import { CatalogField } from './CatalogField';

/** Sets up a patient's profile, changes it, or enrols a relative as a patient. */
export function PatientForm(): ReactNode {
    const { t } = useTranslation();
    const profile = useProfile();
    const enrolled = profile?.role === 'patient';
    const form = useForm({
        resolver: zodResolver(patientFormSchema),
        defaultValues: {
            displayName: profile?.displayName ?? '',
            birthYear: String(profile?.birthYear ?? ''),
            sex: profile?.sex ?? undefined,
            medicineIds: profile?.medicineIds ?? [],
            conditionIds: profile?.conditionIds ?? [],
            eligibilityConfirmed: enrolled || undefined,
        },
    });
    const save = useSaveProfile();
    const leave = useLeaveGuard(form.formState.isDirty);
    const submit = form.handleSubmit((values) =>
        save.mutate(
            { role: 'patient', ...values },
            { onSuccess: profile ? leave : undefined },
        ),
    );
    const ineligible =
        save.error &&
        'reason' in save.error &&
        save.error.reason === 'no_sponsor_medicine';

    return (
        <Screen
            title={t('account.profile.title')}
            footer={
                <>
                    {!ineligible && <Refusal error={save.error} />}
                    <Button
                        label={t(
                            enrolled ? 'common.save' : 'account.profile.finish',
                        )}
                        busy={save.isPending}
                        onPress={submit}
                    />
                </>
            }
        >
            <FormProvider {...form}>
                <Stack gap="xl">
                    <FormTextField
                        control={form.control}
                        name="displayName"
                        label={t('account.profile.name')}
                        hint={t('account.profile.nameHint')}
                        autoComplete="name"
                    />
                    <BirthYearField />
                    <SexField />
                    <MedicinesField />
                    <CatalogField name="conditionIds" />
                    {!enrolled && (
                        <ConsentField
                            name="eligibilityConfirmed"
                            statement={t('account.profile.declaration')}
                        />
                    )}
                    {!profile && <BiometricsOffer />}
                </Stack>
            </FormProvider>
            {ineligible && (
                <Sheet
                    title={t('account.ineligible.title')}
                    onClose={save.reset}
                >
                    <Text>{t('account.ineligible.reason')}</Text>
                    <Text variant="rowTitle">
                        {t('account.ineligible.advice')}
                    </Text>
                    <CallButton />
                    <Button
                        variant="outline"
                        label={t('account.ineligible.check')}
                        onPress={save.reset}
                    />
                </Sheet>
            )}
        </Screen>
    );
}

function SexField(): ReactNode {
    const { t } = useTranslation();
    const options = SEXES.map((value) => ({
        value,
        label: t(`account.profile.sexes.${value}`),
    }));
    return (
        <Controller
            name="sex"
            render={({ field, fieldState }) => (
                <ChipsField
                    ref={field.ref}
                    label={t('account.profile.sex')}
                    error={
                        fieldState.error &&
                        reasonText('sex_required', 'account')
                    }
                    options={options}
                    value={field.value}
                    onChange={field.onChange}
                />
            )}
        />
    );
}

/** Which medicines qualify is told only for the sample list, and by no maker's trade name. */
function MedicinesField(): ReactNode {
    const { t } = useTranslation();
    const medicines = useQuery(medicinesQuery);
    const sample = useQuery(operatorConfigQuery).data?.sample;
    const names = medicines.data
        ?.filter((medicine) => medicine.sponsorProduct)
        .map((medicine) => medicine.name);
    const hint =
        sample && names
            ? t('account.profile.sampleSponsors', {
                  names: listText(names),
              })
            : undefined;
    return <CatalogField name="medicineIds" hint={hint} />;
}
