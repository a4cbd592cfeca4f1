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
    SwitchRow,
} from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import { useChangeScopes, useEndGrant } from '@/features/sharedByMe/mutations';
import { scopeName, scopeTile } from '@/features/sharedByMe/scopes';
import { errorText } from '@/i18n/reasons';
import { toggled } from '@/lib/toggled';
import { SCOPES, type GivenGrant } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    grant: GivenGrant;
}

export function ViewerCard({ grant }: Props): ReactNode {
    const { t } = useTranslation();
    const { name, maskedContact } = grant.viewer;
    const when = useMomentText()(grant.createdAt);
    return (
        <Card aria-label={name}>
            <Row
                flush
                leading={<Avatar name={name} />}
                title={name}
                detail={`${maskedContact}\n${t('sharing.viewers.joined', { when })}`}
            />
            <Divider />
            <ScopeSwitches grant={grant} />
            <Divider />
            <Actions grant={grant} />
        </Card>
    );
}

function ScopeSwitches({ grant }: Props): ReactNode {
    const { t } = useTranslation();
    const change = useChangeScopes(grant);
    return (
        <>
            {SCOPES.map((scope) => (
                <SwitchRow
                    key={scope}
                    flush
                    {...scopeTile(scope)}
                    title={scopeName(scope)}
                    value={grant.scopes.includes(scope)}
                    disabled={change.isPending}
                    onChange={() => change.mutate(toggled(grant.scopes, scope))}
                />
            ))}
            {change.isError && (
                <Notice
                    tone="danger"
                    title={t('sharing.viewers.notChanged')}
                    message={errorText(change.error, 'sharing')}
                />
            )}
        </>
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
