import { ask, confirm } from '@/components/ui';
import { i18n } from '@/i18n';
import { formatMoment } from '@/i18n/dates';
import {
    VISIT_LEAD_MINUTES,
    visitReminderAt,
    type Visit,
} from '@medication-reminder/core';
import type { RecordEdit } from '../records';
import { saveAndTell } from '../records/saveAndTell';

type Draft = Omit<Visit, 'updatedAt'>;

const stored = (row: Draft): RecordEdit[] => [{ table: 'visits', row }];

/** Offers the longest lead that still rings. Undefined goes back to the form. */
function askForLead(
    draft: Draft,
    timeZone: string,
): Promise<Visit['leadMinutes'] | undefined> {
    const now = new Date();
    const shorter = VISIT_LEAD_MINUTES.filter(
        (leadMinutes) => visitReminderAt({ ...draft, leadMinutes }) > now,
    ).slice(0, 1);
    return ask({
        icon: 'notifications-off',
        tone: 'warning',
        title: i18n.t('visits.late.title'),
        message: i18n.t('visits.late.message', {
            when: formatMoment(visitReminderAt(draft), now, timeZone),
        }),
        choices: [
            ...shorter.map((value) => ({
                value,
                label: i18n.t('visits.late.shorter', {
                    lead: i18n.t(`visits.leads.${value}`),
                }),
            })),
            { value: draft.leadMinutes, label: i18n.t('visits.late.without') },
            { value: undefined, label: i18n.t('common.unsaved.stay') },
        ],
    });
}

/** Says so if a newly set reminder cannot ring. False if it was not saved. */
export async function saveVisit(
    draft: Draft,
    before: Visit | undefined,
    timeZone: string,
): Promise<boolean> {
    const now = new Date();
    const retimed =
        draft.at !== before?.at || draft.leadMinutes !== before.leadMinutes;
    if (!retimed) return saveAndTell(stored(draft), i18n.t('common.saved'));
    if (new Date(draft.at) <= now)
        return saveAndTell(stored(draft), i18n.t('visits.late.past'));

    const leadMinutes =
        visitReminderAt(draft) > now
            ? draft.leadMinutes
            : await askForLead(draft, timeZone);
    if (!leadMinutes) return false;
    // A visit moved into the future has not been attended yet.
    const visit = { ...draft, leadMinutes, status: 'upcoming' } as const;
    return saveAndTell(stored(visit), i18n.t('common.saved'));
}

export function markAttended(
    visit: Visit,
    attended: boolean,
): Promise<boolean> {
    return saveAndTell(
        stored({ ...visit, status: attended ? 'attended' : 'upcoming' }),
        i18n.t(attended ? 'visits.marked.attended' : 'visits.marked.cleared'),
        () => stored(visit),
    );
}

export async function deleteVisit(visit: Visit): Promise<boolean> {
    const agreed = await confirm({
        title: i18n.t('visits.deleteTitle'),
        message: i18n.t('visits.deleteMessage'),
        confirmLabel: i18n.t('common.delete'),
        destructive: true,
    });
    return (
        agreed &&
        saveAndTell(
            [{ table: 'visits', row: { id: visit.id }, deleted: true }],
            i18n.t('common.deleted'),
            () => stored(visit),
        )
    );
}
