import { fetchChoices } from '@/services/account';
import type { Condition } from '@medication-reminder/core';
import { useQuery } from '@tanstack/react-query';
import { useProfile } from '../account/useProfile';

const LISTS = { medicineIds: 'medicines', conditionIds: 'conditions' } as const;

/** What the profile holds that `listed` no longer has. */
export function useRetired(
    field: keyof typeof LISTS,
    listed: Condition[] | undefined,
): Condition[] {
    const ids = (useProfile()?.[field] ?? []).filter((chosen) =>
        listed?.every(({ id }) => id !== chosen),
    );
    const { data } = useQuery({
        queryKey: ['choices', ids],
        queryFn: fetchChoices,
        enabled: ids.length > 0,
    });
    return data?.[LISTS[field]].filter(({ id }) => ids.includes(id)) ?? [];
}
