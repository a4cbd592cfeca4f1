import type { Words } from '../../support/tour';
import { choose, network, press, type } from '../steps';
import { at, unansweredIn, type Leg } from '../stops';

export function relative(words: Words): Leg {
    const { diary, family, medications, pillChart, visits } = words;
    const unanswered = unansweredIn(words);
    return {
        visitor: 'relative',
        meetsRefusals: true,
        stops: [
            ...at('settings'),
            ...at('family'),
            {
                route: 'family/share/:grant',
                views: {
                    '': {},
                    leave: {
                        by: [press(family.leave.action)],
                        opens: 'LeaveShare',
                    },
                },
            },
            {
                route: 'family/:patient',
                views: {
                    '': {},
                    doses: {
                        by: [choose(family.pages.meds)],
                        shows: medications.history.adherence,
                    },
                    medicines: {
                        by: [choose(family.pages.medicines)],
                        shows: pillChart.open,
                    },
                    visits: {
                        by: [choose(family.pages.visits)],
                        shows: visits.upcoming,
                    },
                    diary: {
                        by: [choose(family.pages.dietExercise)],
                        shows: diary.segments.meals,
                    },
                },
            },
            {
                route: 'family/:patient',
                views: {
                    chart: {
                        by: [
                            choose(family.pages.medicines),
                            press(pillChart.open),
                        ],
                        opens: 'PillChartSheet',
                    },
                },
            },
            unanswered('family', [], family.offline.title),
            unanswered('family/:patient', [], family.offline.title),
            // Last, since the app returns to a typed code.
            {
                route: 'join',
                before: [network('works')],
                views: {
                    '': {},
                    refused: {
                        by: [
                            type(family.join.code, 'ABCDEFGH'),
                            press(family.join.action),
                        ],
                        shows: family.errors.unknown_code,
                    },
                },
            },
        ],
    };
}
