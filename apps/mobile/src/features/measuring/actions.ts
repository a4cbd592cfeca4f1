import { ask } from '@/components/ui';
import { i18n } from '@/i18n';
import {
    afterMealPlan,
    homeWeekPlan,
    isCurrent,
    mealOf,
    MINUTE,
    type MeasuringPlan,
    type VitalReading,
} from '@medication-reminder/core';
import { randomUUID } from 'expo-crypto';
import { saveAndTell } from '../records/saveAndTell';

const table = 'measuring-plans';

/** Many inject insulin half an hour before they eat. */
const WAITS = { now: 0, later: 30 * MINUTE } as const;

/** After a reading that was just made before a meal. False if nothing was set. */
export async function offerAfterMeal(reading: VitalReading): Promise<boolean> {
    const meal = reading.glucoseContext === 'beforeMeal' && mealOf(reading);
    const now = new Date();
    if (!meal || !isCurrent(reading, now)) return false;
    const choices = (['now', 'later'] as const).map((wait) => {
        const eatsAt = new Date(now.getTime() + WAITS[wait]);
        const plan = afterMealPlan(meal, eatsAt, reading.timeZone);
        return { label: i18n.t(`measuring.afterMeal.${wait}`), value: plan };
    });
    const row = await ask({
        icon: 'alarm',
        title: i18n.t('measuring.afterMeal.title'),
        message: i18n.t('measuring.afterMeal.message'),
        choices: [
            ...choices,
            {
                label: i18n.t('measuring.afterMeal.no'),
                value: undefined,
                variant: 'plain',
            },
        ],
    });
    return (
        !!row &&
        saveAndTell(
            [{ table, row }],
            i18n.t('measuring.afterMeal.set', { time: row.slots[0]?.time }),
        )
    );
}

export function stopMeasuring(plan: MeasuringPlan): Promise<boolean> {
    return saveAndTell(
        [{ table, row: plan, deleted: true }],
        i18n.t('measuring.stopped'),
        () => [{ table, row: plan }],
    );
}

/** Fixes a week that was measured without being started. */
export function keepHomeWeek(first: string): Promise<boolean> {
    const row = homeWeekPlan(randomUUID(), first);
    return saveAndTell([{ table, row }], i18n.t('common.saved'), () => [
        { table, row, deleted: true },
    ]);
}
