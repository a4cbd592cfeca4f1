import { FormTextField } from '@/components/form';
import { Button, Stack } from '@/components/ui';
import { useNow } from '@/lib/useNow';
import { parseBirthYear } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export function BirthYearField(): ReactNode {
    const { t } = useTranslation();
    const { control, setValue } = useFormContext<{ birthYear: string }>();
    const typed = useWatch({ control, name: 'birthYear' });
    const parsed = parseBirthYear(typed, useNow().getFullYear());
    return (
        <Stack gap="sm">
            <FormTextField
                control={control}
                name="birthYear"
                area="account"
                label={t('account.profile.birthYear')}
                hint={t('account.profile.birthYearHint')}
                inputMode="numeric"
            />
            {'rocYear' in parsed && (
                <Button
                    compact
                    variant="tinted"
                    label={t('account.profile.rocYear', {
                        rocYear: parsed.rocYear,
                        year: parsed.year,
                    })}
                    onPress={() =>
                        setValue('birthYear', String(parsed.year), {
                            shouldValidate: true,
                            shouldDirty: true,
                        })
                    }
                />
            )}
        </Stack>
    );
}
