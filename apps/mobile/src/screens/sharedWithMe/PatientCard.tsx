import { CrashBoundary } from '@/components/CrashBoundary';
import {
    Button,
    confirm,
    Divider,
    HeroCard,
    Notice,
    Row,
    showToast,
    Stack,
    Text,
} from '@/components/ui';
import { useEndGrant } from '@/features/sharedByMe/mutations';
import type { Share } from '@/features/sharedWithMe/shares';
import { errorText } from '@/i18n/reasons';
import { space } from '@/styles/tokens';
import type { Scope } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TodayDosesSummary } from '../medications/TodayDosesSummary';
import { NextVisitSummary } from '../visits/NextVisitSummary';
import { LatestReadings } from '../vitals/LatestReadings';
import { PatientHeader, PatientRecords } from './PatientRecords';

/** In the order in which a relative wants to know. */
const PARTS: { scope: Scope; summary?: ReactNode }[] = [
    { scope: 'meds', summary: <TodayDosesSummary /> },
    { scope: 'vitals', summary: <LatestReadings /> },
    { scope: 'visits', summary: <NextVisitSummary /> },
    { scope: 'dietExercise' },
];

export function PatientCard({ share }: { share: Share }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { patient, scopes, grantId, previewFor } = share;
    const parts = PARTS.filter(({ scope }) => scopes.includes(scope));
    const open = (scope: Scope): void =>
        navigation.navigate('SharedPatient', {
            patientId: patient.id,
            scope,
            ...(previewFor && { preview: grantId }),
        });
    return (
        <HeroCard
            aria-label={patient.name}
            head={<PatientHeader patient={patient} />}
        >
            <PatientRecords patient={patient}>
                <View>
                    {parts.map(({ scope, summary }) => (
                        <Fragment key={scope}>
                            <Row
                                flush
                                style={styles.part}
                                title={t(`family.card.${scope}`)}
                                onPress={() => open(scope)}
                            />
                            {summary && (
                                <View style={styles.summary}>
                                    <CrashBoundary card>
                                        {summary}
                                    </CrashBoundary>
                                </View>
                            )}
                            <Divider />
                        </Fragment>
                    ))}
                </View>
            </PatientRecords>
            <Stack gap="xs" style={styles.foot}>
                <Text variant="detail">
                    {t(parts.length > 0 ? 'family.readOnly' : 'family.paused', {
                        name: patient.name,
                    })}
                </Text>
                {!previewFor && <Leave share={share} />}
            </Stack>
        </HeroCard>
    );
}

function Leave({ share }: { share: Share }): ReactNode {
    const { t } = useTranslation();
    const { name } = share.patient;
    const leave = useEndGrant(share.grantId, () =>
        showToast(t('family.leave.done', { name })),
    );
    const askToLeave = async (): Promise<void> => {
        const sure = await confirm({
            title: t('family.leave.title', { name }),
            message: t('family.leave.message'),
            confirmLabel: t('family.leave.confirm'),
            destructive: true,
        });
        if (sure) leave.mutate();
    };
    return (
        <>
            {leave.isError && (
                <Notice
                    tone="danger"
                    title={t('family.leave.failed')}
                    message={errorText(leave.error, 'sharing')}
                />
            )}
            <Button
                compact
                variant="quiet"
                label={t('family.leave.action')}
                busy={leave.isPending}
                onPress={askToLeave}
            />
        </>
    );
}

const styles = StyleSheet.create({
    part: { paddingVertical: space.sm },
    foot: { paddingVertical: space.md },
    summary: { paddingBottom: space.md },
});
