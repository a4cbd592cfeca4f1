import { paperText } from '../../../packages/core/src/prescriptions/testing/papers';
import { AT_THE_CLINIC } from '../../support/sampleWeek';
import type { Words } from '../../support/tour';
import { TUESDAY_EVENING } from '../../support/tuesday';
import { LATE_MORNING } from '../../support/visitors';
import {
    choose,
    dismiss,
    open,
    passTime,
    paste,
    press,
    type,
    typeInvite,
    waitFor,
} from '../steps';
import type { Leg } from '../stops';

/** One medicine is the same, one changed, one of another brand, and one a combination. */
const NEXT_PAPER = paperText([
    'BC21571100;1;QD;PC;28',
    'BC071521G0;1;TIDPC;PO;84',
    'AC55271100;1;ASORDER;PO;21',
    'BC26467100;1;QD;PO;28',
]);

export function lateMorning(words: Words): Leg {
    const { common, doses, edits, medications, planList, reminders, scan } =
        words;
    return {
        visitor: 'ten medicines',
        now: LATE_MORNING,
        // Her token runs out on the way to the evening.
        meetsRefusals: true,
        stops: [
            {
                route: 'home',
                views: {
                    '': { shows: '心臟內科' },
                    move: {
                        by: [open('福善美'), press(doses.move.open)],
                        shows: doses.medical.move,
                    },
                    skip: {
                        by: [dismiss, open('庫魯化'), press(doses.sheet.skip)],
                        shows: doses.sheet.why,
                    },
                    reminder: {
                        by: [dismiss, passTime('2027-01-12 19:01')],
                        shows: reminders.buttons.snooze,
                    },
                },
            },
            {
                route: 'medications',
                views: {
                    '': { shows: 'Nitroglycerin' },
                    'waiting change': {
                        by: [
                            open('庫魯化'),
                            press(common.edit),
                            type(medications.editor.time, '09:00'),
                            press(common.save),
                            press(common.save),
                        ],
                        shows: edits.waiting.message,
                    },
                    pause: {
                        by: [open('普力多寧'), press(planList.pause)],
                        opens: 'courseQuestions',
                    },
                    resume: {
                        by: [
                            press(planList.pause),
                            waitFor(medications.plan.paused),
                            open('普力多寧'),
                            press(planList.resume),
                        ],
                        opens: 'courseQuestions',
                    },
                    'pill box': {
                        by: [
                            press(common.cancel),
                            choose(medications.views.week),
                        ],
                        shows: planList.week.notInBox,
                    },
                },
            },
            {
                route: 'medications/scan',
                views: {
                    compared: {
                        by: [
                            press(scan.paste.open),
                            ...paste(words, NEXT_PAPER),
                            press(scan.another.no),
                        ],
                        shows: scan.brand.message,
                    },
                },
            },
        ],
    };
}

export function atTheClinic({
    medications,
    report,
    sharing,
    stays,
}: Words): Leg {
    return {
        visitor: 'after her week',
        now: AT_THE_CLINIC,
        stops: [
            {
                route: 'medications',
                views: {
                    finished: { shows: medications.plan.finished },
                    stay: {
                        by: [
                            choose(medications.views.history),
                            press('{{month}}15{{day}}: {{tally}}', 'radio'),
                        ],
                        shows: stays.span,
                    },
                },
            },
            {
                route: 'visits/summary',
                views: { '': { shows: report.asNeeded.overLimit } },
            },
            {
                route: 'sharing/history',
                views: { '': { shows: sharing.scopes.vitals } },
            },
        ],
    };
}

export function herDaughter({ family }: Words): Leg {
    return {
        visitor: 'her daughter',
        now: TUESDAY_EVENING,
        stops: [
            {
                route: 'family',
                views: { concerns: { shows: family.concerns.limitReached } },
            },
            {
                route: 'family/share/:grant',
                views: {
                    alerts: { shows: family.alerts.kinds.dangerousReading },
                },
            },
            {
                route: 'join',
                views: {
                    joined: {
                        by: [
                            typeInvite(family.join.code),
                            press(family.join.action),
                        ],
                        shows: family.joined.title,
                    },
                },
            },
            {
                route: 'family/:nobody',
                views: { ended: { shows: family.ended.title } },
            },
        ],
    };
}
