import { size, space } from '@/styles/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { groupNamed } from './groupNamed';
import { Inline, Stack } from './Stack';
import { Text } from './Text';

export interface Action {
    label: string;
    onPress: () => void;
}

interface Props extends PropsWithChildren {
    title: string;
    action?: Action;
}

export function Section({ title, action, children }: Props): ReactNode {
    return (
        <Stack {...groupNamed(title)} style={styles.section}>
            <Inline wrap style={styles.head}>
                <Text role="heading" aria-level={2} variant="section">
                    {title}
                </Text>
                {action && (
                    <Button
                        variant="plain"
                        compact
                        style={styles.action}
                        {...action}
                    />
                )}
            </Inline>
            {children}
        </Stack>
    );
}

const styles = StyleSheet.create({
    section: { marginTop: space.md },
    head: { justifyContent: 'space-between' },
    // Keeps a full-size target without making the heading's line taller.
    action: { marginVertical: -size.target / 4, paddingHorizontal: space.xs },
});
