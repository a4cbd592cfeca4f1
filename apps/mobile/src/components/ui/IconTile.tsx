import { useColors } from '@/styles/theme';
import { radius, size, type Tone } from '@/styles/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TileProps {
    tone?: Tone;
    large?: boolean;
}

function Tile({
    tone = 'primary',
    large,
    children,
}: PropsWithChildren<TileProps>): ReactNode {
    const side = large ? size.largeTile : size.tile;
    return (
        <View
            aria-hidden
            style={{
                width: side,
                height: side,
                borderRadius: large ? radius.sheet : radius.tile,
                backgroundColor: useColors()[`${tone}Tint`],
                alignItems: 'center',
                justifyContent: 'center',
                overflow: 'hidden',
            }}
        >
            {children}
        </View>
    );
}

export function IconTile({
    icon,
    tone = 'primary',
    large,
}: TileProps & { icon: IconName }): ReactNode {
    return (
        <Tile tone={tone} large={large}>
            <Icon
                name={icon}
                color={tone}
                size={large ? size.largeIcon : size.icon}
            />
        </Tile>
    );
}

/** A tile with the first letter of a name. */
export function Avatar({
    name,
    tone = 'primary',
    large,
}: TileProps & { name: string }): ReactNode {
    return (
        <Tile tone={tone} large={large}>
            <Text
                variant={large ? 'title' : 'panelTitle'}
                color={tone}
                maxScale={1}
            >
                {name.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase()}
            </Text>
        </Tile>
    );
}
