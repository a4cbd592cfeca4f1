import { Button, Inline, Notice, showError } from '@/components/ui';
import { useAcknowledgeGrant } from '@/features/sharedByMe/mutations';
import { useGivenGrants } from '@/features/sharedByMe/queries';
import { scopeList } from '@/features/sharedByMe/scopes';
import type { GivenGrant } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** A code works for whoever holds it, so the patient is told who that was. */
export function SharingNotices(): ReactNode {
    const { data: grants = [] } = useGivenGrants();
    return grants
        .filter((grant) => !grant.acknowledged)
        .map((grant) => <NewViewer key={grant.id} grant={grant} />);
}

function NewViewer({ grant }: { grant: GivenGrant }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const acknowledge = useAcknowledgeGrant(grant);
    const onError = (error: Error): void => showError(error, 'sharing');
    return (
        <Notice
            icon="person-add"
            title={t('sharing.notice.title', { name: grant.viewer.name })}
            message={t('sharing.notice.message', {
                contact: grant.viewer.maskedContact,
                scopes: scopeList(grant.scopes),
            })}
        >
            <Inline wrap gap="sm">
                <Button
                    compact
                    grow
                    variant="outline"
                    label={t('sharing.notice.review')}
                    onPress={() => navigation.navigate('Sharing')}
                />
                <Button
                    compact
                    grow
                    label={t('sharing.notice.known')}
                    busy={acknowledge.isPending}
                    onPress={() => acknowledge.mutate(undefined, { onError })}
                />
            </Inline>
        </Notice>
    );
}
