import { z } from 'zod';

export const LANGUAGES = ['zh-TW', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** A catalogue entry's name: `name` is the English one. */
export interface Bilingual {
    name: string;
    nameZh: string;
}

export function nameIn(language: Language, entry: Bilingual): string {
    return language === 'zh-TW' ? entry.nameZh : entry.name;
}

/** In Chinese the Chinese name leads, and the generic name that bags print in English follows. */
export function bagNameOf(
    { name, nameZh }: Bilingual,
    language: Language,
): string {
    return language === 'en' || nameZh === name ? name : `${nameZh} ${name}`;
}
