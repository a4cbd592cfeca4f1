import { deviceLanguage } from '@/device/language';
import { usePreferences } from '@/stores/preferences';
import type { Language } from '@medication-reminder/core';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { BUNDLED } from './bundled';
import { emergencyWords } from './emergency';
import type * as english from './en';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof english };
    }
}

export type Area = keyof typeof english;

export function currentLanguage(): Language {
    return (
        usePreferences.getState().language ??
        (/^zh\b/.test(deviceLanguage()) ? 'zh-TW' : 'en')
    );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    lng: currentLanguage(),
    fallbackLng: ['en', 'zh-TW'],
    initAsync: false,
    resources: { ...BUNDLED },
    interpolation: {
        // React escapes; a page built as text must escape for itself.
        escapeValue: false,
        defaultVariables: {
            // Worked out as each text is filled in, since people travel.
            emergency: {
                toString: () => emergencyWords(i18n.language as Language),
            },
        },
    },
});

const FOR_HOME = {
    en: () => import('./en/forHome'),
    'zh-TW': () => import('./zh-TW/forHome'),
};
/** How much a browser needs beyond the first areas, which its page holds. */
type Need = 'home' | 'all';
/** What the screens may now be using. */
let fetched: Need | undefined;

async function applyLanguage(need?: Need): Promise<void> {
    const language = currentLanguage();
    if (need) {
        const { texts, fetchAll } = await FOR_HOME[language]();
        const words = need === 'all' ? await fetchAll() : texts;
        i18n.addResourceBundle(language, 'translation', words);
    }
    if (language !== currentLanguage()) return applyLanguage(need);
    if (language !== i18n.language) await i18n.changeLanguage(language);
}

/** It rejects if they do not arrive. A change of language then fetches as much. */
export async function fetchTexts(need: Need): Promise<void> {
    await applyLanguage(need);
    fetched = need;
}

/** A browser that cannot fetch the chosen language stays in the one that it has. */
export async function followLanguage(): Promise<void> {
    if (currentLanguage() !== i18n.language)
        await applyLanguage(fetched).catch(() => undefined);
}

usePreferences.subscribe(() => void followLanguage());

export function useLanguage(): Language {
    return useTranslation().i18n.language as Language;
}
