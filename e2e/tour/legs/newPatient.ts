import type { Words } from '../../support/tour';
import { choose, press } from '../steps';
import { at, type Leg } from '../stops';

export function newPatient({
    diary,
    education,
    medications,
    visits,
    vitals,
    weather,
}: Words): Leg {
    const { editor } = medications;
    return {
        visitor: 'new patient',
        stops: [
            ...at('visits', 'sharing', 'sharing/history', 'family'),
            {
                route: 'visits/visit?visitId=gone',
                views: { '': { shows: visits.gone } },
            },
            {
                route: 'medications/plan?planId=gone',
                views: { '': { shows: editor.gone } },
            },
            {
                route: 'vitals/reading?id=gone&date=2027-03-10',
                views: { '': { shows: vitals.form.gone } },
            },
            {
                route: 'home',
                views: {
                    '': {},
                    cities: {
                        by: [press(weather.chooseCity)],
                        opens: 'PlaceSheet',
                    },
                    weather: {
                        by: [press('{{any}}', 'radio')],
                        shows: weather.sample,
                    },
                },
            },
            {
                route: 'health',
                views: {
                    '': {},
                    meals: {
                        by: [choose(diary.segments.meals)],
                        shows: diary.meal.none,
                    },
                },
            },
            {
                route: 'medications',
                views: {
                    '': {},
                    history: {
                        by: [choose(medications.views.history)],
                        shows: medications.history.nothing,
                    },
                },
            },
            {
                route: 'education',
                views: {
                    saved: {
                        by: [choose(education.saved)],
                        shows: education.noneSaved,
                    },
                },
            },
        ],
    };
}
