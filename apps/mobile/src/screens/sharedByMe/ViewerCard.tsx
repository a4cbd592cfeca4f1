import {
    Avatar,
    Button,
    Card,
    confirm,
    Divider,
    Inline,
    Notice,
    Row,
    showToast,
} from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import { useEndGrant } from '@/features/sharedByMe/mutations';
import { errorText } from '@/i18n/reasons';
import { type GivenGrant } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GrantSwitches } from './GrantSwitches';

interface Props {
    grant: GivenGrant;
}

export function ViewerCard({ grant }: Props): ReactNode {
    const { t } = useTranslation();
    const { name, joinedAs, maskedContact } = grant.viewer;
    const when = useMomentText()(grant.createdAt);
    const isRenamed = joinedAs && joinedAs !== name;
    const joined = t(
        isRenamed ? 'sharing.viewers.joinedAs' : 'sharing.viewers.joined',
        { when, name: joinedAs },
    );
    return (
        <Card aria-label={name}>
            <Row
                flush
                leading={<Avatar name={name} />}
                title={name}
                detail={`${maskedContact}\n${joined}`}
            />
            <Divider />
            <GrantSwitches grant={grant} />
            <Divider />
            <Actions grant={grant} />
        </Card>
    );
}

function Actions({ grant }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { name } = grant.viewer;
    const revoke = useEndGrant(grant.id, () =>
        showToast(t('sharing.revoke.done', { name })),
    );
    const askToRevoke = async (): Promise<void> => {
        const sure = await confirm({
            title: t('sharing.revoke.title', { name }),
            message: t('sharing.revoke.message'),
            confirmLabel: t('sharing.revoke.action'),
            destructive: true,
        });
        if (sure) revoke.mutate();
    };
    return (
        <>
            {revoke.isError && (
                <Notice
                    tone="danger"
                    title={t('sharing.revoke.failed', { name })}
                    message={errorText(revoke.error, 'sharing')}
                />
            )}
            <Inline wrap gap="sm">
                <Button
                    compact
                    grow
                    variant="outline"
                    label={t('sharing.preview.title')}
                    onPress={() =>
                        navigation.navigate('SharePreview', {
                            grantId: grant.id,
                        })
                    }
                />
                <Button
                    compact
                    grow
                    variant="danger"
                    label={t('sharing.revoke.action')}
                    busy={revoke.isPending}
                    onPress={askToRevoke}
                />
            </Inline>
        </>
    );
}
