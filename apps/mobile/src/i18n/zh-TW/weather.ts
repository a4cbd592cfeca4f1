import type { weather as english } from '../en/weather';
import type { Translation } from '../translation';

export const weather: Translation<typeof english> = {};
