import { languageSchema, type Language } from '@medication-reminder/core';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import reactAdminInEnglish from 'ra-language-english';
import {
    mergeTranslations,
    resolveBrowserLocale,
    type TranslationMessages,
} from 'react-admin';
import { en } from './en';
import { zhTW } from './zh-TW';

const TEXTS = { 'zh-TW': zhTW, en };

/** Each in its own language, for the switch and for an article's language. */
export const LANGUAGE_NAMES: { locale: Language; name: string }[] = [
    { locale: 'zh-TW', name: '繁體中文' },
    { locale: 'en', name: 'English' },
];

// react-admin forgets its own copy of the choice at each sign-out.
const CHOSEN = 'editor language';

function textsFor(locale: string): TranslationMessages {
    const texts = TEXTS[languageSchema.parse(locale)];
    document.documentElement.lang = locale;
    document.title = texts.title;
    return mergeTranslations(reactAdminInEnglish, texts);
}

const polyglot = polyglotI18nProvider(
    textsFor,
    languageSchema
        .catch(resolveBrowserLocale() === 'zh' ? 'zh-TW' : 'en')
        .parse(localStorage.getItem(CHOSEN)),
    LANGUAGE_NAMES,
);

export const i18nProvider: typeof polyglot = {
    ...polyglot,
    changeLocale(locale) {
        localStorage.setItem(CHOSEN, locale);
        return polyglot.changeLocale(locale);
    },
};

/** The key of the text for one of the server's or the schemas' reasons. */
export function reasonKey(group: 'errors' | 'problems', reason = ''): string {
    return `${group}.${Object.hasOwn(en[group], reason) ? reason : 'unknown'}`;
}

/** Choices whose names are the texts under `group`. */
export function choicesOf(
    ids: readonly string[],
    group: keyof typeof en,
): { id: string; name: string }[] {
    return ids.map((id) => ({ id, name: `${group}.${id}` }));
}
