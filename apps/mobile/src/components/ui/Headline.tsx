import { space } from '@/styles/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from './Stack';
import { Text } from './Text';

export interface HeadlineProps extends PropsWithChildren {
    lead: string;
    /** The end of the headline, in teal. */
    accent?: string;
    message?: string;
    /** 2 under a top bar that has a title. */
    level?: 1 | 2;
}

/** Opens a screen that asks one thing. Its children are the picture above it. */
export function Headline({
    lead,
    accent,
    message,
    level = 1,
    children,
}: HeadlineProps): ReactNode {
    return (
        <Stack gap="sm" style={styles.headline}>
            {children}
            <Text
                role="heading"
                aria-level={level}
                variant="title"
                center
                style={styles.words}
            >
                {lead}
                {!!accent && (
                    <Text variant="title" color="primary">
                        {accent}
                    </Text>
                )}
            </Text>
            {!!message && (
                <Text color="textSecondary" center style={styles.words}>
                    {message}
                </Text>
            )}
        </Stack>
    );
}

const styles = StyleSheet.create({
    headline: { alignItems: 'center', marginBottom: space.md },
    words: { alignSelf: 'stretch' },
});
