import type { Words } from '../../support/tour';
import { dismiss, network, open, press, setClock, tick, type } from '../steps';
import { type Leg } from '../stops';

export function lostConnection({
    account,
    common,
    settings,
    sharing,
    sync,
    visits,
    vitals,
}: Words): Leg {
    const save = press(common.save);
    return {
        visitor: 'busy patient',
        meetsRefusals: true,
        stops: [
            {
                route: 'home',
                views: {
                    'wrong clock': {
                        by: [
                            setClock('21:40'),
                            open(vitals.record.bp),
                            type(vitals.pair.v1, '128'),
                            type(vitals.pair.v2, '79'),
                            save,
                        ],
                        shows: sync.refusedHelp,
                    },
                    offline: {
                        by: [
                            setClock('18:50'),
                            network('is off'),
                            press(visits.attend),
                        ],
                        shows: sync.waitingHelp,
                    },
                },
            },
            {
                route: 'sync',
                views: {
                    '': { shows: sync.waitingList },
                    redate: { by: [press(sync.redate)], opens: 'RedateSheet' },
                    discard: {
                        by: [dismiss, press(sync.discard)],
                        opens: 'RefusedCard',
                    },
                },
            },
            {
                route: 'settings',
                views: {
                    'sign out': {
                        by: [press(account.signOut.action)],
                        shows: account.signOut.anyway,
                    },
                },
            },
            {
                route: 'sharing/invite',
                views: {
                    '': {
                        by: [
                            tick(sharing.scopes.vitals),
                            press(sharing.invite.create),
                        ],
                        shows: common.errors.unreachable,
                    },
                },
            },
            {
                route: 'sharing',
                before: [network('works')],
                views: {
                    'not revoked': {
                        by: [
                            press(sharing.revoke.action),
                            network('is off'),
                            press(sharing.revoke.action),
                        ],
                        shows: sharing.revoke.failed,
                    },
                },
            },
            {
                route: 'home',
                before: [network('has signed out')],
                views: { 'signed out': { shows: account.expired.title } },
            },
            {
                route: 'settings',
                views: {
                    'sign in again': {
                        by: [open(settings.download.title)],
                        opens: 'Toast',
                    },
                },
            },
        ],
    };
}
