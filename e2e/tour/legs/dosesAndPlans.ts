import type { Words } from '../../support/tour';
import { dismiss, open, press, type } from '../steps';
import { type Leg } from '../stops';

export function dosesAndPlans({ common, medications, visits }: Words): Leg {
    const save = press(common.save);
    const { editor } = medications;
    return {
        visitor: 'busy patient',
        stops: [
            {
                route: 'home',
                views: {
                    '': { shows: medications.supply.low },
                    recount: {
                        by: [open(`Aspirin{{gap}}${medications.supply.about}`)],
                        opens: 'RecountSheet',
                    },
                },
            },
            {
                route: 'medications',
                views: {
                    edit: {
                        by: [open('Aspirin'), press(common.edit)],
                        shows: editor.editTitle,
                    },
                    'today or tomorrow': {
                        by: [type(editor.time, '09:00'), save],
                        opens: 'StartSheet',
                    },
                    remove: {
                        by: [dismiss, press(editor.remove)],
                        opens: 'planActions',
                    },
                    unsaved: {
                        by: [dismiss, press(common.back)],
                        opens: 'useLeaveGuard',
                    },
                },
            },
            {
                route: 'medications/plan',
                views: {
                    '': { by: [dismiss] },
                    errors: {
                        by: [press(medications.repeat.weekdays, 'radio'), save],
                        shows: editor.checkField,
                    },
                    picker: {
                        by: [open(`{{label}}${editor.choose}`)],
                        opens: 'MedicinePicker',
                    },
                    duplicate: {
                        by: [
                            type(editor.search, 'Painkiller'),
                            open(editor.useOwn),
                            press(editor.doses.one),
                            press(medications.repeat.asNeeded, 'radio'),
                            save,
                        ],
                        opens: 'planActions',
                    },
                },
            },
            {
                route: 'visits',
                views: {
                    unmarked: { shows: visits.state.unconfirmed },
                    'late reminder': {
                        by: [
                            open('{{when}}Test hospital'),
                            type(common.time, '21:00'),
                            press(visits.leads[180], 'radio'),
                            save,
                        ],
                        opens: 'actions',
                    },
                    delete: {
                        by: [dismiss, press(visits.delete)],
                        opens: 'actions',
                    },
                },
            },
        ],
    };
}
