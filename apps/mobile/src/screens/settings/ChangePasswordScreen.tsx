import { FormTextField } from '@/components/form';
import { Button, Screen, showToast, Text } from '@/components/ui';
import { useChangePassword } from '@/features/account/useAuth';
import { zodResolver } from '@hookform/resolvers/zod';
import {
    changePasswordSchema,
    MIN_PASSWORD_LENGTH,
} from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Refusal } from '../account/Refusal';

export function ChangePasswordScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { control, handleSubmit, setFocus } = useForm({
        resolver: zodResolver(changePasswordSchema),
        defaultValues: { password: '', newPassword: '' },
    });
    const { mutate, isPending, error } = useChangePassword();
    const submit = handleSubmit((change) =>
        mutate(change, {
            onSuccess: () => {
                showToast(t('settings.password.done'));
                navigation.goBack();
            },
        }),
    );
    const secret = {
        control,
        area: 'account',
        icon: 'lock-closed-outline',
        secureTextEntry: true,
        autoCapitalize: 'none',
    } as const;

    return (
        <Screen
            title={t('settings.password.title')}
            footer={
                <>
                    <Refusal error={error} area="settings" />
                    <Button
                        label={t('common.save')}
                        busy={isPending}
                        onPress={submit}
                    />
                </>
            }
        >
            <FormTextField
                {...secret}
                name="password"
                label={t('settings.password.current')}
                autoComplete="current-password"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('newPassword')}
            />
            <FormTextField
                {...secret}
                name="newPassword"
                label={t('account.newPassword')}
                hint={t('account.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
                autoComplete="new-password"
                onSubmitEditing={submit}
            />
            <Text color="textSecondary">{t('settings.password.help')}</Text>
        </Screen>
    );
}
