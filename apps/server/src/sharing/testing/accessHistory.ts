import { SCOPES } from '@medication-reminder/core';
import type { Queries } from '../../db/access';

/** The viewer has read every scope every six hours, up to `now`. */
export async function seedAccessHistory(
    db: Queries,
    patientId: string,
    viewerId: string,
    { days, now }: { days: number; now: Date },
) {
    await db.run({
        text: `
            insert into access_log (patient_id, viewer_id, scope, hour, read_at)
            select $1, $2, scope, date_trunc('hour', at, 'UTC'), at
            from unnest($3::text[]) as scope,
                generate_series($4::timestamptz - make_interval(days => $5), $4, '6 hours') as at`,
        values: [patientId, viewerId, SCOPES, now, days],
    });
}
