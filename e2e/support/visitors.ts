import { SCOPES } from '@medication-reminder/core';
import { rowFor } from '../../apps/server/src/records/testing/rows';
import { shareWithAlerts } from '../../apps/server/src/sharing/testing/share';
import { succeeded, taipei, type Person, type TestServer } from './fixtures';
import { seedPlan } from './medications';
import { seedRows } from './records';
import { SAMPLE_NOW, seedSampleCase } from './sampleCase';
import { seedSampleWeek } from './sampleWeek';
import { invite, share } from './sharing';
import { seedTuesday } from './tuesday';
import { reading } from './vitals';

/** At 18:40 on 10 March, has what it takes for every notice and question. */
async function busyPatient(server: TestServer): Promise<Person> {
    const patient = await server.signUpPatient();
    const id = await seedPlan(patient, 'Aspirin', {
        since: '2027-03-08',
        times: ['08:00', '18:00', '23:00'],
    });
    await seedPlan(patient, 'Painkiller', {
        asNeeded: true,
        times: [],
        asNeededLimit: { amount: 2, minutes: 240 },
    });
    await seedPlan(patient, 'Calcium', { active: false });
    await seedRows(patient, 'supplies', [
        rowFor('supplies', taipei('2027-03-10 07:00'), { id, count: 4 }),
    ]);
    await seedRows(patient, 'visits', [
        rowFor('visits', taipei('2027-03-10 09:00')),
    ]);
    await seedRows(patient, 'vitals', [
        reading('bp', '190/125', '2027-03-10 07:00', { note: 'After stairs' }),
        reading('bp', '138/84', '2027-03-10 07:10'),
        reading('weight', '60', '2027-03-09 07:00'),
    ]);
    await share(patient, await server.signUpViewer(), ['vitals', 'meds']);
    await share(await server.signUpPatient(), patient, ['visits']);
    await invite(patient, ['vitals', 'dietExercise']);
    return patient;
}

/** She has overslept: three medicines are missed, four are due, and a visit is at 11:00. */
export const LATE_MORNING = taipei('2027-01-12 09:40');

async function tenMedicines(server: TestServer): Promise<Person> {
    const patient = await server.signUpPatient();
    await seedSampleCase(patient);
    await seedRows(patient, 'visits', [
        rowFor('visits', SAMPLE_NOW, {
            at: taipei('2027-01-12 11:00').toISOString(),
            hospital: '範例醫院',
            department: '心臟內科',
        }),
    ]);
    return patient;
}

/** Her daughter has looked at the records. */
async function afterHerWeek(server: TestServer): Promise<Person> {
    const [patient, daughter] = [
        await server.signUpPatient(),
        await server.signUpViewer(),
    ];
    await seedSampleWeek(patient);
    await share(patient, daughter, SCOPES);
    await succeeded(daughter.get(`/vitals?patientId=${patient.id}`));
    return patient;
}

async function herDaughter(server: TestServer): Promise<Person> {
    const [patient, daughter] = [
        await server.signUpPatient(),
        await server.signUpViewer(),
    ];
    await seedTuesday(patient);
    await shareWithAlerts(patient, daughter);
    return daughter;
}

async function oneTablet(server: TestServer): Promise<Person> {
    const patient = await server.signUpPatient();
    await seedPlan(patient, '脈優 Amlodipine', {
        times: ['19:00'],
        doseText: '1 顆',
        amount: 1,
        unit: 'tablet',
    });
    return patient;
}

/** People who are made for one test, unlike the sample family. */
export const VISITORS = {
    'new patient': (server: TestServer) => server.signUpPatient(),
    'busy patient': busyPatient,
    'one tablet': oneTablet,
    'ten medicines': tenMedicines,
    'after her week': afterHerWeek,
    'her daughter': herDaughter,
};
