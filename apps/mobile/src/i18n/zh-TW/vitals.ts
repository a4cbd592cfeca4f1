import type { vitals as english } from '../en/vitals';
import type { Translation } from '../translation';

export const vitals: Translation<typeof english> = {};
