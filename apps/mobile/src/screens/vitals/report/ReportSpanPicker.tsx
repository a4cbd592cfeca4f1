import { Segments, type Option } from '@/components/ui';
import type {
    ReportScope,
    ReportSpan,
} from '@/features/vitals/report/useReportScope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { daysOptions } from '../RangePicker';

export function ReportSpanPicker({ scope }: { scope: ReportScope }): ReactNode {
    const { t } = useTranslation();
    const options: Option<ReportSpan>[] = daysOptions();
    if (scope.hasVisit)
        options.push({
            value: 'sinceVisit',
            label: t('vitals.report.sinceVisit'),
        });
    return (
        <Segments
            label={t('vitals.range.label')}
            options={options}
            value={scope.span}
            onChange={scope.choose}
        />
    );
}
