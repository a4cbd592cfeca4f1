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
    readOnly: "Read-only. All times are {{name}}'s local time.",
    paused: '{{name}} is sharing nothing at the moment.',
    card: {
        meds: "Today's doses",
        vitals: 'Latest readings',
        visits: 'Next visit',
        dietExercise: 'Meals and exercise',
    },
    recordsTitle: 'Shared records',
    pages: {
        vitals: 'Vitals',
        meds: 'Doses',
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
        openInApp: 'Have the app? Open it there',
    },
    joined: {
        title: '{{name}} now shares with you',
        message:
            'You can read these records but not change them. {{name}} can stop sharing at any time.',
        open: 'See the records',
    },
    errors: {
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
