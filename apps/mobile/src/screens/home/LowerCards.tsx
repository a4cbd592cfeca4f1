import { SeparateCards } from '@/components/CrashBoundary';
import type { ReactNode } from 'react';
import { RecommendedArticles } from '../education/RecommendedArticles';
import { HotlineBanner } from '../hotline/HotlineBanner';
import { MeasuringLink } from '../measuring/MeasuringLink';
import { BeginStay } from '../medications/stays/BeginStay';
import { PartnersLink } from '../partners/PartnersLink';
import { HomeScreenTip } from '../settings/HomeScreenTip';
import { NextVisit } from '../visits/NextVisit';
import { VitalTiles } from '../vitals/VitalTiles';
import { WeatherCard } from '../weather/WeatherCard';

/** What Home shows below the day's doses and measurements. */
export function LowerCards(): ReactNode {
    return (
        <SeparateCards>
            <VitalTiles />
            <MeasuringLink />
            <NextVisit />
            <BeginStay />
            <HomeScreenTip />
            <WeatherCard />
            <HotlineBanner />
            <RecommendedArticles />
            <PartnersLink />
        </SeparateCards>
    );
}
