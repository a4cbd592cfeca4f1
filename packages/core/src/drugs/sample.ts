import type { Drug } from './schemas';

// A few facts from 健保用藥品項查詢項目檔, for local mode and for tests.
// 資料來源：衛生福利部中央健康保險署.

const PRODUCTS = `
BC21571100|NORVASC TABLETS 5MG|脈優錠５毫克|AMLODIPINE (BESYLATE) 5 MG|錠劑
BC071521G0|GLUCOPHAGE TABLETS|庫魯化錠|METFORMIN HCL 500 MG|錠劑
AC55271100|Cofarin tablets 5 mg"Gentle"|"政德"可化凝錠 5 毫克|WARFARIN SODIUM CLATHRATE 5 MG|錠劑
BC20802100|NITROSTAT 0.6MG|耐絞寧錠０．６毫克|NITROGLYCERIN .6 MG|錠劑
KC00820266|NovoMix 30 FlexPen|諾和密斯 30諾易筆 注射劑|INSULIN ASPART 100 U/ML (UNIT|注射劑
BC232651E7|SYMBICORT TURBUHALER 160/4.5MCG/DOSE|〝吸必擴〞都保定量粉狀吸入劑160／4.5ug／dose|BUDESONIDE 160 MCG/DOSE+FORMOTEROL FUMARATE (DIHYDRATE) 4.5 MCG/DOSE|粉狀吸入劑
BC23167100|FOSAMAX TABLETS 70MG|福善美錠７０公絲|ALENDRONATE SODIUM 70 MG|錠劑
BC22612100|AUGMENTIN 1G F.C. TABLETS|安滅菌膜衣錠１公克|AMOXYCILLIN (TRIHYDRATE) 875 MG+CLAVULANATE (POTASSIUM) 125 MG|膜衣錠
BC23373100|DIOVAN FILM-COATED TABLETS 80MG|得安穩膜衣錠80毫克|VALSARTAN 80 MG|膜衣錠
BC22886100|LIPITOR FILM-COATED TABLETS 10MG|立普妥 膜衣錠10毫克|ATORVASTATIN (CALCIUM) 10 MG|膜衣錠
BC226101G0|ALDACTONE TABLETS 25MG|安達通錠25毫克|SPIRONOLACTONE 25 MG|膜衣錠
BC07107421|MYDRIN-M|每瞳令－明點眼液|TROPICAMIDE 4 MG/ML|點眼液劑
BC26467100|Dafiro HCT 10/160/12.5mg Film-Coated Tablets|力脈樂10/160/12.5毫克膜衣錠|VALSARTAN 160 MG+AMLODIPINE BESYLATE 10 MG+HYDROCHLOROTHIAZIDE 12.5 MG|膜衣錠
`;

export function sampleDrugs(): Drug[] {
    return PRODUCTS.trim()
        .split('\n')
        .map((line) => {
            const [
                code = '',
                name = '',
                nameZh = '',
                ingredients = '',
                form = '',
            ] = line.split('|');
            return { code, name, nameZh, ingredients, form, sample: true };
        });
}
