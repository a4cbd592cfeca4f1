export const sharingKeys = {
    all: ['sharing'],
    grants: ['sharing', 'grants'],
    departures: ['sharing', 'departures'],
    invites: ['sharing', 'invites'],
    history: ['sharing', 'history'],
} as const;
