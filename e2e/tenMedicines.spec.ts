import { planReminders, supplyStatus } from '@medication-reminder/core';
import type { Locator, Page } from '@playwright/test';
import {
    button,
    expect,
    field,
    succeeded,
    tab,
    taipei,
    test,
    text,
    type Person,
} from './support/fixtures';
import { choice, group } from './support/medications';
import { SAMPLE_NOW } from './support/sampleCase';
import { share } from './support/sharing';

/** Counts what a finger does: one for a control, one to reach a field that lacks the focus, three for a picker. */
function finger(page: Page) {
    const hand = {
        presses: 0,
        async press(control: Locator) {
            hand.presses += 1;
            await control.click();
        },
        tap: (name: string | RegExp) => hand.press(button(page, name)),
        choose: (name: string | RegExp) => hand.press(choice(page, name)),
        async tick(...names: string[]) {
            for (const name of names)
                await hand.press(
                    page.getByRole('checkbox', { name, exact: true }),
                );
        },
        async type(
            label: string,
            typed: string,
            within: Page | Locator = page,
        ) {
            const input = field(within, label);
            if (await input.evaluate((node) => node !== document.activeElement))
                hand.presses += 1;
            await input.fill(typed);
        },
        async pick(label: string, value: string) {
            hand.presses += 3;
            await field(page, label).fill(value);
        },
    };
    return hand;
}

async function enterHerBags(page: Page): Promise<number> {
    const hand = finger(page);
    const { tap, choose, tick, type } = hand;
    const name = async (typed: string, listed = /^Use “/) => {
        await type('Search, or type a name', typed);
        await hand.press(button(page.getByRole('dialog'), listed));
    };
    const anotherWay = async (way: RegExp) => {
        await choose('Another way…');
        await choose(way);
    };
    const next = async (count?: string) => {
        if (count) await type('How many you have now', count);
        await tap('Save and add another');
    };
    const step = (place: number) => group(page, `Step ${place}`);

    await tap('Add');
    await name('Metformin 500 mg', /^Metformin/);
    await tick('After breakfast', 'After dinner');
    await tap('1 tablet');
    await next('56');
    await expect(text(page, /^Saved: Metformin/)).toBeVisible();

    await name('脈優錠5毫克', /^Amlodipine/);
    await tick('After breakfast');
    await tap('1 tablet');
    await next('28');

    await name('Premixed insulin');
    await tick('Before breakfast', 'Before dinner');
    await hand.press(
        page.getByRole('switch', { name: 'The amount differs by time' }),
    );
    await type('Amount at 07:00', '14 單位');
    await type('Amount at 18:00', '8');
    await next('300');

    await name('Warfarin 5 mg', /^Warfarin/);
    await anotherWay(/^Two amounts in turn/);
    await tick('After dinner');
    await type('Today, then every other day', '一顆');
    await type('Tomorrow, then every other day', '半顆');
    await expect(
        group(page, 'Two weeks ahead').getByRole('listitem'),
    ).toHaveText(
        Array.from({ length: 14 }, (_, day) =>
            day % 2 ? /½ tablet at 19:00$/ : /1 tablet at 19:00$/,
        ),
    );
    await next('21');

    await name('Prednisolone 5 mg');
    await anotherWay(/^Less or more over time/);
    await tick('After breakfast');
    await type('Amount', '4 tablets', step(1));
    await type('For how many days', '3', step(1));
    await type('Amount', '3', step(2));
    for (const place of [3, 4]) {
        await tap('Add a step');
        await type('Amount', String(5 - place), step(place));
    }
    await expect(text(page, /^Today counts as day 1/)).toBeVisible();
    await choose('Tomorrow');
    await expect(text(page, 'Last day: Sat, Jan 23')).toBeVisible();
    await next('30');

    await name('Alendronate 70 mg', /^Alendronate/);
    await choose('Certain days');
    await tick('Tue', 'On waking');
    await tap('1 tablet');
    await next();

    await name('Tiotropium', /^Tiotropium/);
    await tick('After breakfast');
    await type('Dose each time', '2 puffs');
    await next();

    await name('Eye drops');
    await tap(/^Strength, look and notes/);
    await tap(/^Form/);
    await choose('Eye drops');
    await expect(button(page, '1 tablet')).toHaveCount(0);
    await type('Instructions on the bag', 'In each eye');
    await tick('At bedtime');
    await type('Dose each time', '1 drop');
    await next();

    await name('Antibiotic');
    await anotherWay(/^Every few hours/);
    await type('Once every how many hours', '8');
    await hand.pick('Time of the first dose', '22:00');
    await tap('1 tablet');
    await choose('Some doses');
    await type('Doses in all', '21');
    await next('21');

    await name('Nitroglycerin');
    await tap(/^Strength, look and notes/);
    await tap(/^Form/);
    await choose('Under the tongue');
    await choose('As needed');
    await tap('1 tablet');
    await type('At most', '3');
    await type('Within', '15');
    await choose('minutes');
    await tap('Save');
    return hand.presses;
}

/** From the bags alone: each medicine's amount at a time of day, where day 0 is Monday 11 January. */
const BAGS: Record<string, (day: number) => Record<string, number>> = {
    Metformin: () => ({ '08:00': 1, '19:00': 1 }),
    Amlodipine: () => ({ '08:00': 1 }),
    'Premixed insulin': () => ({ '07:00': 14, '18:00': 8 }),
    Warfarin: (day) => ({ '19:00': day % 2 ? 0.5 : 1 }),
    Prednisolone: (day) => ({
        '08:00': [0, 4, 4, 4, 3, 3, 3, 2, 2, 2, 1, 1, 1][day],
    }),
    Alendronate: (day) => ({ '06:30': day % 7 === 1 ? 1 : 0 }),
    Tiotropium: () => ({ '08:00': 2 }),
    'Eye drops': () => ({ '22:00': 1 }),
    Antibiotic: (day) => ({
        '06:00': +(day <= 7),
        '14:00': +(day <= 7),
        '22:00': +(day < 7),
    }),
    Nitroglycerin: () => ({}),
};
const at = (wallClock: string) => taipei(`2027-${wallClock}`).toISOString();
const END = at('02-08 15:00');
const DOSES = Object.entries(BAGS)
    .flatMap(([name, bag]) =>
        Array.from({ length: 29 }, (_, day) => day).flatMap((day) =>
            Object.entries(bag(day)).map(([time, amount]) => ({
                when: new Date(
                    +taipei(`2027-01-11 ${time}`) + day * 86_400_000,
                ).toISOString(),
                name,
                amount,
            })),
        ),
    )
    .filter(
        ({ when, amount }) =>
            amount && when > SAMPLE_NOW.toISOString() && when < END,
    )
    .map(({ when, name, amount }) => `${when} ${name} ${amount}`)
    .sort();
const RUNS_OUT = {
    Metformin: at('02-08 19:00'),
    Amlodipine: at('02-09 08:00'),
    'Premixed insulin': at('01-25 07:00'),
    Warfarin: at('02-08 19:00'),
    Prednisolone: null,
    Antibiotic: null,
};

async function recordsSeenBy(person: Pick<Person, 'get'>, query: string) {
    const list = async (path: string) =>
        (await succeeded(person.get(`${path}&${query}`))).items;
    const plans = await list('/med-plans?');
    const nameOf = (planId: string) => {
        const { medicineName, customName } = plans.find(
            ({ id }) => id === planId,
        );
        return medicineName?.name ?? customName;
    };
    return {
        plans,
        nameOf,
        supplies: await list('/supplies?'),
        doses: await list('/dose-events?from=2027-01-11&to=2027-02-08'),
        spell: (doses) =>
            doses
                .filter(({ scheduledAt }) => scheduledAt < END)
                .map(
                    ({ scheduledAt, planId, amount }) =>
                        `${scheduledAt} ${nameOf(planId)} ${amount}`,
                )
                .sort(),
    };
}

test.use({ now: SAMPLE_NOW });

test('ten medicines are ten plans in at most 80 presses, and right for 28 days', async ({
    server,
    patient,
    openApp,
    travelTo,
}) => {
    test.slow();
    const daughter = await server.signUpViewer();
    await share(patient, daughter, ['meds']);
    const page = await openApp(patient, 'medications');
    const presses = await enterHerBags(page);
    test.info().annotations.push({
        type: 'presses',
        description: `${presses}`,
    });
    expect(presses).toBeLessThanOrEqual(80);

    for (const [name, supply] of Object.entries({
        Metformin: '56 tablets left · runs out Mon, Feb 8',
        Amlodipine: '28 tablets left · runs out Tue, Feb 9',
        'Premixed insulin': '300 units left · runs out Mon, Jan 25',
        Warfarin: '21 tablets left · runs out Mon, Feb 8',
        Prednisolone: '30 tablets left',
        Antibiotic: '21 tablets left',
    }))
        await expect(
            group(page, name).getByText(supply, { exact: true }),
        ).toBeVisible();
    await expect(text(page, 'Running low')).toHaveCount(0);
    const last = (await group(page, 'Nitroglycerin').boundingBox())!;
    const tabBar = (await tab(page, 'Home').boundingBox())!;
    expect(last.y + last.height, 'the list fits two screens').toBeLessThan(
        2 * tabBar.y,
    );

    await expect
        .poll(async () => (await recordsSeenBy(patient, '')).plans.length)
        .toBe(10);
    for (const [person, query] of [
        [patient, ''],
        [daughter, `patientId=${patient.id}`],
    ] as const) {
        const { plans, supplies, doses, nameOf, spell } = await recordsSeenBy(
            person,
            query,
        );
        expect(spell(doses)).toEqual(DOSES);
        expect(
            Object.fromEntries(
                supplies.map((supply) => [
                    nameOf(supply.id),
                    supplyStatus(
                        plans.find(({ id }) => id === supply.id),
                        supply,
                        [],
                        SAMPLE_NOW,
                    ).runsOutAt,
                ]),
            ),
        ).toEqual(RUNS_OUT);
    }

    const { plans, supplies, nameOf, spell } = await recordsSeenBy(patient, '');
    expect(
        Object.fromEntries(plans.map((plan) => [nameOf(plan.id), plan])),
    ).toMatchObject({
        Metformin: { strength: '500 mg', meal: 'after' },
        'Premixed insulin': { unit: 'unit', meal: 'before' },
        Tiotropium: { unit: 'puff', meal: null },
        'Eye drops': { form: 'eyeDrops', instructions: 'In each eye' },
        Nitroglycerin: {
            form: 'sublingual',
            asNeededLimit: { amount: 3, minutes: 15 },
        },
    });
    const reminders = planReminders({
        plans,
        supplies,
        recorded: [],
        visits: [],
        now: SAMPLE_NOW,
        capacity: 400,
    });
    const rung = reminders
        .filter(({ kind }) => kind === 'dose')
        .flatMap(({ at, doses }) =>
            doses.map((dose) => ({ ...dose, scheduledAt: at })),
        );
    expect(spell(rung)).toEqual(DOSES);
    expect(
        new Set(
            reminders
                .filter(({ kind }) => kind === 'refill')
                .map(({ dueAt }) => dueAt),
        ),
    ).toEqual(new Set(Object.values(RUNS_OUT).filter(Boolean)));

    await tab(page, 'Pill box').click();
    const box = (name: string) => group(page, name).getByRole('img');
    await expect(box('Warfarin')).toHaveText([
        '½',
        '1',
        '½',
        '1',
        '½',
        '1',
        '½',
    ]);
    await expect(box('Prednisolone')).toHaveText([
        '4',
        '4',
        '4',
        '3',
        '3',
        '3',
        '2',
    ]);
    await expect(group(page, 'Antibiotic')).toContainText('20 tablets in all');
    await expect(group(page, 'Not for the box')).toContainText(
        '14 units at 07:00, 8 units at 18:00',
    );

    // She has marked nothing.
    await tab(page, 'My medicines').click();
    await travelTo(taipei('2027-02-01 19:00'));
    const reminder = group(page, 'Reminder');
    for (const due of ['19:00 · 2 medicines', '18:00 · 1 medicine']) {
        await expect(reminder).toContainText(`Feb 1 ${due}`);
        await button(reminder, 'Close').click();
    }
    await expect(group(page, 'Premixed insulin')).toContainText(
        'If taken as planned, it ran out Mon, Jan 25',
    );
    await expect(group(page, 'Amlodipine')).toContainText(
        'About 7 tablets left · runs out Tue, Feb 9',
    );
    await expect(group(group(page, 'Finished'), 'Antibiotic')).toContainText(
        'Ended Jan 18',
    );
    await tab(page, 'History').click();
    const hers = await openApp(daughter, `family/${patient.id}`);
    for (const screen of [page, hers]) {
        const evening = group(screen, '19:00');
        await button(evening, /^19:00/).click();
        await expect(evening).toContainText(/Warfarin.*½ tablet/);
    }
});
