import { Avatar, Icon, Inline, Stack, Text } from '@/components/ui';
import { SharedRecords } from '@/features/records';
import {
    useCaughtUp,
    type SharedPatient,
} from '@/features/sharedWithMe/shares';
import { formatDate, formatMoment } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import { useTextScale } from '@/styles/theme';
import { LARGE_TEXT_SCALE, size } from '@/styles/tokens';
import { DAY, toWallClock } from '@medication-reminder/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    patient: SharedPatient;
}

interface HeaderProps extends Props {
    /** Above the records, where very large text makes it say less. Else in a teal head. */
    pinned?: boolean;
}

export function PatientRecords({
    patient,
    children,
}: PropsWithChildren<Props>): ReactNode {
    return (
        <SharedRecords patient={useCaughtUp(patient)}>{children}</SharedRecords>
    );
}

/** Whose records these are, what time it is there, and how fresh they are. */
export function PatientHeader({ patient, pinned }: HeaderProps): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    const { name, timeZone, lastSyncAt } = patient;
    const { date, time } = toWallClock(now, timeZone);
    const isStale = !lastSyncAt || +now - Date.parse(lastSyncAt) > DAY;
    const ink = pinned ? undefined : 'onBrand';
    const alert = ink ?? 'warning';
    if (useTextScale() > LARGE_TEXT_SCALE && pinned)
        return (
            <Text
                role="heading"
                aria-level={2}
                variant="label"
                numberOfLines={2}
            >
                {t('family.nameAndTime', { name, time })}
            </Text>
        );
    return (
        <Inline>
            <Avatar name={name} onBrand={!pinned} />
            <Stack gap="xxs" fill>
                <Text
                    role="heading"
                    aria-level={2}
                    variant="panelTitle"
                    color={ink}
                    numberOfLines={2}
                >
                    {name}
                </Text>
                <Text variant="detail" color={ink}>
                    {t('family.localTime', { date: formatDate(date), time })}
                </Text>
                <Inline gap="xs">
                    {isStale && (
                        <Icon
                            name="alert-circle"
                            color={alert}
                            size={size.smallIcon}
                        />
                    )}
                    <Text
                        variant={isStale ? 'label' : 'detail'}
                        color={isStale ? alert : ink}
                    >
                        {lastSyncAt
                            ? t('family.lastSync', {
                                  when: formatMoment(lastSyncAt, now, timeZone),
                              })
                            : t('family.neverSynced')}
                    </Text>
                </Inline>
            </Stack>
        </Inline>
    );
}
