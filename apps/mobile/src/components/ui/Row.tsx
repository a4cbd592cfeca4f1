import { useIsCramped } from '@/styles/theme';
import { size, space, type Tone } from '@/styles/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Partial<Omit<TouchableProps, 'children'>> {
    title: string;
    detail?: string;
    icon?: IconName;
    tone?: Tone;
    /** In place of the icon tile. */
    leading?: ReactNode;
    /** In place of the chevron that a pressable row gets. */
    trailing?: ReactNode;
    /** Without padding, for the head of a card. */
    flush?: boolean;
}

export function Row({
    title,
    detail,
    icon,
    tone,
    leading,
    trailing,
    flush,
    onPress,
    style,
    ...rest
}: RowProps): ReactNode {
    const cramped = useIsCramped();
    // Long words get the whole line, and a switch or a value moves below them.
    const wraps = cramped && !!trailing;
    const look = [
        styles.row,
        !flush && styles.padded,
        wraps && styles.wraps,
        style,
    ];
    const content = (
        <>
            {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
            <Stack gap="xxs" fill={!wraps} style={wraps && styles.words}>
                <Text variant="rowTitle">{title}</Text>
                {!!detail && <Text variant="detail">{detail}</Text>}
            </Stack>
            {trailing === undefined && onPress ? <Chevron /> : trailing}
        </>
    );
    return onPress ? (
        <Touchable style={look} onPress={onPress} {...rest}>
            {content}
        </Touchable>
    ) : (
        <View style={look} testID={rest.testID}>
            {content}
        </View>
    );
}

/** Beside very large text it moves out into the card's padding. */
function Chevron(): ReactNode {
    const icon = (
        <Icon
            name="chevron-forward"
            color="hint"
            size={size.smallIcon + space.xxs}
        />
    );
    return useIsCramped() ? <View style={styles.aside}>{icon}</View> : icon;
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        minHeight: size.target,
    },
    wraps: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: space.xs },
    // If it could also shrink, a phone would never wrap the row.
    words: { flexGrow: 1, maxWidth: '100%' },
    aside: { marginHorizontal: -space.md },
    padded: { paddingVertical: space.md },
});
