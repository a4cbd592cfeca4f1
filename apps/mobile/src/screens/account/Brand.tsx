import { Stack, Text } from '@/components/ui';
import { createStyles, useColors } from '@/styles/theme';
import { radius, shadow, size, space } from '@/styles/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import mark from '../../../assets/mark.png';

interface Props {
    lead: string;
    /** The end of the headline, in teal. */
    accent: string;
    message?: string;
}

export function Brand({ lead, accent, message }: Props): ReactNode {
    const styles = useStyles();
    const { brand, brandEnd } = useColors();
    return (
        <Stack gap="sm" style={styles.brand}>
            <View aria-hidden style={styles.art}>
                <View style={[styles.circle, styles.left]} />
                <View style={[styles.circle, styles.right]} />
                <LinearGradient colors={[brand, brandEnd]} style={styles.tile}>
                    <Image source={mark} style={styles.mark} />
                </LinearGradient>
            </View>
            <Text role="heading" variant="title" center>
                {lead}
                <Text variant="title" color="primary">
                    {accent}
                </Text>
            </Text>
            {!!message && (
                <Text color="textSecondary" center>
                    {message}
                </Text>
            )}
        </Stack>
    );
}

const useStyles = createStyles((colors) => ({
    brand: { alignItems: 'center', marginBottom: space.sm },
    art: { padding: space.xl },
    circle: { position: 'absolute', aspectRatio: 1, borderRadius: radius.pill },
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
