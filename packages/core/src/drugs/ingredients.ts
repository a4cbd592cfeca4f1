export interface Ingredient {
    /** In lower case and without its salt, so that two brands compare equal. */
    name: string;
    /** As `0.6 mg`. */
    strength: string | null;
}

const NAME_THEN_STRENGTH = /^(.*)\s(\d*\.?\d+)\s*([a-z%][^(]*)/;
const SALT =
    / (?:hcl|hbr|(?:di)?hydrochloride|(?:hydro)?bromide|bes[iy]late|camsylate|mes[iy]late|maleate|(?:hemi)?fumarate|succinate|tartrate|(?:bi)?sulfate|phosphate|acetate|citrate|(?:di)?sodium|potassium|calcium|magnesium|clathrate|\w*hydrate|anhydrous|micronized)\b/g;
/** In `calcium acetate` the salt is the medicine. */
const MINERAL = /^(?:sodium|potassium|calcium|magnesium|zinc|ferrous) /;

/** Reads the drug table's `AMLODIPINE (BESYLATE) 5 MG+VALSARTAN 80 MG`. */
export function readIngredients(text: string): Ingredient[] {
    return text
        .toLowerCase()
        .split(/\+(?![^(]*\))/)
        .map((part) => {
            const [, words = part, amount, unit = ''] =
                NAME_THEN_STRENGTH.exec(part) ?? [];
            const name = words
                .replace(/\([^)]*\)?/g, ' ')
                .replace(/\s+/g, ' ')
                .trim();
            return {
                name: MINERAL.test(name) ? name : name.replace(SALT, ''),
                strength: amount ? `${Number(amount)} ${unit.trim()}` : null,
            };
        })
        .filter(({ name }) => name !== '');
}

export function ingredientNames(text: string): string[] {
    return [...new Set(readIngredients(text).map(({ name }) => name))].sort();
}
