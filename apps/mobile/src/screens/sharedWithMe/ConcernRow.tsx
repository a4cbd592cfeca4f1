import { Icon, Row } from '@/components/ui';
import type { ConcernWords } from '@/features/sharedWithMe/concernWords';
import { useIsCramped, useTint } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import type { Concern } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface Props extends Omit<ConcernWords, 'page'> {
    level: Concern['level'];
    onPress?: () => void;
}

/** Only what is dangerous is tinted, so that it is seen first. */
export function ConcernRow({ level, icon, ...row }: Props): ReactNode {
    const tint = useTint(level);
    const cramped = useIsCramped();
    return (
        <Row
            flush
            leading={!cramped && <Icon name={icon} color={level} />}
            style={[
                styles.row,
                cramped && styles.cramped,
                level === 'danger' && tint,
            ]}
            {...row}
        />
    );
}

const styles = StyleSheet.create({
    // There the arrow hangs outside the row.
    cramped: { paddingRight: space.lg },
    row: {
        marginHorizontal: -space.sm,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: radius.tile,
        borderWidth: size.hairline,
        borderColor: 'transparent',
    },
});
