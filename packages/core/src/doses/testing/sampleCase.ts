import type { MedPlan, Supply } from '../schemas';
import { aPlan, taipei } from './builders';

/** A made-up patient of 74 enters her ten medicines on this Monday afternoon. */
export const SAMPLE_NOW = taipei('01-11 15:00');

const step = (days: number | null, doses: Record<string, number>) => ({
    days,
    doses: Object.entries(doses).map(([time, amount]) => ({ time, amount })),
});
const TABLET = { doseText: '1 顆', amount: 1, unit: 'tablet' } as const;
const byCourse = (repeats: boolean, ...steps: ReturnType<typeof step>[]) => ({
    doseText: '',
    amount: null,
    times: [],
    course: { steps, repeats },
});

const BAGS = {
    metformin: {
        customName: '庫魯化 Metformin',
        strength: '500 mg',
        times: ['08:00', '19:00'],
        meal: 'after',
        purpose: '血糖',
        look: { shape: 'oblong', color: 'white' },
        count: 56,
    },
    amlodipine: {
        customName: '脈優 Amlodipine',
        strength: '5 mg',
        meal: 'after',
        purpose: '血壓',
        look: { shape: 'hexagon', color: 'white' },
        count: 28,
    },
    insulin: {
        customName: '預混型胰島素 Premixed insulin',
        unit: 'unit',
        meal: 'before',
        ...byCourse(false, step(null, { '07:00': 14, '18:00': 8 })),
        count: 300,
    },
    warfarin: {
        customName: '可化凝 Warfarin',
        strength: '5 mg',
        look: { shape: 'round', color: 'pink' },
        ...byCourse(true, step(1, { '19:00': 1 }), step(1, { '19:00': 0.5 })),
        count: 21,
    },
    prednisolone: {
        customName: '普力多寧 Prednisolone',
        strength: '5 mg',
        meal: 'after',
        startDate: '2027-01-12',
        look: { shape: 'round', color: 'yellow' },
        ...byCourse(
            false,
            ...[4, 3, 2, 1].map((amount) => step(3, { '08:00': amount })),
        ),
        count: 30,
    },
    alendronate: {
        customName: '福善美 Alendronate',
        strength: '70 mg',
        times: ['06:30'],
        weekdays: [2],
        meal: 'emptyStomach',
        look: { shape: 'oval', color: 'white' },
    },
    tiotropium: {
        customName: '適喘樂 Tiotropium',
        doseText: '2 下',
        amount: 2,
        unit: 'puff',
    },
    eyeDrops: {
        customName: '眼藥水 Eye drops',
        doseText: '1 滴',
        unit: 'drop',
        form: 'eyeDrops',
        times: ['22:00'],
        instructions: '兩眼各一滴',
    },
    antibiotic: {
        customName: '抗生素 Antibiotic',
        times: ['06:00', '14:00', '22:00'],
        doseCount: 21,
        look: { shape: 'oblong', color: 'orange' },
        count: 21,
    },
    nitroglycerin: {
        customName: '耐絞寧 Nitroglycerin',
        form: 'sublingual',
        asNeeded: true,
        times: [],
        asNeededLimit: { amount: 3, minutes: 15 },
    },
} satisfies Record<string, Partial<MedPlan> & { count?: number }>;

type Name = keyof typeof BAGS;

/** Her plans and supplies by medicine, with new ids at each call. */
export function sampleCase() {
    const createdAt = SAMPLE_NOW.toISOString();
    const plans = {} as Record<Name, MedPlan>;
    const supplies = {} as Record<Name, Supply>;
    for (const [name, { count, ...bag }] of Object.entries<any>(BAGS)) {
        const plan = aPlan({
            ...TABLET,
            createdAt,
            startDate: '2027-01-11',
            ...bag,
        });
        plans[name as Name] = plan;
        if (count)
            supplies[name as Name] = {
                id: plan.id,
                count,
                unitsPerDose: 1,
                countedAt: createdAt,
                updatedAt: createdAt,
            };
    }
    return { plans, supplies };
}
