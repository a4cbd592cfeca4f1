import type { z } from 'zod';
import type { MedPlan } from '../../doses';
import { nextId, taipei } from '../../doses/testing/builders';
import { prescriptionSchema, type Prescription } from '../schemas';

/** Three pick-ups of 28 tablets for 28 days from 11 January, unless `fields` say otherwise. */
export function aPrescription(
    plans: MedPlan[],
    fields: Partial<z.input<typeof prescriptionSchema>> = {},
): Prescription {
    return prescriptionSchema.parse({
        id: nextId(),
        updatedAt: taipei('01-11 15:00').toISOString(),
        date: '2027-01-11',
        timeZone: 'Asia/Taipei',
        days: 28,
        items: plans.map(({ id }) => ({ planId: id, total: 28 })),
        refills: [{}, {}],
        ...fields,
    });
}
