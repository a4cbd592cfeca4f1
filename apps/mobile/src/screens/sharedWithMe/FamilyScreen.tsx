import { MessageCard } from '@/components/state';
import { RowGroup, Screen } from '@/components/ui';
import { useProfile } from '@/features/account/useProfile';
import { receivedShares, type Share } from '@/features/sharedWithMe/shares';
import { useReportOwnZone } from '@/features/sharedWithMe/useOwnZone';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeScreenTip } from '../settings/HomeScreenTip';
import { InviteBanner } from '../sharedByMe/InviteBanner';
import { AudienceTabs } from './AudienceSwitch';
import { CheckedGrants } from './CheckedGrants';
import { JoinRow } from './JoinRow';
import { PatientCards } from './PatientCards';

export function FamilyScreen(): ReactNode {
    const { t } = useTranslation();
    const isPatient = useProfile()?.role === 'patient';
    useReportOwnZone();
    return (
        <Screen title={t('common.tabs.Family')}>
            {isPatient && <AudienceTabs current="Family" />}
            <CheckedGrants>
                {(grants) => (
                    <Patients
                        shares={receivedShares(grants)}
                        canInvite={isPatient}
                    />
                )}
            </CheckedGrants>
            {!isPatient && <HomeScreenTip />}
        </Screen>
    );
}

function Patients({
    shares,
    canInvite,
}: {
    shares: Share[];
    canInvite: boolean;
}): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (shares.length === 0)
        return (
            <>
                {canInvite && <InviteBanner />}
                <MessageCard
                    icon="people"
                    title={t('family.empty.title')}
                    message={t('family.empty.message')}
                    action={{
                        label: t('family.enterCode'),
                        onPress: () => navigation.navigate('Join'),
                    }}
                />
            </>
        );
    return (
        <>
            <PatientCards shares={shares} />
            <RowGroup>
                <JoinRow />
            </RowGroup>
        </>
    );
}
