import { seedPlan } from '../support/medications';
import type { Words } from '../support/tour';
import { PAPER } from '../tour/legs/prescriptions';
import {
    choose,
    goTo,
    open,
    passTime,
    paste,
    press,
    tick,
    type,
    waitFor,
    type Step,
} from '../tour/steps';
import {
    dialog,
    noDialog,
    screenAt,
    stores,
    twice,
    type Flow,
} from './tapTwice';

const seed =
    (name: string, fields: Record<string, unknown>): Step =>
    (_, __, patient) =>
        seedPlan(patient, name, fields);

export function marks({
    common,
    doses,
    medications,
    reminders,
    stays,
}: Words): Flow {
    const { mark, marked } = medications;
    const MARKS = '/dose-events?recordedOnly=true';
    const take = `${doses.verbs.swallow.done}: `;
    return {
        visitor: 'new patient',
        route: 'privacy',
        steps: [
            ...['Alpha', 'Beta'].map((name) =>
                seed(name, {
                    since: '2027-03-09',
                    times: ['08:00', '18:00', '23:00'],
                }),
            ),
            seed('Gamma', { times: ['19:00'] }),
            seed('Weekly', { times: ['07:00'], weekdays: [3] }),
            seed('Painkiller', {
                asNeeded: true,
                times: [],
                asNeededLimit: { amount: 2, minutes: 240 },
            }),
            goTo('home'),
            open('Weekly'),
            press(doses.move.open),
            twice('MoveForm', doses.move.save, doses.move.done),
            twice('NowHead', mark.all_other, marked.taken),
            stores(MARKS, 2),
            press(doses.asNeeded.open),
            twice('AsNeededDoses', doses.asNeeded.record, marked.taken),
            press(doses.asNeeded.record),
            twice('asNeeded', medications.asNeeded.againConfirm, dialog),
            twice('asNeeded', common.ok, noDialog),
            stores(MARKS, 4),
            passTime('2027-03-10 19:00'),
            twice('ReminderPrompt', reminders.buttons.taken, marked.taken),
            twice('DoseRow', `${take}Alpha`, marked.taken),
            stores(MARKS, 6),
            open('23:00'),
            twice('DoseGroupCard', mark.all_other, medications.early.title),
            twice('marking', medications.early.taken, marked.taken),
            stores(MARKS, 8),

            choose(common.tabs.Medications),
            choose(medications.views.history),
            // The list of plans, which has a Beta too, stays a moment longer.
            waitFor(medications.history.adherence),
            open('Beta'),
            twice('DoseChoices', doses.sheet.justNow, marked.taken),
            press('{{day}}Mar 9{{tally}}', 'radio'),
            twice('DoseGroupCard', mark.late_other, doses.sheet.title),
            twice('DoseChoices', doses.sheet.onTime, marked.taken),
            press(mark.late_other),
            press(doses.sheet.otherwise),
            twice('TakenForm', common.save, marked.taken),
            stores(MARKS, 13),

            choose(common.tabs.Home),
            press(stays.begin),
            twice('StaySheet', stays.hold, stays.held),
            stores('/stays', 1),
            twice('NowCard', stays.home.open, stays.medical.review),
            press(stays.home.all),
            twice('ComingHomeScreen', stays.home.save, stays.home.done),
            goTo('coming-home'),
            twice('ComingHomeScreen', common.ok, screenAt('Good evening')),
        ],
    };
}

export function plans({
    common,
    courses,
    doses,
    medications,
    pillChart,
    planList,
}: Words): Flow {
    const { editor, plan } = medications;
    const fillIn = [
        type(editor.search, 'Aspirin'),
        open(editor.useOwn),
        tick(editor.presets.breakfast),
        press(editor.doses.one),
    ];
    const list = screenAt(common.tabs.Medications);
    return {
        visitor: 'busy patient',
        route: 'privacy',
        steps: [
            seed('Taper', {
                times: [],
                unit: 'tablet',
                course: {
                    repeats: false,
                    steps: [2, 1].map((amount) => ({
                        days: 3,
                        doses: [{ time: '08:00', amount }],
                    })),
                },
            }),
            goTo('medications'),
            open('Taper'),
            press(planList.pause),
            waitFor(courses.pauseTitle),
            twice('courseQuestions', planList.pause, plan.wasPaused),
            open('Taper'),
            press(planList.resume),
            waitFor(courses.resumeTitle),
            twice('courseQuestions', planList.resume, plan.wasResumed),
            twice('MedicationsScreen', common.add, editor.search),
            ...fillIn,
            twice('EditorFooter', common.save, editor.duplicateTitle),
            twice('planActions', editor.duplicateConfirm, list),
            stores('/med-plans', 5),
            open('Aspirin'),
            press(planList.recount),
            type(medications.supply.count, '30'),
            twice('RecountSheet', common.save, common.saved),
            open('Aspirin'),
            twice('PlanSheet', common.edit, editor.editTitle),
            type(editor.time, '09:00'),
            press(common.back),
            twice('useLeaveGuard', common.unsaved.leave, list),
            open('Aspirin'),
            press(common.edit),
            type(editor.time, '09:00'),
            press(common.save),
            twice('StartSheet', common.save, list),
            open('Painkiller'),
            press(common.edit),
            twice('PlanEditorScreen', editor.remove, editor.removeTitle),
            twice('planActions', editor.removeConfirm, plan.wasRemoved),
            press(pillChart.open),
            twice('PillChartSheet', pillChart.print, dialog),
            press(common.close),
            choose(common.tabs.Home),
            open('Calcium'),
            twice('PausedMedicines', doses.paused.remove, editor.removeTitle),
            press(common.cancel),
            open('Calcium'),
            twice('PausedMedicines', doses.paused.resume, plan.wasResumed),
        ],
    };
}

export function prescriptions(words: Words): Flow {
    const { common, medications, pickUps, scan, visits } = words;
    const list = screenAt(common.tabs.Medications);
    return {
        visitor: 'new patient',
        route: 'medications',
        steps: [
            open(scan.title),
            // With a listener, the browser opens no picker.
            async (page) => page.on('filechooser', () => undefined),
            twice('Capture', scan.camera, screenAt(scan.title)),
            goTo('medications/scan'),
            press(scan.paste.open),
            type(scan.paste.label, PAPER),
            twice('PasteSheet', common.continue, scan.another.question),
            press(scan.another.no),
            twice('askWhenCollected', scan.old.earlier, scan.review.title),
            press(scan.blanks.fill),
            type(medications.editor.dose, '1 drop'),
            twice('LineSheet', common.done, noDialog),
            twice('Review', scan.review.confirm, scan.review.saved_other),
            stores('/med-plans', 2),
            choose(common.tabs.Medications),
            twice('PickUpCards', pickUps.collected, pickUps.book.title),
            twice('useCollect', pickUps.book.add, visits.hospital),
            press(common.back),
            open(pickUps.form.add),
            tick(''),
            twice('RefillableScreen', common.save, list),
            stores('/prescriptions', 2),
            open(pickUps.states.ahead),
            twice(
                'RefillableScreen',
                pickUps.form.remove,
                pickUps.form.removeTitle,
            ),
            twice('useRefillEditor', common.delete, list),
            stores('/prescriptions', 1),
            goTo('medications/scan'),
            press(scan.paste.open),
            ...paste(words, PAPER),
            press(scan.another.no),
            twice('Review', common.done, screenAt('Good evening')),
        ],
    };
}
