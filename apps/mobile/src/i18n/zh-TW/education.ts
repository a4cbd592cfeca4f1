import type { education as english } from '../en/education';
import type { Translation } from '../translation';

export const education: Translation<typeof english> = {};
