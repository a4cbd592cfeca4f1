import type { Words } from '../../support/tour';
import {
    choose,
    loseAccount,
    network,
    press,
    tick,
    type,
    typeLostAccountsCode,
} from '../steps';
import { at, newDevice, unansweredIn, type Leg } from '../stops';

export function visitor(words: Words): Leg {
    const { account, common } = words;
    const unanswered = unansweredIn(words);
    return {
        visitor: 'visitor',
        meetsRefusals: true,
        stops: [
            ...at('welcome', 'reset-password', 'privacy'),
            {
                route: 'sign-up',
                views: {
                    '': {},
                    errors: {
                        by: [press(account.signUp.submit)],
                        shows: account.errors.consent_required,
                    },
                    code: {
                        by: [
                            type(account.identifier, 'new@example.com'),
                            type(account.password, 'a long passphrase'),
                            tick(account.consent),
                            press(account.signUp.submit),
                        ],
                        shows: account.code.title,
                    },
                },
            },
            {
                route: 'sign-in',
                views: {
                    '': {},
                    offline: {
                        by: [
                            network('is off'),
                            type(account.identifier, 'new@example.com'),
                            type(account.password, 'a long passphrase'),
                            press(account.signIn.submit),
                        ],
                        shows: common.errors.unreachable,
                    },
                },
            },
            newDevice(unanswered('privacy')),
            {
                route: 'sign-in',
                before: [network('works'), loseAccount],
                views: {
                    'lost account': {
                        by: [
                            press(account.signIn.submit),
                            choose(account.signUp.tab),
                            type(account.password, 'a long passphrase'),
                            tick(account.consent),
                            press(account.signUp.submit),
                            typeLostAccountsCode(account.code.label),
                        ],
                        shows: account.lost.title,
                        opens: 'lostAccount',
                    },
                },
            },
        ],
    };
}
