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
    lng: currentLanguage() in BUNDLED ? currentLanguage() : 'zh-TW',
    fallbackLng: 'en',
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

/** A browser fetches English when it is wanted, and stays in Chinese if it cannot. */
export async function followLanguage(): Promise<void> {
    if (!i18n.hasResourceBundle(currentLanguage(), 'translation')) {
        const words = await import('./en').catch(() => null);
        if (!words) return;
        i18n.addResourceBundle('en', 'translation', words);
    }
    if (i18n.language !== currentLanguage())
        await i18n.changeLanguage(currentLanguage());
}

usePreferences.subscribe(() => void followLanguage());

export function useLanguage(): Language {
    return useTranslation().i18n.language as Language;
}
