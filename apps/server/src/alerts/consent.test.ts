import {
    ALERT_KINDS,
    HOUR,
    MINUTE,
    SCOPES,
    type AlertKind,
    type Scope,
} from '@medication-reminder/core';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { share } from '../sharing/testing/share';
import { serverForFile } from '../testing/suite';
import { alertChoices } from './tables';
import { NITROGLYCERIN, runAlerts, watched } from './testing/watched';

const server = await serverForFile();

/** Stated here, and not read from the code that it is meant to check. */
const NEEDS: Record<AlertKind, Scope> = {
    unrecordedDose: 'meds',
    dangerousReading: 'vitals',
    asNeededLimit: 'meds',
};

const step = <Type extends string, Value>(
    type: Type,
    weight: number,
    value: fc.Arbitrary<Value>,
) => ({ weight, arbitrary: fc.record({ type: fc.constant(type), value }) });
const nothing = fc.constant(null);
const steps = fc.array(
    fc.oneof(
        step('scopes', 2, fc.subarray([...SCOPES], { minLength: 1 })),
        step('mayAlert', 2, fc.constantFrom(true, true, false)),
        step('choose', 3, fc.subarray([...ALERT_KINDS])),
        step('end', 1, fc.constantFrom('patient', 'viewer')),
        step('reading', 4, nothing),
        step('tablets', 2, nothing),
        step('wait', 3, fc.constantFrom(MINUTE, HOUR, 5 * HOUR)),
        step('outage', 2, fc.boolean()),
        step('work', 6, nothing),
    ),
    { minLength: 25, maxLength: 25 },
);

test('no alert is sent outside an active grant, its scopes and both consents', async () => {
    const owner = server.db.privileged('operate');
    const sent: string[] = [];
    const kindsSent = new Set<AlertKind>();
    await fc.assert(
        fc.asyncProperty(steps, async (story) => {
            server.clock.freeze('2027-03-10T08:00+08:00');
            await owner.orm.delete(alertChoices);
            const family = await watched(server);
            const { patient, viewer } = family;
            await family.plan({ times: ['09:00', '13:00', '18:00'] });
            const asNeeded = await family.plan(NITROGLYCERIN);

            let { grant } = family;
            let state = {
                scopes: [...SCOPES],
                mayAlert: true,
                chosen: [...ALERT_KINDS],
            };
            /** For each kind that may be sent, since when that has been so. */
            const allowed = new Map(
                ALERT_KINDS.map((kind) => [kind, +server.clock.now()]),
            );
            const change = (changes: Partial<typeof state>) => {
                state = { ...state, ...changes };
                for (const kind of ALERT_KINDS)
                    if (
                        !state.mayAlert ||
                        !state.chosen.includes(kind) ||
                        !state.scopes.includes(NEEDS[kind])
                    )
                        allowed.delete(kind);
                    else if (!allowed.has(kind))
                        allowed.set(kind, +server.clock.now());
            };

            let isDown = false;
            const handedOver: string[] = [];
            const mail = vi
                .spyOn(server.app.senders, 'email')
                .mockImplementation(async ({ to, id }) => {
                    handedOver.push(id!);
                    if (isDown) throw new Error('The mail server is down');
                    sent.push(`${to} ${id}`);
                });
            try {
                for (const { type, value } of story) {
                    server.clock.advance(1);
                    if (type === 'scopes' || type === 'mayAlert') {
                        await patient.patch(grant, { [type]: value });
                        change({ [type]: value });
                    } else if (type === 'choose') {
                        const { status } = await viewer.put(`${grant}/alerts`, {
                            kinds: value,
                        });
                        if (status === 200) change({ chosen: value });
                    } else if (type === 'end') {
                        await family[value].delete(grant);
                        grant = `/share/grants/${(await share(patient, viewer, SCOPES)).id}`;
                        change({
                            scopes: [...SCOPES],
                            mayAlert: false,
                            chosen: [],
                        });
                    } else if (type === 'reading') await family.glucose(62);
                    else if (type === 'tablets')
                        for (let count = 0; count < 3; count++)
                            await family.takeAsNeeded(asNeeded.id);
                    else if (type === 'wait') server.clock.advance(value);
                    else if (type === 'outage') isDown = value;
                    else await runAlerts(server);

                    for (const id of handedOver.splice(0)) {
                        const [[alert]] = await owner.run({
                            text: 'select kind, grant_id, created_at from alerts where id = $1',
                            values: [id],
                        });
                        expect(grant).toContain(alert.grant_id);
                        expect(
                            Date.parse(alert.created_at),
                        ).toBeGreaterThanOrEqual(
                            allowed.get(alert.kind) ?? Infinity,
                        );
                        kindsSent.add(alert.kind);
                    }
                }
            } finally {
                mail.mockRestore();
            }
        }),
        { seed: 17, numRuns: 25 },
    );
    expect(kindsSent).toEqual(new Set(ALERT_KINDS));
    expect(new Set(sent).size).toBe(sent.length);
}, 120_000);
