import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/**
 * The words of each row that wraps in a browser alone. Yoga gives no width to a
 * row's only flexible child if it both grows and shrinks, so the rest always fit.
 */
export function rowsThatCannotWrap(): string[] {
    const styleOf = (node) => StyleSheet.flatten(node.props?.style) ?? {};
    const wordsIn = (node): string =>
        typeof node === 'string'
            ? node
            : (node.children ?? []).map(wordsIn).join('');
    const isStuck = (row): boolean => {
        if (styleOf(row).flexWrap !== 'wrap' || row.children?.length < 2)
            return false;
        const [first, ...others] = (row.children ?? [])
            .map(styleOf)
            .filter(({ flexGrow, flexShrink }) => flexGrow || flexShrink);
        return (
            others.length === 0 && first?.flexGrow > 0 && first.flexShrink > 0
        );
    };
    const found = (node): string[] => [
        ...(isStuck(node) ? [wordsIn(node)] : []),
        ...(node.children ?? []).flatMap(found),
    ];
    return [screen.toJSON()].flat().flatMap(found);
}
