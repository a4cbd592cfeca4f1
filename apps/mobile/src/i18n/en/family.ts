export const family = {
    audience: { label: 'Whose records', Home: 'Me', Family: 'Family' },
    enterCode: 'Enter an invite code',
    enterCodeHelp: "See a relative's records",
    empty: {
        title: 'Nobody is sharing with you',
        message:
            'Ask your relative to tap Share on their Home screen and send you an invite.',
    },
    offline: {
        title: 'Shared records need a connection',
        message:
            'They are never kept on this device, and come back as soon as the server answers.',
    },
    ended: {
        title: 'Nothing is shared here',
        message: 'This share has been ended or paused.',
        back: 'Go back',
    },
    localTime: 'Their time: {{date}} {{time}}',
    nameAndTime: '{{name}} · {{time}} there',
    lastSync: 'Last synced: {{when}}',
    neverSynced: 'Has not synced yet',
    paused: '{{name}} is sharing nothing at the moment.',
    concerns: {
        used: '{{name}}: {{amount}}',
        times_one: 'once',
        times_other: '{{count}} times',
        asNeeded: 'As needed',
        limitReached: "The bag's limit was reached",
        earlier_one: '{{count}} earlier one too',
        earlier_other: '{{count}} earlier ones too',
        missed_one: '{{count}} dose missed',
        missed_other: '{{count}} doses missed',
        overdue_one: '{{count}} dose due now',
        overdue_other: '{{count}} doses due now',
        noWord_one: 'No word yet of {{count}} dose',
        noWord_other: 'No word yet of {{count}} doses',
        medicines_other: '{{count}} medicines',
        stay: 'In hospital',
        since: 'Since {{when}}',
        paused: 'Medicine paused',
        lowSupply: 'Running low',
        silence: 'Nothing heard for {{span}}',
        neverHeard: 'Nothing heard yet',
        silenceHelp: 'The phone may be off, or the app not opened',
        pickUp: 'A refill to collect',
        visit: 'Visit: {{when}}',
        more_other: 'Show {{count}} more',
    },
    known: {
        asOf: 'As of {{when}} · {{facts}}',
        separator: ' · ',
        doses: 'Doses today: {{tally}}',
        reading: '{{reading}} ({{when}})',
        visit: 'Next visit {{when}}, {{place}}',
        nothing: 'Nothing recent in what is shared with you',
    },
    call: {
        action: 'Call',
        label: 'Call {{name}}',
        number: 'Number to call',
        hint: 'For the Call button. It is kept on this device only.',
        save: 'Save the number',
        invalid:
            'Enter a whole phone number, such as 0912 345 678, without an extension.',
    },
    settings: {
        open: 'Options',
        alertsOn: 'Alerts on',
        title: 'Calls and alerts',
    },
    alerts: {
        title: 'Alerts',
        by: {
            mail: 'An e-mail to the address you sign in with. It holds only a link, with no name and no health data.',
            sms: 'A text to the number you sign in with. It holds only a link, with no name and no health data.',
        },
        kinds: {
            unrecordedDose: 'A dose not recorded',
            dangerousReading: 'A dangerous reading',
            asNeededLimit: 'An as-needed limit reached',
        },
        help: {
            unrecordedDose:
                'Two hours after its time. At most three a day, and none from {{from}} to {{to}} your time.',
            dangerousReading: 'When one is typed in, day or night.',
            asNeededLimit:
                'When the limit on the bag is reached, day or night.',
        },
        noEmergency:
            'This is not an emergency service. An alert can come late or not at all. If you are worried, call them, or {{emergency}}.',
        notAllowed:
            '{{name}} has not allowed alerts. They can, under Sharing, below your name.',
        needsScope:
            'Alerts need medicines or vitals, which {{name}} does not share with you.',
        noChannel:
            'This service cannot send alerts to the number or address you sign in with.',
    },
    calendar: {
        save: 'Save to my calendar',
        summary: "{{name}}'s visit: {{place}}",
    },
    unheard_one: '{{count}} dose was due with no word yet, and is not counted.',
    unheard_other:
        '{{count}} doses were due with no word yet, and are not counted.',
    printReport: 'Print the report',
    noMedicines: 'No medicines at the moment.',
    recordsTitle: 'Shared records',
    pages: {
        vitals: 'Vitals',
        meds: 'Doses',
        medicines: 'Medicines',
        visits: 'Visits',
        dietExercise: 'Diary',
    },
    leave: {
        action: 'Leave this share',
        title: "Stop seeing {{name}}'s records?",
        message: 'To see them again, you will need a new invite.',
        confirm: 'Leave',
        done: "You no longer see {{name}}'s records",
        failed: 'You have not left yet',
    },
    waiting: {
        title: 'You have been invited',
        message:
            "Sign up or sign in to see your relative's records. Your invite code will be filled in for you.",
    },
    join: {
        title: 'Join',
        lead: 'Enter your ',
        accent: 'invite code',
        help: 'Type the 8 letters and digits, or paste the link that you were sent.',
        code: 'Invite code',
        whatTheySee:
            'The person who invited you will see your name, part of your phone number or e-mail address, and when you look.',
        action: 'Join',
        openInApp: 'Open in the app',
    },
    joined: {
        title: '{{name}} now shares with you',
        message:
            'You can read these records but not change them. {{name}} can stop sharing at any time.',
        open: 'See the records',
    },
    errors: {
        alerts_not_allowed: 'Alerts are no longer allowed.',
        not_shared: 'This is no longer shared with you.',
        code_too_short: 'An invite code has {{limit}} characters.',
        unknown_code: 'There is no such code. Check each character.',
        already_used:
            'This code is already used. If that was you, look under Family; otherwise ask for a new one.',
        expired: 'This code has expired. Ask for a new one.',
        cancelled:
            'The person who made this code has cancelled it. Ask for a new one.',
        share_ended:
            'This code was made before your share ended, so it does not work for you. Ask for a new one.',
        own_code:
            'This is your own code. Give it to the person you are inviting; it still works.',
        too_many_attempts:
            'Too many wrong codes. Wait 15 minutes, then try again.',
    },
};
