import { printer } from '@/device/print';
import { i18n } from '@/i18n';
import { pillChart, type MedPlan } from '@medication-reminder/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRecordOwner } from '../records';
import type { ChartLanguage } from './languages';

export interface ChartOrder {
    language: ChartLanguage;
    output: 'print' | 'sharePdf';
}

/** `beforePrint` stops it by rejecting. */
export function usePrintChart(
    plans: readonly MedPlan[],
    beforePrint?: () => Promise<unknown>,
): UseMutationResult<void, Error, ChartOrder> {
    const { name, timeZone } = useRecordOwner();
    return useMutation({
        async mutationFn({ language, output }) {
            await beforePrint?.();
            const { chartPage } = await import('./chartPage');
            const chart = pillChart(plans, { now: new Date(), timeZone });
            await printer[output]?.({
                name: i18n.t('pillChart.fileName', { date: chart.first }),
                html: chartPage(name, chart, language),
            });
        },
    });
}
