import {
    Button,
    Row,
    RowGroup,
    Section,
    showError,
    showToast,
} from '@/components/ui';
import { signOut } from '@/features/settings/accountActions';
import { downloadMyData } from '@/features/settings/download';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function onError(error: unknown): void {
    showError(error, 'settings');
}

export function AccountSection(): ReactNode {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const leave = useMutation({ mutationFn: signOut, onError });
    const download = useMutation({
        mutationFn: downloadMyData,
        onError,
        onSuccess: (count) => {
            if (count > 0)
                showToast(t('settings.download.lacks', { count }), {
                    failed: true,
                });
        },
    });
    return (
        <Section title={t('settings.account')}>
            <RowGroup>
                <Row
                    icon="shield-checkmark"
                    title={t('settings.privacy.title')}
                    onPress={() => navigate('PrivacyPolicy')}
                />
                <Row
                    icon="key"
                    tone="warning"
                    title={t('settings.password.title')}
                    onPress={() => navigate('ChangePassword')}
                />
                <Row
                    icon="download"
                    tone="secondary"
                    title={t('settings.download.title')}
                    detail={t(
                        download.isPending
                            ? 'settings.download.busy'
                            : 'settings.download.detail',
                    )}
                    disabled={download.isPending}
                    onPress={() => download.mutate()}
                />
                <Row
                    icon="trash"
                    tone="danger"
                    title={t('settings.deletion.title')}
                    onPress={() => navigate('DeleteAccount')}
                />
            </RowGroup>
            <Button
                variant="danger"
                icon="log-out-outline"
                label={t('account.signOut.action')}
                busy={leave.isPending}
                onPress={() => leave.mutate()}
            />
        </Section>
    );
}
