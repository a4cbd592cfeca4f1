import { rowFor } from '../apps/server/src/records/testing/rows';
import {
    button,
    expect,
    field,
    succeeded,
    taipei,
    test,
    text,
    type Person,
} from './support/fixtures';
import { addVisit, choice, fillVisit, group } from './support/medications';
import { seedRows } from './support/records';

const visitsOf = async (patient: Person) =>
    (await succeeded(patient.get('/visits'))).items;

test('a visit is added, shown on Home, changed and deleted, and a passed reminder is told', async ({
    patient,
    openApp,
}) => {
    const page = await openApp(patient, 'home');
    await addVisit(page, {
        at: '2027-03-18 09:30',
        lead: '3 hours before',
        notes: 'Number 23',
    });
    const card = group(page, 'City Hospital');
    await expect(card).toContainText(
        /Thu, Mar 18 09:30.*Cardiology.*Number 23.*In 8 days.*3 hours before/,
    );

    await button(page, 'Add a visit').click();
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText([
        'Please fill this in.',
        'Please enter a complete date.',
    ]);
    await button(page, 'City Hospital · Cardiology').click();
    await expect(field(page, 'Department (optional)')).toHaveValue(
        'Cardiology',
    );
    await fillVisit(page, {
        hospital: 'Eye Clinic',
        at: '2027-03-10 10:00',
        lead: '1 day before',
    });
    await expect(text(page, 'The reminder time has passed')).toBeVisible();
    await button(page, 'Remind me 1 hour before').click();
    await expect(group(page, 'Upcoming').getByRole('group')).toContainText([
        'Eye Clinic',
        'City Hospital',
    ]);

    await button(page, 'Back').click();
    await button(group(page, 'Next visit'), /^Today 10:00/).click();
    await button(group(page, 'Upcoming'), /Eye Clinic/).click();
    await expect(text(page, 'Reminder: Today 09:00')).toBeVisible();
    await choice(page, '3 hours before').click();
    await button(page, 'Save').click();
    await button(page, 'Save without a reminder').click();

    await button(card, /City Hospital/).click();
    await button(page, 'Delete this visit').click();
    await button(page, 'Delete').click();
    await expect(text(page, 'Upcoming')).toBeVisible();
    await expect(card).toHaveCount(0);
    await expect
        .poll(() => visitsOf(patient))
        .toMatchObject([
            {
                hospital: 'Eye Clinic',
                at: taipei('2027-03-10 10:00').toISOString(),
                leadMinutes: 180,
            },
        ]);
    await button(page, 'Undo').click();
    await expect(card).toContainText('Number 23');
});

test('a past visit is missed after 24 hours, and can still be marked attended', async ({
    patient,
    openApp,
    travelTo,
}) => {
    const earlier = Array.from({ length: 10 }, (_, day) =>
        rowFor('visits', taipei(`2026-12-1${day} 09:00`), {
            status: 'attended',
        }),
    );
    await seedRows(patient, 'visits', [
        ...earlier,
        rowFor('visits', taipei('2027-03-09 09:00'), { hospital: 'Clinic' }),
    ]);
    const page = await openApp(patient, 'home');
    await expect(group(group(page, 'Next visit'), 'Clinic')).toContainText(
        'Not marked yet',
    );
    await button(page, 'All visits').click();
    const past = group(page, 'Past');
    const card = group(past, 'Clinic');
    await expect(past.getByRole('group')).toHaveCount(10);
    await button(page, 'Show earlier visits').click();
    await expect(past.getByRole('group')).toHaveCount(11);

    await travelTo(taipei('2027-03-10 08:58'));
    await expect(card).toContainText('Not marked yet');
    await travelTo(taipei('2027-03-10 09:01'));
    await expect(card).toContainText('Missed');
    await button(card, 'I attended').click();
    await expect(card).toContainText('Attended');
    await expect
        .poll(() => visitsOf(patient))
        .toContainEqual(
            expect.objectContaining({ hospital: 'Clinic', status: 'attended' }),
        );

    await button(card, /Clinic/).click();
    await button(page, 'I did not attend').click();
    await button(page, 'Back').click();
    await expect(card).toContainText('Missed');
});
