export const hotline = {
    title: 'Call educator',
    pitch: 'One-to-one advice on your condition and medicines',
    open: 'Open now',
    closed: 'Closed now',
    weekdays: 'Monday to Friday, Taiwan time',
    holidays:
        'Public holidays are not detected, so the line may be closed on a holiday even when it shows as open.',
    advice: 'Unsure about your medicine? Ask your doctor or call the hotline. Do not stop it or change the dose on your own.',
    emergency:
        'This is not an emergency line. In an emergency, call {{emergency}}.',
    call: 'Call the hotline',
    tollFree: 'Toll-free: {{number}}',
    charged: '{{number}}, at your usual call rate',
    abroad: {
        tollFree:
            '{{number}} is toll-free only in Taiwan, and may not connect from abroad',
        charged: '{{number}}, at international rates from outside Taiwan',
    },
    sampleNumber: 'Sample number, which reaches nobody: {{number}}',
    closedTitle: 'The hotline is closed now',
    closedMessage:
        'Educators answer Monday to Friday, {{hours}}, Taiwan time. In an emergency, call {{emergency}}.',
    callAnyway: 'Call anyway',
    noDialer: 'This device cannot make calls. Dial {{number}} on a phone.',
};
