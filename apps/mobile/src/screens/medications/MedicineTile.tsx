import { outlineOf, type Recognisable } from '@/features/medications/outlines';
import { usePhoto } from '@/features/photos/photos';
import { useColors, useTint } from '@/styles/theme';
import { radius, size } from '@/styles/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Photo, Svg } from './tileArt';

interface Props {
    /** With its plan's `id`, a photo on this device stands in for the drawing. */
    medicine: Recognisable & { id?: string };
    /** The tile's width and height. */
    side?: number;
}

const DRAWN_SHARE = 0.72;

/** A medicine as she knows it by sight. The words beside it carry the name. */
export function MedicineTile({ medicine, side = size.tile }: Props): ReactNode {
    const { path, fill, stroke } = outlineOf(medicine);
    const { primary } = useColors();
    const tint = useTint(fill ? 'neutral' : 'primary');
    const { uri, version } = usePhoto(medicine.id);
    const drawn = side * DRAWN_SHARE;
    return (
        <View
            aria-hidden
            style={[styles.tile, tint, { width: side, height: side }]}
        >
            {uri ? (
                <Photo key={version} uri={uri} />
            ) : (
                <Svg width={drawn} height={drawn} viewBox="0 0 24 24">
                    <Path
                        d={path}
                        fill={fill ?? 'none'}
                        stroke={stroke ?? primary}
                        strokeWidth={size.border}
                        strokeLinejoin="round"
                        strokeLinecap="round"
                    />
                </Svg>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    tile: {
        borderRadius: radius.tile,
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'center',
    },
});
