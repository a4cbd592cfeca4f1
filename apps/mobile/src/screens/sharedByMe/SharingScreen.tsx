import { EmptyNote, WhenLoaded } from '@/components/state';
import { Row, RowGroup, Screen, Section } from '@/components/ui';
import { useGivenGrants } from '@/features/sharedByMe/queries';
import { loadOf } from '@/lib/load';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInAgainNotice } from '../account/SignInAgainNotice';
import { JoinRow } from '../sharedWithMe/JoinRow';
import { InviteBanner } from './InviteBanner';
import { OpenInvites } from './OpenInvites';
import { ViewerCard } from './ViewerCard';

export function SharingScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Screen title={t('sharing.title')}>
            <SignInAgainNotice />
            <InviteBanner />
            <Section title={t('sharing.viewers.title')}>
                <Viewers />
            </Section>
            <OpenInvites />
            <RowGroup>
                <Row
                    icon="time"
                    tone="info"
                    title={t('sharing.history.title')}
                    detail={t('sharing.history.summary')}
                    onPress={() => navigation.navigate('AccessHistory')}
                />
                <JoinRow />
            </RowGroup>
        </Screen>
    );
}

function Viewers(): ReactNode {
    const { t } = useTranslation();
    const query = useGivenGrants();
    const grants = query.data;
    if (grants?.length)
        return grants.map((grant) => (
            <ViewerCard key={grant.id} grant={grant} />
        ));
    // "Nobody" is a promise, so an old answer will not do for it.
    return (
        <WhenLoaded {...loadOf(query)}>
            <EmptyNote message={t('sharing.viewers.none')} />
        </WhenLoaded>
    );
}
