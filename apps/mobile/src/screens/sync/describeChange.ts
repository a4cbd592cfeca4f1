import type { IconName } from '@/components/ui';
import type { QueuedChange } from '@/features/records';
import { valueText } from '@/features/vitals/words';
import { i18n } from '@/i18n';
import { formatMoment } from '@/i18n/dates';
import { deviceTimeZone } from '@/lib/timeZone';
import {
    timeOfRow,
    type AnyRow,
    type Row,
    type TableName,
} from '@medication-reminder/core';

interface Look<Item> {
    icon: IconName;
    /** What lets a person recognise the row. */
    summary?(row: Item): string | null | undefined;
}

const LOOKS: { [Table in TableName]: Look<Row<Table>> } = {
    'plan-revisions': {
        icon: 'capsule',
        summary: ({ changes }) => changes.customName ?? changes.doseText,
    },
    'dose-events': { icon: 'checkmark-circle', summary: (row) => row.doseText },
    supplies: { icon: 'cube' },
    stays: { icon: 'bed' },
    prescriptions: { icon: 'document-text', summary: (row) => row.date },
    visits: { icon: 'calendar', summary: (row) => row.hospital },
    vitals: {
        icon: 'pulse',
        summary: (row) => valueText(row.type, row),
    },
    'vital-targets': { icon: 'flag' },
    'measuring-plans': { icon: 'alarm' },
    'meal-logs': { icon: 'restaurant', summary: (row) => row.description },
    'exercise-logs': { icon: 'walk', summary: (row) => row.activity },
    bookmarks: { icon: 'bookmark' },
};

export function describeChange(
    { table, row, deleted }: QueuedChange,
    now: Date,
): { icon: IconName; title: string; detail: string } {
    const { icon, summary } = LOOKS[table] as unknown as Look<AnyRow>;
    const kind = i18n.t(`sync.tables.${table}`);
    const what = deleted ? i18n.t('sync.deletion') : summary?.(row);
    const at = (deleted ? null : timeOfRow(table, row)) ?? row.updatedAt;
    return {
        icon,
        title: what ? `${kind} · ${what}` : kind,
        detail: formatMoment(at, now, deviceTimeZone()),
    };
}
