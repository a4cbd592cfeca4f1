import { ProgressBar, Stack, Text } from '@/components/ui';
import { useSupplyText, type SupplyLevel } from '@/features/medications';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function SupplyBar({ level }: { level: SupplyLevel }): ReactNode {
    const text = useSupplyText()(level);
    return (
        <Stack gap="xxs">
            <Text variant="detail">{text}</Text>
            <View aria-hidden>
                <ProgressBar
                    label={text}
                    share={level.count && level.likelyLeft / level.count}
                    color={level.low ? 'warning' : 'primary'}
                />
            </View>
        </Stack>
    );
}
