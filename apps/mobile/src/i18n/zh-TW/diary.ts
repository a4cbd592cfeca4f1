import type { diary as english } from '../en/diary';
import type { Translation } from '../translation';

export const diary: Translation<typeof english> = {
    segments: { vitals: '生理數值', meals: '飲食', exercise: '運動' },
};
