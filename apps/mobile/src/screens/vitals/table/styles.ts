import { createStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';

export const useTableStyles = createStyles((colors) => ({
    // Page-coloured, so that rows do not show behind the round corners.
    headBacking: { backgroundColor: colors.page },
    head: {
        flexDirection: 'row',
        paddingVertical: space.md,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
        borderWidth: size.border,
        borderColor: colors.border,
        backgroundColor: colors.divider,
    },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        borderColor: colors.border,
        borderLeftWidth: size.border,
        borderRightWidth: size.border,
        borderBottomWidth: size.hairline,
        backgroundColor: colors.card,
    },
    lastRow: {
        borderBottomWidth: size.border,
        borderBottomLeftRadius: radius.card,
        borderBottomRightRadius: radius.card,
        overflow: 'hidden',
    },
    date: {
        width: size.target,
        alignItems: 'center',
    },
    dateBeside: { paddingVertical: space.sm },
    dateAbove: {
        width: '100%',
        flexDirection: 'row',
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        backgroundColor: colors.divider,
    },
    column: { flex: 1, minWidth: 0 },
    cell: {
        minHeight: size.control + space.xs,
        alignItems: 'center',
        paddingVertical: space.sm,
        borderLeftWidth: size.hairline,
        borderColor: colors.divider,
    },
    words: { maxWidth: '100%' },
    danger: { backgroundColor: colors.dangerTint },
    centred: { justifyContent: 'center' },
}));
