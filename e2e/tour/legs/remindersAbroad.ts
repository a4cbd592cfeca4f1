import type { Words } from '../../support/tour';
import { dismiss, neverAsked, press } from '../steps';
import { type Leg } from '../stops';

export function remindersAbroad({ reminders }: Words): Leg {
    return {
        visitor: 'busy patient',
        device: { timezoneId: 'Asia/Tokyo' },
        stops: [
            {
                route: 'home',
                before: [neverAsked],
                views: {
                    primer: { opens: 'ReminderPrimer' },
                    off: { by: [dismiss], shows: reminders.travel.title },
                    travel: {
                        by: [
                            press(reminders.travel.choose),
                            press(`${reminders.travel.today}{{next}}`, 'radio'),
                        ],
                        opens: 'TravelSheet',
                    },
                },
            },
            {
                route: 'reminders',
                views: {
                    prompt: {
                        by: [
                            press(reminders.check.test),
                            (page) =>
                                page
                                    .getByText(
                                        reminders.check.testSent.split('{{')[0],
                                    )
                                    .waitFor(),
                            (page) => page.clock.fastForward('02:00'),
                        ],
                        shows: reminders.notification.testBody,
                    },
                },
            },
        ],
    };
}
