import type { diary as english } from '../en/diary';
import type { Translation } from '../translation';

export const diary: Translation<typeof english> = {
    segments: { vitals: '生理數值', meals: '飲食', exercise: '運動' },
    earlier: '前 7 天',
    later: '後 7 天',
    zone: '這是記錄地（{{zone}}）的時間。',
    gone: '這筆紀錄已改期或刪除',
    meal: {
        add: '新增飲食',
        edit: '修改飲食',
        none: '這 7 天沒有飲食紀錄',
        noneHelp: '寫幾個字或拍張照，就能記下一餐。',
        type: '餐別',
        types: {
            breakfast: '早餐',
            lunch: '午餐',
            dinner: '晚餐',
            snack: '點心',
        },
        description: '吃了什麼',
        descriptionExample: '例如：半碗飯、清蒸魚、燙青菜',
    },
    photo: {
        label: '照片（選填）',
        private: '照片只留在這台裝置，不會上傳或分享。',
        alt: '餐點照片',
        camera: '拍照',
        library: '相簿',
        remove: '移除照片',
        denied: '尚未允許使用相機。不加照片也可以儲存這一餐。',
        unavailable: '無法加入照片。不加照片也可以儲存這一餐。',
        openSettings: '開啟手機設定',
    },
    exercise: {
        add: '新增運動',
        edit: '修改運動',
        none: '這 7 天沒有運動紀錄',
        noneHelp: '記下做了什麼、做了多久。散步也算喔。',
        activity: '運動項目',
        activityExample: '例如：散步、太極拳',
        minutes: '運動多久',
        unit: '分鐘',
        duration: '{{minutes}} 分鐘',
        intensity: '強度',
        intensities: { light: '輕度', moderate: '中等', vigorous: '費力' },
        feels: {
            light: '可以輕鬆說話或唱歌。',
            moderate: '有點喘，能說話但沒辦法唱歌。',
            vigorous: '很喘，一次只能說幾個字。',
        },
    },
    errors: {
        describe_meal: '請寫下吃了什麼，或加一張照片。',
        invalid_minutes: '請輸入 1 到 1440 的整數分鐘，例如 30。',
        photo_not_saved:
            '這一餐已儲存，但裝置無法儲存照片。請清出一些空間，或移除照片。',
    },
};
