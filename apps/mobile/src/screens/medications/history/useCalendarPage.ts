import { useTextScale } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import {
    datesOfMonth,
    daysBetween,
    shiftDate,
} from '@medication-reminder/core';
import { useWindowDimensions } from 'react-native';

const WEEK_DAYS = 7;
/** Seven full targets, and the card's border. */
export const MONTH_WIDTH =
    WEEK_DAYS * size.target + 2 * size.border + size.hairline;
/** A month's columns leave two digits no more room than this. */
const LARGEST_IN_MONTH = 1.4;

export interface CalendarPage {
    isMonth: boolean;
    dates: string[];
}

/** The month of `date`, or where that would not fit, its seven days counted back from today. */
export function useCalendarPage(date: string, today: string): CalendarPage {
    const { width } = useWindowDimensions();
    const isMonth =
        useTextScale() <= LARGEST_IN_MONTH &&
        width >= MONTH_WIDTH + 2 * space.xs;
    if (isMonth) return { isMonth, dates: datesOfMonth(date) };
    const last = shiftDate(date, daysBetween(date, today) % WEEK_DAYS);
    return {
        isMonth,
        dates: Array.from({ length: WEEK_DAYS }, (_, day) =>
            shiftDate(last, day + 1 - WEEK_DAYS),
        ),
    };
}
