import type {
    CourseStep,
    Medicine,
    PlanChanges,
} from '@medication-reminder/core';
import { starterMedicine } from '../content/starterList';

/** A made-up medicine bag, not medically reviewed. */
export interface SampleBag extends PlanChanges {
    medicine?: Medicine;
    /** A short course began this long before the family was made, so that it is under way. */
    daysAgo?: number;
}

const TABLET = { doseText: '1 顆', amount: 1, unit: 'tablet' } as const;

function step(days: number | null, doses: Record<string, number>): CourseStep {
    return {
        days,
        doses: Object.entries(doses).map(([time, amount]) => ({
            time,
            amount,
        })),
    };
}

export const DADS_BAGS: SampleBag[] = [
    {
        ...TABLET,
        medicine: starterMedicine('amlodipine'),
        strength: '5 mg',
        times: ['08:00'],
        meal: 'after',
        purpose: '血壓 Blood pressure',
        look: { shape: 'hexagon', color: 'white' },
    },
    {
        ...TABLET,
        medicine: starterMedicine('metformin'),
        strength: '500 mg',
        times: ['08:00', '18:30'],
        meal: 'after',
        purpose: '血糖 Blood sugar',
        look: { shape: 'oblong', color: 'white' },
    },
    {
        customName: '預混型胰島素 Premixed insulin',
        unit: 'unit',
        meal: 'before',
        course: {
            steps: [step(null, { '07:00': 14, '18:00': 8 })],
            repeats: false,
        },
    },
    {
        medicine: starterMedicine('warfarin'),
        strength: '5 mg',
        unit: 'tablet',
        look: { shape: 'round', color: 'pink' },
        course: {
            steps: [step(1, { '18:30': 1 }), step(1, { '18:30': 0.5 })],
            repeats: true,
        },
    },
    {
        ...TABLET,
        customName: '耐絞寧 Nitroglycerin',
        form: 'sublingual',
        asNeeded: true,
        asNeededLimit: { amount: 3, minutes: 15 },
    },
];

export const MUMS_BAGS: SampleBag[] = [
    {
        ...TABLET,
        medicine: starterMedicine('valsartan'),
        strength: '80 mg',
        times: ['07:30'],
        look: { shape: 'round', color: 'red' },
    },
    {
        ...TABLET,
        medicine: starterMedicine('atorvastatin'),
        strength: '20 mg',
        times: ['21:00'],
        look: { shape: 'oval', color: 'white' },
    },
    {
        ...TABLET,
        medicine: starterMedicine('alendronate'),
        strength: '70 mg',
        times: ['06:30'],
        weekdays: [2],
        meal: 'emptyStomach',
    },
    {
        medicine: starterMedicine('tiotropium'),
        doseText: '2 下',
        amount: 2,
        unit: 'puff',
        times: ['07:30'],
    },
    {
        customName: '維生素針劑 Vitamin injection',
        doseText: '1 針',
        amount: 1,
        unit: 'injection',
        times: ['10:00'],
        monthly: { day: 15, every: 1 },
    },
    {
        customName: '普力多寧 Prednisolone',
        strength: '5 mg',
        unit: 'tablet',
        meal: 'after',
        look: { shape: 'round', color: 'yellow' },
        daysAgo: 4,
        course: {
            steps: [4, 3, 2, 1].map((amount) => step(3, { '07:30': amount })),
            repeats: false,
        },
    },
    {
        ...TABLET,
        customName: '抗生素 Antibiotic',
        times: ['06:00', '14:00', '22:00'],
        startTime: '22:00',
        doseCount: 21,
        look: { shape: 'oblong', color: 'orange' },
        daysAgo: 6,
    },
];
