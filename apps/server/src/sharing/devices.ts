import { DAY, isTimeZone, type SyncRequest } from '@medication-reminder/core';
import type { SignedInUser } from '../db/database';
import type { PlainStatement } from '../records/write';

// How long a device that has gone quiet may still be holding a dose's record.
const AWAITED_FOR = DAY;
const AWAITED_AFTER_MARKING = 7 * DAY;

// A device that has moved takes the patient's zone along. One that was left
// at home keeps saying the same, and so does not take it back.
const NOTE_SYNC = `
    with moved as (
        update profiles set time_zone = $5
        where id = $2 and time_zone <> $5 and not exists (
            select from device_syncs where sign_in_id = $1 and time_zone = $5)
    )
    insert into device_syncs as old (sign_in_id, owner_id, synced_at, awaited_until, time_zone)
    values ($1, $2, $3, $4, $5)
    on conflict (sign_in_id) do update set
        time_zone = excluded.time_zone,
        synced_at = coalesce(excluded.synced_at, old.synced_at),
        awaited_until = greatest(old.awaited_until, excluded.awaited_until)`;

/** Notes this device's sync, so that another's cannot speak for it. */
export function deviceSyncStatement(
    { id, signInId }: SignedInUser,
    { changes, holdsMore, deviceZone }: SyncRequest,
    now: Date,
): PlainStatement {
    const marks = changes.some(({ table }) => table === 'dose-events');
    const until = +now + (marks ? AWAITED_AFTER_MARKING : AWAITED_FOR);
    const zone = deviceZone && isTimeZone(deviceZone) ? deviceZone : null;
    return {
        text: NOTE_SYNC,
        values: [signInId, id, holdsMore ? null : now, new Date(until), zone],
    };
}
