export const courses = {
    step: 'Step {{number}} of {{of}}',
    over: 'The course is over, and no dose is left.',
    pauseTitle: 'Pause {{name}}?',
    resumeTitle: 'Resume {{name}}?',
    now: 'Now: {{place}}',
    then: 'On that day: {{place}}',
    runsOn: 'Its days go on being counted while it is paused.',
    runsOnOrWaits:
        'Its days go on being counted while it is paused. When you resume, you can also go on from this step.',
    way: '{{label}}: {{place}}',
    wherePaused: 'From where I paused',
    byCalendar: 'By the original dates',
};
