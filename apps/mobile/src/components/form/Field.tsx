import { createStyles } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { Icon, Inline, Stack, Text } from '../ui';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useErrorTarget, type ErrorTarget } from './useErrorTarget';

export interface FieldProps {
    label: string;
    hint?: string;
    /** In words, from `reasonText`. */
    error?: string;
}

interface Props extends FieldProps, PropsWithChildren {
    ref?: ErrorTarget;
    /** For the `aria-describedby` of its input. */
    noteId?: string;
}

/** A label above any control, and its hint or error below. */
export function Field({
    label,
    hint,
    error,
    ref,
    noteId,
    children,
}: Props): ReactNode {
    return (
        <Stack ref={useErrorTarget(ref)} gap="sm">
            <Text variant="label" color="textSecondary">
                {label}
            </Text>
            {children}
            {error ? (
                <FieldError id={noteId} error={error} />
            ) : (
                !!hint && (
                    <Text id={noteId} variant="detail">
                        {hint}
                    </Text>
                )
            )}
        </Stack>
    );
}

export function FieldError({
    id,
    error,
}: {
    id?: string;
    error: string | undefined;
}): ReactNode {
    useAnnouncement(error);
    if (!error) return null;
    return (
        <Inline id={id} gap="xs" role="alert">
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
    focusedInvalid: { boxShadow: `0 0 0 ${size.border}px ${colors.danger}` },
    focused: {
        borderColor: colors.primary,
        boxShadow: `0 0 0 ${size.border}px ${colors.primary}`,
    },
    invalid: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
}));
