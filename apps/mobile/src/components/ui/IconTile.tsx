import { useColors, useIsCramped, useTint } from '@/styles/theme';
import { radius, size, type Tone } from '@/styles/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
    icon: IconName;
    tone?: Tone;
    /** For a line of its own. A small tile gives way to very large text. */
    large?: boolean;
}

export function IconTile({ icon, tone = 'primary', large }: Props): ReactNode {
    const tint = useTint(tone);
    if (useIsCramped() && !large) return null;
    return (
        <View aria-hidden style={[styles.tile, large && styles.large, tint]}>
            <Icon
                name={icon}
                color={tone}
                size={large ? size.largeIcon : size.icon}
            />
        </View>
    );
}

/** People are round, things are square. */
export function Avatar({
    name,
    onBrand,
}: {
    name: string;
    onBrand?: boolean;
}): ReactNode {
    const backgroundColor = useColors()[onBrand ? 'onBrand' : 'secondary'];
    if (useIsCramped()) return null;
    return (
        <View
            aria-hidden
            style={[styles.tile, styles.round, { backgroundColor }]}
        >
            <Text
                variant="panelTitle"
                color={onBrand ? 'brand' : 'onSolid'}
                maxScale={1}
            >
                {name.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase()}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {
        width: size.tile,
        height: size.tile,
        borderRadius: radius.tile,
        alignItems: 'center',
        justifyContent: 'center',
    },
    large: {
        width: size.largeTile,
        height: size.largeTile,
        borderRadius: radius.sheet,
        borderWidth: size.hairline,
    },
    round: { borderRadius: radius.pill },
});
