import {
    Card,
    Divider,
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
    const { count, groups, change, inTarget } = useMemo(
        () => summariseVitals(type, rows, targets),
        [type, rows, targets],
    );
    return (
        <Card aria-label={t('vitals.summary.title')}>
            {count > 0 && (
                <>
                    <Inline wrap style={styles.line}>
                        <Text role="heading" aria-level={2} variant="section">
                            {t('vitals.summary.title')}
                        </Text>
                        <Text variant="detail">
                            {t('vitals.summary.columns')}
                        </Text>
                    </Inline>
                    {groups.map((group) => (
                        <GroupLine key={group.name} type={type} group={group} />
                    ))}
                    {change && <Row flush {...changeText(type, change)} />}
                    <Divider />
                </>
            )}
            <TargetRow type={type} />
            {inTarget && <ShareInTarget share={inTarget} />}
        </Card>
    );
}

function GroupLine({
    type,
    group,
}: {
    type: VitalType;
    group: SummaryGroup;
}): ReactNode {
    return (
        <Stack
            accessible
            role="group"
            aria-label={groupText(type, group)}
            gap="xxs"
        >
            <Inline wrap style={styles.line}>
                <Text variant="rowTitle">{groupName(group.name)}</Text>
                <Text variant="panelTitle">
                    {formatVital(type, group.mean)}
                </Text>
            </Inline>
            <Inline wrap style={styles.line}>
                <Text variant="detail">{readingsText(group.count)}</Text>
                <Text variant="detail">
                    {`${formatVital(type, group.lowest)} – ${formatVital(type, group.highest)}`}
                </Text>
            </Inline>
        </Stack>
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
