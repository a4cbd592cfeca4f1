import type { edits as english } from '../en/edits';
import type { Translation } from '../translation';

export const edits: Translation<typeof english> = {
    start: {
        title: '從哪一天開始改？',
        message: '開始之前，仍照原本的時間和用量。',
        today: '從今天開始',
        tomorrow: '從明天開始',
        on: '從 {{day}} 開始',
    },
    todaysDoses: '今天：{{doses}}',
    takenDose: '{{time}}（已服用）',
    heldDose: '{{time}}（暫停中）',
    noDoseToday: '今天不用服藥。',
    dayCount_other: '{{day}}會變成 {{count}} 次，原本是 {{usual}} 次。',
    firstChanged: '修改後第一次：{{when}}',
    lastTaken: '上次服藥：{{when}}',
    lastDue: '上次應服藥：{{when}}',
    lastHeld: '上次應服藥：{{when}}（暫停中）',
    apart: '兩次相隔：{{gap}}',
    waiting: {
        message: '這次修改從{{day}}開始',
        sooner: '提早開始',
        cancel: '取消這次修改',
        cancelled: '已取消「{{name}}」的修改',
    },
};
