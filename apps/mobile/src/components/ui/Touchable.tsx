import { createContext, use, type ReactNode } from 'react';
import {
    Platform,
    Pressable,
    StyleSheet,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { oncePerTap } from './oncePerTap';

export interface TouchableProps extends Omit<
    PressableProps,
    'style' | 'onPress'
> {
    onPress: () => void;
    style?: StyleProp<ViewStyle>;
    /** Meant to be pressed several times in a row, so every tap counts. */
    repeats?: boolean;
}

/** A phone shows the press at once, and react-native-web would wait 50 ms. */
const AT_ONCE = Platform.select({ web: { delayPressIn: 0 } });

// On iOS, React Native gives a tab no trait, so VoiceOver would take it for text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** True inside what is being swiped: a browser would end the drag with a press. */
export const Dragged = createContext(false);

/** Everything that can be pressed: it has a role and shows the press. */
export function Touchable({
    role = 'button',
    style,
    onPress,
    repeats,
    ...rest
}: TouchableProps): ReactNode {
    const dragged = use(Dragged);
    return (
        <Pressable
            {...AT_ONCE}
            role={role === 'tab' ? TAB_ROLE : role}
            onPress={(press) => dragged || oncePerTap(onPress, repeats)(press)}
            style={({ pressed }) => [
                style,
                pressed && styles.pressed,
                rest.disabled && styles.disabled,
            ]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.85, transform: [{ scale: 0.97 }] },
    disabled: { opacity: 0.5 },
});
