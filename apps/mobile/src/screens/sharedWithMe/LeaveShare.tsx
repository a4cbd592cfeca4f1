import { Button, confirm, Notice, showToast } from '@/components/ui';
import { useEndGrant } from '@/features/sharedByMe/mutations';
import { keepCallNumber } from '@/features/sharedWithMe/callNumbers';
import type { Share } from '@/features/sharedWithMe/shares';
import { errorText } from '@/i18n/reasons';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function LeaveShare({ share }: { share: Share }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { name } = share.patient;
    const leave = useEndGrant(share.grantId, () => {
        // If storage fails, the number goes at signing out.
        keepCallNumber(share.grantId).catch(() => undefined);
        showToast(t('family.leave.done', { name }));
        navigation.navigate('Tabs', { screen: 'Family' }, { pop: true });
    });
    const askToLeave = async (): Promise<void> => {
        const sure = await confirm({
            title: t('family.leave.title', { name }),
            message: t('family.leave.message'),
            confirmLabel: t('family.leave.confirm'),
            destructive: true,
        });
        if (sure) leave.mutate();
    };
    return (
        <>
            {leave.isError && (
                <Notice
                    tone="danger"
                    title={t('family.leave.failed')}
                    message={errorText(leave.error, 'sharing')}
                />
            )}
            <Button
                variant="danger"
                label={t('family.leave.action')}
                busy={leave.isPending}
                onPress={askToLeave}
            />
        </>
    );
}
