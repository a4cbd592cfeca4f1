import {
    Button,
    Card,
    Notice,
    Row,
    RowGroup,
    Section,
    Text,
} from '@/components/ui';
import type { Preview } from '@/features/imports/useFileImport';
import { readingsText, valueText, vitalName } from '@/features/vitals/words';
import { formatDate } from '@/i18n/dates';
import { reasonText } from '@/i18n/reasons';
import {
    gatherBy,
    LIMITS,
    toWallClock,
    type SkippedRow,
    type VitalReading,
} from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VITAL_LOOKS } from '../vitals/look';

const SKIPPED_AT_A_TIME = 20;

export function FilePreview({ preview }: { preview: Preview }): ReactNode {
    const { t } = useTranslation();
    const { name, readings, fresh, skipped, untimed } = preview;
    const held = readings.length - fresh.length;
    return (
        <>
            <Card>
                <Text variant="panelTitle">
                    {fresh.length > 0
                        ? t('imports.found', { count: fresh.length })
                        : t('imports.nothingNew')}
                </Text>
                <Text variant="detail">{name}</Text>
                {held > 0 && <Text>{t('imports.held', { count: held })}</Text>}
                {Array.from(
                    gatherBy(fresh, ({ type }) => type),
                    ([type, ofType]) => (
                        <TypeRow key={type} readings={ofType} />
                    ),
                )}
            </Card>
            {untimed > 0 && fresh.length > 0 && (
                <Notice message={t('imports.untimed', { count: untimed })} />
            )}
            {skipped.length > 0 && <SkippedRows skipped={skipped} />}
        </>
    );
}

/** The first and the last, so that a wrong year, unit or column shows before it is saved. */
function TypeRow({ readings }: { readings: VitalReading[] }): ReactNode {
    const first = readings.reduce((a, b) => (b.takenAt < a.takenAt ? b : a));
    const last = readings.reduce((a, b) => (b.takenAt > a.takenAt ? b : a));
    const lines = [...new Set([first, last])].map((reading) => {
        const { date, time } = toWallClock(reading.takenAt, reading.timeZone);
        return `${formatDate(date, 'full')} ${time} · ${valueText(reading.type, reading)}`;
    });
    return (
        <Row
            flush
            {...VITAL_LOOKS[first.type]}
            title={`${vitalName(first.type)} · ${readingsText(readings.length)}`}
            detail={lines.join('\n')}
        />
    );
}

function SkippedRows({ skipped }: { skipped: SkippedRow[] }): ReactNode {
    const { t } = useTranslation();
    const [shown, setShown] = useState(SKIPPED_AT_A_TIME);
    return (
        <Section title={t('imports.skipped', { count: skipped.length })}>
            <RowGroup>
                {skipped
                    .slice(0, shown)
                    .map(({ sheet, row, text, reason }, index) => (
                        <Row
                            key={index}
                            title={[
                                sheet,
                                t('imports.row', { row }),
                                text?.slice(0, LIMITS.nameLength),
                            ]
                                .filter(Boolean)
                                .join(' · ')}
                            detail={reasonText(reason, 'imports')}
                        />
                    ))}
            </RowGroup>
            {shown < skipped.length && (
                <Button
                    variant="outline"
                    label={t('imports.more')}
                    onPress={() => setShown(shown + SKIPPED_AT_A_TIME * 5)}
                />
            )}
        </Section>
    );
}
