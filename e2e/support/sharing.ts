import type { Page } from '@playwright/test';
import { planRow, rowFor } from '../../apps/server/src/records/testing/rows';
import { doseIdFor, type TableName } from '../../packages/core/src';
import { succeeded, taipei, type Person } from './fixtures';

export { invite, share } from '../../apps/server/src/sharing/testing/share';

/** What a page shows of each scope, once `addRecords` has run. */
export const SHOWN = {
    vitals: /147\s*\/\s*93/,
    meds: 'Secretamol',
    visits: 'Harbour Hospital',
    dietExercise: '糙米飯',
};

const at = (wallClock: string) => taipei(wallClock).toISOString();

function putRecord(
    patient: Person,
    table: TableName | 'med-plans',
    row: { id: string },
) {
    return succeeded(patient.put(`/${table}/${row.id}`, row));
}

/** Records of 10 March 2027: 07:00 is taken, and 08:00 is still to come. */
export async function addRecords(patient: Person) {
    const morning = at('2027-03-10 07:00');
    const plan = planRow(at('2027-03-10 06:00'), {
        customName: SHOWN.meds,
        times: ['07:00', '08:00'],
    });
    const take = (scheduledAt: string) =>
        putRecord(
            patient,
            'dose-events',
            rowFor('dose-events', scheduledAt, {
                id: doseIdFor(plan.id, scheduledAt),
                planId: plan.id,
            }),
        );
    const add = (table: TableName, fields = {}) =>
        putRecord(patient, table, rowFor(table, morning, fields));
    await putRecord(patient, 'med-plans', plan);
    await take(morning);
    await add('vitals', { v1: 147, v2: 93 });
    await add('visits', { hospital: SHOWN.visits, at: at('2027-03-18 09:30') });
    await add('meal-logs', { description: SHOWN.dietExercise });
    await add('exercise-logs');
    return { takeAtEight: () => take(at('2027-03-10 08:00')) };
}

/** Notes every write to web storage from now on, however briefly it is kept. */
export async function watchStorage(page: Page) {
    const written: string[] = [];
    await page.exposeFunction('noteWrite', (entry: string) =>
        written.push(entry),
    );
    await page.addInitScript(() => {
        const { setItem } = Storage.prototype;
        Storage.prototype.setItem = function (key, value) {
            Reflect.get(window, 'noteWrite')(`${key}=${value}`);
            setItem.call(this, key, value);
        };
    });
    await page.reload();
    return async () =>
        JSON.stringify([
            written,
            await page.context().storageState({ indexedDB: true }),
            await page.evaluate(async () => {
                const responses = [];
                for (const name of await caches.keys())
                    for (const { url } of await (
                        await caches.open(name)
                    ).keys())
                        responses.push(url);
                return [{ ...sessionStorage }, responses];
            }),
        ]);
}
