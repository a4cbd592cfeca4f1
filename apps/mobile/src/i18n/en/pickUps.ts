export const pickUps = {
    states: {
        ahead: 'Next refill',
        open: 'A refill can be collected',
        overdue: 'A refill is not recorded as collected',
    },
    numbered: 'Pick-up {{number}} of {{of}}',
    wasDue: 'was due by {{day}}',
};
