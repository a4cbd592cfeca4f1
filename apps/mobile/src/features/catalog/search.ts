import { foldText, type Bilingual } from '@medication-reminder/core';

const STRENGTH =
    /[\d.]+\s*(?:mcg|mg?|毫克?|公絲?|微公?克)?(?:\/(?:tab|cap)\b)?/g;
const SALT_OR_FORM =
    /\b(?:besylate|calcium|fumarate|hcl|hydrochloride|potassium|sodium|tab(?:let)?s?|cap(?:sule)?s?)\b/g;
const CHINESE_FORM =
    /歐樂|持續性?(?:藥效|釋放)|緩釋|腸溶|微粒|[膜糖]衣|口溶|錠|膠囊|注射劑|吸入劑/g;

/**
 * `脈優錠5毫克` gives `脈優`. Any other word stays, so that a combination such
 * as `可得安穩` never finds one of its ingredients.
 */
function bareName(printed: string): string {
    return printed
        .normalize('NFKC')
        .toLowerCase()
        .replace(STRENGTH, ' ')
        .replace(SALT_OR_FORM, '')
        .replace(CHINESE_FORM, '');
}

/**
 * Matches either language, whatever the case, width or spacing, and also a name
 * copied whole from a medicine bag.
 */
export function searchCatalog<Entry extends Bilingual>(
    entries: Entry[],
    typed: string,
): Entry[] {
    const whole = foldText(typed);
    const bare = foldText(bareName(typed)) || whole;
    return entries.filter(({ name, nameZh }) =>
        [name, nameZh]
            .map(foldText)
            .some((each) => each.includes(whole) || each.includes(bare)),
    );
}

const NAME_THEN_STRENGTH =
    /^(\D*?[^\d\s./+-])\s*(\d[\d./]*\s*(?:mcg|mg|g|iu|%|毫克|公絲|微克|公克))$/i;

/** `脈優錠5毫克` gives `脈優錠` and `5毫克`. A name that is less plain stays whole. */
export function splitStrength(typed: string): {
    name: string;
    strength: string | null;
} {
    const [, name = typed.trim(), strength = null] =
        NAME_THEN_STRENGTH.exec(typed.normalize('NFKC').trim()) ?? [];
    return { name, strength };
}
