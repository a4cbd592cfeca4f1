import { createStyles, useColors, useIsCramped } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface Props extends Pick<ViewProps, 'children' | 'style'> {
    /** A faint picture in the upper corner. Only large text may cross it. */
    watermark?: IconName;
}

/** The teal panel with two circles. Its text takes the colour `onBrand`. */
export function Hero({ watermark, style, children }: Props): ReactNode {
    const styles = useStyles();
    const { brand, brandEnd } = useColors();
    const cramped = useIsCramped();
    return (
        <LinearGradient
            colors={[brand, brandEnd]}
            start={[0, 0]}
            end={[1, 1]}
            style={[styles.hero, style]}
        >
            <View style={[styles.circle, styles.upper]}>
                {watermark && !cramped && (
                    <Icon
                        name={watermark}
                        color="brandVeil"
                        size={size.control}
                    />
                )}
            </View>
            <View style={[styles.circle, styles.lower]} />
            {children}
        </LinearGradient>
    );
}

interface CardProps extends PropsWithChildren {
    head: ReactNode;
    'aria-label'?: string;
}

/** A card about a person, under a teal head. */
export function HeroCard({ head, children, ...named }: CardProps): ReactNode {
    const styles = useStyles();
    return (
        <Card style={styles.card} {...named}>
            <Hero style={styles.head}>{head}</Hero>
            <View style={styles.body}>{children}</View>
        </Card>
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
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
    },
    upper: {
        width: size.largeTile * 2,
        right: -space.xxl,
        top: -space.xxl,
        backgroundColor: colors.brandGlow,
    },
    lower: {
        width: size.largeTile * 1.7,
        right: size.largeTile * 1.7,
        bottom: -size.largeTile,
        backgroundColor: colors.brandSky,
    },
    card: { padding: 0, gap: 0, borderRadius: radius.group },
    head: { padding: space.lg, borderRadius: 0 },
    body: { paddingHorizontal: space.lg },
}));
