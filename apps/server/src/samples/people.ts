import type { Row } from '@medication-reminder/core';
import { starterCondition } from '../content/starterList';
import { DADS_BAGS, MUMS_BAGS, type SampleBag } from './bags';

/** A made-up patient: what they take, and where their readings tend to lie. */
export interface SamplePatient {
    identifier: string;
    displayName: string;
    birthYear: number;
    sex: 'female' | 'male';
    conditionIds: string[];
    bags: SampleBag[];
    department: string;
    usual: {
        systolic: number;
        diastolic: number;
        kg: number;
        glucose?: number;
    };
    exercise: Pick<Row<'exercise-logs'>, 'activity' | 'intensity'>;
}

export const SAMPLE_PATIENTS: SamplePatient[] = [
    {
        identifier: 'dad@example.com',
        displayName: '爸爸 Dad (sample)',
        birthYear: 1951,
        sex: 'male',
        conditionIds: [
            starterCondition('hypertension').id,
            starterCondition('diabetes').id,
        ],
        bags: DADS_BAGS,
        department: '新陳代謝科 Metabolism',
        usual: { systolic: 131, diastolic: 80, kg: 72.5, glucose: 116 },
        exercise: { activity: '快走 Brisk walk', intensity: 'moderate' },
    },
    {
        identifier: 'mum@example.com',
        displayName: '媽媽 Mum (sample)',
        birthYear: 1954,
        sex: 'female',
        conditionIds: [
            starterCondition('hypertension').id,
            starterCondition('highLipids').id,
        ],
        bags: MUMS_BAGS,
        department: '心臟內科 Cardiology',
        usual: { systolic: 123, diastolic: 75, kg: 56 },
        exercise: { activity: '太極拳 Tai chi', intensity: 'light' },
    },
];

export const SAMPLE_RELATIVE = {
    identifier: 'daughter@example.com',
    displayName: '女兒 Daughter (sample)',
    timeZone: 'America/Vancouver',
};

export const SAMPLE_HOSPITAL = '範例醫院 Sample Hospital';

export const SAMPLE_MEALS = [
    {
        mealType: 'breakfast',
        time: '07:40',
        dishes: [
            '無糖豆漿、全麥饅頭 Soy milk, steamed bun',
            '燕麥粥、水煮蛋 Oatmeal, boiled egg',
        ],
    },
    {
        mealType: 'lunch',
        time: '12:10',
        dishes: [
            '糙米飯、清蒸魚 Brown rice, steamed fish',
            '蔬菜湯麵 Vegetable noodle soup',
        ],
    },
    {
        mealType: 'dinner',
        time: '18:10',
        dishes: ['豆腐、燙青菜 Tofu, greens', '地瓜稀飯、雞肉 Congee, chicken'],
    },
] as const;
