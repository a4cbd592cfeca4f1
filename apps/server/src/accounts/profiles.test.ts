import { DAY } from '@medication-reminder/core';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { medicines } from '../content/tables';
import {
    PATIENT_PROFILE,
    starterMedicine,
    succeeded,
    VIEWER_PROFILE,
} from '../testing';
import { refusal, serverForFile } from '../testing/suite';
import { accounts, passwords, profiles } from './tables';

const server = await serverForFile({ now: '2027-03-10T00:00:00Z' });
const unlisted = '00000000-0000-4000-8000-000000000000';
const [metformin, valsartan] = [
    starterMedicine('metformin').id,
    starterMedicine('valsartan').id,
];

test.each([
    [{ medicineIds: [metformin] }, 'no_sponsor_medicine'],
    [{ medicineIds: [] }, 'no_sponsor_medicine'],
    [{ medicineIds: [unlisted] }, 'no_sponsor_medicine'],
    [{ medicineIds: [valsartan, unlisted] }, 'unknown_medicine'],
    [{ conditionIds: [unlisted] }, 'unknown_condition'],
    [{ eligibilityConfirmed: false }, 'declaration_required'],
    [{ birthYear: 2028 }, 'invalid_birth_year'],
    [{ timeZone: 'Asia/Nowhere' }, 'unknown_zone'],
])('nobody enrols with %j', async (change, reason) => {
    const relative = await server.signUpViewer();
    expect(
        await relative.put('/profile', { ...PATIENT_PROFILE, ...change }),
    ).toMatchObject(refusal(422, reason));
    expect((await relative.get('/profile')).body).toEqual(relative.profile);
});

test('a relative may enrol later, and then stays a patient', async () => {
    const person = await server.signUpViewer();
    server.clock.advance(DAY);
    const enrolled = await succeeded(person.put('/profile', PATIENT_PROFILE));
    expect(enrolled).toMatchObject({
        id: person.id,
        role: 'patient',
        createdAt: person.profile.createdAt,
        eligibilityConfirmedAt: expect.stringMatching(/^2027-03-11/),
    });
    expect(await person.put('/profile', VIEWER_PROFILE)).toMatchObject(
        refusal(409, 'already_patient'),
    );
    expect((await person.get('/account')).body.profile).toEqual(enrolled);

    // The doctor has stopped the sponsor's medicine.
    const stopped = { ...PATIENT_PROFILE, medicineIds: [] };
    expect(await succeeded(person.put('/profile', stopped))).toEqual({
        ...enrolled,
        medicineIds: [],
    });
});

test('devices that saw the same profile each change only what they changed', async () => {
    const patient = await server.signUpPatient({ medicineIds: [valsartan] });
    const previous = patient.profile;
    const save = (change: object) =>
        succeeded(
            patient.put('/profile', {
                ...previous,
                eligibilityConfirmed: true,
                previous,
                ...change,
            }),
        );
    await Promise.all([
        save({ medicineIds: [valsartan, metformin] }),
        save({ displayName: '林美' }),
        save({ medicineIds: [] }),
        save({ birthYear: 1940 }),
    ]);
    expect(await save({})).toEqual({
        ...previous,
        displayName: '林美',
        birthYear: 1940,
        medicineIds: [metformin],
    });
});

test('a withdrawn medicine admits nobody new and shuts nobody out', async () => {
    const onIt = { ...PATIENT_PROFILE, medicineIds: [valsartan] };
    const patient = await server.signUpPatient(onIt);
    await server.db
        .asContentTeam()
        .orm.update(medicines)
        .set({ active: false })
        .where(eq(medicines.id, valsartan));

    await succeeded(patient.put('/profile', { ...onIt, displayName: '林美' }));
    expect((await patient.get('/profile/choices')).body.medicines).toEqual([
        { id: valsartan, name: 'Valsartan', nameZh: expect.any(String) },
    ]);
    await expect(server.signUpPatient(onIt)).rejects.toThrow(
        'no_sponsor_medicine',
    );
});

test('the database shows a person their own account, and no password', async () => {
    const person = await server.signUpPatient();
    await server.signUpPatient();
    const { orm } = server.db.asUser(person.user);
    for (const table of [accounts, profiles])
        expect(await orm.select({ id: table.id }).from(table)).toEqual([
            { id: person.id },
        ]);
    await expect(orm.select().from(passwords)).rejects.toMatchObject({
        cause: { code: '42501' },
    });
    expect(await server.db.asVisitor().orm.select().from(profiles)).toEqual([]);
});
