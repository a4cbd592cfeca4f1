import type { healthPlatform as english } from '../en/healthPlatform';
import type { Translation } from '../translation';

export const healthPlatform: Translation<typeof english> = {};
