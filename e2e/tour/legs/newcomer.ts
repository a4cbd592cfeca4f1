import type { Words } from '../../support/tour';
import { dismiss, press, tick, type } from '../steps';
import { at, newDevice, unansweredIn, type Leg } from '../stops';

export function newcomer(words: Words): Leg {
    const { account, hotline } = words;
    const unanswered = unansweredIn(words);
    return {
        visitor: 'newcomer',
        meetsRefusals: true,
        stops: [
            ...at('setup', 'setup/relative'),
            {
                route: 'setup/patient',
                views: {
                    '': {},
                    errors: {
                        by: [press(account.profile.finish)],
                        shows: account.errors.sex_required,
                    },
                    medicines: {
                        by: [press(account.profile.medicineIds.choose)],
                        opens: 'CatalogField',
                    },
                    ineligible: {
                        by: [
                            dismiss,
                            type(account.profile.name, 'Test Patient'),
                            type(account.profile.birthYear, '1954'),
                            press(account.profile.sexes.female, 'radio'),
                            tick(account.profile.declaration),
                            press(account.profile.finish),
                        ],
                        shows: account.ineligible.title,
                        opens: 'PatientForm',
                    },
                    'hotline closed': {
                        by: [press(hotline.call)],
                        shows: hotline.closedTitle,
                        opens: 'useHotline',
                    },
                },
            },
            newDevice(
                unanswered('setup/patient', [
                    press(account.profile.conditionIds.choose),
                ]),
            ),
        ],
    };
}
