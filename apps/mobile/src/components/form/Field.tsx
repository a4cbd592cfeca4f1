import { createStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { Icon, Inline, Stack, Text } from '../ui';
import { useAnnouncement } from '../ui/useAnnouncement';

export interface FieldProps {
    label: string;
    hint?: string;
    /** In words, from `reasonText`. */
    error?: string;
}

/** A label above any control, and its hint or error below. */
export function Field({
    label,
    hint,
    error,
    children,
}: PropsWithChildren<FieldProps>): ReactNode {
    return (
        <Stack gap="xs">
            <Text variant="label" color="textSecondary">
                {label}
            </Text>
            {children}
            {error ? (
                <FieldError error={error} />
            ) : (
                !!hint && <Text variant="detail">{hint}</Text>
            )}
        </Stack>
    );
}

export function FieldError({
    error,
}: {
    error: string | undefined;
}): ReactNode {
    useAnnouncement(error);
    if (!error) return null;
    return (
        <Inline gap="xs" role="alert">
            <Icon name="alert-circle" color="danger" size={size.smallIcon} />
            <Text variant="label" color="danger">
                {error}
            </Text>
        </Inline>
    );
}

/** The white box that every input sits in. */
export const useBoxStyles = createStyles((colors) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        minHeight: size.control,
        paddingLeft: space.md,
        borderRadius: radius.row,
        borderWidth: size.border,
        borderColor: colors.inputBorder,
        backgroundColor: colors.card,
        overflow: 'hidden',
    },
    focused: {
        borderColor: colors.primary,
        boxShadow: `0 0 0 ${size.border}px ${colors.primary}`,
    },
    invalid: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
}));
