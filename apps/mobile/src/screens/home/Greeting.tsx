import { Hero, Stack, Text } from '@/components/ui';
import { formatDate } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import { format } from 'date-fns/format';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AudienceSwitch } from '../family/AudienceSwitch';

function partOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
    if (hour >= 5 && hour < 12) return 'morning';
    return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function Greeting({ children }: PropsWithChildren): ReactNode {
    const { t } = useTranslation();
    const now = useNow();
    return (
        <Hero>
            <Stack gap="xxs">
                <Text variant="label" color="onBrand">
                    {formatDate(format(now, 'yyyy-MM-dd'))}
                </Text>
                <Text role="heading" variant="title" color="onBrand">
                    {t(`home.greeting.${partOfDay(now.getHours())}`)}
                </Text>
            </Stack>
            {children}
            <AudienceSwitch />
        </Hero>
    );
}
