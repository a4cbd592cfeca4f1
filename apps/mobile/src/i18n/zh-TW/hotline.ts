import type { hotline as english } from '../en/hotline';
import type { Translation } from '../translation';

export const hotline: Translation<typeof english> = {};
