import { doseIdFor, type AlertKind } from '@medication-reminder/core';
import { randomUUID } from 'node:crypto';
import { planRow, rowFor } from '../../records/testing/rows';
import { shareWithAlerts } from '../../sharing/testing/share';
import { succeeded, type Client, type TestServer } from '../../testing';
import { deliverAlerts } from '../deliver';
import { inspectDueChoices } from '../inspect';

/** One turn of both of the worker's loops. */
export async function runAlerts({ app }: TestServer): Promise<void> {
    await inspectDueChoices(app);
    await deliverAlerts(app);
}

/** What a patient does that may call for an alert. */
export function actsOf(patient: Client, now: () => Date) {
    const stamp = () => now().toISOString();
    const put = async <Row extends { id: string }>(table: string, row: Row) => {
        await succeeded(
            patient.put(`/${table}/${row.id}`, { ...row, updatedAt: stamp() }),
        );
        return row;
    };
    const dose = (id: string, planId: string, at: string, asNeeded = false) =>
        put('dose-events', rowFor('dose-events', at, { id, planId, asNeeded }));
    return {
        put,
        glucose: (v1: number, fields: object = {}) =>
            put(
                'vitals',
                rowFor('vitals', stamp(), {
                    type: 'glucose',
                    v1,
                    v2: null,
                    ...fields,
                }),
            ),
        plan: (fields: object) =>
            put(
                'med-plans',
                planRow(stamp(), {
                    startDate: '2026-01-01',
                    timeZone: 'Asia/Taipei',
                    ...fields,
                }),
            ),
        take: (planId: string, at: Date) =>
            dose(doseIdFor(planId, at), planId, at.toISOString()),
        takeAsNeeded: (planId: string) =>
            dose(randomUUID(), planId, stamp(), true),
    };
}

export const NITROGLYCERIN = {
    asNeeded: true,
    times: [],
    asNeededLimit: { amount: 3, minutes: 15 },
};

/** A new patient and a relative, who have both consented. */
export async function watched(
    server: TestServer,
    kinds?: AlertKind[],
    relative?: Parameters<TestServer['signUpViewer']>[0],
) {
    const patient = await server.signUpPatient({ displayName: '王媽媽' });
    const viewer = await server.signUpViewer(relative);
    const { id } = await shareWithAlerts(patient, viewer, kinds);
    return {
        patient,
        viewer,
        grant: `/share/grants/${id}`,
        ...actsOf(patient, () => server.clock.now()),
        /** Runs the worker, and gives how many alerts she has had in all. */
        async told() {
            await runAlerts(server);
            return server.messages.filter(
                ({ to, id }) => id && to === viewer.identifier,
            ).length;
        },
    };
}
