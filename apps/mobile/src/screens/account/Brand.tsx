import { Headline, IconTile, type HeadlineProps } from '@/components/ui';
import { createStyles, useColors, useIsCramped } from '@/styles/theme';
import { radius, shadow, size, space } from '@/styles/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import mark from '../../../assets/mark.png';

const INNER_RING = size.largeTile * 1.8;
const OUTER_RING = size.largeTile * 2.7;
/** On a lower screen the orbit would push the words out of view. */
const ORBIT_FROM_HEIGHT = 760;

const SATELLITES = [
    { icon: 'alarm', tone: 'warning', place: { top: space.sm, left: 0 } },
    {
        icon: 'heart',
        tone: 'danger',
        place: { top: space.xxl, right: -space.md },
    },
    {
        icon: 'people',
        tone: 'secondary',
        place: { bottom: 0, right: space.md },
    },
    {
        icon: 'calendar',
        tone: 'primary',
        place: { bottom: space.xxl, left: -space.md },
    },
] as const;

interface Props extends HeadlineProps {
    /** Sets what the app does around the logo, where there is room. */
    orbit?: boolean;
}

export function Brand({ orbit, ...words }: Props): ReactNode {
    const styles = useStyles();
    const { brand, brandEnd } = useColors();
    const tall = useWindowDimensions().height >= ORBIT_FROM_HEIGHT;
    const orbiting = !useIsCramped() && tall && orbit;
    return (
        <Headline {...words}>
            <View aria-hidden style={[styles.art, orbiting && styles.orbit]}>
                {orbiting ? (
                    <Orbit />
                ) : (
                    <>
                        <View style={[styles.circle, styles.left]} />
                        <View style={[styles.circle, styles.right]} />
                    </>
                )}
                <LinearGradient colors={[brand, brandEnd]} style={styles.tile}>
                    <Image source={mark} style={styles.mark} />
                </LinearGradient>
            </View>
        </Headline>
    );
}

function Orbit(): ReactNode {
    const styles = useStyles();
    return (
        <>
            <View style={[styles.circle, styles.outer]} />
            <View style={[styles.circle, styles.inner]} />
            {SATELLITES.map(({ place, ...look }) => (
                <View key={look.icon} style={[styles.satellite, place]}>
                    <IconTile {...look} />
                </View>
            ))}
        </>
    );
}

const useStyles = createStyles((colors) => ({
    art: { padding: space.xl, alignItems: 'center', justifyContent: 'center' },
    orbit: { width: OUTER_RING, height: OUTER_RING, marginBottom: space.lg },
    circle: { position: 'absolute', aspectRatio: 1, borderRadius: radius.pill },
    outer: {
        width: OUTER_RING,
        borderWidth: size.border,
        borderStyle: 'dashed',
        borderColor: colors.primaryEdge,
    },
    inner: { width: INNER_RING, backgroundColor: colors.primaryTint },
    satellite: {
        position: 'absolute',
        padding: space.xxs,
        borderRadius: radius.card,
        backgroundColor: colors.card,
        boxShadow: shadow.thumb,
    },
    left: {
        width: size.largeTile + space.xxl,
        top: 0,
        left: -space.xl,
        backgroundColor: colors.primaryTint,
    },
    right: {
        width: size.largeTile,
        bottom: 0,
        right: -space.lg,
        backgroundColor: colors.secondaryTint,
    },
    tile: {
        width: size.largeTile,
        height: size.largeTile,
        borderRadius: radius.group,
        boxShadow: shadow.glow,
        alignItems: 'center',
        justifyContent: 'center',
    },
    mark: {
        width: size.largeTile + space.xxl,
        height: size.largeTile + space.xxl,
    },
}));
