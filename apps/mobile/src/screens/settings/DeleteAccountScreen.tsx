import { FormTextField } from '@/components/form';
import {
    Button,
    confirm,
    Notice,
    Row,
    RowGroup,
    Screen,
    showToast,
} from '@/components/ui';
import { useProfile } from '@/features/account/useProfile';
import { deleteAccount } from '@/features/settings/accountActions';
import { zodResolver } from '@hookform/resolvers/zod';
import { deleteAccountSchema } from '@medication-reminder/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Refusal } from '../account/Refusal';

export function DeleteAccountScreen(): ReactNode {
    const { t } = useTranslation();
    const isPatient = useProfile()?.role === 'patient';
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(deleteAccountSchema),
        defaultValues: { password: '' },
    });
    const { mutate, isPending, error } = useMutation({
        mutationFn: deleteAccount,
        // The mutation holds the password.
        gcTime: 0,
        onSuccess: () => showToast(t('settings.deletion.done')),
    });
    const submit = handleSubmit(async ({ password }) => {
        const sure = await confirm({
            icon: 'warning',
            tone: 'danger',
            title: t('settings.deletion.question'),
            message: t('settings.deletion.final'),
            confirmLabel: t('settings.deletion.confirm'),
            destructive: true,
        });
        if (sure) mutate(password);
    });

    return (
        <Screen
            title={t('settings.deletion.title')}
            footer={
                <>
                    <Refusal error={error} area="settings" />
                    <Button
                        variant="danger"
                        label={t('settings.deletion.action')}
                        busy={isPending}
                        onPress={submit}
                    />
                </>
            }
        >
            <Notice
                tone="warning"
                title={t('settings.deletion.final')}
                message={t('settings.deletion.keepCopy')}
            />
            <RowGroup>
                <Row
                    icon="trash"
                    tone="danger"
                    title={t('settings.deletion.server')}
                    detail={t('settings.deletion.serverDetail')}
                />
                <Row
                    icon="people"
                    tone="danger"
                    title={t('settings.deletion.sharing')}
                    detail={t('settings.deletion.sharingDetail')}
                />
                {isPatient && (
                    <Row
                        icon="notifications-off"
                        tone="danger"
                        title={t('settings.deletion.device')}
                        detail={t('settings.deletion.deviceDetail')}
                    />
                )}
            </RowGroup>
            <FormTextField
                control={control}
                name="password"
                label={t('settings.deletion.password')}
                icon="lock-closed-outline"
                secureTextEntry
                autoCapitalize="none"
                autoComplete="current-password"
                onSubmitEditing={submit}
            />
        </Screen>
    );
}
