import {
    Icon,
    Inline,
    Swipe,
    Text,
    type SwipeDirection,
} from '@/components/ui';
import { useColors } from '@/styles/theme';
import { space } from '@/styles/tokens';
import type { DoseMark } from '@medication-reminder/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { STATE_LOOKS } from './stateLooks';

const MARKS = { right: 'taken', left: 'skipped' } as const;

interface Props extends PropsWithChildren {
    onMark: (status: DoseMark) => void;
}

export function SwipeToMark({ onMark, children }: Props): ReactNode {
    return (
        <Swipe
            onSwipe={(direction) => onMark(MARKS[direction])}
            underlay={(direction) => <Underlay direction={direction} />}
        >
            {children}
        </Swipe>
    );
}

function Underlay({ direction }: { direction: SwipeDirection }): ReactNode {
    const { t } = useTranslation();
    const status = MARKS[direction];
    const { tone, icon } = STATE_LOOKS[status];
    const backgroundColor = useColors()[tone];
    return (
        <Inline fill gap="xs" style={[styles[direction], { backgroundColor }]}>
            <Icon name={icon} color="onSolid" />
            <Text variant="rowTitle" color="onSolid">
                {t(`medications.mark.${status}`)}
            </Text>
        </Inline>
    );
}

const styles = StyleSheet.create({
    right: { paddingLeft: space.md },
    left: { paddingRight: space.md, justifyContent: 'flex-end' },
});
