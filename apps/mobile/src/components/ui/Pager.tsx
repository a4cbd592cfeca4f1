import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Inline } from './Stack';
import { Text } from './Text';

interface Props {
    /** The dates on view. */
    title: string;
    earlierLabel: string;
    laterLabel: string;
    atLatest: boolean;
    onTurn: (by: -1 | 1) => void;
}

/** Steps through spans of time. */
export function Pager({
    title,
    earlierLabel,
    laterLabel,
    atLatest,
    onTurn,
}: Props): ReactNode {
    return (
        <Inline gap="xs">
            <IconButton
                icon="chevron-back"
                label={earlierLabel}
                onPress={() => onTurn(-1)}
            />
            <Text
                variant="rowTitle"
                center
                aria-live="polite"
                style={styles.title}
            >
                {title}
            </Text>
            <IconButton
                icon="chevron-forward"
                label={laterLabel}
                disabled={atLatest}
                onPress={() => onTurn(1)}
            />
        </Inline>
    );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
