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

const ALL_TEXTS = {
    en: () => import('./en'),
    'zh-TW': () => import('./zh-TW'),
};
let fetchesTexts = false;

async function applyLanguage(): Promise<void> {
    const language = currentLanguage();
    if (fetchesTexts)
        i18n.addResourceBundle(
            language,
            'translation',
            await ALL_TEXTS[language](),
        );
    if (language === currentLanguage() && language !== i18n.language)
        await i18n.changeLanguage(language);
}

/** For a browser, whose page holds only the first areas. It rejects if they do not arrive. */
export function fetchAllTexts(): Promise<void> {
    fetchesTexts = true;
    return applyLanguage();
}

/** A browser that cannot fetch the chosen language stays in the one that it has. */
export function followLanguage(): Promise<void> {
    return applyLanguage().catch(() => undefined);
}

usePreferences.subscribe(() => void followLanguage());

export function useLanguage(): Language {
    return useTranslation().i18n.language as Language;
}
