/** Only a web page has a language to declare. */
export function setPageLanguage(_language: string): void {}
