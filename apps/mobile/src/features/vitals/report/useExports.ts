import { printer, type Printable } from '@/device/print';
import { shareFile } from '@/device/shareFile';
import { i18n } from '@/i18n';
import { errorText } from '@/i18n/reasons';
import {
    readingsIn,
    toWallClock,
    vitalsToCsv,
    type Profile,
    type RecentDays,
    type VitalReading,
} from '@medication-reminder/core';
import { useMutation } from '@tanstack/react-query';
import { useProfile } from '../../account/useProfile';
import { useRecordOwner } from '../../records';
import { groupName, vitalName } from '../words';
import { gatherReport, readEveryReading, readRecentVitals } from './gather';

export type ExportKind = 'print' | 'pdf' | 'csv' | 'wholeCsv';

async function makeReport(
    patient: Profile,
    recent: RecentDays,
    name: string,
): Promise<Printable> {
    const { reportPage } = await import('./reportPage');
    const made = toWallClock(recent.now, recent.timeZone);
    return {
        name,
        html: reportPage(patient, await gatherReport(recent), made),
    };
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
    patient: Profile,
    recent: RecentDays,
): Promise<void> {
    const { date } = toWallClock(recent.now, recent.timeZone);
    const name = i18n.t('vitals.report.fileName', { date });
    switch (kind) {
        case 'print':
            return printer.print(await makeReport(patient, recent, name));
        case 'pdf':
            return printer.sharePdf?.(await makeReport(patient, recent, name));
        case 'wholeCsv':
            return shareCsv(await readEveryReading(date), name);
        case 'csv': {
            const { vitals } = await readRecentVitals(recent);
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

export function useExports(days: number): Exports {
    const patient = useProfile();
    const { timeZone } = useRecordOwner();
    const { mutate, isPending, variables, error } = useMutation({
        mutationFn: async (kind: ExportKind) => {
            const recent = { days, now: new Date(), timeZone };
            if (patient) await runExport(kind, patient, recent);
        },
    });
    return {
        canSharePdf: printer.sharePdf !== undefined,
        running: isPending ? variables : undefined,
        failure: error ? errorText(error, 'vitals') : undefined,
        run: mutate,
    };
}
