import { WhenLoaded } from '@/components/state';
import { Inline, Stack, Text } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import { useDoseGroups, useTodaysDoses } from '@/features/medications';
import { plansNeedingUpdate } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UpdateNotice } from '../sync/UpdateNotice';
import { GroupLine } from './doses/GroupLine';

/** Today's doses, a line for each time. It sits inside a viewer's card. */
export function TodayDosesSummary(): ReactNode {
    const { t } = useTranslation();
    const { doses, carriedOver, plans, status, retry } = useTodaysDoses();
    const groups = useDoseGroups([...carriedOver, ...doses], useToday());
    return (
        <WhenLoaded brief status={status} retry={retry}>
            <Stack gap="sm">
                <UpdateNotice plans={plans} />
                {groups.map(({ at, ...group }) => (
                    <Inline key={at}>
                        <GroupLine named {...group} />
                    </Inline>
                ))}
                {groups.length + plansNeedingUpdate(plans).length === 0 && (
                    <Text color="textSecondary">
                        {t('medications.today.nothing')}
                    </Text>
                )}
            </Stack>
        </WhenLoaded>
    );
}
