import type { ReactNode } from 'react';
import {
    Platform,
    Pressable,
    StyleSheet,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<
    PressableProps,
    'style' | 'onPress'
> {
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
}

/** Everything that can be pressed: it has a role and shows the press. */
export function Touchable({
    role = 'button',
    style,
    onPress,
    ...rest
}: TouchableProps): ReactNode {
    // react-native-web lets the space bar press buttons only.
    const spaceBar = Platform.OS === 'web' &&
        role !== 'button' && {
            onKeyDown: (event: KeyboardEvent) => {
                if (event.key !== ' ') return;
                event.preventDefault();
                onPress();
            },
        };
    return (
        <Pressable
            role={role}
            onPress={() => onPress()}
            style={({ pressed }) => [
                style,
                pressed && styles.pressed,
                rest.disabled && styles.disabled,
            ]}
            {...spaceBar}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
    disabled: { opacity: 0.5 },
});
