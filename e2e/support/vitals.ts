import type { Page } from '@playwright/test';
import { rowFor } from '../../apps/server/src/records/testing/rows';
import {
    button,
    expect,
    field,
    succeeded,
    taipei,
    text,
    type Person,
} from './fixtures';

/** From Home, or from the Health log's blood pressure. Ends back there. */
export async function recordBloodPressure(
    page: Page,
    systolic: number,
    diastolic: number,
) {
    await button(page, /^Record blood pressure/).click();
    await field(page, 'Systolic').fill(String(systolic));
    await field(page, 'Diastolic').fill(String(diastolic));
    await button(page, 'Save').click();
    await expect(
        text(page, `Saved ${systolic}/${diastolic} mmHg`),
    ).toBeVisible();
}

/** `reading('bp', '120/80', '2027-03-10 07:00')`, in Taipei. */
export function reading(
    type: string,
    values: string,
    when: string,
    more: object = {},
) {
    const [v1, v2 = null] = values.split('/').map(Number);
    return rowFor('vitals', taipei(when), { type, v1, v2, ...more });
}

/** What has reached the server, as `bp 120/80`, sorted. */
export async function storedReadings(patient: Person): Promise<string[]> {
    const { items } = await succeeded(patient.get('/vitals'));
    return items
        .map(
            ({ type, v1, v2 }: { type: string; v1: number; v2?: number }) =>
                `${type} ${v2 ? `${v1}/${v2}` : v1}`,
        )
        .sort();
}

/** Ten readings a day of all five vitals, up to 9 March 2027. */
export function dailyReadings(days: number) {
    return Array.from({ length: days }, (_, back) => {
        const date = new Date(Date.UTC(2027, 2, 9 - back)).toISOString();
        const at = (time: string) => `${date.slice(0, 10)} ${time}`;
        const vary = (mean: number, by: number, phase: number) =>
            Math.round(mean + by * Math.sin(back * back * 0.7 + phase));
        const pressure = (phase: number) =>
            `${vary(124 + back / 7, 9, phase)}/${vary(75 + back / 15, 5, phase)}`;
        return [
            reading('bp', pressure(0), at('07:00')),
            reading('bp', pressure(0.4), at('07:02')),
            reading('bp', pressure(2), at('14:00')),
            reading('bp', pressure(4), at('21:00')),
            ...[
                ['06:50', 'fasting', 116],
                ['14:10', 'postMeal', 155],
                ['21:30', 'random', 138],
            ].map(([time, glucoseContext, mean]) =>
                reading('glucose', `${vary(+mean, 18, +mean)}`, at(`${time}`), {
                    glucoseContext,
                }),
            ),
            reading(
                'weight',
                `${vary(681 + back / 4, 3, 1) / 10}`,
                at('06:40'),
            ),
            reading('hr', `${vary(72, 7, 2)}`, at('07:00')),
            reading('spo2', `${vary(97, 1.4, 3)}`, at('07:05')),
        ];
    }).flat();
}
