import { Button, Inline, Notice, showError } from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import { useAcknowledgeGrant } from '@/features/sharedByMe/mutations';
import { useDepartures, useGivenGrants } from '@/features/sharedByMe/queries';
import { scopeList } from '@/features/sharedByMe/scopes';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** A code works for whoever holds it, so the patient is told who that was, even if they have left. */
export function SharingNotices(): ReactNode {
    const { t } = useTranslation();
    const momentText = useMomentText();
    const { data: grants = [] } = useGivenGrants();
    const { data: departures = [] } = useDepartures();
    return (
        <>
            {grants
                .filter((grant) => !grant.acknowledged)
                .map(({ id, viewer, scopes }) => (
                    <ViewerNotice
                        key={id}
                        grantId={id}
                        title={t('sharing.notice.title', {
                            name: viewer.joinedAs || viewer.name,
                        })}
                        message={t('sharing.notice.message', {
                            contact: viewer.maskedContact,
                            scopes: scopeList(scopes),
                        })}
                    />
                ))}
            {departures.map(({ id, name, maskedContact, scopes, endedAt }) => (
                <ViewerNotice
                    key={id}
                    ended
                    grantId={id}
                    title={t('sharing.notice.leftTitle', {
                        name,
                        when: momentText(endedAt),
                    })}
                    message={t('sharing.notice.message', {
                        contact: maskedContact,
                        scopes: scopeList(scopes),
                    })}
                />
            ))}
        </>
    );
}

interface Props {
    grantId: string;
    title: string;
    message: string;
    ended?: boolean;
}

function ViewerNotice({ grantId, ended, ...words }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const acknowledge = useAcknowledgeGrant(grantId);
    const onError = (error: Error): void => showError(error, 'sharing');
    if (acknowledge.isSuccess) return null;
    return (
        <Notice icon={ended ? 'person-remove' : 'person-add'} {...words}>
            <Inline wrap gap="sm">
                <Button
                    compact
                    grow
                    variant="outline"
                    label={t(
                        ended
                            ? 'sharing.history.title'
                            : 'sharing.notice.review',
                    )}
                    onPress={() =>
                        navigation.navigate(ended ? 'AccessHistory' : 'Sharing')
                    }
                />
                <Button
                    compact
                    grow
                    variant="tinted"
                    label={t(ended ? 'common.ok' : 'sharing.notice.known')}
                    busy={acknowledge.isPending}
                    onPress={() => acknowledge.mutate(undefined, { onError })}
                />
            </Inline>
        </Notice>
    );
}
