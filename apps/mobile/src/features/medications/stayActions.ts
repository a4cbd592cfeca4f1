import { i18n } from '@/i18n';
import type { MedPlan, Stay } from '@medication-reminder/core';
import { randomUUID } from 'expo-crypto';
import type { RecordEdit } from '../records';
import { saveAndTell } from '../records/saveAndTell';
import { revisionEdit } from './planActions';

const kept = ({ id, from, to }: Omit<Stay, 'updatedAt'>): RecordEdit => ({
    table: 'stays',
    row: { id, from, to },
});

const dropped = (id: string): RecordEdit => ({
    table: 'stays',
    row: { id },
    deleted: true,
});

/** Begins a stay, or corrects `stay`. */
export function saveStay(
    from: Date,
    to: Date | null,
    stay?: Stay,
): Promise<boolean> {
    const id = stay?.id ?? randomUUID();
    return saveAndTell(
        [kept({ id, from: from.toISOString(), to: to && to.toISOString() })],
        i18n.t(stay ? 'common.saved' : 'stays.held'),
        () => [stay ? kept(stay) : dropped(id)],
    );
}

export function deleteStay(stay: Stay): Promise<boolean> {
    return saveAndTell([dropped(stay.id)], i18n.t('common.deleted'), () => [
        kept(stay),
    ]);
}

/**
 * Ends every stay that goes on past `at`, since two devices may each have begun
 * one. The same save stops the medicines, so that none of them can ring.
 */
export function comeHome(
    stays: readonly Stay[],
    stopped: readonly MedPlan[],
    at: Date,
): Promise<boolean> {
    const to = at.toISOString();
    const begun = new Date().toISOString();
    const lasting = stays.filter(
        (stay) => stay.from <= begun && (stay.to === null || stay.to > to),
    );
    const setRemoved = (removed: boolean): RecordEdit[] =>
        stopped.map(({ id }) =>
            revisionEdit(id, { removed }, { effectiveAt: at }),
        );
    return saveAndTell(
        [
            ...setRemoved(true),
            ...lasting.map((stay) =>
                stay.from < to ? kept({ ...stay, to }) : dropped(stay.id),
            ),
        ],
        i18n.t('stays.home.done'),
        () => [...lasting.map(kept), ...setRemoved(false)],
    );
}
