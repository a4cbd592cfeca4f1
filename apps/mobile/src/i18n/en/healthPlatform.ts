export const healthPlatform = {};
