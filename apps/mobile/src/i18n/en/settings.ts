export const settings = {
    profile: {
        patient: 'Profile, medicines and conditions',
        viewer: 'Edit my name',
    },
    enrol: 'Enrol as a patient',
    enrolDetail: 'For your own reminders and records.',
    reminders: 'Notifications',
    remindersDetail: 'Switch reminders on or off, and test them.',
    sharing: 'Share with family',
    sharingDetail: 'Choose who sees what.',
    sync: 'Sync',
    syncDetail: 'See what has reached the server.',
    display: 'Display',
    language: 'Language 語言',
    languages: { 'zh-TW': '繁體中文', en: 'English', phone: 'Same as phone' },
    largeText: 'Large text',
    links: 'Unlocking and links',
    messaging: 'Follow our official account',
    messagingDetail: 'Opens your messaging app.',
    messagingUnset: 'No account has been set up yet.',
    messagingOffline: 'Needs a connection.',
    account: 'Privacy and account',
    password: {
        title: 'Change password',
        current: 'Current password',
        help: 'Your other devices will then ask you to sign in again. If you have forgotten the password, sign out and choose “Forgot password”.',
        done: 'Your password is changed',
    },
    download: {
        title: 'Download my data',
        detail: 'All that the server holds, and this device’s photos.',
        busy: 'Preparing the file…',
        lacks_one: 'The file lacks 1 record that has not synced.',
        lacks_other: 'The file lacks {{count}} records that have not synced.',
    },
    signOut: {
        action: 'Sign out',
        named: 'Sign out {{name}}?',
        unnamed: 'Sign out?',
        unsynced_one:
            '1 record has not reached the server, and would be lost for good.',
        unsynced_other:
            '{{count}} records have not reached the server, and would be lost for good.',
        stranded:
            'The records from your earlier account are only on this device, and would be lost for good. Set up as a patient first to keep them.',
        photos: 'Your meal and medicine photos are only on this device, and would be lost for good.',
        reminders:
            'Reminders stop on this device. Synced records come back when you sign in again.',
        unchecked:
            'Reminders stop on this device. This sign-in has ended, so the app cannot check that the server has all of the records here. To be sure, sign in to this account again first.',
        unreached:
            'Reminders stop on this device. The server cannot be reached, so the app cannot check that it has all of the records here. To be sure, sign out once you are online.',
        anyway: 'Delete them and sign out',
        stay: 'Stay signed in',
    },
    deletion: {
        title: 'Delete account',
        final: 'This cannot be undone.',
        keepCopy: 'To keep a copy, first use “Download my data” in Settings.',
        server: 'Your data is deleted',
        serverDetail: 'Your profile and every record on the server.',
        sharing: 'All sharing ends',
        sharingDetail: 'What you share, and what others share with you.',
        device: 'Reminders stop',
        deviceDetail:
            'Records and photos go from this device now, and from your others when they next connect.',
        password: 'Your password',
        action: 'Delete my account',
        question: 'Delete your account for good?',
        confirm: 'Delete for good',
        done: 'Your account has been deleted',
    },
    privacy: {
        title: 'Privacy policy',
        version: 'Version {{version}}',
        onWebsite: 'The full policy is on our website.',
        open: 'Read the policy',
        sample: 'Sample, not a legal policy',
        sampleDetail:
            'Whoever runs this service has not published a policy yet. This is a summary of what the app does with your data.',
        topics: {
            server: {
                title: 'What the server keeps',
                text: 'Your phone number or e-mail address, a hash of your password, your sign-ins, and when you agreed to this policy. Your name and time zone. For a patient: birth year, sex, medicines, conditions, doses, visits, vitals, meals, exercise and saved articles. Who you share with, and when they looked.',
            },
            device: {
                title: 'What stays on your device',
                text: 'Photos of meals and medicines are never uploaded. The app never sees your face or fingerprint: the phone only tells it whether they matched. A copy of your recent records is kept for use offline, until you sign out.',
            },
            readers: {
                title: 'Who can see your records',
                text: 'You, and the people you invite. They see only the kinds of record you chose, and you can end that at any time. The team that writes the articles cannot see them. Whoever runs the server has access to its database.',
            },
            others: {
                title: 'Other services',
                text: "A mail or text service sends your one-time codes. For the weather, a rounded location or your chosen city goes to the server and its weather source. If you link the phone's health app, its vitals join your records. Crash reports may go to Google's Crashlytics, without health data.",
            },
            rights: {
                title: 'Your choices',
                text: "In Settings you can correct your profile, download your data and delete your account. After deletion the server keeps only a hash of the account's id, so that your other devices know to erase their copies. Server backups made earlier last until they are removed.",
            },
        },
    },
    errors: {
        wrong_password: 'That is not your password.',
    },
};
