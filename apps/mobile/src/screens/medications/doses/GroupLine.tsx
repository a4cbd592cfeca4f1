import { Icon, Inline, Stack, Text } from '@/components/ui';
import {
    leadingState,
    tallyText,
    type ShownDose,
} from '@/features/medications';
import { useTextScale, useTint } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { STATE_LOOKS } from './stateLooks';

interface Props {
    time: string;
    doses: ShownDose[];
    /** Names the medicine, if there is only one. */
    named: boolean;
}

/** A time and how its doses stand. */
export function GroupLine({ time, doses, named }: Props): ReactNode {
    const { t } = useTranslation();
    const state = leadingState(doses);
    const { tone, icon } = STATE_LOOKS[state];
    const tint = useTint(tone);
    const scale = useTextScale();
    const only = doses.length === 1 ? doses[0] : undefined;
    return (
        <Inline wrap fill gap="sm">
            <Inline gap="xs" style={[styles.time, tint]}>
                <Icon name={icon} color={tone} />
                <Text variant="panelTitle" color={tone} style={styles.digits}>
                    {time}
                </Text>
            </Inline>
            <Stack
                gap="xxs"
                style={[styles.summary, { flexBasis: size.target * 2 * scale }]}
            >
                <Text
                    variant="rowTitle"
                    color={tone === 'success' ? 'text' : tone}
                >
                    {only ? t(`medications.state.${state}`) : tallyText(doses)}
                </Text>
                {only && named && <Text variant="detail">{only.name}</Text>}
            </Stack>
        </Inline>
    );
}

const styles = StyleSheet.create({
    time: {
        flexShrink: 1,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderWidth: size.hairline,
        borderRadius: radius.group,
    },
    digits: { fontVariant: ['tabular-nums'] },
    // Two lines high, so that a longer tally moves no button under the finger.
    summary: {
        flexGrow: 1,
        flexShrink: 1,
        minHeight: size.target,
        justifyContent: 'center',
    },
});
