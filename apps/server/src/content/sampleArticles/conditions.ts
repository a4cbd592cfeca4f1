import type { SampleArticle } from './sampleArticle';

export const CONDITION_ARTICLES: SampleArticle[] = [
    {
        category: 'disease',
        medicines: ['amlodipine', 'valsartan'],
        conditions: ['hypertension'],
        en: {
            title: 'Understanding high blood pressure',
            body: `High blood pressure usually causes no symptoms. Over the years it strains the heart, brain and kidneys, which is why it is treated even when you feel well.

## How it is treated

- Less salt, regular activity and not smoking
- One or more medicines, chosen by your doctor
- Home readings, brought to each visit

**Good readings often mean that the medicine is working.** Keep taking it, and ask your doctor before any change.`,
        },
        'zh-TW': {
            title: '認識高血壓',
            body: `高血壓通常沒有症狀，但長期下來會傷害心臟、腦部與腎臟，所以即使沒有不舒服也需要治療。

## 治療方式

- 少鹽、規律運動、不吸菸
- 依醫師處方使用一種或多種藥物
- 在家量血壓，回診時帶紀錄給醫師看

**請注意：**血壓穩定往往代表藥物正在發揮作用。請繼續服藥，想調整前先詢問醫師。`,
        },
    },
    {
        category: 'disease',
        medicines: ['metformin', 'empagliflozin'],
        conditions: ['diabetes'],
        en: {
            title: 'Understanding type 2 diabetes',
            body: `In type 2 diabetes the body does not use insulin well, so sugar builds up in the blood. Keeping it in your target range lowers the risk of harm to the eyes, kidneys, nerves and heart.

## How it is treated

- Regular meals and activity
- Tablets or injections, chosen by your doctor
- An HbA1c blood test, which reflects the last two to three months

**Targets differ from person to person.** Ask your doctor what yours are.`,
        },
        'zh-TW': {
            title: '認識第二型糖尿病',
            body: `第二型糖尿病是身體無法有效利用胰島素，使血糖升高。把血糖控制在目標範圍內，可以降低眼睛、腎臟、神經與心臟受損的風險。

## 治療方式

- 三餐定時定量，規律運動
- 依醫師處方使用口服藥或針劑
- 定期抽血檢查糖化血色素，了解近兩到三個月的血糖

**請注意：**每個人的血糖目標不同，請與醫師討論您的目標。`,
        },
    },
    {
        category: 'comorbidity',
        conditions: ['hypertension', 'diabetes', 'kidneyDisease'],
        en: {
            title: 'Looking after your kidneys',
            body: `High blood pressure and diabetes are common causes of kidney disease. Early on it has no symptoms, and only blood and urine tests find it.

## What you can do

- Ask your doctor how often your kidneys should be checked
- Ask a doctor or pharmacist before taking painkillers, herbal remedies or supplements
- Avoid medicines of unknown origin

**See a doctor soon** if your legs swell or your urine stays foamy, and the same day if you pass much less than usual.`,
        },
        'zh-TW': {
            title: '三高族群如何保護腎臟',
            body: `高血壓與糖尿病是腎臟病的常見原因。腎臟病初期沒有症狀，要靠抽血與驗尿才能發現。

## 您可以這樣做

- 詢問醫師多久需要檢查一次腎功能
- 使用止痛藥、中草藥或保健食品前，先問醫師或藥師
- 不吃來路不明的藥品

**請儘早就醫：**腳部水腫，或尿液泡沫久久不散。尿量明顯變少時，請當天就醫。`,
        },
    },
    {
        category: 'comorbidity',
        en: {
            title: 'Warning signs of stroke and heart attack',
            body: `High blood pressure, high blood sugar and high blood lipids all raise the risk of stroke and heart attack.

## Call an ambulance at once (119 in Taiwan) if

- One side of the face droops
- An arm or leg is suddenly weak or numb
- Speech is suddenly slurred or confused
- There is chest pain or pressure, a cold sweat or sudden breathlessness

**Note the time that it began.** Call even if the signs pass. Do not drive yourself, and do not wait for the educator hotline.`,
        },
        'zh-TW': {
            title: '中風與心肌梗塞的警訊',
            body: `高血壓、高血糖與高血脂都會增加中風與心肌梗塞的風險。

## 出現以下情形，請立刻叫救護車（台灣是 119）

- 單側臉部下垂、嘴歪
- 單側手腳突然無力或發麻
- 突然口齒不清、答非所問
- 胸痛、胸悶、冒冷汗或突然喘不過氣

**請記下發作時間。**即使症狀消失也要叫救護車。不要自己開車或騎車，也不要等衛教專線。`,
        },
    },
];
