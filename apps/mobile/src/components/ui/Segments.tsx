import { useChoiceFirst } from '@/lib/useChoiceFirst';
import { createStyles } from '@/styles/theme';
import { radius, shadow, size, space, type ColorName } from '@/styles/tokens';
import { type ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The colours of a label: chosen, and not. */
const INKS = {
    track: ['primary', 'textSecondary'],
    underline: ['primary', 'textSecondary'],
    onBrand: ['brand', 'onBrand'],
} satisfies Record<string, [ColorName, ColorName]>;

interface Props<Value> extends ChoiceProps<Value> {
    /** A bordered track with a white thumb, underlined tabs, or a track on the hero. */
    look?: keyof typeof INKS;
    /** For views that are slow to draw: the choice shows first. */
    deferred?: boolean;
}

/** Switches between views. Wraps when large text leaves no room. */
export function Segments<Value>({
    label,
    options,
    value,
    onChange,
    look = 'track',
    deferred,
}: Props<Value>): ReactNode {
    const styles = useStyles();
    const [chosen, chooseFirst] = useChoiceFirst(value, onChange);
    const choose = deferred ? chooseFirst : onChange;
    return (
        <View
            role="tablist"
            aria-label={label}
            style={[styles.strip, styles[look]]}
        >
            {options.map((option) => {
                const selected = option.value === chosen;
                return (
                    <Touchable
                        key={option.label}
                        role="tab"
                        aria-selected={selected}
                        onPress={() => choose(option.value)}
                        style={[
                            styles.item,
                            styles[`${look}Item`],
                            selected && styles[`${look}Selected`],
                        ]}
                    >
                        <Text
                            variant={selected ? 'rowTitle' : 'body'}
                            color={INKS[look][selected ? 0 : 1]}
                            center
                        >
                            {option.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createStyles((colors) => ({
    strip: { flexDirection: 'row', flexWrap: 'wrap' },
    item: {
        flexGrow: 1,
        flexShrink: 1,
        minHeight: size.target,
        minWidth: size.target,
        alignItems: 'center',
        justifyContent: 'center',
    },
    track: {
        padding: space.xxs,
        borderRadius: radius.button,
        borderWidth: size.border,
        borderColor: colors.border,
        backgroundColor: colors.track,
    },
    trackItem: { paddingHorizontal: space.sm, borderRadius: radius.row },
    trackSelected: { backgroundColor: colors.thumb, boxShadow: shadow.thumb },
    onBrand: {
        padding: space.xxs,
        borderRadius: radius.sheet + space.xxs,
        backgroundColor: colors.brandShade,
    },
    onBrandItem: { paddingHorizontal: space.sm, borderRadius: radius.sheet },
    onBrandSelected: { backgroundColor: colors.onBrand },
    underline: { borderBottomWidth: size.hairline, borderColor: colors.border },
    underlineItem: {
        marginBottom: -size.hairline,
        paddingHorizontal: space.xs,
        borderBottomWidth: size.border * 2,
        borderColor: 'transparent',
    },
    underlineSelected: { borderColor: colors.primary },
}));
