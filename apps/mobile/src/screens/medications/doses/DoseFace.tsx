import { Inline, Stack, Text } from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import {
    bagText,
    takenAmountText,
    type ShownDose,
} from '@/features/medications';
import { useIsCramped } from '@/styles/theme';
import { space } from '@/styles/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MedicineTile } from '../MedicineTile';

interface Props {
    dose: ShownDose;
    large?: boolean;
}

/** Which medicine, how much and how, with what she should know before taking it. */
export function DoseFace({ dose, large }: Props): ReactNode {
    const { t } = useTranslation();
    const momentText = useMomentText();
    const {
        planId,
        name,
        medicine,
        caution,
        lastTakenAt,
        movedFrom,
        skipReason,
    } = dose;
    const variant = large ? 'headline' : 'panelTitle';
    const bag = bagText(medicine);
    // She knows a pill by its look, so large text moves the tile and never drops it.
    const cramped = useIsCramped();
    const tile = <MedicineTile medicine={{ ...medicine, id: planId }} />;
    const remarks = [
        skipReason && t(`doses.reasons.${skipReason}`),
        movedFrom && t('doses.movedFrom', { when: momentText(movedFrom) }),
    ].filter(Boolean);
    const warnings = [
        caution,
        lastTakenAt && t('doses.lastTaken', { when: momentText(lastTakenAt) }),
    ].filter(Boolean);
    return (
        <Inline gap="sm">
            {!cramped && tile}
            <Stack fill style={styles.lines}>
                <Text variant={variant}>{name}</Text>
                <Inline wrap gap="sm" style={styles.lines}>
                    {cramped && tile}
                    <Text variant={variant}>{takenAmountText(dose)}</Text>
                    {!!bag && <Text variant="detail">{bag}</Text>}
                </Inline>
                {remarks.map((remark) => (
                    <Text key={remark} variant="detail">
                        {remark}
                    </Text>
                ))}
                {warnings.map((warning) => (
                    <Text key={warning} variant="label" color="warning">
                        {warning}
                    </Text>
                ))}
            </Stack>
        </Inline>
    );
}

const styles = StyleSheet.create({ lines: { rowGap: 0, columnGap: space.sm } });
