import { createStyles, useColors } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** The teal panel with two circles. Its text takes the colour `onBrand`. */
export function Hero({ children }: PropsWithChildren): ReactNode {
    const styles = useStyles();
    const { brand, brandEnd } = useColors();
    return (
        <LinearGradient
            colors={[brand, brandEnd]}
            start={[0, 0]}
            end={[1, 1]}
            style={styles.hero}
        >
            <View style={[styles.circle, styles.upper]} />
            <View style={[styles.circle, styles.lower]} />
            {children}
        </LinearGradient>
    );
}

const useStyles = createStyles((colors) => ({
    hero: {
        padding: space.xl,
        gap: space.md,
        borderRadius: radius.group,
        backgroundColor: colors.brand,
        overflow: 'hidden',
    },
    circle: {
        position: 'absolute',
        aspectRatio: 1,
        borderRadius: radius.pill,
        backgroundColor: colors.brandVeil,
    },
    upper: { width: size.largeTile * 2, right: -space.xxl, top: -space.xxl },
    lower: {
        width: size.largeTile * 1.7,
        right: size.largeTile,
        bottom: -size.control,
    },
}));
