export const planList = {
    details: 'Shows its details',
    howToTake: 'How to take it',
    varies: 'Differs by day',
    next: 'Next: {{when}}, {{dose}}',
    began: 'Day 1: {{day}}',
    pause: 'Pause',
    resume: 'Resume',
    recount: 'Enter a new count',
    week: {
        from: 'First day',
        today: 'From today',
        tomorrow: 'From tomorrow',
        total: '{{amount}} in all',
        cell: '{{day}} {{time}}: {{dose}}',
        notInBox: 'Not for the box',
        nothing: 'No doses are planned for these seven days.',
    },
};
