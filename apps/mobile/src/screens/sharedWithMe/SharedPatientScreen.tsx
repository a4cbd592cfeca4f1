import { IconButton, Screen, Segments, Stack, Text } from '@/components/ui';
import { pagesOf, type SharedPage } from '@/features/sharedWithMe/pages';
import { announcePrint } from '@/features/sharedWithMe/printing';
import {
    previewShare,
    receivedShares,
    type Share,
} from '@/features/sharedWithMe/shares';
import { useKeptState } from '@/lib/keptState';
import { space } from '@/styles/tokens';
import {
    VITAL_TYPES,
    type Grant,
    type VitalType,
} from '@medication-reminder/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { HealthLog } from '../health/HealthLog';
import { DoseHistory } from '../medications/DoseHistory';
import { VisitList } from '../visits/VisitList';
import { ReportSheet } from '../vitals/ReportSheet';
import { BreakNotes } from './BreakNotes';
import { CheckedGrants } from './CheckedGrants';
import { PatientHeader, PatientRecords } from './PatientRecords';
import { SharedMedicines } from './SharedMedicines';
import { ShareEnded } from './ShareEnded';

type Params = {
    patientId: string;
    /** The page, and the vital, that show first. */
    scope?: SharedPage;
    vital?: VitalType;
    /** A grant of one's own, to look through its viewer's eyes. */
    preview?: string;
};

export function SharedPatientScreen({
    route: { params },
}: StaticScreenProps<Params>): ReactNode {
    const { t } = useTranslation();
    const vital = VITAL_TYPES.find((type) => type === params.vital);
    return (
        <Screen scroll={false} title={t('family.recordsTitle')}>
            <CheckedGrants inset view={{ vital }}>
                {(grants) => <Records {...params} grants={grants} />}
            </CheckedGrants>
        </Screen>
    );
}

function Records({
    grants,
    patientId,
    preview,
    scope,
}: Params & { grants: Grant[] }): ReactNode {
    const { t } = useTranslation();
    const [chosen, setChosen] = useKeptState('page', scope);
    const share =
        previewShare(grants, preview) ??
        receivedShares(grants).find(({ patient }) => patient.id === patientId);
    const pages = pagesOf(share?.scopes ?? []);
    const shown = pages.find((page) => page === chosen) ?? pages[0];
    if (!share || !shown)
        return (
            <Stack style={styles.head}>
                <ShareEnded />
            </Stack>
        );
    return (
        <PatientRecords key={share.grantId} share={share}>
            <Stack gap="sm" style={styles.head}>
                {!!share.previewFor && (
                    <Text variant="label" color="info">
                        {t('sharing.preview.notice', {
                            name: share.previewFor,
                        })}
                    </Text>
                )}
                <PatientHeader
                    pinned
                    patient={share.patient}
                    action={<Report share={share} />}
                />
                <BreakNotes />
                {pages.length > 1 && (
                    <Segments
                        deferred
                        label={t('family.recordsTitle')}
                        options={pages.map((value) => ({
                            value,
                            label: t(`family.pages.${value}`),
                        }))}
                        value={shown}
                        onChange={setChosen}
                    />
                )}
            </Stack>
            <Page key={shown} page={shown} share={share} />
        </PatientRecords>
    );
}

/** Mostly the patient's own screens, which hide their editing for a viewer. */
function Page({ page, share }: { page: SharedPage; share: Share }): ReactNode {
    if (page === 'vitals') return <HealthLog segments={['vitals']} />;
    if (page === 'dietExercise')
        return <HealthLog segments={['meals', 'exercise']} />;
    return (
        <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
            {page === 'meds' && <DoseHistory />}
            {page === 'medicines' && <SharedMedicines share={share} />}
            {page === 'visits' && <VisitList />}
        </ScrollView>
    );
}

function Report({ share }: { share: Share }): ReactNode {
    const { t } = useTranslation();
    const [open, setOpen] = useState(false);
    const { scopes } = share;
    if (!scopes.includes('vitals') && !scopes.includes('meds')) return null;
    return (
        <>
            <IconButton
                icon="print"
                label={t('family.printReport')}
                onPress={() => setOpen(true)}
            />
            {open && (
                <ReportSheet
                    access={{
                        scopes,
                        beforeExport: () => announcePrint(share, 'report'),
                    }}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    page: { padding: space.xl, paddingTop: space.xs },
    head: { paddingHorizontal: space.xl, paddingBottom: space.sm },
});
