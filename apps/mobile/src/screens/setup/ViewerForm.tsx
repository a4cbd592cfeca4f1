import { FormTextField, useLeaveGuard } from '@/components/form';
import { Button, Screen } from '@/components/ui';
import { useProfile } from '@/features/account/useProfile';
import { useSaveProfile } from '@/features/account/useSaveProfile';
import { usePendingInvite } from '@/features/sharedWithMe/pendingInvite';
import { zodResolver } from '@hookform/resolvers/zod';
import { nameSchema } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Refusal } from '../account/Refusal';

const schema = z.object({ displayName: nameSchema });

/** A relative gives only a name. The first time, it leads on to the invite. */
export function ViewerForm(): ReactNode {
    const { t } = useTranslation();
    const profile = useProfile();
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(schema),
        defaultValues: { displayName: profile?.displayName ?? '' },
    });
    const save = useSaveProfile();
    const leave = useLeaveGuard(!!profile && formState.isDirty);
    const submit = handleSubmit(({ displayName }) => {
        if (!profile)
            usePendingInvite.setState(({ code }) => ({ code: code ?? '' }));
        save.mutate(
            { role: 'viewer', displayName },
            { onSuccess: profile ? leave : undefined },
        );
    });

    return (
        <Screen
            title={t('account.profile.title')}
            footer={
                <Button
                    label={t(profile ? 'common.save' : 'common.continue')}
                    busy={save.isPending}
                    onPress={submit}
                />
            }
        >
            <FormTextField
                control={control}
                name="displayName"
                label={t('account.profile.name')}
                hint={t('account.profile.viewerNameHint')}
                autoComplete="name"
                onSubmitEditing={submit}
            />
            <Refusal error={save.error} />
        </Screen>
    );
}
