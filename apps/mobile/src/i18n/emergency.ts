import { seemsAbroad } from '@/lib/abroad';
import type { Language } from '@medication-reminder/core';

/** Taiwan's ambulance. */
export const EMERGENCY_NUMBER = '119';

export const EMERGENCY_ABROAD: Record<Language, string> = {
    en: `the local emergency number (${EMERGENCY_NUMBER} in Taiwan)`,
    'zh-TW': `當地的緊急電話（台灣是 ${EMERGENCY_NUMBER}）`,
};

/** What `{{emergency}}` stands for, in any text. */
export function emergencyWords(language: Language): string {
    if (seemsAbroad()) return EMERGENCY_ABROAD[language];
    // Chinese puts a space before digits, and none before words.
    return language === 'en' ? EMERGENCY_NUMBER : ` ${EMERGENCY_NUMBER}`;
}
