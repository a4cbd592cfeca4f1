import type { Words } from '../support/tour';
import { bringSheet } from '../tour/legs/oldReadings';
import {
    choose,
    control,
    dismiss,
    goTo,
    open,
    press,
    type,
    waitFor,
} from '../tour/steps';
import {
    dialog,
    noDialog,
    screenAt,
    stores,
    twice,
    type Flow,
} from './tapTwice';

export function readings({ common, measuring, vitals }: Words): Flow {
    const { form, medical, pair, slips, types } = vitals;
    const record = `${vitals.record.bp}{{last}}`;
    return {
        visitor: 'new patient',
        route: 'home',
        steps: [
            // The tile moves down as the cards above it load.
            waitFor('Amlodipine'),
            twice('VitalTiles', record, pair.v1),
            type(pair.v1, '120/80'),
            twice('VitalEntryForm', common.save, form.saved),
            choose(common.tabs.Health),
            twice('LatestCard', record, form.second),
            type(pair.v1, '190/100'),
            twice('VitalEntryForm', common.save, medical.dangerTitle),
            twice('advice', medical.again, noDialog),
            type(pair.v1, '135/88'),
            type(form.companion, '172'),
            press(common.save),
            twice('questions', '72 bpm', form.saved),
            stores('/vitals', 4),

            open('{{place}}135/88'),
            twice('CellSheet', vitals.table.delete, vitals.table.deleted),
            open('{{place}}190/100'),
            twice('CellSheet', vitals.table.add, form.second),
            choose(types.weight.short),
            type(types.weight.name, '60'),
            twice('VitalEntryForm', common.save, form.saved),
            choose(types.weight.short),
            press(vitals.record.weight),
            waitFor(form.last),
            type(types.weight.name, '90'),
            twice('VitalEntryForm', common.save, slips.jump),
            twice('questions', slips.keep, form.saved),

            press(vitals.report.open),
            twice('ReportSheet', vitals.report.printOrSave, dialog),
            dismiss,
            choose(types.bp.short),
            waitFor(vitals.homeWeek.start),
            open(vitals.target.title),
            press(vitals.target.offer),
            twice('VitalTargetScreen', common.save, common.saved),
            press(vitals.homeWeek.start),
            twice(
                'MeasuringPlanScreen',
                common.save,
                screenAt(common.tabs.Health),
            ),
            stores('/measuring-plans', 1),
            open(measuring.title),
            open(measuring.kinds.homeWeek.name),
            twice(
                'MeasuringPlanScreen',
                measuring.form.stop,
                measuring.stopped,
            ),

            goTo('vitals/reading?type=glucose&context=beforeMeal'),
            type(types.glucose.name, '22'),
            press(common.save),
            twice('questions', 'mg/dL{{value}}', medical.sugarNow),
            goTo('vitals/reading?type=glucose&context=beforeMeal'),
            type(types.glucose.name, '105'),
            press(common.save),
            twice('actions', measuring.afterMeal.now, measuring.afterMeal.set),
        ],
    };
}

export function diaryAndVisits(words: Words): Flow {
    const { common, diary, imports, visits, vitals } = words;
    return {
        visitor: 'new patient',
        route: 'health',
        steps: [
            choose(diary.segments.exercise),
            twice('DiaryList', diary.exercise.add, diary.exercise.intensity),
            type(diary.exercise.activity, 'Walking'),
            type(diary.exercise.minutes, '30'),
            twice('EntryScreen', common.save, '30 min'),
            stores('/exercise-logs', 1),
            open('Walking'),
            twice('EntryScreen', common.delete, (page) =>
                control(page, common.undo),
            ),
            stores('/exercise-logs', 0),

            press(imports.title),
            bringSheet(words),
            press('{{date}}2027{{date}}'),
            twice('ImportScreen', imports.add_other, imports.saved_other),
            twice('ImportScreen', common.done, screenAt(common.tabs.Health)),
            press(imports.title),
            open(imports.paper.title),
            type(`{{line}}${vitals.pair.v1}`, '128'),
            type(`{{line}}${vitals.pair.v2}`, '82'),
            twice('PaperWeekScreen', common.save, imports.saved_one),
            stores('/vitals', 3),

            goTo('visits'),
            twice('VisitsScreen', visits.add, visits.hospital),
            type(visits.hospital, 'City Hospital'),
            type(common.date, '2027-03-10'),
            type(common.time, '21:00'),
            twice('VisitFormScreen', common.save, visits.late.title),
            twice('actions', visits.late.shorter, screenAt(visits.upcoming)),
            stores('/visits', 1),
            open('{{when}}City Hospital'),
            twice('VisitFormScreen', visits.delete, visits.deleteTitle),
            twice('actions', common.delete, visits.empty.title),
            stores('/visits', 0),
        ],
    };
}
