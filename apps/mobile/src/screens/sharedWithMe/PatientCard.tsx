import { CrashBoundary } from '@/components/CrashBoundary';
import { Button, Divider, HeroCard, Stack, Text } from '@/components/ui';
import type { SharedPage } from '@/features/sharedWithMe/pages';
import type { Share } from '@/features/sharedWithMe/shares';
import { space } from '@/styles/tokens';
import type { Concern } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CallButton } from './CallButton';
import { Overview, type OverviewProps } from './Overview';
import { PatientHeader, PatientRecords } from './PatientRecords';

interface Props extends Omit<OverviewProps, 'onOpen'> {
    share: Share;
}

export function PatientCard({ share, ...overview }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { patient, scopes, grantId, previewFor } = share;
    const { name } = patient;
    const open = (page?: SharedPage, concern?: Concern): void =>
        navigation.navigate('SharedPatient', {
            patientId: patient.id,
            ...(page && { scope: page }),
            ...(concern?.kind === 'reading' && { vital: concern.reading.type }),
            ...(previewFor && { preview: grantId }),
        });
    const call = !previewFor && <CallButton share={share} />;
    return (
        <HeroCard
            aria-label={name}
            head={<PatientHeader patient={patient} action={call} />}
        >
            <Stack style={styles.body}>
                {scopes.length > 0 ? (
                    <PatientRecords share={share}>
                        <CrashBoundary card>
                            <Overview {...overview} onOpen={open} />
                        </CrashBoundary>
                    </PatientRecords>
                ) : (
                    <Text>{t('family.paused', { name })}</Text>
                )}
            </Stack>
            <Divider />
            <View style={styles.foot}>
                {scopes.length > 0 && (
                    <Button
                        compact
                        variant="plain"
                        label={t('family.joined.open')}
                        onPress={() => open()}
                    />
                )}
                {!previewFor && (
                    <Button
                        compact
                        variant="quiet"
                        icon={
                            share.alerts.length > 0
                                ? 'notifications'
                                : 'settings-outline'
                        }
                        label={t(
                            share.alerts.length > 0
                                ? 'family.settings.alertsOn'
                                : 'family.settings.open',
                        )}
                        onPress={() =>
                            navigation.navigate('ShareSettings', { grantId })
                        }
                    />
                )}
            </View>
        </HeroCard>
    );
}

const styles = StyleSheet.create({
    body: { paddingVertical: space.sm },
    foot: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        marginHorizontal: -space.md,
    },
});
