import {
    ALERT_SCOPES,
    type AlertChoice,
    type Grant,
} from '@medication-reminder/core';
import { and, eq, notInArray } from 'drizzle-orm';
import type { Queries } from '../db/access';
import { forbidden, HttpError } from '../http/errors';
import { notShared } from '../records/read';
import { alertChoices } from './tables';

function requireOffered(grant: Grant, { kinds }: AlertChoice): void {
    if (grant.side !== 'received') throw forbidden();
    if (kinds.length === 0) return;
    if (!grant.mayAlert)
        throw new HttpError(
            403,
            'alerts_not_allowed',
            'The patient has not allowed alerts for you.',
        );
    if (kinds.some((kind) => !grant.scopes.includes(ALERT_SCOPES[kind])))
        throw notShared();
    if (!grant.alertChannel)
        throw new HttpError(
            422,
            'no_alert_channel',
            'This service cannot send alerts to your address or number.',
        );
}

/** `tx` acts as the viewer. A kind that stays chosen goes on undisturbed. */
export async function chooseAlerts(
    { orm }: Queries,
    grant: Grant,
    choice: AlertChoice,
    now: Date,
): Promise<void> {
    requireOffered(grant, choice);
    const { id: grantId, patientId, viewerId } = grant;
    const { kinds, language } = choice;
    await orm
        .delete(alertChoices)
        .where(
            and(
                eq(alertChoices.grantId, grantId),
                notInArray(alertChoices.kind, kinds),
            ),
        );
    if (kinds.length === 0) return;
    const shared = { grantId, patientId, viewerId, language };
    const since = now.toISOString();
    await orm
        .insert(alertChoices)
        .values(
            kinds.map((kind) => ({
                ...shared,
                kind,
                scope: ALERT_SCOPES[kind],
                since,
            })),
        )
        .onConflictDoUpdate({
            target: [alertChoices.grantId, alertChoices.kind],
            set: { language },
        });
}
