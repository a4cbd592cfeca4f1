import type { Language } from '@medication-reminder/core';
import type { FastifyInstance } from 'fastify';
import { outletFor } from './channels';
import { alertMessage } from './message';
import { IS_ALLOWED } from './tables';

const AT_ONCE = 32;

interface Claimed {
    id: string;
    /** Null if it may no longer be sent. */
    recipient: { to: string; language: Language } | null;
}

// Claiming sets the next try, well after a sender's timeout: a failure and a
// kill then need no further step. A choice that is due is looked at first,
// since its cause may just have gone.
const CLAIM = `
    update alerts a set tries = tries + 1, next_try_at = $2::timestamptz
        + case when tries < 60 then interval '30 seconds' else interval '5 minutes' end
    where id = any (array(
        select id from alerts w
        where next_try_at <= $1 and not coalesce((
            select due_at <= $2 from alert_choices c
            where (c.grant_id, c.kind) = (w.grant_id, w.kind)), false)
        order by next_try_at limit $3 for update skip locked))
    returning id, (
        select json_build_object('to', identifier, 'language', language)
        from alert_choices c
        join share_grants g on g.id = c.grant_id
        join accounts on accounts.id = g.viewer_id
        where (c.grant_id, c.kind) = (a.grant_id, a.kind) and ${IS_ALLOWED}
            and a.created_at >= c.since and a.expires_at > $2
    ) as recipient`;

const CLOSE =
    'update alerts set next_try_at = null, sent_at = $2 where id = $1';

async function deliver(
    app: FastifyInstance,
    { id, recipient }: Claimed,
): Promise<void> {
    const outlet = recipient && outletFor(app, recipient.to);
    if (outlet) {
        const url = app.settings.publicUrl ?? app.listeningOrigin;
        const message = alertMessage(recipient.language, url);
        await outlet.send({ ...message, to: recipient.to, id });
    }
    await app.db
        .privileged('alertFamily')
        .run({ text: CLOSE, values: [id, outlet ? app.clock.now() : null] });
}

/** Sends what is waiting. Both consents are checked once more just before each message. */
export async function deliverAlerts(
    app: FastifyInstance,
    stop?: AbortSignal,
): Promise<void> {
    const started = app.clock.now();
    const sending = new Set<Promise<unknown>>();
    const start = (alert: Claimed): void => {
        const sent: Promise<unknown> = deliver(app, alert)
            .catch((error: unknown) =>
                app.log.error({ err: error }, 'an alert was not sent'),
            )
            .finally(() => sending.delete(sent));
        sending.add(sent);
    };
    try {
        while (!stop?.aborted) {
            const [claimed] = await app.db
                .privileged('alertFamily')
                .run<[Claimed[]]>({
                    text: CLAIM,
                    values: [started, app.clock.now(), AT_ONCE - sending.size],
                });
            if (claimed.length === 0) break;
            claimed.forEach(start);
            if (sending.size >= AT_ONCE) await Promise.race(sending);
        }
    } finally {
        await Promise.all(sending);
    }
}
