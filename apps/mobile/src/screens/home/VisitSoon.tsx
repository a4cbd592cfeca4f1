import { Icon, Text, Touchable } from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import { joinParts } from '@/features/medications';
import { useVisits } from '@/features/visits/useVisits';
import { placeText } from '@/features/visits/visitForm';
import { useNow } from '@/lib/useNow';
import { createStyles } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import { HOUR } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

const SOON = 3 * HOUR;

/** A line in the hero for each visit of the next three hours. */
export function VisitSoon(): ReactNode {
    const navigation = useNavigation();
    const styles = useStyles();
    const momentText = useMomentText();
    const now = useNow();
    return useVisits()
        .upcoming.filter(({ at }) => Date.parse(at) - now.getTime() <= SOON)
        .map((visit) => (
            <Touchable
                key={visit.id}
                style={styles.line}
                onPress={() => navigation.navigate('Visits')}
            >
                <Icon name="calendar" color="secondary" />
                <Text variant="rowTitle" style={styles.words}>
                    {joinParts([momentText(visit.at), placeText(visit)])}
                </Text>
                <Icon
                    name="chevron-forward"
                    color="hint"
                    size={size.smallIcon}
                />
            </Touchable>
        ));
}

const useStyles = createStyles((colors) => ({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        minHeight: size.target,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        backgroundColor: colors.secondaryTint,
    },
    words: { flex: 1 },
}));
