import type { BrowserContextOptions } from '@playwright/test';
import type { Visitor, Words } from '../support/tour';
import {
    choose,
    dismiss,
    forgetRecords,
    loseAccount,
    network,
    neverAsked,
    open,
    press,
    setClock,
    tick,
    type,
    typeLostAccountsCode,
    waitFor,
    type Step,
} from './steps';

interface View {
    /** The way here from the view before. */
    by?: Step[];
    /** Words that prove it was reached. */
    shows?: string;
    /** The source file of the sheet or dialog, named once for each that it holds. */
    opens?: string;
}

interface Stop {
    /** As the navigator writes it. `:name` is filled in from the visitor's records. */
    route: string;
    before?: Step[];
    /** Each is checked in turn. Left out, the screen as it opens. */
    views?: Record<string, View>;
}

/** One device's walk. */
interface Leg {
    visitor: Visitor;
    device?: BrowserContextOptions;
    meetsRefusals?: boolean;
    stops: Stop[];
}

const at = (...routes: string[]): Stop[] => routes.map((route) => ({ route }));

/** Every screen, sheet, dialog and state that a browser can reach. */
export function itinerary({
    account,
    common,
    diary,
    education,
    family,
    hotline,
    medications,
    reminders,
    settings,
    sharing,
    sync,
    visits,
    vitals,
    weather,
}: Words): Record<string, Leg> {
    const save = press(common.save);
    const { editor } = medications;

    /** On a device that holds nothing: the wait, then the server's failure. */
    const unanswered = (
        route: string,
        by: Step[] = [],
        failure = common.loadFailed,
        view = '',
    ): Stop => ({
        route,
        before: [network('hangs')],
        views: {
            [`${view} loading`]: { by, shows: common.loading },
            [`${view} failed`]: { by: [network('fails')], shows: failure },
        },
    });
    const newDevice = (first: Stop): Stop => ({
        ...first,
        before: [forgetRecords, ...first.before],
    });

    return {
        'a visitor': {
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
        },
        'a newcomer': {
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
        },
        'a new patient': {
            visitor: 'new patient',
            stops: [
                ...at('visits', 'sharing', 'sharing/history', 'family'),
                {
                    route: 'visits/visit?visitId=gone',
                    views: { '': { shows: visits.gone } },
                },
                {
                    route: 'medications/plan?planId=gone',
                    views: { '': { shows: editor.gone } },
                },
                {
                    route: 'vitals/reading?id=gone&date=2027-03-10',
                    views: { '': { shows: vitals.form.gone } },
                },
                {
                    route: 'home',
                    views: {
                        '': {},
                        cities: {
                            by: [press(weather.chooseCity)],
                            opens: 'PlaceSheet',
                        },
                        weather: {
                            by: [press('{{any}}', 'radio')],
                            shows: weather.sample,
                        },
                    },
                },
                {
                    route: 'health',
                    views: {
                        '': {},
                        meals: {
                            by: [choose(diary.segments.meals)],
                            shows: diary.meal.none,
                        },
                    },
                },
                {
                    route: 'medications',
                    views: {
                        '': {},
                        history: {
                            by: [choose(medications.views.history)],
                            shows: medications.history.nothing,
                        },
                    },
                },
                {
                    route: 'education',
                    views: {
                        saved: {
                            by: [choose(education.saved)],
                            shows: education.noneSaved,
                        },
                    },
                },
            ],
        },
        'a patient': {
            visitor: 'patient',
            stops: [
                ...at(
                    'home',
                    'visits',
                    'visits/visit',
                    'reminders',
                    'sync',
                    'hotline',
                    'partners',
                    'articles/:article',
                ),
                ...at(
                    'vitals/reading',
                    'vitals/target',
                    'meals/new',
                    'meals/:date/:meal',
                    'exercise/new',
                    'exercise/:date/:exercise',
                ),
                ...at(
                    'sharing/history',
                    'sharing/preview/:grant',
                    'education',
                    'settings/profile',
                ),
                {
                    route: 'medications',
                    views: {
                        '': {},
                        history: {
                            by: [choose(medications.views.history)],
                            shows: medications.history.adherence,
                        },
                        filter: {
                            by: [press(medications.history.all)],
                            opens: 'MedicineFilter',
                        },
                    },
                },
                {
                    route: 'health',
                    views: {
                        '': {},
                        meals: {
                            by: [choose(diary.segments.meals)],
                            shows: diary.meal.add,
                        },
                        exercise: {
                            by: [choose(diary.segments.exercise)],
                            shows: diary.exercise.add,
                        },
                        glucose: {
                            by: [
                                choose(diary.segments.vitals),
                                choose(vitals.types.glucose.short),
                            ],
                            shows: vitals.groups.fasting,
                        },
                        report: {
                            by: [press(vitals.report.open)],
                            opens: 'ReportSheet',
                        },
                    },
                },
            ],
        },
        'doses and plans': {
            visitor: 'busy patient',
            stops: [
                {
                    route: 'home',
                    views: {
                        '': { shows: medications.supply.low },
                        correction: {
                            by: [
                                open(
                                    `Aspirin{{dose}}${medications.state.missed}`,
                                ),
                            ],
                            opens: 'CorrectionSheet',
                        },
                        recount: {
                            by: [dismiss, open('Aspirin{{count}}4')],
                            opens: 'LowSupplies',
                        },
                        'too early': {
                            by: [
                                dismiss,
                                open('18:00'),
                                press(
                                    medications.mark.named.replace(
                                        '{{action}}',
                                        medications.mark.taken,
                                    ),
                                ),
                            ],
                            shows: medications.early.title,
                            opens: 'marking',
                        },
                        undo: {
                            by: [dismiss, press(medications.asNeeded.record)],
                            shows: medications.asNeeded.last,
                        },
                        'as needed again': {
                            by: [press(medications.asNeeded.record)],
                            opens: 'AsNeededDoses',
                        },
                    },
                },
                {
                    route: 'medications',
                    views: {
                        edit: {
                            by: [open('Aspirin')],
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
                        '': {},
                        errors: {
                            by: [
                                press(medications.repeat.weekdays, 'radio'),
                                save,
                            ],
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
        },
        'readings and the account': {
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
                            opens: 'questions',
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
                            by: [press(settings.signOut.action)],
                            opens: 'confirmSignOut',
                        },
                    },
                },
                {
                    route: 'delete-account',
                    views: {
                        '': {},
                        question: {
                            by: [
                                type(
                                    settings.deletion.password,
                                    'any password',
                                ),
                                press(settings.deletion.action),
                            ],
                            opens: 'DeleteAccountScreen',
                        },
                    },
                },
            ],
        },
        'reminders abroad': {
            visitor: 'busy patient',
            device: { timezoneId: 'Asia/Tokyo' },
            stops: [
                {
                    route: 'home',
                    before: [neverAsked],
                    views: {
                        primer: { opens: 'ReminderPrimer' },
                        off: { by: [dismiss], shows: reminders.travel.title },
                        travel: {
                            by: [
                                press(reminders.travel.choose),
                                press(
                                    `${reminders.travel.today}{{next}}`,
                                    'radio',
                                ),
                            ],
                            opens: 'TravelSheet',
                        },
                    },
                },
                {
                    route: 'reminders',
                    views: {
                        prompt: {
                            by: [press(reminders.check.test)],
                            shows: reminders.notification.testBody,
                        },
                    },
                },
            ],
        },
        'a relative': {
            visitor: 'relative',
            meetsRefusals: true,
            stops: [
                ...at('settings'),
                {
                    route: 'family',
                    views: {
                        '': {},
                        leave: {
                            by: [press(family.leave.action)],
                            opens: 'PatientCard',
                        },
                    },
                },
                {
                    route: 'family/:patient',
                    views: {
                        '': {},
                        doses: {
                            by: [choose(family.pages.meds)],
                            shows: medications.history.adherence,
                        },
                        visits: {
                            by: [choose(family.pages.visits)],
                            shows: visits.upcoming,
                        },
                        diary: {
                            by: [choose(family.pages.dietExercise)],
                            shows: diary.segments.meals,
                        },
                    },
                },
                unanswered('family', [], family.offline.title),
                unanswered('family/:patient', [], family.offline.title),
                // Last, since the app returns to a typed code.
                {
                    route: 'join',
                    before: [network('works')],
                    views: {
                        '': {},
                        refused: {
                            by: [
                                type(family.join.code, 'ABCDEFGH'),
                                press(family.join.action),
                            ],
                            shows: family.errors.unknown_code,
                        },
                    },
                },
            ],
        },
        'a silent server': {
            visitor: 'patient',
            meetsRefusals: true,
            stops: [
                newDevice(unanswered('home')),
                ...[
                    'medications',
                    'health',
                    'visits',
                    'education',
                    'partners',
                    'sharing',
                    'sharing/history',
                    'vitals/target',
                    'articles/:article',
                    'meals/:date/:meal',
                ].map((route) => unanswered(route)),
                unanswered(
                    'medications',
                    [choose(medications.views.history)],
                    common.loadFailed,
                    'history',
                ),
                unanswered(
                    'health',
                    [choose(diary.segments.meals)],
                    common.loadFailed,
                    'meals',
                ),
                unanswered(
                    'medications/plan',
                    [open(`{{label}}${editor.choose}`)],
                    editor.listUnavailable,
                ),
                {
                    route: 'reminders',
                    views: { '': { shows: reminders.check.waiting } },
                },
                { route: 'sync', views: { '': { shows: sync.unreachable } } },
                {
                    route: 'home',
                    views: {
                        weather: {
                            by: [
                                press(weather.chooseCity),
                                press('{{any}}', 'radio'),
                            ],
                            shows: weather.failed,
                        },
                    },
                },
                {
                    route: 'hotline',
                    views: {
                        '': {
                            by: [press(hotline.call)],
                            shows: common.errors.unavailable,
                        },
                    },
                },
            ],
        },
        'a lost connection': {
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
                        discard: {
                            by: [press(sync.discard)],
                            opens: 'RefusedCard',
                        },
                    },
                },
                {
                    route: 'settings',
                    views: {
                        'sign out': {
                            by: [press(settings.signOut.action)],
                            shows: settings.signOut.anyway,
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
            ],
        },
    };
}
