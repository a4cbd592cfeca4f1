export const sharing = {
    title: 'Sharing',
    newerScope: 'Other records (update the app to see which)',
    nothing: 'Nothing for now',
    scopes: {
        vitals: 'Vitals',
        meds: 'Medicines',
        visits: 'Visits',
        dietExercise: 'Diet and exercise',
    },
    scopeHelp: {
        vitals: 'Blood pressure, glucose and other readings, with targets',
        meds: 'Plans, doses taken or missed, and supply',
        visits: 'Hospitals, departments, times and notes',
        dietExercise: 'Meals and exercise, without photos',
    },
    intro: {
        title: 'Keep your family in the picture',
        message:
            'You choose what each person sees. They cannot change anything, and you can stop at any time.',
    },
    invite: {
        title: 'Invite someone',
        question: 'What may they see?',
        pastToo: 'What you tick includes past records as well as new ones.',
        never: 'They also see your name, local time and last sync. They never see your contact details, conditions, photos, saved articles or other viewers.',
        label: 'Who is it for? (optional)',
        labelHint: 'Only you see this, in your list of open invites.',
        create: 'Create invite code',
    },
    code: {
        title: 'Your invite code',
        validity: 'For one person, within 48 hours',
        send: 'Send invite',
        copyCode: 'Copy code',
        copyLink: 'Copy link',
        copied: 'Copied',
        messageCopied: 'Invite copied. Paste it into a message.',
        copyFailed: 'It could not be copied. Read the code out instead.',
        qr: 'QR code of the invite link',
        scan: "Together now? They can scan this with their phone's camera.",
        shownOnce:
            'Anyone who has this code can use it, so give it only to the person you mean. It is not shown again after you leave this page.',
        message:
            'I would like to share my health records with you in Medication Reminder. Open this link within 48 hours, or enter the code {{code}}.\n{{link}}',
    },
    open: {
        title: 'Open invites',
        hoursLeft_one: '{{count}} hour left',
        hoursLeft_other: '{{count}} hours left',
        minutesLeft_one: '{{count}} minute left',
        minutesLeft_other: '{{count}} minutes left',
        made: 'Made: {{when}}',
        barred: 'Does not work for {{names}}, whose share has ended since',
        cancel: 'Cancel the invite for {{scopes}}',
        cancelled: 'Invite cancelled',
        notCancelled: 'Not cancelled. {{cause}}',
    },
    viewers: {
        title: 'Who can see your records',
        none: 'Nobody. Your records are shared with no one.',
        joined: 'Joined: {{when}}',
        joinedAs: 'Joined as {{name}}: {{when}}',
        saving: 'Saving…',
        notChanged: 'Not changed yet',
    },
    alerts: {
        allow: 'Allow alerts',
        help: 'They can then ask for a message when a dose is not recorded, a reading is dangerous or an as-needed limit is reached. This is not an emergency service: if you feel unwell, call {{emergency}}.',
        chosen: 'They are told of: {{kinds}}',
        noneChosen: 'They have no alert turned on, so nothing is sent.',
    },
    revoke: {
        action: 'Stop sharing',
        title: 'Stop sharing with {{name}}?',
        message:
            'They lose access at once. To let them back in, you will need to make a new invite.',
        done: '{{name}} can no longer see your records',
        failed: 'Not revoked yet: {{name}} may still see your records',
    },
    preview: {
        title: 'See what they see',
        notice: 'This is what {{name}} sees',
    },
    notice: {
        title: '{{name}} can now see your records',
        message: '{{contact}}\nShared: {{scopes}}',
        leftTitle: '{{name}} could see your records until {{when}}',
        review: 'Review',
        known: 'I know them',
    },
    history: {
        title: 'Access history',
        summary: 'Who looked at what, and when',
        help: 'The server notes the first time in each hour that someone reads a kind of record.',
        printed: {
            report: 'Printed or exported the report',
            pillChart: 'Printed the pill chart',
        },
        empty: 'Nobody has looked yet',
    },
    errors: {
        no_scope: 'Tick at least one kind of record.',
        too_many_invites: 'You have too many open invites. Cancel one first.',
        already_used:
            'Someone has already joined with it. You can stop sharing with them here.',
        scopes_changed:
            'This was changed on another device. Check the switches and try again.',
        not_found: 'It has already ended.',
    },
};
