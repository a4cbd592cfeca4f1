import { SeparateCards } from '@/components/CrashBoundary';
import { Later, Screen } from '@/components/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInAgainNotice } from '../account/SignInAgainNotice';
import { TodayMeasurements } from '../measuring/TodayMeasurements';
import { CrossedMarks } from '../medications/doses/CrossedMarks';
import { TodayDoses } from '../medications/TodayDoses';
import {
    ReminderNotices,
    ReminderQuestion,
} from '../reminders/ReminderNotices';
import { SharingNotices } from '../sharedByMe/SharingNotices';
import { SyncNotices, WaitingNotice } from '../sync/SyncNotices';
import { HomeHeader } from './HomeHeader';
import { LowerCards } from './lowerPart';
import { NowCard } from './NowCard';
import { useReturnToTop } from './useReturnToTop';

export function HomeScreen(): ReactNode {
    const { t } = useTranslation();
    const scroller = useReturnToTop();
    return (
        <Screen
            ref={scroller}
            title={t('common.tabs.Home')}
            gutter="lg"
            header={<HomeHeader />}
        >
            <SeparateCards>
                <CrossedMarks />
                <NowCard />
                <SignInAgainNotice />
                <ReminderNotices />
                <SyncNotices />
                <TodayDoses />
                <TodayMeasurements />
                {/* What can wait stays below, so that the due dose is in view. */}
                <SharingNotices />
                <ReminderQuestion />
                <WaitingNotice />
            </SeparateCards>
            <Later>
                <LowerCards />
            </Later>
        </Screen>
    );
}
