import { Button, Screen, Segments, Text } from '@/components/ui';
import {
    useSendCode,
    useSignIn,
    type Credentials,
} from '@/features/account/useAuth';
import { useSession } from '@/stores/session';
import { zodResolver } from '@hookform/resolvers/zod';
import { loginSchema, registerSchema } from '@medication-reminder/core';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Brand } from './Brand';
import { CodeStep } from './CodeStep';
import { ConsentField } from './ConsentField';
import { CredentialFields, useHeldIdentifier } from './CredentialFields';
import { Refusal } from './Refusal';

const MODES = ['signIn', 'signUp'] as const;

/** Signing in and signing up share one form, so a switch keeps what was typed. */
export function SignInScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const route = useRoute();
    const [mode, setMode] = useState<(typeof MODES)[number]>(
        route.name === 'SignUp' ? 'signUp' : 'signIn',
    );
    const isNew = mode === 'signUp';
    const held = useHeldIdentifier();
    // A restored backup ends every sign-in, and may lack the account itself.
    const mayBeLost = useSession((session) => session.expired) && !!held;
    const form = useForm<Credentials>({
        resolver: zodResolver(
            (isNew ? registerSchema : loginSchema) as typeof loginSchema,
        ),
        defaultValues: { identifier: held, password: '' },
    });
    const signIn = useSignIn();
    const sendCode = useSendCode();
    const { error, isPending } = isNew ? sendCode : signIn;
    const submit = form.handleSubmit((credentials) =>
        isNew
            ? sendCode.mutate({ purpose: 'register', ...credentials })
            : signIn.mutate(credentials),
    );

    if (sendCode.data)
        return <CodeStep first={sendCode.data} onBack={sendCode.reset} />;
    return (
        <Screen title="" gutter="xxl">
            <Brand
                lead={t(`account.${mode}.lead`)}
                accent={t(`account.${mode}.accent`)}
            />
            {(!held || mayBeLost) && (
                <Segments
                    label={t('account.modes')}
                    options={MODES.map((value) => ({
                        value,
                        label: t(`account.${value}.tab`),
                    }))}
                    value={mode}
                    onChange={(next) => {
                        form.clearErrors();
                        setMode(next);
                    }}
                />
            )}
            {mayBeLost && isNew && (
                <Text color="textSecondary">{t('account.lost.hint')}</Text>
            )}
            <FormProvider {...form}>
                <CredentialFields
                    passwordLabel={t('account.password')}
                    newPassword={isNew}
                    onSubmit={submit}
                />
                {isNew && (
                    <ConsentField
                        name="privacyConsent"
                        statement={t('account.consent')}
                    />
                )}
            </FormProvider>
            <Refusal error={error} />
            <Button
                label={t(`account.${mode}.submit`)}
                busy={isPending}
                onPress={submit}
            />
            <Button
                variant="plain"
                label={t(
                    isNew ? 'account.readPolicy' : 'account.forgotPassword',
                )}
                onPress={() =>
                    navigation.navigate(
                        isNew ? 'PrivacyPolicy' : 'ResetPassword',
                    )
                }
            />
        </Screen>
    );
}
