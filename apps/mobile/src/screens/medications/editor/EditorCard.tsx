import { Card, IconTile, Inline, Text, type IconName } from '@/components/ui';
import { radius, space, type Tone } from '@/styles/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface Props extends PropsWithChildren {
    title: string;
    icon: IconName;
    tone?: Tone;
}

export function EditorCard({ title, icon, tone, children }: Props): ReactNode {
    return (
        <Card style={styles.card}>
            <Inline>
                <IconTile icon={icon} tone={tone} />
                <Text role="heading" aria-level={2} variant="section">
                    {title}
                </Text>
            </Inline>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: space.lg, borderRadius: radius.group },
});
