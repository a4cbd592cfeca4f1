import type { Condition, Medicine } from '@medication-reminder/core';

// A sample list, not medically reviewed. Ids follow from the order, so add at
// the end.

const CONDITIONS = {
    hypertension: ['High blood pressure', '高血壓'],
    diabetes: ['Type 2 diabetes', '第二型糖尿病'],
    highLipids: ['High blood lipids', '高血脂'],
    coronaryDisease: ['Coronary artery disease', '冠心病（冠狀動脈疾病）'],
    heartFailure: ['Heart failure', '心臟衰竭'],
    atrialFibrillation: ['Atrial fibrillation', '心房顫動'],
    kidneyDisease: ['Chronic kidney disease', '慢性腎臟病'],
    stroke: ['Previous ischaemic stroke', '曾有缺血性中風'],
    gout: ['Gout', '痛風'],
    asthma: ['Asthma', '氣喘'],
    copd: ['Chronic obstructive pulmonary disease', '肺阻塞（慢性阻塞性肺病）'],
    osteoporosis: ['Osteoporosis', '骨質疏鬆症'],
    hypothyroidism: ['Underactive thyroid', '甲狀腺功能低下'],
    reflux: ['Acid reflux', '胃食道逆流'],
    enlargedProstate: ['Enlarged prostate', '攝護腺肥大'],
    hepatitisB: ['Chronic hepatitis B', '慢性 B 型肝炎'],
} as const;
export type ConditionKey = keyof typeof CONDITIONS;

/**
 * The generic name, then one Chinese name that medicine bags in Taiwan print
 * beside it, or null where none is usual. Trade names belong to their owners.
 */
const MEDICINES = {
    amlodipine: ['Amlodipine', '脈優', 'hypertension', 'coronaryDisease'],
    nifedipine: ['Nifedipine', '冠達悅', 'hypertension', 'coronaryDisease'],
    valsartan: ['Valsartan', '得安穩', 'hypertension', 'heartFailure'],
    losartan: ['Losartan', '可悅您', 'hypertension', 'kidneyDisease'],
    olmesartan: ['Olmesartan', '雅脈', 'hypertension'],
    candesartan: ['Candesartan', '博脈舒', 'hypertension', 'heartFailure'],
    ramipril: ['Ramipril', '心達舒', 'hypertension', 'heartFailure'],
    bisoprolol: [
        'Bisoprolol',
        '康肯',
        'hypertension',
        'heartFailure',
        'coronaryDisease',
    ],
    carvedilol: ['Carvedilol', '達利全', 'hypertension', 'heartFailure'],
    hydrochlorothiazide: ['Hydrochlorothiazide', null, 'hypertension'],
    furosemide: ['Furosemide', '來適泄', 'heartFailure', 'kidneyDisease'],
    spironolactone: [
        'Spironolactone',
        '安達通',
        'heartFailure',
        'hypertension',
    ],
    metformin: ['Metformin', '庫魯化', 'diabetes'],
    glimepiride: ['Glimepiride', '瑪爾胰', 'diabetes'],
    gliclazide: ['Gliclazide', '岱蜜克龍', 'diabetes'],
    sitagliptin: ['Sitagliptin', '佳糖維', 'diabetes'],
    linagliptin: ['Linagliptin', '糖漸平', 'diabetes'],
    empagliflozin: [
        'Empagliflozin',
        '恩排糖',
        'diabetes',
        'heartFailure',
        'kidneyDisease',
    ],
    dapagliflozin: [
        'Dapagliflozin',
        '福適佳',
        'diabetes',
        'heartFailure',
        'kidneyDisease',
    ],
    pioglitazone: ['Pioglitazone', '愛妥糖', 'diabetes'],
    acarbose: ['Acarbose', '醣祿', 'diabetes'],
    insulinGlargine: ['Insulin glargine', '蘭德仕', 'diabetes'],
    atorvastatin: ['Atorvastatin', '立普妥', 'highLipids', 'coronaryDisease'],
    rosuvastatin: ['Rosuvastatin', '冠脂妥', 'highLipids', 'coronaryDisease'],
    ezetimibe: ['Ezetimibe', '怡妥', 'highLipids'],
    fenofibrate: ['Fenofibrate', '弗尼利脂寧', 'highLipids'],
    aspirin: ['Aspirin', '伯基（阿斯匹靈）', 'coronaryDisease', 'stroke'],
    clopidogrel: ['Clopidogrel', '保栓通', 'coronaryDisease', 'stroke'],
    warfarin: ['Warfarin', '可化凝', 'atrialFibrillation'],
    apixaban: ['Apixaban', '艾必克凝', 'atrialFibrillation'],
    rivaroxaban: ['Rivaroxaban', '拜瑞妥', 'atrialFibrillation'],
    allopurinol: ['Allopurinol', null, 'gout'],
    febuxostat: ['Febuxostat', '福避痛', 'gout'],
    colchicine: ['Colchicine', '秋水仙素', 'gout'],
    budesonide: ['Budesonide', null, 'asthma'],
    tiotropium: ['Tiotropium', '適喘樂', 'copd', 'asthma'],
    alendronate: ['Alendronate', '福善美', 'osteoporosis'],
    levothyroxine: ['Levothyroxine', '昂特欣', 'hypothyroidism'],
    esomeprazole: ['Esomeprazole', '耐適恩', 'reflux'],
    tamsulosin: ['Tamsulosin', '活路利淨', 'enlargedProstate'],
    entecavir: ['Entecavir', '貝樂克', 'hepatitisB'],
} satisfies Record<string, [string, string | null, ...ConditionKey[]]>;
export type MedicineKey = keyof typeof MEDICINES;

/** Made up, and from several makers: no real company sponsors this list. */
const SPONSORS: MedicineKey[] = [
    'amlodipine',
    'valsartan',
    'empagliflozin',
    'atorvastatin',
];

function idAt(prefix: string, list: object, key: string): string {
    const position = String(Object.keys(list).indexOf(key) + 1);
    return `${prefix}-0000-4000-8000-${position.padStart(12, '0')}`;
}

export function starterCondition(key: ConditionKey): Condition {
    const [name, nameZh] = CONDITIONS[key];
    return { id: idAt('c0000000', CONDITIONS, key), name, nameZh };
}

export function starterMedicine(key: MedicineKey): Medicine {
    const [name, nameZh, ...treats] = MEDICINES[key];
    return {
        id: idAt('a0000000', MEDICINES, key),
        name,
        nameZh: nameZh ?? name,
        sponsorProduct: SPONSORS.includes(key),
        conditionTags: treats.map((tag) => starterCondition(tag).id),
    };
}

export const STARTER_CONDITIONS = (
    Object.keys(CONDITIONS) as ConditionKey[]
).map(starterCondition);
export const STARTER_MEDICINES = (Object.keys(MEDICINES) as MedicineKey[]).map(
    starterMedicine,
);
