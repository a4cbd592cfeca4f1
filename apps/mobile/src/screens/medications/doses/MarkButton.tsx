import { Button } from '@/components/ui';
import { markDosesNow, useIsMarking } from '@/features/medications';
import type { Dose, DoseMark } from '@medication-reminder/core';
import type { ComponentProps, ReactNode } from 'react';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
    doses: Dose[];
    status: DoseMark;
}

/** Busy from the press until the mark is stored, which is when the tick may show. */
export function MarkButton({ doses, status, ...look }: Props): ReactNode {
    return (
        <Button
            {...look}
            busy={useIsMarking(doses, status)}
            onPress={() => markDosesNow(doses, status)}
        />
    );
}
