import { Button, CheckRow, Notice, Sheet, Stack, Text } from '@/components/ui';
import { printer } from '@/device/print';
import {
    CHART_LANGUAGES,
    type ChartLanguage,
} from '@/features/pillChart/languages';
import {
    usePrintChart,
    type ChartOrder,
} from '@/features/pillChart/usePrintChart';
import { errorText } from '@/i18n/reasons';
import type { MedPlan } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    plans: readonly MedPlan[];
    beforePrint?: () => Promise<unknown>;
    onClose: () => void;
}

export function PillChartSheet({
    plans,
    beforePrint,
    onClose,
}: Props): ReactNode {
    const { t } = useTranslation();
    const [language, setLanguage] = useState<ChartLanguage>('en');
    const { mutate, isPending, variables, error } = usePrintChart(
        plans,
        beforePrint,
    );
    const action = (output: ChartOrder['output']): ReactNode => (
        <Button
            grow
            variant={output === 'print' ? 'primary' : 'outline'}
            label={t(`pillChart.${output}`)}
            busy={isPending && variables.output === output}
            disabled={isPending}
            onPress={() => mutate({ language, output })}
        />
    );
    return (
        <Sheet
            title={t('pillChart.title')}
            onClose={onClose}
            footer={
                <>
                    {printer.sharePdf && action('sharePdf')}
                    {action('print')}
                </>
            }
        >
            {error && (
                <Notice tone="danger" message={errorText(error, 'family')} />
            )}
            <Text>{t('pillChart.help')}</Text>
            <Stack
                gap="xs"
                role="radiogroup"
                aria-label={t('pillChart.language')}
            >
                {(Object.keys(CHART_LANGUAGES) as ChartLanguage[]).map(
                    (code) => (
                        <CheckRow
                            key={code}
                            flush
                            role="radio"
                            title={t(`pillChart.languages.${code}`)}
                            detail={
                                code === 'en'
                                    ? undefined
                                    : CHART_LANGUAGES[code]
                            }
                            value={code === language}
                            onChange={() => setLanguage(code)}
                        />
                    ),
                )}
            </Stack>
            <Text variant="detail">{t('pillChart.unreviewed')}</Text>
        </Sheet>
    );
}
