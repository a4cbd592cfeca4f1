import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Inline } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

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
    // Only a browser reads `aria-live` on a text.
    const [hasTurned, setHasTurned] = useState(false);
    useAnnouncement(hasTurned ? title : undefined);
    function turn(by: -1 | 1): void {
        setHasTurned(true);
        onTurn(by);
    }
    return (
        <Inline gap="xs">
            <IconButton
                repeats
                icon="chevron-back"
                label={earlierLabel}
                onPress={() => turn(-1)}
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
                repeats
                icon="chevron-forward"
                label={laterLabel}
                disabled={atLatest}
                onPress={() => turn(1)}
            />
        </Inline>
    );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
