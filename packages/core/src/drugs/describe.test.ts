import { expect, test } from 'vitest';
import { duplicatePlan, medPlanSchema } from '../doses';
import { aPlan, taipei } from '../doses/testing/builders';
import { fieldsOfDrug } from './describe';
import { ingredientNames } from './ingredients';
import { sampleDrugs } from './sample';

const [norvasc] = sampleDrugs();

test('every sample product gets the name and strength that its bag leads with', () => {
    expect(
        sampleDrugs().map((drug) => {
            const { medicineName, strength, unit } = fieldsOfDrug(drug);
            return [medicineName?.nameZh, medicineName?.name, strength, unit];
        }),
    ).toEqual([
        ['脈優', 'Norvasc', '5 mg', 'tablet'],
        ['庫魯化', 'Glucophage', '500 mg', 'tablet'],
        ['政德 可化凝', 'Cofarin Gentle', '5 mg', 'tablet'],
        ['耐絞寧', 'Nitrostat', '0.6 mg', 'tablet'],
        ['諾和密斯 30諾易筆 注射劑', 'NovoMix 30 FlexPen', null, null],
        [
            '吸必擴 都保定量粉狀吸入劑160/4.5ug/dose',
            'Symbicort Turbuhaler 160/4.5MCG/Dose',
            null,
            'puff',
        ],
        ['福善美', 'Fosamax', '70 mg', 'tablet'],
        ['安滅菌', 'Augmentin', '1 g', 'tablet'],
        ['得安穩', 'Diovan', '80 mg', 'tablet'],
        ['立普妥', 'Lipitor', '10 mg', 'tablet'],
        ['安達通', 'Aldactone', '25 mg', 'tablet'],
        ['每瞳令-明點眼液', 'Mydrin-M', '4 mg/ml', 'drop'],
        ['力脈樂', 'Dafiro HCT', '10/160/12.5 mg', 'tablet'],
    ]);
});

test.each([
    ['吸入用膠囊劑', 'inhaler'],
    ['陰道錠', 'suppository'],
    ['舌下錠', 'sublingual'],
    ['持續性藥效膠囊劑', 'capsule'],
    ['眼用軟膏劑', 'cream'],
    ['凍晶注射劑', 'injection'],
    ['', null],
])('the form %s is %s', (form, expected) => {
    expect(fieldsOfDrug({ ...norvasc, form }).form).toBe(expected);
});

test('a product with no names, or with very long ones, still makes a valid plan', () => {
    for (const name of ['', '?', '長'.repeat(300)]) {
        const drug = { ...norvasc, name, nameZh: name, ingredients: name };
        expect(
            medPlanSchema.safeParse({ ...aPlan(), ...fieldsOfDrug(drug) })
                .error,
        ).toBeUndefined();
    }
});

test.each([
    ['AMLODIPINE (BESYLATE) 5 MG', ['amlodipine']],
    ['AMLODIPINE BESYLATE 10 MG+VALSARTAN 160 MG', ['amlodipine', 'valsartan']],
    ['WARFARIN SODIUM CLATHRATE 5 MG', ['warfarin']],
    ['INSULIN ASPART 100 U/ML (UNIT', ['insulin aspart']],
    ['CALCIUM ACETATE 667 MG', ['calcium acetate']],
    ['VITAMIN B12 500 MCG', ['vitamin b12']],
    ['', []],
])('%s holds %j', (text, names) => {
    expect(ingredientNames(text)).toEqual(names);
});

test('another brand, or the generic name, counts as a second plan for one medicine', () => {
    const plans = [aPlan(fieldsOfDrug(norvasc))];
    const now = taipei('03-10 08:00');
    const generic = { ...norvasc, name: 'OTHERPINE', nameZh: '他牌錠' };
    const typed = { medicineId: null, medicineName: null };
    expect(duplicatePlan(plans, fieldsOfDrug(generic), now)).toBe(plans[0]);
    expect(
        duplicatePlan(plans, { ...typed, customName: 'Amlodipine' }, now),
    ).toBe(plans[0]);
    expect(
        duplicatePlan(plans, fieldsOfDrug(sampleDrugs()[1]), now),
    ).toBeUndefined();
});
