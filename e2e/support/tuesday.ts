import { randomUUID } from 'node:crypto';
import { rowFor } from '../../apps/server/src/records/testing/rows';
import { asNeededDose, listDoses, recordDose } from '../../packages/core/src';
import { taipei, type Person } from './fixtures';
import { seedRows } from './records';
import { SAMPLE_NOW, seedSampleCase } from './sampleCase';
import { reading } from './vitals';

export const TUESDAY_EVENING = taipei('2027-01-12 18:20');

/** The ten medicines, all taken, with five nitroglycerin tablets and a glucose of 62. */
export async function seedTuesday(patient: Person) {
    const { plans } = await seedSampleCase(patient);
    const span = {
        from: SAMPLE_NOW,
        to: TUESDAY_EVENING,
        now: TUESDAY_EVENING,
    };
    const underTongue = ['10', '15', '20', '25', '30'].map((minute) =>
        asNeededDose(
            plans.nitroglycerin,
            randomUUID(),
            taipei(`2027-01-12 15:${minute}`),
        ),
    );
    await seedRows(
        patient,
        'dose-events',
        [...listDoses(Object.values(plans), [], span), ...underTongue].map(
            (dose) => ({
                ...recordDose(dose, 'taken', new Date(dose.scheduledAt)),
                updatedAt: dose.scheduledAt,
            }),
        ),
    );
    await seedRows(patient, 'vitals', [
        reading('bp', '132/78', '2027-01-12 07:00'),
        reading('glucose', '62', '2027-01-12 17:50'),
    ]);
    await seedRows(patient, 'visits', [
        rowFor('visits', SAMPLE_NOW, {
            hospital: 'Harbour Hospital',
            department: 'Cardiology',
            notes: 'Bring the bags; fast,\nfrom midnight 空腹',
            at: taipei('2027-01-19 09:30').toISOString(),
        }),
    ]);
    return plans;
}
