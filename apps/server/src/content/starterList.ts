import type { Condition, Medicine } from '@medication-reminder/core';

// A starter list of generic names, not medically reviewed. Which of them count
// as the sponsor's is made up. Ids follow from the order, so add at the end.

const CONDITIONS = {
    hypertension: ['High blood pressure', '高血壓'],
    diabetes: ['Type 2 diabetes', '第二型糖尿病'],
    highLipids: ['High blood lipids', '高血脂'],
    coronaryDisease: ['Coronary artery disease', '冠狀動脈疾病'],
    heartFailure: ['Heart failure', '心臟衰竭'],
    atrialFibrillation: ['Atrial fibrillation', '心房顫動'],
    kidneyDisease: ['Chronic kidney disease', '慢性腎臟病'],
    stroke: ['Previous ischaemic stroke', '曾有缺血性中風'],
    gout: ['Gout', '痛風'],
    asthma: ['Asthma', '氣喘'],
    copd: ['Chronic obstructive pulmonary disease', '慢性阻塞性肺病'],
    osteoporosis: ['Osteoporosis', '骨質疏鬆症'],
    hypothyroidism: ['Underactive thyroid', '甲狀腺功能低下'],
    reflux: ['Acid reflux', '胃食道逆流'],
    enlargedProstate: ['Enlarged prostate', '攝護腺肥大'],
    hepatitisB: ['Chronic hepatitis B', '慢性 B 型肝炎'],
} as const;
export type ConditionKey = keyof typeof CONDITIONS;

const MEDICINES = {
    amlodipine: ['Amlodipine', '氨氯地平', 'hypertension', 'coronaryDisease'],
    nifedipine: ['Nifedipine', '硝苯地平', 'hypertension', 'coronaryDisease'],
    valsartan: ['Valsartan', '纈沙坦', 'hypertension', 'heartFailure'],
    losartan: ['Losartan', '氯沙坦', 'hypertension', 'kidneyDisease'],
    olmesartan: ['Olmesartan', '奧美沙坦', 'hypertension'],
    candesartan: ['Candesartan', '坎地沙坦', 'hypertension', 'heartFailure'],
    ramipril: ['Ramipril', '雷米普利', 'hypertension', 'heartFailure'],
    bisoprolol: [
        'Bisoprolol',
        '比索洛爾',
        'hypertension',
        'heartFailure',
        'coronaryDisease',
    ],
    carvedilol: ['Carvedilol', '卡維地洛', 'hypertension', 'heartFailure'],
    hydrochlorothiazide: ['Hydrochlorothiazide', '氫氯噻嗪', 'hypertension'],
    furosemide: ['Furosemide', '呋塞米', 'heartFailure', 'kidneyDisease'],
    spironolactone: [
        'Spironolactone',
        '螺內酯',
        'heartFailure',
        'hypertension',
    ],
    metformin: ['Metformin', '二甲雙胍', 'diabetes'],
    glimepiride: ['Glimepiride', '格列美脲', 'diabetes'],
    gliclazide: ['Gliclazide', '格列齊特', 'diabetes'],
    sitagliptin: ['Sitagliptin', '西格列汀', 'diabetes'],
    linagliptin: ['Linagliptin', '利格列汀', 'diabetes'],
    empagliflozin: [
        'Empagliflozin',
        '恩格列淨',
        'diabetes',
        'heartFailure',
        'kidneyDisease',
    ],
    dapagliflozin: [
        'Dapagliflozin',
        '達格列淨',
        'diabetes',
        'heartFailure',
        'kidneyDisease',
    ],
    pioglitazone: ['Pioglitazone', '吡格列酮', 'diabetes'],
    acarbose: ['Acarbose', '阿卡波糖', 'diabetes'],
    insulinGlargine: ['Insulin glargine', '甘精胰島素', 'diabetes'],
    atorvastatin: [
        'Atorvastatin',
        '阿托伐他汀',
        'highLipids',
        'coronaryDisease',
    ],
    rosuvastatin: [
        'Rosuvastatin',
        '瑞舒伐他汀',
        'highLipids',
        'coronaryDisease',
    ],
    ezetimibe: ['Ezetimibe', '依折麥布', 'highLipids'],
    fenofibrate: ['Fenofibrate', '非諾貝特', 'highLipids'],
    aspirin: ['Aspirin', '阿斯匹靈', 'coronaryDisease', 'stroke'],
    clopidogrel: ['Clopidogrel', '氯吡格雷', 'coronaryDisease', 'stroke'],
    warfarin: ['Warfarin', '華法林', 'atrialFibrillation'],
    apixaban: ['Apixaban', '阿哌沙班', 'atrialFibrillation'],
    rivaroxaban: ['Rivaroxaban', '利伐沙班', 'atrialFibrillation'],
    allopurinol: ['Allopurinol', '別嘌醇', 'gout'],
    febuxostat: ['Febuxostat', '非布司他', 'gout'],
    colchicine: ['Colchicine', '秋水仙素', 'gout'],
    budesonide: ['Budesonide', '布地奈德', 'asthma'],
    tiotropium: ['Tiotropium', '噻托溴銨', 'copd', 'asthma'],
    alendronate: ['Alendronate', '阿侖膦酸鈉', 'osteoporosis'],
    levothyroxine: ['Levothyroxine', '左旋甲狀腺素', 'hypothyroidism'],
    esomeprazole: ['Esomeprazole', '埃索美拉唑', 'reflux'],
    tamsulosin: ['Tamsulosin', '坦索羅辛', 'enlargedProstate'],
    entecavir: ['Entecavir', '恩替卡韋', 'hepatitisB'],
} satisfies Record<string, [string, string, ...ConditionKey[]]>;
export type MedicineKey = keyof typeof MEDICINES;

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
        nameZh,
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
