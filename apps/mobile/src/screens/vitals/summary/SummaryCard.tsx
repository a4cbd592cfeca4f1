import {
    Card,
    Figure,
    Figures,
    Inline,
    ProgressBar,
    Row,
    Stack,
    Text,
} from '@/components/ui';
import { useRecordOwner } from '@/features/records';
import { useTargets } from '@/features/vitals/useReadings';
import {
    changeText,
    groupName,
    groupText,
    readingsText,
    sensorsText,
    targetsText,
} from '@/features/vitals/words';
import {
    findTarget,
    formatVital,
    summariseVitals,
    type SummaryGroup,
    type VitalsRow,
    type VitalsSummary,
    type VitalType,
} from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface Props {
    type: VitalType;
    rows: VitalsRow[];
}

export function SummaryCard({ type, rows }: Props): ReactNode {
    const { t } = useTranslation();
    const targets = useTargets();
    const { groups, change, inTarget, sensors } = useMemo(
        () => summariseVitals(type, rows, targets),
        [type, rows, targets],
    );
    return (
        <Card aria-label={t('vitals.summary.title')}>
            {groups.length > 0 && (
                <>
                    <Inline wrap style={styles.line}>
                        <Text role="heading" aria-level={2} variant="section">
                            {t('vitals.summary.title')}
                        </Text>
                        <Text variant="detail">
                            {t('vitals.summary.columns')}
                        </Text>
                    </Inline>
                    <Figures>
                        {groups.map((group, index) => (
                            <GroupFigure
                                key={group.name}
                                type={type}
                                group={group}
                                leads={index === 0 && groups.length % 2 === 1}
                            />
                        ))}
                    </Figures>
                    {change && <Row flush {...changeText(type, change)} />}
                </>
            )}
            {sensors && (
                <Text variant="detail">
                    {sensorsText(type, sensors, 'leftOut')}
                </Text>
            )}
            <TargetRow type={type} />
            {inTarget && <ShareInTarget share={inTarget} />}
        </Card>
    );
}

interface GroupProps {
    type: VitalType;
    group: SummaryGroup;
    leads: boolean;
}

function GroupFigure({ type, group, leads }: GroupProps): ReactNode {
    const { name, mean, lowest, highest, count } = group;
    return (
        <Figure
            leads={leads}
            label={groupName(name)}
            value={formatVital(type, mean)}
            details={[
                `${formatVital(type, lowest)} – ${formatVital(type, highest)}`,
                readingsText(count),
            ]}
            spoken={groupText(type, group)}
        />
    );
}

function TargetRow({ type }: { type: VitalType }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { readOnly } = useRecordOwner();
    const targets = useTargets();
    const text = targetsText(type, (context) =>
        findTarget(targets, type, context),
    );
    return (
        <Row
            flush
            icon="flag"
            tone="success"
            title={t('vitals.target.title')}
            detail={text || t(`vitals.target.${readOnly ? 'none' : 'set'}`)}
            onPress={
                readOnly
                    ? undefined
                    : () => navigation.navigate('VitalTarget', { type })
            }
        />
    );
}

function ShareInTarget({
    share,
}: {
    share: NonNullable<VitalsSummary['inTarget']>;
}): ReactNode {
    const label = useTranslation().t('vitals.summary.inTarget', share);
    return (
        <Stack gap="xs">
            <Text variant="label">{label}</Text>
            <ProgressBar
                label={label}
                share={share.count / share.of}
                color="success"
            />
        </Stack>
    );
}

const styles = StyleSheet.create({
    line: { justifyContent: 'space-between', rowGap: 0 },
});
