import { useTint } from '@/styles/theme';
import { radius, size, space, type Tone } from '@/styles/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';

interface Props {
    label: string;
    tone?: Tone;
    icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: Props): ReactNode {
    const tint = useTint(tone);
    return (
        <Inline gap="xs" style={[styles.pill, tint]}>
            {icon && <Icon name={icon} color={tone} size={size.smallIcon} />}
            <Text variant="label" color={tone}>
                {label}
            </Text>
        </Inline>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexShrink: 1,
        paddingHorizontal: space.sm + space.xxs,
        paddingVertical: space.xxs,
        borderWidth: size.hairline,
        borderRadius: radius.card,
    },
});
