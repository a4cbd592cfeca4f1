import { firstRevision } from '@medication-reminder/core';
import { sampleCase } from '../../packages/core/src/doses/testing/sampleCase';
import type { Person } from './fixtures';
import { seedRows } from './records';

export { SAMPLE_NOW } from '../../packages/core/src/doses/testing/sampleCase';

/** Gives the patient the ten medicines. The clock must be at `SAMPLE_NOW` or later. */
export async function seedSampleCase(patient: Person) {
    const { plans, supplies } = sampleCase();
    await seedRows(
        patient,
        'plan-revisions',
        Object.values(plans).map(firstRevision),
    );
    await seedRows(patient, 'supplies', Object.values(supplies));
    return { plans, supplies };
}
