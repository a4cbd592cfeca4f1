import { Avatar, Inline, Stack, Text } from '@/components/ui';
import { SharedRecords } from '@/features/records';
import {
    useCaughtUp,
    type Share,
    type SharedPatient,
} from '@/features/sharedWithMe/shares';
import { formatDate, formatMoment } from '@/i18n/dates';
import { deviceTimeZone } from '@/lib/timeZone';
import { useNow } from '@/lib/useNow';
import { useIsCramped, useTextScale } from '@/styles/theme';
import { LARGE_TEXT_SCALE } from '@/styles/tokens';
import { toWallClock, zoneOffset } from '@medication-reminder/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function PatientRecords({
    share: { patient, scopes },
    children,
}: PropsWithChildren<{ share: Share }>): ReactNode {
    return (
        <SharedRecords patient={useCaughtUp(patient)} scopes={scopes}>
            {children}
        </SharedRecords>
    );
}

interface HeaderProps {
    patient: SharedPatient;
    /** Above the records, where very large text makes it say less. Else in a teal head. */
    pinned?: boolean;
    /** A button at the right. */
    action?: ReactNode;
}

/** Whose records these are, how fresh they are, and their time if it is not the reader's. */
export function PatientHeader({
    patient,
    pinned,
    action,
}: HeaderProps): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const cramped = useIsCramped();
    const isBrief = useTextScale() > LARGE_TEXT_SCALE && pinned;
    const { name, timeZone, lastSyncAt } = patient;
    const { date, time } = toWallClock(now, timeZone);
    const isElsewhere =
        zoneOffset(+now, timeZone) !== zoneOffset(+now, deviceTimeZone());
    const ink = pinned ? undefined : 'onBrand';
    const stacked = cramped && !pinned;
    return (
        <Inline wrap={stacked}>
            {!isBrief && <Avatar name={name} onBrand={!pinned} />}
            <Stack gap="xxs" fill={!stacked} style={{ maxWidth: '100%' }}>
                <Text
                    role="heading"
                    aria-level={2}
                    variant={isBrief ? 'label' : 'panelTitle'}
                    color={ink}
                    numberOfLines={2}
                >
                    {isBrief && isElsewhere
                        ? t('family.nameAndTime', { name, time })
                        : name}
                </Text>
                {!isBrief && (
                    <Text variant="detail" color={ink}>
                        {lastSyncAt
                            ? t('family.lastSync', {
                                  when: formatMoment(lastSyncAt, now, timeZone),
                              })
                            : t('family.neverSynced')}
                    </Text>
                )}
                {!isBrief && isElsewhere && (
                    <Text variant="detail" color={ink}>
                        {t('family.localTime', {
                            date: formatDate(date),
                            time,
                        })}
                    </Text>
                )}
            </Stack>
            {action}
        </Inline>
    );
}
