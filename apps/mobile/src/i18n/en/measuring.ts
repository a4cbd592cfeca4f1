export const measuring = {
    title: 'Measuring plans',
    link: 'Reminders for what your doctor asked you to measure',
    help: 'Each measurement appears on Home with a reminder, and is ticked once you record it.',
    running: 'Your plans',
    start: 'Start a plan',
    kinds: {
        homeWeek: {
            name: '722 blood pressure week',
            help: '7 days, morning and evening',
        },
        pairs: {
            name: 'Paired glucose',
            help: 'Before and after a meal',
        },
        times: {
            name: 'At times that you choose',
            help: 'Any kind of reading',
        },
    },
    pairs: 'You are reminded as the meal begins, and again two hours later.',
    around: '{{name}} ({{when}})',
    begins: 'Saved. First day: {{day}}',
    stopped: 'Plan stopped. Your readings stay.',
    form: {
        times: 'Remind me at',
        time: 'Time {{place}}',
        add: 'Add a time',
        remove: 'Remove time {{place}}',
        meals: 'Which meals?',
        mealTime: '{{meal}} begins at',
        firstDay: 'First day',
        weekdays: 'On which days?',
        length: 'For how long?',
        endless: 'Until I stop',
        stop: 'Stop this plan',
    },
    today: {
        title: 'To measure today',
        plans: 'Plans',
        record: 'Record',
        add: 'Add',
        passed: 'Not recorded',
        lacks_one: '1 more to take',
        lacks_other: '{{count}} readings to take',
    },
    afterMeal: {
        title: 'Remind you after the meal?',
        message:
            'Your reading is saved. The reminder comes two hours after you begin to eat.',
        now: 'Eating now',
        later: 'Eating in 30 minutes',
        no: 'No reminder',
        set: 'Saved. Reminder at {{time}}',
    },
    errors: {
        times_required: 'Choose at least one time.',
        meals_required: 'Choose at least one meal.',
        weekdays_required: 'Choose at least one day.',
        time_repeated: 'Two reminders fall at the same time. Change one.',
        morning_and_evening:
            'Choose a morning time from 05:00 to 11:59, and an evening time from 18:00.',
    },
};
