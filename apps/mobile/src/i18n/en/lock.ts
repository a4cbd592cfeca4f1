export const lock = {
    title: 'Welcome back',
    remindersGoOn:
        'Unlock to see your records. Reminders keep coming while the app is locked.',
    prompt: 'Confirm that it is you',
    unlock: 'Unlock',
    usePassword: 'Use my password',
    triesLeft_one: 'Not recognised. 1 try is left.',
    triesLeft_other: 'Not recognised. {{count}} tries are left.',
    passwordNeeded:
        'Your face or fingerprint could not be confirmed. Please use your password.',
    offer: 'Face or fingerprint unlock',
    offerDetail: 'Asked for when the app starts, and after 5 minutes away.',
    unavailable: 'Needs a phone with a face or fingerprint set up.',
    notEnabled: {
        failed: 'Not recognised, so it stays off.',
        unavailable: "It cannot be used now. Check the phone's settings.",
    },
};
