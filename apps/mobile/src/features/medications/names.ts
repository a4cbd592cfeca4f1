import { i18n, useLanguage } from '@/i18n';
import { queryClient } from '@/lib/queryClient';
import {
    bagNameOf,
    type Language,
    type Medicine,
    type PlanFields,
} from '@medication-reminder/core';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { medicinesQuery } from '../catalog/queries';

export type PlanMedicine = Pick<
    PlanFields,
    'medicineId' | 'medicineName' | 'customName'
>;

/** What the picker gives: a name, and whatever else came with it. */
export type PickedMedicine = PlanMedicine &
    Partial<Pick<PlanFields, 'strength' | 'form' | 'drug'>>;

export function planMedicineOf({ id, name, nameZh }: Medicine): PlanMedicine {
    return { medicineId: id, medicineName: { name, nameZh }, customName: null };
}

/** The catalogue's name, else the one stored with the plan, else the patient's own. */
export function medicineNameOf(
    { medicineId, medicineName, customName }: PlanMedicine,
    language: Language,
    catalog: Medicine[] | undefined = queryClient.getQueryData(
        medicinesQuery.queryKey,
    ),
): string {
    const entry = catalog?.find(({ id }) => id === medicineId) ?? medicineName;
    if (entry) return bagNameOf(entry, language);
    return customName ?? i18n.t('medications.unnamed', { lng: language });
}

/** Gives a function that names medicines in the current language. */
export function useMedicineName(): (medicine: PlanMedicine) => string {
    const language = useLanguage();
    const { data: catalog } = useQuery(medicinesQuery);
    return useCallback(
        (medicine) => medicineNameOf(medicine, language, catalog),
        [language, catalog],
    );
}
