import {
    Icon,
    Inline,
    Swipe,
    Text,
    type SwipeDirection,
} from '@/components/ui';
import { doneText } from '@/features/medications';
import { useColors } from '@/styles/theme';
import { space } from '@/styles/tokens';
import type { DoseMark, DoseVerb } from '@medication-reminder/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { STATE_LOOKS } from './stateLooks';

const MARKS = { right: 'taken', left: 'skipped' } as const;

interface Props extends PropsWithChildren {
    verb: DoseVerb;
    onMark: (status: DoseMark) => void;
}

export function SwipeToMark({ verb, onMark, children }: Props): ReactNode {
    return (
        <Swipe
            onSwipe={(direction) => onMark(MARKS[direction])}
            underlay={(direction) => (
                <Underlay direction={direction} verb={verb} />
            )}
        >
            {children}
        </Swipe>
    );
}

function Underlay({
    direction,
    verb,
}: {
    direction: SwipeDirection;
    verb: DoseVerb;
}): ReactNode {
    const { t } = useTranslation();
    const status = MARKS[direction];
    const { tone, icon } = STATE_LOOKS[status];
    const backgroundColor = useColors()[tone];
    return (
        <Inline fill gap="xs" style={[styles[direction], { backgroundColor }]}>
            <Icon name={icon} color="onSolid" />
            <Text variant="rowTitle" color="onSolid">
                {status === 'taken'
                    ? doneText(verb)
                    : t('medications.mark.skipped')}
            </Text>
        </Inline>
    );
}

const styles = StyleSheet.create({
    right: { paddingLeft: space.md },
    left: { paddingRight: space.md, justifyContent: 'flex-end' },
});
