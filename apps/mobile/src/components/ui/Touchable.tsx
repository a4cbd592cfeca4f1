import { createContext, use, type ReactNode } from 'react';
import { Platform, type ViewProps } from 'react-native';
import { oncePerTap } from './oncePerTap';
import { PressTarget } from './PressTarget';

export interface TouchableProps extends ViewProps {
    onPress: () => void;
    disabled?: boolean;
    /** Meant to be pressed several times in a row, so every tap counts. */
    repeats?: boolean;
}

// On iOS, React Native gives a tab no trait, so VoiceOver would take it for text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** True inside what is being swiped: a browser would end the drag with a press. */
export const Dragged = createContext(false);

/** Everything that can be pressed: it has a role and shows the press. */
export function Touchable({
    role = 'button',
    onPress,
    repeats,
    ...rest
}: TouchableProps): ReactNode {
    const dragged = use(Dragged);
    return (
        <PressTarget
            role={role === 'tab' ? TAB_ROLE : role}
            onPress={(press) => dragged || oncePerTap(onPress, repeats)(press)}
            {...rest}
        />
    );
}
