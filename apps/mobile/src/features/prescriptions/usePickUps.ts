import { i18n } from '@/i18n';
import { formatDate, formatSpan } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import { nextPickUps, type PickUp } from '@medication-reminder/core';
import { useMemo } from 'react';
import { usePlans } from '../medications';
import { useRecords } from '../records';

/** The record owner's next pick-ups, soonest first. Empty until they are loaded. */
export function usePickUps(): PickUp[] {
    const now = useNow();
    const { plans } = usePlans();
    const { rows } = useRecords('prescriptions');
    return useMemo(() => nextPickUps(rows, plans, now), [rows, plans, now]);
}

/** "Pick-up 2 of 3 · Jan 29 – Feb 7" */
export function pickUpText(pickUp: PickUp, today: string): string {
    const { number, of, state, last } = pickUp;
    const when =
        state === 'overdue'
            ? i18n.t('pickUps.wasDue', { day: formatDate(last, 'short') })
            : formatSpan(pickUp, today);
    return `${i18n.t('pickUps.numbered', { number, of })} · ${when}`;
}
