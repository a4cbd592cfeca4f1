import type { medications as english } from '../en/medications';
import type { Translation } from '../translation';

export const medications: Translation<typeof english> = {};
