import { deviceLanguage } from '@/device/language';
import { usePreferences } from '@/stores/preferences';
import type { Language } from '@medication-reminder/core';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import * as english from './en';
import * as chinese from './zh-TW';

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
    fallbackLng: 'en',
    initAsync: false,
    resources: {
        en: { translation: english },
        'zh-TW': { translation: chinese },
    },
    // React escapes; a page built as text must escape for itself.
    interpolation: { escapeValue: false },
});

usePreferences.subscribe(() => {
    if (i18n.language !== currentLanguage())
        void i18n.changeLanguage(currentLanguage());
});

export function useLanguage(): Language {
    return useTranslation().i18n.language as Language;
}
