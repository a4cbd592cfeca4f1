import { Button, Divider, Notice, Sheet, Text } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import {
    useExports,
    type ExportKind,
    type ReportAccess,
} from '@/features/vitals/report/useExports';
import { useReportScope } from '@/features/vitals/report/useReportScope';
import { useShownDays } from '@/features/vitals/shownType';
import { formatSpan } from '@/i18n/dates';
import { HOME_WEEK, spanEnding } from '@medication-reminder/core';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSpanPicker } from './report/ReportSpanPicker';
import { SummaryButton } from './report/SummaryButton';

interface Props {
    /** Given for a relative, inside `<SharedRecords>`. */
    access?: ReportAccess;
    onClose: () => void;
}

export function ReportSheet({ access, onClose }: Props): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    const shown = useShownDays().days ?? 0;
    // The log opens on a week by itself, so that is no choice of the patient's.
    const chosen = shown > HOME_WEEK.days ? shown : undefined;
    const scope = useReportScope(chosen, access?.scopes);
    const { canSharePdf, running, failure, run } = useExports(scope, access);
    const action = (kind: ExportKind): Parameters<typeof Button>[0] => ({
        label: t(`vitals.report.actions.${kind}`),
        busy: running === kind,
        disabled: running !== undefined || !scope.days,
        onPress: () => run(kind),
    });
    return (
        <Sheet title={t('vitals.report.sheetTitle')} onClose={onClose}>
            <ReportSpanPicker scope={scope} />
            <Text center variant="rowTitle">
                {scope.days
                    ? formatSpan(spanEnding(today, scope.days), today)
                    : ' '}
            </Text>
            {failure && <Notice tone="danger" message={failure} />}
            <Text color="textSecondary">{t('vitals.report.help')}</Text>
            {canSharePdf ? (
                <>
                    <Button icon="share-outline" {...action('pdf')} />
                    <Button
                        variant="outline"
                        icon="print"
                        {...action('print')}
                    />
                </>
            ) : (
                <Button
                    icon="print"
                    {...action('print')}
                    label={t('vitals.report.printOrSave')}
                />
            )}
            <SummaryButton
                days={scope.span === 'sinceVisit' ? undefined : scope.days}
            />
            <Divider />
            <Text color="textSecondary">{t('vitals.report.csvHelp')}</Text>
            <Button variant="outline" icon="grid-outline" {...action('csv')} />
            <Button variant="plain" {...action('wholeCsv')} />
        </Sheet>
    );
}
