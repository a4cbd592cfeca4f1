export const sharingKeys = {
    all: ['sharing'],
    grants: ['sharing', 'grants'],
    grantCheck: ['sharing', 'grants', 'check'],
    invites: ['sharing', 'invites'],
    history: ['sharing', 'history'],
} as const;
