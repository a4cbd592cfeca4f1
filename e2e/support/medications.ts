import { doseIdFor, type DoseEvent } from '@medication-reminder/core';
import type { Page } from '@playwright/test';
import { planRow, rowFor } from '../../apps/server/src/records/testing/rows';
import {
    button,
    expect,
    field,
    succeeded,
    tab,
    taipei,
    text,
    type Person,
} from './fixtures';

export const group = (page: Pick<Page, 'getByRole'>, name: string) =>
    page.getByRole('group', { name, exact: true });

export const choice = (page: Pick<Page, 'getByRole'>, name: string | RegExp) =>
    page.getByRole('radio', { name, exact: true });

/** In the picker that a new plan opens with, picks the medicine from the list, or types it as the patient's own. */
export async function pickMedicine(page: Page, name: string, own = false) {
    await field(page, 'Search, or type a name').fill(name);
    await button(
        page.getByRole('dialog'),
        new RegExp(own ? '^Use “' : `^${name}`),
    ).click();
}

/** On Medicines, presses a button in the medicine's sheet of details. */
export async function inPlanSheet(page: Page, name: string, action: string) {
    await group(page, name).getByRole('button').first().click();
    await button(page.getByRole('dialog'), action).click();
}

export const editPlan = (page: Page, name: string) =>
    inPlanSheet(page, name, 'Edit');

/** Adds a daily plan through the editor. It starts on any tab and ends on Medicines. */
export async function addPlan(
    page: Page,
    {
        medicine = 'Amlodipine',
        own = false,
        dose = '1 tablet',
        times = ['08:00'],
    } = {},
) {
    await tab(page, 'Medicines').click();
    await button(page, 'Add').click();
    await pickMedicine(page, medicine, own);
    await field(page, 'Dose each time').fill(dose);
    for (const [index, time] of times.entries()) {
        await button(page, 'Add another time').click();
        await field(page, `Time ${index + 1}`).fill(time);
    }
    await button(page, 'Save').click();
    await expect(text(page, 'Dose each time')).toHaveCount(0);
}

interface VisitEntry {
    /** `2027-03-10 14:00` */
    at: string;
    hospital?: string;
    department?: string;
    lead?: '1 day before' | '3 hours before' | '1 hour before';
    notes?: string;
}

/** Fills in the open form and presses Save. */
export async function fillVisit(
    page: Page,
    {
        at,
        hospital = 'City Hospital',
        department = 'Cardiology',
        lead = '1 hour before',
        notes = '',
    }: VisitEntry,
) {
    await field(page, 'Hospital or clinic').fill(hospital);
    await field(page, 'Department (optional)').fill(department);
    await field(page, 'Date').fill(at.slice(0, 10));
    await field(page, 'Time').fill(at.slice(11));
    await choice(page, lead).click();
    await field(page, 'Notes (optional)').fill(notes);
    await button(page, 'Save').click();
}

/** Adds a visit through its form. It starts on any tab and ends on the list of visits. */
export async function addVisit(page: Page, visit: VisitEntry) {
    await tab(page, 'Home').click();
    await button(page, 'All visits').click();
    await button(page, 'Add a visit').click();
    await fillVisit(page, visit);
    await expect(text(page, 'Hospital or clinic')).toHaveCount(0);
}

/** Stores a plan through the API: daily at 08:00 from `since`, unless `fields` differ. */
export async function seedPlan(
    patient: Person,
    customName: string,
    { since = '2027-03-10', ...fields }: Record<string, unknown> = {},
) {
    const createdAt = taipei(`${since} 00:00`).toISOString();
    const plan = planRow(createdAt, {
        customName,
        startDate: since,
        ...fields,
    });
    await succeeded(patient.put(`/med-plans/${plan.id}`, plan));
    return plan.id;
}

/** The row of a dose that was marked on time, at a Taipei time such as `2027-03-09 08:00`. */
export function doseRow(planId: string, wallClock: string, status = 'taken') {
    const at = taipei(wallClock);
    return rowFor('dose-events', at, {
        id: doseIdFor(planId, at),
        planId,
        status,
    });
}

/** The marks that have reached the server. */
export async function recordedDoses(patient: Person): Promise<DoseEvent[]> {
    return (await succeeded(patient.get('/dose-events?recordedOnly=true')))
        .items;
}

/** Makes every write to the device's storage fail, until the returned function is called. */
export async function breakStorage(page: Page) {
    const setItem = await page.evaluateHandle(() => {
        const working = Storage.prototype.setItem;
        Storage.prototype.setItem = () => {
            throw new DOMException('Full', 'QuotaExceededError');
        };
        return working;
    });
    return () =>
        setItem.evaluate(
            (working) => void (Storage.prototype.setItem = working),
        );
}
