import { MISSED_AFTER } from './dosing';
import { isOpen, type Dose, type DoseMark } from './listDoses';

// What may be said of a dose by somebody who only hears of it through a sync.

/**
 * For a viewer, when the patient last synced (null if never). Leave it out
 * for one's own records.
 */
export type LastSync = string | null | undefined;

function isBefore(sync: LastSync, at: number): boolean {
    return sync !== undefined && (sync === null || Date.parse(sync) < at);
}

/**
 * It would count as missed, but its record may lie on a device that has not
 * synced since. `allSyncedAt` is the last sync of the device furthest behind.
 */
export function awaitsWord(dose: Dose, allSyncedAt: LastSync): boolean {
    const deadline = Date.parse(dose.scheduledAt) + MISSED_AFTER;
    return isOpen(dose) && isBefore(allSyncedAt, deadline);
}

export type DoseState =
    | DoseMark
    | 'recorded'
    | 'held'
    | 'upcoming'
    | 'overdue'
    | 'missed'
    | 'noWord';

/** What a screen says of a dose. One that was open at the last sync is due. */
export function doseState(
    dose: Dose,
    now: Date,
    lastSyncAt?: LastSync,
    allSyncedAt = lastSyncAt,
): DoseState {
    if (dose.status !== 'pending' && dose.status !== 'missed')
        return dose.status;
    const due = Date.parse(dose.scheduledAt);
    if (+now < due) return 'upcoming';
    if (+now < due + MISSED_AFTER)
        return isBefore(lastSyncAt, due) ? 'noWord' : 'overdue';
    return awaitsWord(dose, allSyncedAt) ? 'noWord' : 'missed';
}
