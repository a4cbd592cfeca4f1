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
};
