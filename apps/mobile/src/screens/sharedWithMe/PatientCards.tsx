import type { Share } from '@/features/sharedWithMe/shares';
import { useKeptState } from '@/lib/keptState';
import type { Concern } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { PatientCard } from './PatientCard';

const RANKS: Record<Concern['level'], number> = {
    danger: 2,
    warning: 1,
    info: 0,
};
const ROWS_AMONG_SEVERAL = 2;

/** The patient who most needs a call comes first. */
export function PatientCards({ shares }: { shares: Share[] }): ReactNode {
    const [ranks, setRanks] = useKeptState<Record<string, number>>(
        'card order',
        {},
    );
    const rankOf = ({ grantId }: Share): number => ranks[grantId] ?? 0;
    const noteLevel = (
        { grantId }: Share,
        level: Concern['level'] = 'info',
    ): void =>
        setRanks((all) =>
            (all[grantId] ?? 0) === RANKS[level]
                ? all
                : { ...all, [grantId]: RANKS[level] },
        );
    return [...shares]
        .sort((a, b) => rankOf(b) - rankOf(a))
        .map((share) => (
            <PatientCard
                key={share.grantId}
                share={share}
                rows={shares.length > 1 ? ROWS_AMONG_SEVERAL : undefined}
                onLevel={(level) => noteLevel(share, level)}
            />
        ));
}
