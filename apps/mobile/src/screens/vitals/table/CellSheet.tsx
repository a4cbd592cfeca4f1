import { Button, Card, Inline, Sheet, Stack, Text } from '@/components/ui';
import { useRecordOwner } from '@/features/records';
import { deleteReading } from '@/features/vitals/actions';
import { valueText } from '@/features/vitals/words';
import { zoneName } from '@/i18n/dates';
import { measuredAt, type VitalReading } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MarkPill, ReadingMoment, ReadingValue } from '../ReadingParts';

interface Props {
    title: string;
    readings: VitalReading[];
    onAdd: (() => void) | undefined;
    onClose: () => void;
}

/** Every reading of one cell. */
export function CellSheet({
    title,
    readings,
    onAdd,
    onClose,
}: Props): ReactNode {
    const { t } = useTranslation();
    return (
        <Sheet
            title={title}
            onClose={onClose}
            footer={
                onAdd && (
                    <Button
                        grow
                        icon="add"
                        label={t('vitals.table.add')}
                        onPress={() => {
                            onClose();
                            onAdd();
                        }}
                    />
                )
            }
        >
            {readings.map((reading) => (
                <ReadingCard
                    key={reading.id}
                    reading={reading}
                    onLeave={onClose}
                />
            ))}
        </Sheet>
    );
}

interface CardProps {
    reading: VitalReading;
    /** The sheet would cover the form, and the toast that offers Undo. */
    onLeave: () => void;
}

function ReadingCard({ reading, onLeave }: CardProps): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { readOnly, timeZone } = useRecordOwner();
    const value = valueText(reading.type, reading);

    function edit(): void {
        onLeave();
        const { date } = measuredAt(reading);
        navigation.navigate('VitalEntry', { id: reading.id, date });
    }

    function remove(): void {
        onLeave();
        void deleteReading(reading);
    }

    return (
        <Card>
            <Stack gap="xs">
                <ReadingValue reading={reading} variant="figure" />
                <ReadingMoment reading={reading} />
                {reading.timeZone !== timeZone && (
                    <Text variant="detail">
                        {t('vitals.form.zone', {
                            zone: zoneName(reading.timeZone),
                        })}
                    </Text>
                )}
                {reading.source !== 'manual' && (
                    <Text variant="detail">
                        {t(`vitals.sources.${reading.source}`)}
                    </Text>
                )}
                <MarkPill reading={reading} />
                {!!reading.note && <Text>{reading.note}</Text>}
            </Stack>
            {!readOnly && (
                <Inline wrap gap="sm">
                    <Button
                        compact
                        grow
                        variant="outline"
                        label={t('common.edit')}
                        aria-label={t('vitals.table.edit', { value })}
                        onPress={edit}
                    />
                    <Button
                        compact
                        grow
                        variant="danger"
                        label={t('common.delete')}
                        aria-label={t('vitals.table.delete', { value })}
                        onPress={remove}
                    />
                </Inline>
            )}
        </Card>
    );
}
