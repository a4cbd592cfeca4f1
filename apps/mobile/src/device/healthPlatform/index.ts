import type { HealthPlatform } from './types';

/** A browser has none. Each phone has a file of its own beside this one. */
export const healthPlatform: HealthPlatform = {
    name: 'none',
    isAvailable: async () => false,
    requestAccess: async () => false,
    read: async () => 'denied',
};
