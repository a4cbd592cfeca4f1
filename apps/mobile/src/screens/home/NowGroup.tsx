import { Icon, Inline, Text } from '@/components/ui';
import { groupNamed } from '@/components/ui/groupNamed';
import {
    leadingState,
    tallyText,
    type ShownDose,
} from '@/features/medications';
import { memoByValue } from '@/lib/memoByValue';
import { createStyles, useIsCramped, useTextScale } from '@/styles/theme';
import { LARGE_TEXT_SCALE, size, space } from '@/styles/tokens';
import { isOpen } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DoseRow } from '../medications/doses/DoseRow';
import { DoseSheet } from '../medications/doses/DoseSheet';
import { STATE_LOOKS } from '../medications/doses/stateLooks';

interface Props {
    time: string;
    doses: ShownDose[];
    roomy: boolean;
    large: boolean;
    main: boolean;
}

/** The doses of one time in the hero, under a line that says how they stand. */
export const NowGroup = memoByValue(function NowGroup({
    time,
    doses,
    ...look
}: Props): ReactNode {
    const { t } = useTranslation();
    const [opened, setOpened] = useState<ShownDose[]>();
    const styles = useStyles();
    // A button then lies under its medicine, and must not seem to be the next one's.
    const scale = useTextScale();
    const isStacked = useIsCramped() || scale > LARGE_TEXT_SCALE;
    const state = leadingState(doses);
    const { tone, icon } = STATE_LOOKS[state];
    return (
        <View {...groupNamed(time)}>
            <Inline gap="xs" style={styles.head}>
                <Icon name={icon} color={tone} size={size.smallIcon} />
                <Text variant="rowTitle" color={tone} style={styles.time}>
                    {time}
                </Text>
                <Text variant="label" color={tone}>
                    {doses.length > 1
                        ? tallyText(doses)
                        : t(`medications.state.${state}`)}
                </Text>
            </Inline>
            {doses.map((dose) => (
                <View key={dose.id} style={isStacked && styles.parted}>
                    <DoseRow
                        {...look}
                        dose={dose}
                        markable={isOpen(dose)}
                        onOpen={setOpened}
                    />
                </View>
            ))}
            {opened && (
                <DoseSheet
                    doses={opened}
                    onClose={() => setOpened(undefined)}
                />
            )}
        </View>
    );
});

const useStyles = createStyles((colors) => ({
    parted: {
        paddingBottom: space.md,
        marginBottom: space.sm,
        borderBottomWidth: size.border,
        borderColor: colors.border,
    },
    head: { paddingHorizontal: space.md, flexWrap: 'wrap', rowGap: 0 },
    time: { marginRight: space.xs },
}));
