import { getLocales } from 'expo-localization';

/** A tag such as `zh-Hant-TW`. */
export function deviceLanguage(): string {
    return getLocales()[0]?.languageTag ?? '';
}

/** Only a web page has a language to declare. */
export function setPageLanguage(_language: string): void {}
