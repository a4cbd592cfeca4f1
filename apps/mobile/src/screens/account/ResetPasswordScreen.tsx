import { Button, Screen, Text } from '@/components/ui';
import { useSendCode } from '@/features/account/useAuth';
import { zodResolver } from '@hookform/resolvers/zod';
import { registerSchema } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CodeStep } from './CodeStep';
import { CredentialFields, useHeldIdentifier } from './CredentialFields';
import { Refusal } from './Refusal';

const schema = registerSchema.pick({ identifier: true, password: true });

export function ResetPasswordScreen(): ReactNode {
    const { t } = useTranslation();
    const form = useForm({
        resolver: zodResolver(schema),
        defaultValues: { identifier: useHeldIdentifier(), password: '' },
    });
    const sendCode = useSendCode();
    const submit = form.handleSubmit((credentials) =>
        sendCode.mutate({ purpose: 'reset', ...credentials }),
    );

    if (sendCode.data)
        return <CodeStep first={sendCode.data} onBack={sendCode.reset} />;
    return (
        <Screen title={t('account.reset.title')} gutter="xxl">
            <Text color="textSecondary">{t('account.reset.help')}</Text>
            <FormProvider {...form}>
                <CredentialFields
                    passwordLabel={t('account.newPassword')}
                    newPassword
                    onSubmit={submit}
                />
            </FormProvider>
            <Refusal error={sendCode.error} />
            <Button
                label={t('account.signUp.submit')}
                busy={sendCode.isPending}
                onPress={submit}
            />
        </Screen>
    );
}
