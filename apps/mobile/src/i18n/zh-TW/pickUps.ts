import type { pickUps as english } from '../en/pickUps';
import type { Translation } from '../translation';

export const pickUps: Translation<typeof english> = {
    states: {
        ahead: '下次慢箋領藥',
        open: '慢箋可以領藥了',
        overdue: '慢箋還沒有領藥紀錄',
    },
    numbered: '第 {{number}} 次領藥，共 {{of}} 次',
    wasDue: '原訂 {{day}}前',
    title: '慢性病連續處方箋',
    help: '每次可以領藥時都會提醒您。處方箋上印的日期如果不同，請以紙上的為準。',
    collected: '已領藥',
    restocked_other: '已領藥，補上 {{count}} 種藥的藥量',
    last: '這是最後一次領藥，記得預約回診。',
    book: {
        title: '記得預約回診',
        message:
            '這是最後一次領藥，大約可以用到 {{day}}。掛號後把回診加進來，就會提醒您。',
        add: '新增回診',
        later: '稍後再說',
    },
    notification: '請在 {{date}} 前領藥。',
    form: {
        add: '手動輸入慢箋',
        date: '看診日期',
        days: '每次領幾天的藥',
        count: '總共領幾次（含第一次）',
        times_other: '{{count}} 次',
        window: '第 {{number}} 次領藥',
        printed: '修改領藥日期',
        first: '開始日期',
        last: '最後日期',
        collectedOn: '{{day}}已領藥',
        notCollected: '其實還沒領',
        medicines: '慢箋上的藥',
        noPlans: '請先新增藥品。',
        total: '每次領的數量',
        endLifted: '會取消原本的結束日期，繼續提醒。',
        tickOne: '請至少勾選一種藥。',
        mend: '請檢查標示紅色的欄位。',
        remove: '刪除這張慢箋',
        removeTitle: '要刪除這張慢箋嗎？',
        removeMessage: '之後不再提醒領藥。藥品和服藥提醒都會保留。',
    },
};
