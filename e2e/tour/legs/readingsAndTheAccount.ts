import type { Words } from '../../support/tour';
import { open, press, tick, type, waitFor } from '../steps';
import { type Leg } from '../stops';

export function readingsAndTheAccount({
    common,
    account,
    settings,
    sharing,
    vitals,
}: Words): Leg {
    const save = press(common.save);
    return {
        visitor: 'busy patient',
        stops: [
            {
                route: 'health',
                views: {
                    cell: {
                        by: [open('{{place}}138/84')],
                        opens: 'CellSheet',
                    },
                },
            },
            {
                route: 'vitals/reading?type=bp',
                views: {
                    errors: {
                        by: [type(vitals.pair.v1, '280'), save],
                        shows: vitals.medical.beyondRange,
                    },
                    danger: {
                        by: [
                            type(vitals.pair.v1, '190'),
                            type(vitals.pair.v2, '125'),
                            save,
                        ],
                        shows: vitals.medical.dangerTitle,
                        opens: 'advice',
                    },
                },
            },
            {
                route: 'vitals/reading?type=weight',
                views: {
                    jump: {
                        by: [
                            waitFor(vitals.form.last),
                            type(vitals.types.weight.name, '80'),
                            save,
                        ],
                        shows: vitals.slips.jump,
                        opens: 'questions',
                    },
                },
            },
            {
                route: 'vitals/reading?type=glucose',
                views: {
                    unit: {
                        by: [
                            type(vitals.types.glucose.name, '22'),
                            press(vitals.groups.fasting, 'radio'),
                            save,
                        ],
                        shows: vitals.slips.unitTitle,
                        opens: 'questions',
                    },
                },
            },
            {
                route: 'sharing',
                views: {
                    '': { shows: sharing.open.title },
                    revoke: {
                        by: [press(sharing.revoke.action)],
                        opens: 'ViewerCard',
                    },
                },
            },
            {
                route: 'sharing/invite',
                views: {
                    '': {},
                    code: {
                        by: [
                            tick(sharing.scopes.vitals),
                            press(sharing.invite.create),
                        ],
                        shows: sharing.code.validity,
                    },
                },
            },
            {
                route: 'settings',
                views: {
                    '': {},
                    'sign out': {
                        by: [press(account.signOut.action)],
                        opens: 'confirmSignOut',
                    },
                },
            },
            { route: 'settings/password', views: { '': {} } },
            {
                route: 'delete-account',
                views: {
                    '': {},
                    question: {
                        by: [
                            type(settings.deletion.password, 'any password'),
                            press(settings.deletion.action),
                        ],
                        opens: 'DeleteAccountScreen',
                    },
                },
            },
        ],
    };
}
