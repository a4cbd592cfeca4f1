import { MomentField } from '@/components/form';
import { Button, Sheet, Text } from '@/components/ui';
import type { QueuedChange, RecordEdit } from '@/features/records';
import { saveAndTell } from '@/features/records/saveAndTell';
import { serverNow } from '@/features/records/syncing';
import { reasonText } from '@/i18n/reasons';
import { deviceTimeZone } from '@/lib/timeZone';
import { fromWallClock, TABLES, toWallClock } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    change: QueuedChange;
    /** What the record is. */
    name: string;
    onClose: () => void;
}

/** Gives a record that a fast clock dated ahead its real time. */
export function RedateSheet({
    change: { table, row },
    name,
    onClose,
}: Props): ReactNode {
    const { t } = useTranslation();
    const zone =
        typeof row.timeZone === 'string' ? row.timeZone : deviceTimeZone();
    // The stamp is by the server's clock, so it tells when the record was really made.
    const [when, setWhen] = useState(() =>
        toWallClock(
            new Date(Math.min(Date.parse(row.updatedAt), +serverNow())),
            zone,
        ),
    );
    const [refusal, setRefusal] = useState<string>();

    async function save(): Promise<void> {
        if (!when.date || !when.time) return setRefusal('invalid_instant');
        const at = fromWallClock(when, zone);
        if (at > serverNow()) return setRefusal('in_future');
        const redated = {
            ...row,
            [TABLES[table].timeField!]: at.toISOString(),
        };
        if (
            await saveAndTell(
                [{ table, row: redated } as unknown as RecordEdit],
                t('sync.redated'),
            )
        )
            onClose();
    }

    return (
        <Sheet
            title={t('sync.redate')}
            onClose={onClose}
            footer={<Button grow label={t('common.save')} onPress={save} />}
        >
            <Text variant="rowTitle">{name}</Text>
            <MomentField
                value={when}
                onChange={setWhen}
                error={refusal && reasonText(refusal)}
            />
        </Sheet>
    );
}
