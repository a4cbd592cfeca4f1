export const sync = {
    title: 'Sync',
    syncNow: 'Sync now',
    details: 'See details',
    upToDate: 'Everything is uploaded',
    unreachable: 'Could not sync just now',
    unreachableHelp:
        'You can keep recording, and reminders still ring. The app tries again by itself.',
    lastSync: 'Last synced: {{when}}',
    neverSynced: 'Not synced on this device yet',
    waiting_one: '{{count}} record is waiting to upload',
    waiting_other: '{{count}} records are waiting to upload',
    waitingHelp:
        'Saved on this device, and sent once you are connected. Family see nothing new until then.',
    waitingList: 'Waiting to upload',
    more: 'and {{count}} more',
    refused_one: '{{count}} record could not be uploaded',
    refused_other: '{{count}} records could not be uploaded',
    refusedHelp: 'Kept on this device only. Please take a look.',
    refusedList: 'Could not be uploaded',
    refusedInFuture:
        'Its time is in the future, so this device’s clock may have been wrong. Give it its real time, or it is sent as it is once that time has come.',
    refusedAtLimit:
        'Your account has reached its limit for these records. This one is safe on this device, but family and your other devices do not get it. Please call the hotline.',
    refusedOther:
        'The server did not accept it. Try again, or discard it and enter it anew.',
    redate: 'Correct the time',
    redated: 'Time corrected',
    discard: 'Discard',
    discardTitle: 'Discard this change?',
    discardMessage:
        '{{record}}\nIt is on this device only, and cannot be brought back.',
    deletion: 'Deleted',
    update: {
        title: 'Please update this app',
        own: '{{names}}: set up in a newer version, so this one shows no doses for it and will not remind you. Until you update, follow the bag.',
        shared: '{{names}}: set up in a newer version, so this one cannot show its doses.',
    },
    clock: {
        fast: 'This device’s clock is {{amount}} fast',
        slow: 'This device’s clock is {{amount}} slow',
        help: 'Reminders follow this clock, so they come at the wrong time. Turn on automatic date and time in the device’s settings.',
    },
    tables: {
        'plan-revisions': 'Medication plan',
        'dose-events': 'Dose',
        supplies: 'Medicine supply',
        stays: 'Hospital stay',
        prescriptions: 'Prescription',
        visits: 'Clinic visit',
        vitals: 'Reading',
        'measuring-plans': 'Measuring plan',
        'vital-targets': 'Target',
        'meal-logs': 'Meal',
        'exercise-logs': 'Exercise',
        bookmarks: 'Saved article',
    },
};
