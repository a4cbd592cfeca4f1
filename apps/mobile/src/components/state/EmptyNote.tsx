import { createStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui';

/** Holds the place of one section's cards, on a screen that has others. */
export function EmptyNote({ message }: { message: string }): ReactNode {
    return (
        <View style={useStyles().note}>
            <Text color="textSecondary" center>
                {message}
            </Text>
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    note: {
        padding: space.lg,
        borderRadius: radius.card,
        borderWidth: size.border,
        borderStyle: 'dashed',
        borderColor: colors.controlBorder,
    },
}));
