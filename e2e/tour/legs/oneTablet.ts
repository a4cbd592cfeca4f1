import { futureRows } from '../../../apps/server/src/records/testing/futureRows';
import { storeAsNewerServer } from '../../../apps/server/src/records/testing/newerServer';
import { succeeded, taipei } from '../../support/fixtures';
import { doseRow } from '../../support/medications';
import { seedRows } from '../../support/records';
import type { Words } from '../../support/tour';
import {
    choose,
    open,
    passTime,
    press,
    type,
    waitFor,
    type Step,
} from '../steps';
import type { Leg } from '../stops';

const planFromNewerApp: Step = (_, server, patient) =>
    storeAsNewerServer(server, patient, {
        'plan-revisions': [futureRows().beyond],
    });

const takeElsewhere: Step = async (_, __, patient) => {
    const [{ id }] = (await succeeded(patient.get('/med-plans'))).items;
    await seedRows(patient, 'dose-events', [doseRow(id, '2027-03-10 19:00')]);
};

const inSafariOnIPhone: Step = (page) =>
    page.addInitScript(() => {
        Object.defineProperty(navigator, 'standalone', { value: false });
        Object.defineProperty(navigator, 'maxTouchPoints', { value: 5 });
    });

export function oneTablet({
    common,
    doses,
    education,
    measuring,
    medications,
    sync,
    vitals,
}: Words): Leg {
    const save = press(common.save);
    return {
        visitor: 'one tablet',
        now: taipei('2027-03-10 18:40'),
        meetsRefusals: true,
        stops: [
            {
                route: 'home',
                views: {
                    next: { shows: medications.today.next },
                    due: {
                        by: [passTime('2027-03-10 19:05'), press(common.close)],
                        shows: medications.state.overdue,
                    },
                    'crossed marks': {
                        by: [takeElsewhere, open(medications.mark.skipped)],
                        shows: doses.crossed.title,
                    },
                    done: {
                        by: [press(doses.crossed.restore)],
                        shows: medications.today.allTaken,
                    },
                },
            },
            {
                route: 'measuring',
                views: {
                    week: {
                        by: [open(measuring.kinds.homeWeek.name)],
                        shows: measuring.form.firstDay,
                    },
                    running: { by: [save], shows: measuring.running },
                    'own times': {
                        by: [open(measuring.kinds.times.name)],
                        shows: measuring.form.length,
                    },
                },
            },
            {
                route: 'vitals/reading?type=bp',
                views: {
                    swapped: {
                        by: [type(vitals.pair.v1, '80/120'), save],
                        shows: vitals.slips.swapped,
                    },
                    rest: {
                        by: [
                            press(vitals.slips.swap),
                            press(vitals.form.second),
                        ],
                        shows: vitals.medical.secondReading,
                    },
                    'other unit': {
                        by: [
                            choose(vitals.types.glucose.short),
                            type(vitals.types.glucose.name, '5.5'),
                            save,
                        ],
                        shows: vitals.form.ifUnit,
                    },
                },
            },
            {
                route: 'articles/:nobody',
                views: { gone: { shows: education.gone } },
            },
            {
                route: 'home',
                before: [
                    passTime('2027-03-11 06:50'),
                    planFromNewerApp,
                    inSafariOnIPhone,
                ],
                views: {
                    'update, measuring and the tip': {
                        by: [waitFor(measuring.today.title)],
                        shows: sync.update.own,
                    },
                },
            },
        ],
    };
}
