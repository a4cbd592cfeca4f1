import { FormTextField } from '@/components/form';
import type { Credentials } from '@/features/account/useAuth';
import { useSession } from '@/stores/session';
import { MIN_PASSWORD_LENGTH } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface Props {
    passwordLabel: string;
    newPassword: boolean;
    onSubmit: () => void;
}

/** A device that still holds an account takes only that account's password. */
export function useHeldIdentifier(): string {
    return useSession(
        (session) =>
            (session.account?.profile?.role === 'patient' ||
            session.locked ||
            session.covered
                ? session.account?.identifier
                : '') ?? '',
    );
}

export function CredentialFields({
    passwordLabel,
    newPassword,
    onSubmit,
}: Props): ReactNode {
    const { t } = useTranslation();
    const { control, setFocus } = useFormContext<Credentials>();
    const held = useHeldIdentifier();
    const plain = {
        control,
        area: 'account',
        autoCapitalize: 'none',
        autoCorrect: false,
    } as const;
    return (
        <>
            <FormTextField
                {...plain}
                name="identifier"
                icon="person-outline"
                label={t('account.identifier')}
                readOnly={!!held}
                inputMode="email"
                autoComplete="username"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('password')}
            />
            <FormTextField
                {...plain}
                name="password"
                icon="lock-closed-outline"
                label={passwordLabel}
                hint={
                    newPassword
                        ? t('account.passwordHint', {
                              limit: MIN_PASSWORD_LENGTH,
                          })
                        : undefined
                }
                secureTextEntry
                autoComplete={newPassword ? 'new-password' : 'current-password'}
                enterKeyHint="go"
                onSubmitEditing={onSubmit}
            />
        </>
    );
}
