export const scan = {
    title: 'Scan my prescription',
    offer: 'Its QR code fills in your medicines',
    how: 'Photograph the QR code on the paper prescription',
    next: 'Now photograph the other QR code',
    howHelp:
        'Lay the paper flat in good light, and hold the phone close to the code.',
    camera: 'Take a photo',
    library: 'Choose a photo',
    paste: {
        open: 'Paste the code’s text',
        label: 'Text of the QR code',
        hint: 'As another scanner app shows it',
    },
    private:
        'The code is read on this device. The photo, your name, ID number, birth date and diagnoses are not kept or sent.',
    typeInstead: 'Type a medicine instead',
    reading: 'Reading the code…',
    readingHelp: 'This can take several seconds.',
    restart: 'Start again',
    found_one: '{{count}} medicine found',
    found_other: '{{count}} medicines found',
    another: {
        question:
            'A long prescription goes on in a further QR code. Is there one that you have not scanned?',
        yes: 'Scan the other code',
        no: 'No more codes',
    },
    problems: {
        no_code: {
            title: 'No QR code could be read',
            help: 'The photo may be blurred, dark or taken from too far. Take it again from closer, or type the medicines.',
        },
        bag_code: {
            title: 'This looks like the code on a medicine bag, or a link',
            help: 'Scan the code on the paper prescription, or type what the bag says.',
        },
        electronic: {
            title: 'This looks like an electronic prescription',
            help: 'This app cannot open those. Type what the bag says.',
        },
        cut: {
            title: 'The code’s text is cut short',
            help: 'If it goes on in another code, scan that one. Otherwise scan it again, or type the medicines.',
        },
        part_missing: {
            title: 'This is one part of a longer code',
            help: 'Scan the other QR code on the paper.',
        },
        first_code_missing: {
            title: 'This is the prescription’s second code',
            help: 'Scan the first QR code too.',
        },
        two_prescriptions: {
            title: 'These codes are of two prescriptions',
            help: 'Scan and finish one prescription at a time.',
        },
        no_drugs: {
            title: 'This code lists no medicines',
            help: 'Look for another code on the paper, or type the medicines.',
        },
        too_long: {
            title: 'This is too long for a prescription',
            help: 'Scan one prescription, or type the medicines.',
        },
        not_a_prescription: {
            title: 'This is not a prescription that the app knows',
            help: 'Try the other codes on the paper, or type the medicines.',
        },
        denied: {
            title: 'The camera is not allowed',
            help: 'Allow it in Settings, choose a photo, or type the medicines.',
        },
        unavailable: {
            title: 'That picture could not be opened',
            help: 'Try another photo, or type the medicines.',
        },
    },
    old: {
        title: 'This prescription is dated {{date}}',
        message:
            'A newer one may have replaced it. Use it only if it is how you take your medicines now.',
        today: 'Use as collected today',
        earlier: 'Use as collected earlier',
        no: 'Do not use it',
    },
    known: {
        title: 'This prescription is already added',
        ordinary: 'Nothing was changed.',
        refillable:
            'Nothing was changed. After a pick-up, press “Collected” on Home.',
    },
    review: {
        title: 'Check against the bags',
        help: 'Prescribed on {{date}}. Compare each medicine with its bag. Nothing is saved until you confirm.',
        offline:
            'The medicines’ names could not be fetched. Check your connection, or fill them in from the bags.',
        confirm: 'Confirm and save',
        waiting_one: '{{count}} medicine needs your answer',
        waiting_other: '{{count}} medicines need your answer',
        saved_one: '{{count}} medicine saved',
        saved_other: '{{count}} medicines saved',
    },
    verdicts: {
        new: 'New',
        same: 'Same',
        changed: 'Changed',
        unclear: 'Check',
        added: 'Added',
        skipped: 'Left out',
    },
    unknownDrug: 'Unknown medicine',
    moments: {
        before: {
            morning: 'Before breakfast',
            noon: 'Before lunch',
            evening: 'Before dinner',
        },
        after: {
            morning: 'After breakfast',
            noon: 'After lunch',
            evening: 'After dinner',
        },
        any: { morning: 'Morning', noon: 'Midday', evening: 'Evening' },
    },
    bedtime: 'At bedtime',
    eyes: { OD: 'Right eye', OS: 'Left eye', OU: 'Both eyes' },
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    remindsAt: 'Reminds at {{times}}',
    from: 'From {{day}}',
    supply: 'You will have {{amount}}',
    printed: 'On the paper: {{text}}',
    before: 'Until now: {{plan}}',
    paused: 'Paused',
    skip: 'Leave out',
    include: 'Put back',
    blanks: {
        message: 'The code does not plainly give: {{blanks}}.',
        name: 'the name',
        amount: 'how much each time',
        times: 'the times',
        weekdays: 'the days of the week',
        fill: 'Fill in from the bag',
    },
    compare: {
        title: 'The code does not plainly give the dose. Does the bag still say this?',
        same: 'Still the same',
        changed: 'It has changed',
    },
    brand: {
        message:
            'This has the same ingredient as your {{name}}. Taking both could double the dose. If you are unsure, ask your pharmacist.',
        replace: 'Replace the old one',
        both: 'Both on doctor’s orders',
    },
    overlap:
        'It shares an ingredient with {{names}}. Ask your doctor or pharmacist before taking them together.',
    goesOn: {
        title: 'I take these long term',
        on: 'Reminders go on after this prescription.',
        off: 'New medicines’ reminders end with this prescription.',
    },
    unlisted: {
        title: 'Not on this prescription',
        help: 'Another doctor may have prescribed these, so they go on. Untick one only if you were told to stop it.',
        kept: 'Goes on',
        paused: 'Will be paused',
    },
    drugs: {
        title: 'National drug table',
        credit: 'Drug names: National Health Insurance Administration, Taiwan.',
        sample: 'Sample drug table of a few products. Source: National Health Insurance Administration, Taiwan.',
    },
};
