import type { SampleArticle } from './sampleArticle';

export const TREATMENT_ARTICLES: SampleArticle[] = [
    {
        category: 'sideEffects',
        medicines: ['amlodipine'],
        en: {
            title: 'Amlodipine: what to watch for',
            body: `Some people who take amlodipine notice swollen ankles, flushing, headache or dizziness.

## What you can do

- Stand up slowly, and do not drive while dizzy
- Ask your pharmacist about grapefruit and pomelo
- Tell your doctor if a side effect troubles you or lasts

**Call an ambulance** (119 in Taiwan) for chest pain, fainting, trouble breathing, or swelling of the face or throat.

This list is not complete. Read your medicine bag and leaflet too.`,
        },
        'zh-TW': {
            title: '服用 Amlodipine 要留意什麼',
            body: `有些人服用 Amlodipine 後，會出現腳踝水腫、臉部潮紅、頭痛或頭暈。

## 您可以這樣做

- 起身時放慢動作，頭暈時不要開車或騎車
- 吃葡萄柚或柚子前，先詢問藥師
- 症狀持續或造成困擾時，請告訴醫師

**請立刻叫救護車（台灣是 119）：**胸痛、昏倒、呼吸困難，或臉部、喉嚨腫脹。

以上並非全部的副作用，請一併閱讀藥袋與藥品說明書（仿單）。`,
        },
    },
    {
        category: 'sideEffects',
        medicines: ['atorvastatin', 'rosuvastatin'],
        en: {
            title: 'Statins and muscle aches',
            body: `Statins, such as atorvastatin and rosuvastatin, lower cholesterol. Some people notice muscle aches or an upset stomach.

## What you can do

- Tell your doctor about new aches; another dose or medicine may suit you
- Show your medicine list before starting anything new, including antibiotics and red yeast rice

**See a doctor the same day** for severe muscle pain or weakness, tea-coloured urine, or yellow skin or eyes.

This list is not complete. Read your medicine bag and leaflet too.`,
        },
        'zh-TW': {
            title: '史他汀類降血脂藥與肌肉痠痛',
            body: `史他汀類藥物（如 Atorvastatin、Rosuvastatin）用來降低膽固醇。有些人會出現肌肉痠痛或腸胃不適。

## 您可以這樣做

- 出現新的痠痛請告訴醫師，醫師可能會調整劑量或換藥
- 使用抗生素、紅麴等其他藥品或保健食品前，先出示您的用藥清單

**請當天就醫：**嚴重肌肉疼痛或無力、尿液呈茶色，或皮膚、眼白變黃。

以上並非全部的副作用，請一併閱讀藥袋與藥品說明書（仿單）。`,
        },
    },
    {
        category: 'care',
        conditions: ['hypertension'],
        en: {
            title: 'Measuring blood pressure at home',
            body: `Taiwan's "722" routine is 7 days in a row, 2 times a day, 2 readings each time.

## Step by step

1. Avoid coffee, smoking and exercise for 30 minutes.
2. Sit quietly for 5 minutes, with your back supported and feet flat.
3. Put the cuff on your upper arm, level with your heart.
4. Take two readings, a minute apart, without talking.

Measure in the morning before your medicines, and again before bed. **Record every reading** and show them to your doctor.`,
        },
        'zh-TW': {
            title: '在家量血壓的 722 原則',
            body: `「722」是指連續量 7 天、每天早晚 2 回、每回量 2 次。

## 量測步驟

1. 量測前 30 分鐘不喝咖啡、不吸菸、不運動。
2. 背靠椅背、雙腳平放，安靜坐 5 分鐘。
3. 壓脈帶綁在上臂，與心臟同高。
4. 量 2 次，間隔 1 分鐘，量測時不要說話。

早上在服藥前量，晚上在睡前量。**每一筆都記下來，**回診時給醫師參考。`,
        },
    },
    {
        category: 'care',
        en: {
            title: 'Taking several medicines safely',
            body: `A simple routine makes several medicines easier to manage.

## Good habits

- Follow the directions on each medicine bag
- Bring all your medicines and supplements to every visit
- Store them as labelled, away from damp, heat and children
- Never share medicines

**Do not take a double dose.** What to do about a forgotten dose depends on the medicine, so ask your doctor or pharmacist.`,
        },
        'zh-TW': {
            title: '多種藥物怎麼吃才安全',
            body: `藥物種類多的時候，養成固定的習慣比較不容易出錯。

## 用藥好習慣

- 依照藥袋上的指示服用
- 回診時帶著所有正在使用的藥品與保健食品
- 依標示保存，避免潮濕與高溫，放在孩童拿不到的地方
- 不吃別人的藥，也不把藥給別人

**請勿一次吃兩倍的藥量。**忘記吃藥時，每種藥的處理方式不同，請詢問醫師或藥師。`,
        },
    },
];
