import type { Words } from '../../support/tour';
import { choose, press } from '../steps';
import { at, type Leg } from '../stops';

export function patient({ diary, medications, vitals }: Words): Leg {
    return {
        visitor: 'patient',
        stops: [
            ...at(
                'home',
                'visits',
                'visits/visit',
                'reminders',
                'sync',
                'hotline',
                'partners',
                'articles/:article',
            ),
            ...at(
                'vitals/reading',
                'vitals/target',
                'meals/new',
                'meals/:date/:meal',
                'exercise/new',
                'exercise/:date/:exercise',
            ),
            ...at(
                'sharing/history',
                'sharing/preview/:grant',
                'education',
                'settings/profile',
            ),
            {
                route: 'medications',
                views: {
                    '': {},
                    history: {
                        by: [choose(medications.views.history)],
                        shows: medications.history.adherence,
                    },
                    filter: {
                        by: [press(medications.history.all)],
                        opens: 'MedicineFilter',
                    },
                },
            },
            {
                route: 'health',
                views: {
                    '': {},
                    meals: {
                        by: [choose(diary.segments.meals)],
                        shows: diary.meal.add,
                    },
                    exercise: {
                        by: [choose(diary.segments.exercise)],
                        shows: diary.exercise.add,
                    },
                    glucose: {
                        by: [
                            choose(diary.segments.vitals),
                            choose(vitals.types.glucose.short),
                        ],
                        shows: vitals.groups.fasting,
                    },
                    report: {
                        by: [press(vitals.report.open)],
                        opens: 'ReportSheet',
                    },
                },
            },
        ],
    };
}
