import { Notice, Screen } from '@/components/ui';
import { previewShare } from '@/features/sharedWithMe/shares';
import type { Grant } from '@medication-reminder/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckedGrants } from '../sharedWithMe/CheckedGrants';
import { PatientCard } from '../sharedWithMe/PatientCard';
import { ShareEnded } from '../sharedWithMe/ShareEnded';

type Params = { grantId: string };

/** The viewer's own screens, read from the server as theirs are. */
export function SharePreviewScreen({
    route,
}: StaticScreenProps<Params>): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen title={t('sharing.preview.title')}>
            <CheckedGrants>
                {(grants) => <Preview grants={grants} {...route.params} />}
            </CheckedGrants>
        </Screen>
    );
}

function Preview({ grants, grantId }: Params & { grants: Grant[] }): ReactNode {
    const { t } = useTranslation();
    const share = previewShare(grants, grantId);
    if (!share) return <ShareEnded />;
    return (
        <>
            <Notice
                icon="eye"
                title={t('sharing.preview.notice', { name: share.previewFor })}
            />
            <PatientCard share={share} />
        </>
    );
}
