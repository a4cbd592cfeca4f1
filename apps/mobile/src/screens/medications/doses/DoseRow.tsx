import { Icon, Inline, Pill, Stack, Text, Touchable } from '@/components/ui';
import { markDosesNow, type ShownDose } from '@/features/medications';
import { useRecordOwner } from '@/features/records';
import { formatDate } from '@/i18n/dates';
import { memoByValue } from '@/lib/memoByValue';
import { createStyles, useTextScale } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import { toWallClock, type DoseMark } from '@medication-reminder/core';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MarkButton } from './MarkButton';
import { STATE_LOOKS } from './stateLooks';
import { SwipeToMark } from './SwipeToMark';

interface Props {
    dose: ShownDose;
    editable: boolean;
    onCorrect: (doses: ShownDose[]) => void;
}

export const DoseRow = memoByValue(function DoseRow({
    dose,
    editable,
    onCorrect,
}: Props): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { name, doseText, state, caution } = dose;
    const scale = useTextScale();
    // Buttons and pill get the same room, so that marking moves no other row under the finger.
    const end = editable
        ? [styles.end, { flexBasis: size.target * 3.4 * scale }]
        : styles.readOnlyEnd;
    const medicine = (
        <Stack
            gap="xxs"
            style={[styles.medicine, { flexBasis: size.target * 2.3 * scale }]}
        >
            <Text variant="rowTitle">{name}</Text>
            <Text>{doseText}</Text>
            {!!caution && (
                <Text variant="label" color="warning">
                    {caution}
                </Text>
            )}
        </Stack>
    );

    if (editable && (state === 'upcoming' || state === 'overdue')) {
        const propsFor = (
            status: DoseMark,
        ): ComponentProps<typeof MarkButton> => {
            const action = t(`medications.mark.${status}`);
            return {
                label: action,
                'aria-label': t('medications.mark.named', {
                    action,
                    subject: name,
                }),
                doses: [dose],
                status,
            };
        };
        return (
            <SwipeToMark onMark={(status) => markDosesNow([dose], status)}>
                <Inline wrap gap="sm" style={styles.row}>
                    {medicine}
                    <Inline wrap gap="sm" style={end}>
                        <MarkButton
                            compact
                            variant="outline"
                            style={styles.skip}
                            {...propsFor('skipped')}
                        />
                        <MarkButton
                            compact
                            variant={state === 'overdue' ? 'primary' : 'tinted'}
                            style={styles.taken}
                            {...propsFor('taken')}
                        />
                    </Inline>
                </Inline>
            </SwipeToMark>
        );
    }

    const row = (
        <Inline wrap gap="sm" style={styles.row}>
            {medicine}
            <Inline gap="xs" style={end}>
                <StatePill dose={dose} />
                {editable && (
                    <Icon
                        name="chevron-forward"
                        color="hint"
                        size={size.smallIcon}
                    />
                )}
            </Inline>
        </Inline>
    );
    return editable ? (
        <Touchable onPress={() => onCorrect([dose])}>{row}</Touchable>
    ) : (
        row
    );
});

function StatePill({
    dose: { state, actedAt, scheduledAt },
}: Pick<Props, 'dose'>): ReactNode {
    const { t } = useTranslation();
    const { timeZone } = useRecordOwner();
    let label: string = t(`medications.state.${state}`);
    if (state === 'taken' && actedAt) {
        const { date, time } = toWallClock(actedAt, timeZone);
        const sameDay = date === toWallClock(scheduledAt, timeZone).date;
        label = t('medications.takenAt', {
            time: sameDay ? time : `${formatDate(date, 'numeric')} ${time}`,
        });
    }
    return <Pill {...STATE_LOOKS[state]} label={label} />;
}

const useStyles = createStyles((colors) => ({
    row: {
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        backgroundColor: colors.card,
    },
    skip: { flexGrow: 1 },
    taken: { flexGrow: 1, minWidth: size.largeTile + space.md },
    // On one line the name takes the spare room; on two the buttons do.
    medicine: { flexGrow: 100, flexShrink: 1 },
    end: {
        flexGrow: 1,
        flexShrink: 1,
        justifyContent: 'flex-end',
        minHeight: size.target,
    },
    readOnlyEnd: { flexShrink: 1, marginLeft: 'auto' },
}));
