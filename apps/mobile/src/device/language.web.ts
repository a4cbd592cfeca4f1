// expo-localization would also load the number formats of every listed language.
export function deviceLanguage(): string {
    return navigator.language;
}

export function setPageLanguage(language: string): void {
    document.documentElement.lang = language;
}
