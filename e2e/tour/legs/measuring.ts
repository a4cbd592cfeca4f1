import type { Words } from '../../support/tour';
import { choose, dismiss, press, type } from '../steps';
import { at, type Leg } from '../stops';

export function measuring({ common, measuring, report, vitals }: Words): Leg {
    const save = press(common.save);
    return {
        visitor: 'patient',
        stops: [
            {
                route: 'measuring/plan?kind=pairs',
                views: {
                    meal: { by: [press(vitals.meals.lunch, 'checkbox')] },
                },
            },
            ...at('measuring'),
            {
                route: 'vitals/reading?type=glucose&context=beforeMeal',
                views: {
                    reminder: {
                        by: [type(vitals.types.glucose.name, '105'), save],
                        shows: measuring.afterMeal.title,
                        opens: 'actions',
                    },
                },
            },
            {
                route: 'vitals/reading?type=bp',
                views: {
                    pulse: {
                        by: [
                            type(vitals.pair.v1, '135/88'),
                            type(vitals.form.companion, '172'),
                            save,
                        ],
                        shows: vitals.slips.pulseTitle,
                        opens: 'questions',
                    },
                },
            },
            {
                route: 'health',
                views: {
                    weeks: {
                        by: [press(vitals.homeWeek.others)],
                        opens: 'HomeWeeksSheet',
                    },
                    meals: {
                        by: [
                            dismiss,
                            choose(vitals.types.glucose.short),
                            choose(vitals.table.layouts.meals),
                        ],
                    },
                    year: {
                        by: [choose(vitals.range.year)],
                        shows: vitals.table.means.month,
                    },
                },
            },
            {
                route: 'visits/summary',
                views: { '': { shows: report.ownEntries } },
            },
        ],
    };
}
