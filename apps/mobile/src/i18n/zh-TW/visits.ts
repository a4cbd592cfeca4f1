import type { visits as english } from '../en/visits';
import type { Translation } from '../translation';

export const visits: Translation<typeof english> = {};
