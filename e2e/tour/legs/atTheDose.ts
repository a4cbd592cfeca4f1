import type { Words } from '../../support/tour';
import { dismiss, open, press, type } from '../steps';
import type { Leg } from '../stops';

export function atTheDose({ common, doses, medications, stays }: Words): Leg {
    const record = press(
        doses.asNeeded.record.replace('{{verb}}', doses.verbs.swallow.done),
    );
    const take = medications.mark.named.replace(
        '{{action}}',
        doses.verbs.swallow.done,
    );
    return {
        visitor: 'busy patient',
        stops: [
            {
                route: 'home',
                views: {
                    dose: { by: [open('Aspirin')], opens: 'DoseSheet' },
                    'another amount': {
                        by: [press(doses.sheet.otherwise)],
                        shows: doses.sheet.amount,
                    },
                    'too early': {
                        by: [
                            dismiss,
                            (page) =>
                                page
                                    .getByRole('group', { name: '23:00' })
                                    .getByRole('button', {
                                        name: take.split('{{')[0],
                                    })
                                    .click(),
                        ],
                        shows: doses.early.markEarlier,
                        opens: 'marking',
                    },
                    'as needed': {
                        by: [dismiss, press(doses.asNeeded.open)],
                        opens: 'AsNeededDoses',
                    },
                    undo: { by: [record], shows: doses.lastTaken },
                    'as needed again': { by: [record], opens: 'asNeeded' },
                    limit: {
                        by: [press(medications.asNeeded.againConfirm)],
                        shows: doses.medical.limitTitle,
                        opens: 'asNeeded',
                    },
                    paused: {
                        by: [press(common.ok), open('Calcium')],
                        opens: 'PausedMedicines',
                    },
                    hospital: {
                        by: [dismiss, press(stays.begin)],
                        opens: 'StaySheet',
                    },
                    'in hospital': {
                        by: [type(common.time, '05:00'), press(stays.hold)],
                        shows: stays.home.open,
                    },
                },
            },
            { route: 'coming-home', views: { '': { shows: stays.home.save } } },
        ],
    };
}
