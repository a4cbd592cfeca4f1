import type { planList as english } from '../en/planList';
import type { Translation } from '../translation';

export const planList: Translation<typeof english> = {
    details: '顯示詳細資料',
    howToTake: '用法',
    varies: '每天的用法不同',
    next: '下一次：{{when}} 用 {{dose}}',
    began: '第 1 天：{{day}}',
    pause: '暫停',
    resume: '恢復',
    recount: '更新剩餘數量',
    week: {
        from: '從哪一天排起',
        today: '從今天排起',
        tomorrow: '從明天排起',
        total: '共 {{amount}}',
        cell: '{{day}} {{time}}：{{dose}}',
        notInBox: '不放進藥盒的藥',
        nothing: '這七天沒有安排用藥。',
    },
};
