import { LIMITS } from '../common';
import type { DoseUnit, MedicineForm, PlanFields } from '../doses';
import { readIngredients } from './ingredients';
import type { Drug } from './schemas';

/** The first that fits counts: a capsule for an inhaler is not swallowed. */
const FORMS: [RegExp, MedicineForm, DoseUnit | null][] = [
    [/吸入/, 'inhaler', 'puff'],
    [/栓|陰道/, 'suppository', 'suppository'],
    [/注射/, 'injection', null],
    [/舌下/, 'sublingual', 'tablet'],
    [/膠囊/, 'capsule', 'capsule'],
    [/錠/, 'tablet', 'tablet'],
    [/貼/, 'patch', 'patch'],
    [/膏|凝膠/, 'cream', 'application'],
    [/眼/, 'eyeDrops', 'drop'],
    [/噴/, 'spray', 'spray'],
    [/滴|點/, 'drops', 'drop'],
    [/顆粒|細粒|散|粉/, 'powder', null],
    [/糖漿|內服液|口服液|懸液/, 'liquid', 'ml'],
];

const UNIT = '(?:mcg|mg|g|毫克|公絲|公克|微克|微公克)';
const STRENGTH = new RegExp(
    `[\\d.]+\\s*${UNIT}?(?:\\s*/\\s*[\\d.]+\\s*${UNIT}?)+|[\\d.]+\\s*${UNIT}(?![a-z])`,
    'gi',
);
const PILL_WORDS =
    /\b(?:film[- ]coated|f\.c\.|tab(?:let)?s?\b\.?|cap(?:sule)?s?\b\.?)|[膜糖]衣|錠劑?|膠囊劑?/gi;
const MOST_STRENGTHS = 3;

export type DrugFields = Pick<
    PlanFields,
    | 'medicineId'
    | 'medicineName'
    | 'customName'
    | 'strength'
    | 'form'
    | 'unit'
    | 'drug'
>;

export const isPill = (unit: DoseUnit | null): boolean =>
    unit === 'tablet' || unit === 'capsule';

/** Without the table's stray quotes, question marks and full-width letters. */
export function plainName(printed: string): string {
    return printed
        .normalize('NFKC')
        .replace(/["“”〝〞「」?]/g, ' ')
        .replace(/\s+/g, ' ')
        .trim();
}

function shortName(printed: string, pill: boolean): string {
    const whole = plainName(printed);
    const bare = plainName(
        whole.replace(STRENGTH, ' ').replace(PILL_WORDS, ' '),
    );
    return ((pill && bare) || whole)
        .replace(
            /\b([A-Z])([A-Z]{3,})\b/g,
            (_, first, rest) => first + rest.toLowerCase(),
        )
        .slice(0, LIMITS.nameLength);
}

function strengthOf({ name, ingredients }: Drug, pill: boolean): string | null {
    // Such a name stays whole, and the table's two figures have been seen to differ.
    if (!pill && /\d/.test(plainName(name))) return null;
    const strengths = readIngredients(ingredients).map(
        ({ strength }) => strength,
    );
    // The bag follows the name, whose order is not that of the ingredients.
    const named = strengths.length > 1 && plainName(name).match(STRENGTH)?.[0];
    if (named)
        return named
            .toLowerCase()
            .replace(/\s*(mcg|mg|g)/g, ' $1')
            .trim();
    return strengths.length > MOST_STRENGTHS || strengths.includes(null)
        ? null
        : strengths.join(' + ').slice(0, LIMITS.nameLength) || null;
}

/** What a plan takes from the drug table: `脈優錠５毫克` is 脈優, 5 mg, a tablet. */
export function fieldsOfDrug(drug: Drug): DrugFields {
    const [, form = null, unit = null] =
        FORMS.find(([words]) => words.test(drug.form)) ?? [];
    const pill = isPill(unit);
    const name = shortName(drug.name || drug.nameZh, pill) || drug.code;
    const nameZh = shortName(drug.nameZh, pill) || name;
    return {
        medicineId: null,
        medicineName: { name, nameZh },
        customName: nameZh,
        strength: strengthOf(drug, pill),
        form,
        unit,
        drug: {
            code: drug.code,
            ingredients: drug.ingredients.slice(0, LIMITS.noteLength),
        },
    };
}
