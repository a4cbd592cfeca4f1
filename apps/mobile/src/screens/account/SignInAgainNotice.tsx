import { Notice } from '@/components/ui';
import { useSession } from '@/stores/session';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function SignInAgainNotice(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (!useSession((session) => session.expired)) return null;
    return (
        <Notice
            tone="warning"
            icon="key"
            title={t('account.expired.title')}
            message={t('account.expired.message')}
            action={{
                label: t('account.signIn.submit'),
                onPress: () => navigation.navigate('SignIn'),
            }}
        />
    );
}
