import type { SampleArticle } from './sampleArticle';

export const LIFESTYLE_ARTICLES: SampleArticle[] = [
    {
        category: 'diet',
        en: {
            title: 'Eating less salt',
            body: `Much of our salt comes from soups, sauces and processed food. Eating less helps to control blood pressure.

## Small changes

- Leave the broth of noodles and hot pot
- Ask for sauce on the side
- Flavour with ginger, garlic, spring onion or lemon
- Compare the sodium on food labels

**Ask your doctor before using low-sodium salt.** It often contains potassium, which is unsafe with kidney disease and with some medicines.`,
        },
        'zh-TW': {
            title: '少鹽飲食小技巧',
            body: `我們吃下的鹽，很多來自湯汁、醬料與加工食品。少吃鹽有助於控制血壓。

## 從小地方開始

- 吃湯麵、火鍋時少喝湯
- 外食時請店家把醬料另外放
- 用蔥、薑、蒜或檸檬提味
- 購買前比較營養標示上的鈉含量

**改用低鈉鹽前，請先問醫師。**低鈉鹽多半含鉀，有腎臟病或服用某些藥物的人並不適合。`,
        },
    },
    {
        category: 'diet',
        en: {
            title: 'Building a balanced plate',
            body: `A regular, varied meal is a good start for most people.

## At each meal

- Fill about half the plate with vegetables
- Add a palm-sized piece of tofu, fish, egg or lean meat
- Swap some white rice for whole grains
- Choose water over sweet drinks

**Your own plan comes first.** With diabetes, kidney disease or heart failure, or if you take warfarin, ask your doctor or dietitian before changing what you eat or drink.`,
        },
        'zh-TW': {
            title: '一餐怎麼吃才均衡',
            body: `對多數人來說，三餐定時、種類多樣就是好的開始。

## 每餐這樣搭配

- 蔬菜約占餐盤的一半
- 豆、魚、蛋或瘦肉約一個掌心大
- 用全穀雜糧取代部分白飯
- 以白開水取代含糖飲料

**請以醫療團隊的建議為準。**有糖尿病、腎臟病、心臟衰竭，或正在服用抗凝血藥 Warfarin 的人，調整飲食與飲水前請先問醫師或營養師。`,
        },
    },
    {
        category: 'exercise',
        en: {
            title: 'Starting to walk for exercise',
            body: `Ask your doctor how much activity suits you, above all if you have heart disease or take insulin.

## Start gently

1. Begin with 5 to 10 minutes on level ground.
2. Keep a pace at which you can still talk.
3. Add a few minutes each week.

Wear supportive shoes, and stay indoors when it is very hot or cold or the air is poor.

**Stop if you feel dizzy or unwell.** Call an ambulance (119 in Taiwan) for chest pain or severe breathlessness.`,
        },
        'zh-TW': {
            title: '從散步開始運動',
            body: `請先詢問醫師適合您的運動量，有心臟病或使用胰島素的人尤其需要。

## 循序漸進

1. 先在平地走 5 到 10 分鐘。
2. 速度以還能邊走邊說話為原則。
3. 每週增加幾分鐘。

請穿合腳、防滑的鞋子。天氣太熱、太冷或空氣品質不佳時，改在室內活動。

**頭暈或不舒服時，請立刻停下來。**胸痛或喘不過氣請叫救護車（台灣是 119）。`,
        },
    },
    {
        category: 'exercise',
        en: {
            title: 'Chair exercises for steadier legs',
            body: `Stronger legs help to prevent falls. Use a firm chair without wheels, placed against a wall.

## Try each five times

1. Seated, lift your heels and lower them.
2. Straighten one knee, lower it, then change legs.
3. Stand up slowly, using the armrests, and sit down again.

Keep breathing, and stop if you feel pain or dizziness.

**Ask your doctor first** if you have fallen or had surgery lately, and have somebody beside you.`,
        },
        'zh-TW': {
            title: '用一張椅子練腿力',
            body: `腿部有力，比較不容易跌倒。請準備一張穩固、沒有輪子的椅子，靠牆放好。

## 每個動作做 5 次

1. 坐著，腳跟抬起再放下。
2. 一腳膝蓋伸直再放下，然後換腳。
3. 扶著扶手慢慢站起來，再慢慢坐下。

過程中不要憋氣，覺得疼痛或頭暈就停下來。

**請先詢問醫師：**最近曾跌倒或動過手術的人，運動時也請家人在旁陪同。`,
        },
    },
];
