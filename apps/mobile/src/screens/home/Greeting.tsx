import { Hero, Stack, Text } from '@/components/ui';
import { formatDate } from '@/i18n/dates';
import { deviceTimeZone } from '@/lib/timeZone';
import { useNow } from '@/lib/useNow';
import { periodOf, toWallClock } from '@medication-reminder/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AudienceSwitch } from '../sharedWithMe/AudienceSwitch';

const SKIES = {
    morning: 'partly-sunny',
    afternoon: 'sunny',
    evening: 'moon',
} as const;

export function Greeting({ children }: PropsWithChildren): ReactNode {
    const { t } = useTranslation();
    const { date, time } = toWallClock(useNow(), deviceTimeZone());
    return (
        <Hero watermark={SKIES[periodOf(time)]}>
            <Stack gap="xxs">
                <Text variant="label" color="brandAccent">
                    {formatDate(date)}
                </Text>
                <Text role="heading" variant="title" color="onBrand">
                    {t(`home.greeting.${periodOf(time)}`)}
                </Text>
            </Stack>
            {children}
            <AudienceSwitch />
        </Hero>
    );
}
