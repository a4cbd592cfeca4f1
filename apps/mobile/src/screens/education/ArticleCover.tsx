import { Icon } from '@/components/ui';
import { useTint } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import type { ArticleCategory } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CATEGORY_LOOKS } from './categoryLooks';

interface Props extends Pick<ViewProps, 'style'> {
    category: ArticleCategory;
}

/** Articles have no pictures, so the category's sign is drawn as one. */
export function ArticleCover({ category, style }: Props): ReactNode {
    const { icon, tone } = CATEGORY_LOOKS[category];
    const { backgroundColor, borderColor } = useTint(tone);
    const circle = [styles.circle, { backgroundColor: borderColor }];
    return (
        <View aria-hidden style={[styles.cover, { backgroundColor }, style]}>
            <View style={[circle, styles.upper]} />
            <View style={[circle, styles.lower]} />
            <Icon name={icon} color={tone} size={size.tile} />
        </View>
    );
}

const styles = StyleSheet.create({
    cover: {
        height: size.target * 2,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
    },
    circle: {
        position: 'absolute',
        aspectRatio: 1,
        borderRadius: radius.pill,
        opacity: 0.45,
    },
    upper: { width: size.target * 2, top: -size.tile, right: -space.xl },
    lower: { width: size.largeTile, bottom: -size.tick, left: -space.md },
});
