import { Notice } from '@/components/ui';
import { patientIdOf, useHasSignInEnded, useSession } from '@/stores/session';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function SignInAgainNotice(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isPatient = !!useSession(patientIdOf);
    if (!useHasSignInEnded()) return null;
    return (
        <Notice
            tone="warning"
            icon="key"
            title={t('account.expired.title')}
            message={t(
                isPatient ? 'account.expired.message' : 'account.expired.why',
            )}
            action={{
                label: t('account.signIn.submit'),
                onPress: () => navigation.navigate('SignIn'),
            }}
        />
    );
}
