import { printer, type Printable } from '@/device/print';
import { shareFile } from '@/device/shareFile';
import { i18n } from '@/i18n';
import { errorText } from '@/i18n/reasons';
import {
    readingsIn,
    toWallClock,
    vitalsToCsv,
    type RecentDays,
    type Scope,
    type VitalReading,
} from '@medication-reminder/core';
import { useMutation } from '@tanstack/react-query';
import { groupName, vitalName } from '../words';
import { gatherReport, readEveryReading, readRecentVitals } from './gather';
import type { ReportSubject } from './subject';
import type { ReportScope } from './useReportScope';

export type ExportKind = 'print' | 'pdf' | 'csv' | 'wholeCsv';

async function makeReport(
    subject: ReportSubject,
    recent: RecentDays,
    name: string,
): Promise<Printable> {
    const { reportPage } = await import('./reportPage');
    return { name, html: reportPage(await gatherReport(subject, recent)) };
}

function shareCsv(readings: VitalReading[], name: string): Promise<void> {
    const text = vitalsToCsv(readings, {
        column: (column) => i18n.t(`vitals.csv.${column}`),
        source: (source) => i18n.t(`vitals.sources.${source}`),
        meal: (meal) => i18n.t(`vitals.meals.${meal}`),
        type: vitalName,
        period: groupName,
        context: groupName,
    });
    return shareFile({ name: `${name}.csv`, mimeType: 'text/csv', text });
}

async function runExport(
    kind: ExportKind,
    subject: ReportSubject,
    recent: RecentDays,
): Promise<void> {
    const { date } = toWallClock(recent.now, recent.timeZone);
    const name = i18n.t('vitals.report.fileName', { date });
    switch (kind) {
        case 'print':
            return printer.print(await makeReport(subject, recent, name));
        case 'pdf':
            return printer.sharePdf?.(await makeReport(subject, recent, name));
        case 'wholeCsv':
            return shareCsv(await readEveryReading(subject, date), name);
        case 'csv': {
            const { vitals } = await readRecentVitals(subject, recent);
            const readings = vitals.flatMap(({ rows }) => readingsIn(rows));
            return shareCsv(readings, name);
        }
    }
}

interface Exports {
    canSharePdf: boolean;
    running: ExportKind | undefined;
    failure: string | undefined;
    run: (kind: ExportKind) => void;
}

/** What a relative's report is made under. */
export interface ReportAccess {
    scopes: readonly Scope[];
    /** Runs before anything is printed or exported, which it stops by rejecting. */
    beforeExport: () => Promise<unknown>;
}

export function useExports(
    { subject, days }: ReportScope,
    access?: ReportAccess,
): Exports {
    const { mutate, isPending, variables, error } = useMutation({
        mutationFn: async (kind: ExportKind) => {
            if (!days) return;
            await access?.beforeExport();
            const { timeZone } = subject.owner;
            await runExport(kind, subject, { days, now: new Date(), timeZone });
        },
    });
    return {
        canSharePdf: printer.sharePdf !== undefined,
        running: isPending ? variables : undefined,
        failure: error ? errorText(error, 'vitals') : undefined,
        run: mutate,
    };
}
