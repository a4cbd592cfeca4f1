import type { stays as english } from '../en/stays';
import type { Translation } from '../translation';

export const stays: Translation<typeof english> = {
    begin: '住院時暫停提醒',
    title: '住院',
    from: '什麼時候住院的？',
    to: '什麼時候回家的？',
    hold: '暫停提醒',
    current: '住院中',
    since: '{{when}} 起',
    span: '{{from}} 至 {{to}}',
    delete: '刪除這次住院',
    held: '回家之前，用藥提醒都會暫停',
    home: {
        open: '我回家了',
        title: '出院回家',
        question: '出院後',
        choices: { continue: '照舊', change: '有改', stop: '停用' },
        rest: '其餘都照舊',
        all: '全部都照舊',
        add: '新增出院帶回的藥',
        save: '恢復提醒',
        done: '歡迎回家，用藥提醒已恢復',
        over: '目前沒有住院中的紀錄',
    },
    errors: {
        end_before_start: '回家時間要在住院之後。',
        unanswered: '請為這種藥選一項。',
        unchanged: '還沒有修改。請再按一次「有改」，或選「照舊」。',
        check: '還沒儲存，請看紅字的地方。',
    },
    medical: {
        held: '住院期間請依病房的指示用藥。這裡的藥不會提醒，也不算漏掉。',
        review: '住院後用藥常會調整。請拿出院資料和新藥袋逐一核對，不確定時請問醫師或藥師。',
    },
};
