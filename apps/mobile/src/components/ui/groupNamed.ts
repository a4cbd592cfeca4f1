import { Platform, type ViewProps } from 'react-native';

/**
 * Props for a view that names the text and controls in it. On Android it goes
 * unnamed, since TalkBack may read a view's name in place of its plain text.
 */
export function groupNamed(
    label: string | undefined,
    role: 'group' | 'radiogroup' = 'group',
): Pick<ViewProps, 'role' | 'aria-label'> {
    return label && Platform.OS !== 'android'
        ? { role, 'aria-label': label }
        : {};
}
