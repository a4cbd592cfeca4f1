import { Screen } from '@/components/ui';
import { useCallNumber } from '@/features/sharedWithMe/callNumbers';
import { receivedShares } from '@/features/sharedWithMe/shares';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertChoices } from './AlertChoices';
import { CallNumberForm } from './CallNumberForm';
import { CheckedGrants } from './CheckedGrants';
import { LeaveShare } from './LeaveShare';
import { PatientHeader } from './PatientRecords';
import { ShareEnded } from './ShareEnded';

/** What a relative decides about one share: the number to call, her alerts, and leaving. */
export function ShareSettingsScreen({
    route,
}: StaticScreenProps<{ grantId: string }>): ReactNode {
    const { t } = useTranslation();
    const { grantId } = route.params;
    const kept = useCallNumber(grantId);
    // Out here, so that it outlasts a trip to the phone's contacts.
    const [typed, setTyped] = useState<string>();
    return (
        <Screen title={t('family.settings.title')}>
            <CheckedGrants>
                {(grants, recheck) => {
                    const share = receivedShares(grants).find(
                        (each) => each.grantId === grantId,
                    );
                    if (!share) return <ShareEnded />;
                    return (
                        <>
                            <PatientHeader pinned patient={share.patient} />
                            <CallNumberForm
                                share={share}
                                text={typed ?? kept ?? ''}
                                onChange={setTyped}
                            />
                            <AlertChoices share={share} recheck={recheck} />
                            <LeaveShare share={share} />
                        </>
                    );
                }}
            </CheckedGrants>
        </Screen>
    );
}
