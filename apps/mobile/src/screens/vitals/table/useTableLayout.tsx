import { Segments } from '@/components/ui';
import {
    VITALS,
    YEAR_DAYS,
    YEAR_STEPS,
    type VitalType,
    type YearStep,
} from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export type TableLayout = 'periods' | 'meals' | YearStep;

function layoutsOf(type: VitalType, days: number): readonly TableLayout[] {
    if (days === YEAR_DAYS) return YEAR_STEPS;
    return VITALS[type].contexts ? ['periods', 'meals'] : ['periods'];
}

/** How the table is laid out, and the control for it where there is a choice. */
export function useTableLayout(
    type: VitalType,
    days: number,
): [TableLayout, ReactNode] {
    const { t } = useTranslation();
    const [chosen, setChosen] = useState<TableLayout>();
    const layouts = layoutsOf(type, days);
    const layout = layouts.find((one) => one === chosen) ?? layouts[0]!;
    const picker = layouts.length > 1 && (
        <Segments
            deferred
            look="underline"
            label={t('vitals.table.layout')}
            options={layouts.map((value) => ({
                value,
                label: t(`vitals.table.layouts.${value}`),
            }))}
            value={layout}
            onChange={setChosen}
        />
    );
    return [layout, picker];
}
