import { Icon, Inline, Text } from '@/components/ui';
import { useColors } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import type { DoseMark } from '@medication-reminder/core';
import {
    useRef,
    useState,
    type PropsWithChildren,
    type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, {
    SwipeDirection,
    type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { STATE_LOOKS } from './stateLooks';

// Long enough that an unsteady scroll marks nothing.
const START_AFTER = space.xxl;
const MARK_AFTER = size.target * 2;

interface Props extends PropsWithChildren {
    onMark: (status: DoseMark) => void;
}

/** To the right takes a dose, to the left skips it. */
export function SwipeToMark({ onMark, children }: Props): ReactNode {
    const swipeable = useRef<SwipeableMethods>(null);
    const [dragged, setDragged] = useState(false);
    return (
        <Swipeable
            ref={swipeable}
            dragOffsetFromLeftEdge={START_AFTER}
            dragOffsetFromRightEdge={START_AFTER}
            leftThreshold={MARK_AFTER}
            rightThreshold={MARK_AFTER}
            overshootLeft={false}
            overshootRight={false}
            renderLeftActions={() => (
                <Underlay status="taken" shown={dragged} />
            )}
            renderRightActions={() => (
                <Underlay status="skipped" shown={dragged} />
            )}
            onSwipeableOpenStartDrag={() => setDragged(true)}
            onSwipeableClose={() => setDragged(false)}
            onSwipeableWillOpen={(direction) => {
                onMark(
                    direction === SwipeDirection.RIGHT ? 'taken' : 'skipped',
                );
                swipeable.current?.close();
            }}
        >
            {children}
        </Swipeable>
    );
}

function Underlay({
    status,
    shown,
}: {
    status: DoseMark;
    shown: boolean;
}): ReactNode {
    const { t } = useTranslation();
    const { tone, icon } = STATE_LOOKS[status];
    const backgroundColor = useColors()[tone];
    return (
        <Inline
            aria-hidden
            gap="xs"
            style={[styles.underlay, { backgroundColor }]}
        >
            <Icon name={icon} color="onSolid" />
            {shown && (
                <Text variant="rowTitle" color="onSolid">
                    {t(`medications.mark.${status}`)}
                </Text>
            )}
        </Inline>
    );
}

const styles = StyleSheet.create({
    underlay: { minWidth: MARK_AFTER + space.xxl, paddingHorizontal: space.md },
});
