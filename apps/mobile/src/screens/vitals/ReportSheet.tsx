import { Button, Divider, Notice, Sheet, Text } from '@/components/ui';
import {
    useExports,
    type ExportKind,
    type ReportAccess,
} from '@/features/vitals/report/useExports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DaysPicker } from './RangePicker';

const USUAL_DAYS = 30;

interface Props {
    /** Given for a relative, inside `<SharedRecords>`. */
    access?: ReportAccess;
    onClose: () => void;
}

export function ReportSheet({ access, onClose }: Props): ReactNode {
    const { t } = useTranslation();
    const [days, setDays] = useState(USUAL_DAYS);
    const { canSharePdf, running, failure, run } = useExports(days, access);
    const action = (kind: ExportKind): Parameters<typeof Button>[0] => ({
        label: t(`vitals.report.actions.${kind}`),
        busy: running === kind,
        disabled: running !== undefined,
        onPress: () => run(kind),
    });
    return (
        <Sheet title={t('vitals.report.sheetTitle')} onClose={onClose}>
            <DaysPicker value={days} onChange={setDays} />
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
            <Divider />
            <Text color="textSecondary">{t('vitals.report.csvHelp')}</Text>
            <Button variant="outline" icon="grid-outline" {...action('csv')} />
            <Button variant="plain" {...action('wholeCsv')} />
        </Sheet>
    );
}
