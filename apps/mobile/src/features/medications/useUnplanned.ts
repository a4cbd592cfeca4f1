import { useNow } from '@/lib/useNow';
import {
    duplicatePlan,
    type Medicine,
    type MedPlan,
} from '@medication-reminder/core';
import { useQuery } from '@tanstack/react-query';
import { useProfile } from '../account/useProfile';
import { medicinesQuery } from '../catalog/queries';
import { planMedicineOf } from './names';

/** The patient's prescribed medicines that have never had a plan. */
export function useUnplanned(plans: MedPlan[]): Medicine[] {
    const now = useNow();
    const prescribed = useProfile()?.medicineIds ?? [];
    const catalog = useQuery(medicinesQuery).data ?? [];
    return catalog.filter(
        (medicine) =>
            prescribed.includes(medicine.id) &&
            !plans.some(({ medicineId }) => medicineId === medicine.id) &&
            !duplicatePlan(plans, planMedicineOf(medicine), now),
    );
}
