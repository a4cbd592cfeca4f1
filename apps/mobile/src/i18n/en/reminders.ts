export const reminders = {
    buttons: { taken: 'Taken', skipped: 'Skip', snooze: 'Snooze 10 min' },
    channels: {
        doses: 'Medicine times',
        alarms: 'Medicine times (ring when silent)',
        notices: 'Visits and notices',
    },
    notification: {
        dose: 'Time for your medicine',
        snooze: 'Your snoozed medicine reminder',
        followUp: 'Medicine not recorded yet',
        doseCount_one: '{{count}} medicine',
        doseCount: '{{count}} medicines',
        visit: 'Clinic visit coming up',
        measure: 'Time to take a measurement',
        stay: 'Are you home yet?',
        stayBody:
            'Your medicine reminders are off. If you are home, open the app to turn them back on.',
        pickUp: 'Your refill can be collected now',
        pickUpSoon: 'Have you collected your refill?',
        refill: 'Time to arrange a refill',
        refillBody: '{{medicine}} will run out around {{date}}.',
        someMedicine: 'One of your medicines',
        renew: 'Open the app to keep reminders coming',
        lapsed: 'Medicine reminders have stopped. Open the app',
        renewBody: 'Reminders from {{when}} on are not set yet.',
        update: 'Please update this app',
        updateBody:
            'This version cannot remind you of one of your medicines. Until you update, follow its bag.',
        test: 'Test reminder',
        testBody:
            'This was set for {{time}}. If it came late or made no sound, tap here.',
    },
    outcome: {
        snoozed: 'You will be reminded again in 10 minutes.',
        nothingToMark:
            'Nothing was changed. That dose is already recorded or no longer due.',
        tooLateToSnooze:
            'That dose was due over 2 hours ago, so it will not ring again.',
    },
    prompt: { label: 'Reminder', view: 'View' },
    primer: {
        title: 'Turn on reminders',
        headline: 'Hear about each dose and visit on time',
        message:
            'This device will ask whether the app may send notifications. Choose Allow.',
        allow: 'Turn on',
        later: 'Not now',
    },
    privacy: {
        question: 'Show medicine and hospital names in reminders?',
        help: 'Anyone who sees your lock screen can read them.',
        hide: 'Keep private',
        hideExample: 'Like “08:00 · 2 medicines”',
        show: 'Show names',
        showExample: 'Names each medicine and its dose',
        label: 'Show names in reminders',
    },
    off: {
        title: 'Reminders are off',
        denied: 'Notifications are blocked, so this phone will not ring for medicines or visits.',
        deniedInBrowser:
            'This browser blocks notifications. A reminder shows only on this page, while it is open.',
        undetermined: 'Allow notifications to hear about each dose and visit.',
        switchedOff: 'You turned them off on this device.',
        fix: 'Turn on reminders',
    },
    muted: {
        title: 'Reminders make no sound',
        message:
            'This phone shows them silently, so they are easy to miss. Turn on their sound in its settings.',
    },
    late: 'Reminders may come late',
    doNotDisturb: {
        title: 'Do Not Disturb is on',
        message: 'Medicine reminders make no sound until you turn it off.',
    },
    whenSilent: {
        question: 'Should medicine reminders ring when the phone is silent?',
        help: 'Like an alarm clock, they use the alarm volume.',
        ring: 'Ring even when silent',
        quiet: 'Stay silent',
    },
    failed: {
        title: 'Some reminders could not be set',
        message: 'Until they are, check today’s list for what is due.',
    },
    travel: {
        title: 'You are in another time zone',
        message:
            'Your medicine times still follow {{home}} time. Keep it, or switch to local time?',
        choose: 'Choose medicine times',
        keep: 'Keep {{home}} time',
        later: 'Local time from tomorrow',
        today: 'Local time from now',
        firstLocal: 'First on local time: {{when}}',
        staysHome: 'Stays on {{home}} time to its last dose.',
        localClock: 'These times are on the clock here.',
        row: 'Time zone',
        rowDetail: 'Medicine times follow {{home}} time',
    },
    check: {
        title: 'Reminder check',
        on: 'Reminders are on',
        waiting: 'Waiting for your records',
        waitingHelp:
            'Reminders are set once your plans have reached this device. Check your connection.',
        next: 'Next reminder',
        nothing: 'Nothing is coming up. Add a medicine or a visit.',
        until: 'Reminders are set until\n{{when}}',
        untilHelp:
            'Each time you open the app, more are set. A notice tells you before they run out.',
        allSet: 'That covers everything you have planned.',
        browser:
            'In a browser, reminders come only while this page is open. Use the phone app for daily reminders.',
        test: 'Send a test reminder',
        testSent: 'A test should ring at {{time}}.',
        testSentOnPhone:
            'A test should ring at {{time}}. Lock the screen and wait for it.',
        device: 'On this device',
        enabled: 'Reminders on this device',
        enabledHelp: 'Your other devices have their own switch.',
        followUps: 'Remind me again',
        followUpsHelp: 'After 30 minutes, if a dose is not recorded yet.',
        system: 'If reminders are late or silent',
    },
    system: {
        open: 'Open settings',
        notifications: {
            title: 'Notifications',
            help: 'Allow notifications and their sound, also during Do Not Disturb. An iPhone on silent plays no sound.',
        },
        exactAlarms: {
            title: 'Ring on time',
            help: 'Allow “Alarms & reminders” for this app. Without it, a reminder can be an hour late.',
        },
        battery: {
            title: 'Battery saving',
            help: 'Set this app to “Unrestricted” or “Don’t optimise”, so the phone does not stop it.',
        },
    },
};
