import type { Words } from '../../support/tour';
import { choose, press } from '../steps';
import { newDevice, unansweredIn, type Leg } from '../stops';

export function silentServer(words: Words): Leg {
    const { common, diary, hotline, medications, reminders, sync, weather } =
        words;
    const unanswered = unansweredIn(words);
    const { editor } = medications;
    return {
        visitor: 'patient',
        meetsRefusals: true,
        stops: [
            newDevice(unanswered('home')),
            ...[
                'medications',
                'health',
                'visits',
                'education',
                'partners',
                'sharing',
                'sharing/history',
                'vitals/target',
                'articles/:article',
                'meals/:date/:meal',
            ].map((route) => unanswered(route)),
            unanswered(
                'medications',
                [choose(medications.views.history)],
                common.loadFailed,
                'history',
            ),
            unanswered(
                'health',
                [choose(diary.segments.meals)],
                common.loadFailed,
                'meals',
            ),
            unanswered('medications/plan', [], editor.listUnavailable),
            {
                route: 'reminders',
                views: { '': { shows: reminders.check.waiting } },
            },
            { route: 'sync', views: { '': { shows: sync.unreachable } } },
            {
                route: 'home',
                views: {
                    weather: {
                        by: [
                            press(weather.chooseCity),
                            press('{{any}}', 'radio'),
                        ],
                        shows: weather.failed,
                    },
                },
            },
            {
                route: 'hotline',
                views: {
                    '': {
                        by: [press(hotline.call)],
                        shows: common.errors.unavailable,
                    },
                },
            },
        ],
    };
}
