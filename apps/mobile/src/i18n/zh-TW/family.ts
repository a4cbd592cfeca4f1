import type { family as english } from '../en/family';
import type { Translation } from '../translation';

export const family: Translation<typeof english> = {};
