import {
    nameIn,
    type Bilingual,
    type Language,
} from '@medication-reminder/core';

/** The name to show under the one in `language`, unless both are the same. */
export function otherNameOf(
    entry: Bilingual,
    language: Language,
): string | undefined {
    if (entry.name === entry.nameZh) return undefined;
    return nameIn(language === 'en' ? 'zh-TW' : 'en', entry);
}
