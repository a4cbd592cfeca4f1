import { Screen, Segments, Stack, Text } from '@/components/ui';
import { previewShare, receivedShares } from '@/features/sharedWithMe/shares';
import { space } from '@/styles/tokens';
import type { Grant, Scope } from '@medication-reminder/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { HealthLog } from '../health/HealthLog';
import { DoseHistory } from '../medications/DoseHistory';
import { VisitList } from '../visits/VisitList';
import { CheckedGrants } from './CheckedGrants';
import { PatientHeader, PatientRecords } from './PatientRecords';
import { ShareEnded } from './ShareEnded';

type Params = {
    patientId: string;
    scope?: Scope;
    /** A grant of one's own, to look through its viewer's eyes. */
    preview?: string;
};

/** The patient's own screens, which hide their editing for a viewer. */
const PAGES: Record<Scope, ReactNode> = {
    vitals: <HealthLog key="vitals" segments={['vitals']} />,
    meds: (
        <Scrolling key="meds">
            <DoseHistory />
        </Scrolling>
    ),
    visits: (
        <Scrolling key="visits">
            <VisitList />
        </Scrolling>
    ),
    dietExercise: <HealthLog key="diary" segments={['meals', 'exercise']} />,
};

export function SharedPatientScreen({
    route: { params },
}: StaticScreenProps<Params>): ReactNode {
    const { t } = useTranslation();
    // Kept out here, so that it outlasts a spell offline or in the background.
    const [scope, setScope] = useState(params.scope);
    return (
        <Screen scroll={false} title={t('family.recordsTitle')}>
            <CheckedGrants inset>
                {(grants) => (
                    <Records
                        {...params}
                        grants={grants}
                        scope={scope}
                        onScope={setScope}
                    />
                )}
            </CheckedGrants>
        </Screen>
    );
}

interface RecordsProps extends Params {
    grants: Grant[];
    onScope: (scope: Scope) => void;
}

function Records({
    grants,
    patientId,
    preview,
    scope,
    onScope,
}: RecordsProps): ReactNode {
    const { t } = useTranslation();
    const share =
        previewShare(grants, preview) ??
        receivedShares(grants).find(({ patient }) => patient.id === patientId);
    const shown =
        share?.scopes.find((granted) => granted === scope) ?? share?.scopes[0];
    if (!share || !shown)
        return (
            <Stack style={styles.head}>
                <ShareEnded />
            </Stack>
        );
    return (
        <PatientRecords key={share.grantId} patient={share.patient}>
            <Stack gap="sm" style={styles.head}>
                {!!share.previewFor && (
                    <Text variant="label" color="info">
                        {t('sharing.preview.notice', {
                            name: share.previewFor,
                        })}
                    </Text>
                )}
                <PatientHeader pinned patient={share.patient} />
                {share.scopes.length > 1 && (
                    <Segments
                        label={t('family.recordsTitle')}
                        options={share.scopes.map((value) => ({
                            value,
                            label: t(`family.pages.${value}`),
                        }))}
                        value={shown}
                        onChange={onScope}
                    />
                )}
            </Stack>
            {PAGES[shown]}
        </PatientRecords>
    );
}

function Scrolling({ children }: PropsWithChildren): ReactNode {
    return (
        <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    page: { padding: space.xl, paddingTop: space.xs },
    head: { paddingHorizontal: space.xl, paddingBottom: space.sm },
});
