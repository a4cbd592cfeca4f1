import { Inline, Pill } from '@/components/ui';
import { usePlans, useStays } from '@/features/medications';
import { useConcernWords } from '@/features/sharedWithMe/concernWords';
import { useNow } from '@/lib/useNow';
import { breaksIn } from '@medication-reminder/core';
import type { ReactNode } from 'react';

/** A stay or a pause explains an empty day, so every shared page says so. */
export function BreakNotes(): ReactNode {
    const { plans } = usePlans();
    const wordsOf = useConcernWords(plans);
    const breaks = breaksIn({ now: useNow(), plans, stay: useStays().current });
    if (breaks.length === 0) return null;
    return (
        <Inline wrap gap="xs">
            {breaks.map(wordsOf).map(({ icon, title }) => (
                <Pill key={title} tone="warning" icon={icon} label={title} />
            ))}
        </Inline>
    );
}
