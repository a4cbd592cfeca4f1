import { Button, Divider, Icon, Touchable } from '@/components/ui';
import { groupNamed } from '@/components/ui/groupNamed';
import { leadingState, type ShownDose } from '@/features/medications';
import { memoByValue } from '@/lib/memoByValue';
import { createStyles } from '@/styles/theme';
import { radius, shadow, size, space } from '@/styles/tokens';
import { isOpen } from '@medication-reminder/core';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DoseRow } from './DoseRow';
import { DoseSheet } from './DoseSheet';
import { GroupLine } from './GroupLine';
import { MarkButton } from './MarkButton';

interface Props {
    time: string;
    doses: ShownDose[];
    editable: boolean;
    startsOpen: boolean;
    /** The list is short. */
    roomy?: boolean;
}

export const DoseGroupCard = memoByValue(function DoseGroupCard({
    time,
    doses,
    editable,
    startsOpen,
    roomy,
}: Props): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const state = leadingState(doses);
    // A choice holds until the state changes, so a finished group folds again.
    const [choice, setChoice] = useState<{ state: string; open: boolean }>();
    const open = choice?.state === state ? choice.open : startsOpen;
    const [correcting, setCorrecting] = useState<ShownDose[]>();
    const unmarked = doses.filter(isOpen);
    const late = state === 'missed';
    const forAll = {
        variant: 'tinted',
        label: t(`medications.mark.${late ? 'late' : 'all'}`, {
            count: unmarked.length,
        }),
        style: styles.all,
    } as const;
    return (
        <View
            {...groupNamed(time)}
            style={[styles.card, state === 'overdue' && styles.due]}
        >
            <Touchable
                aria-expanded={open}
                style={[styles.head, state === 'overdue' && styles.dueHead]}
                onPress={() => setChoice({ state, open: !open })}
            >
                <GroupLine time={time} doses={doses} named={!open} />
                <Icon
                    name={open ? 'chevron-up' : 'chevron-down'}
                    color="hint"
                />
            </Touchable>
            {open &&
                editable &&
                doses.length > 1 &&
                unmarked.length > 0 &&
                (late ? (
                    <Button
                        {...forAll}
                        onPress={() => setCorrecting(unmarked)}
                    />
                ) : (
                    <MarkButton {...forAll} doses={unmarked} status="taken" />
                ))}
            {open &&
                doses.map((dose) => (
                    <Fragment key={dose.id}>
                        <Divider />
                        <DoseRow
                            dose={dose}
                            roomy={
                                roomy &&
                                editable &&
                                state !== 'missed' &&
                                state !== 'held'
                            }
                            markable={dose.status === 'pending'}
                            onOpen={editable ? setCorrecting : undefined}
                        />
                    </Fragment>
                ))}
            {correcting && (
                <DoseSheet
                    doses={correcting}
                    onClose={() => setCorrecting(undefined)}
                />
            )}
        </View>
    );
});

const useStyles = createStyles((colors) => ({
    card: {
        borderRadius: radius.card,
        borderWidth: size.border,
        borderColor: colors.border,
        backgroundColor: colors.card,
        boxShadow: shadow.card,
        overflow: 'hidden',
    },
    due: { borderColor: colors.warning },
    dueHead: { backgroundColor: colors.warningTint },
    head: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
    },
    all: { margin: space.md, marginTop: space.sm },
}));
