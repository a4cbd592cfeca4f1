import { SeparateCards } from '@/components/CrashBoundary';
import { Later, Screen } from '@/components/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInAgainNotice } from '../account/SignInAgainNotice';
import { RecommendedArticles } from '../education/RecommendedArticles';
import { HotlineBanner } from '../hotline/HotlineBanner';
import { MeasuringLink } from '../measuring/MeasuringLink';
import { TodayMeasurements } from '../measuring/TodayMeasurements';
import { TodayDoses } from '../medications/TodayDoses';
import { CrossedMarks } from '../medications/doses/CrossedMarks';
import { PartnersLink } from '../partners/PartnersLink';
import {
    ReminderNotices,
    ReminderQuestion,
} from '../reminders/ReminderNotices';
import { HomeScreenTip } from '../settings/HomeScreenTip';
import { SharingNotices } from '../sharedByMe/SharingNotices';
import { SyncNotices, WaitingNotice } from '../sync/SyncNotices';
import { NextVisit } from '../visits/NextVisit';
import { VitalTiles } from '../vitals/VitalTiles';
import { WeatherCard } from '../weather/WeatherCard';
import { HomeHeader } from './HomeHeader';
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
                <SeparateCards>
                    <VitalTiles />
                    <MeasuringLink />
                    <NextVisit />
                    <HomeScreenTip />
                    <WeatherCard />
                    <HotlineBanner />
                    <RecommendedArticles />
                    <PartnersLink />
                </SeparateCards>
            </Later>
        </Screen>
    );
}
