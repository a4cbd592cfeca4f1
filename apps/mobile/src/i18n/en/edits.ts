export const edits = {
    start: {
        title: 'When does the change start?',
        message: 'Until it starts, the old times and dose stay.',
        today: 'From today',
        tomorrow: 'From tomorrow',
        on: 'From {{day}}',
    },
    todaysDoses: 'Today: {{doses}}',
    takenDose: '{{time}} (taken)',
    noDoseToday: 'No dose today.',
    dayCount_one: '{{day}} has {{count}} dose instead of {{usual}}.',
    dayCount_other: '{{day}} has {{count}} doses instead of {{usual}}.',
    firstChanged: 'First dose after the change: {{when}}',
    lastTaken: 'Last taken: {{when}}',
    lastDue: 'Last due: {{when}}',
    apart: 'Time between them: {{gap}}',
    waiting: {
        message: 'The change starts: {{day}}',
        sooner: 'Start it sooner',
        cancel: 'Cancel the change',
        cancelled: 'The change to {{name}} is cancelled',
    },
};
