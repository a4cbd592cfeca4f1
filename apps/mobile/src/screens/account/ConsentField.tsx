import { FieldError, useErrorTarget } from '@/components/form';
import { CheckRow, Stack } from '@/components/ui';
import { reasonText } from '@/i18n/reasons';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

/** A statement that must be ticked, in the enclosing form. */
export function ConsentField({
    name,
    statement,
}: {
    name: string;
    statement: string;
}): ReactNode {
    const { field, fieldState } = useController({ name });
    const reason = fieldState.error?.message;
    return (
        <Stack ref={useErrorTarget(field.ref)} gap="xs">
            <CheckRow
                flush
                title={statement}
                value={field.value === true}
                onChange={field.onChange}
            />
            <FieldError error={reason && reasonText(reason, 'account')} />
        </Stack>
    );
}
