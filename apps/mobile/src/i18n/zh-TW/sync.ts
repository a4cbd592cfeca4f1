import type { sync as english } from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english> = {
    title: '同步狀態',
    syncNow: '立即同步',
    details: '查看詳情',
    upToDate: '所有紀錄都已上傳',
    unreachable: '目前無法同步',
    unreachableHelp: '您可以繼續記錄，提醒也會照常響起。稍後會自動再試。',
    lastSync: '上次同步：{{when}}',
    neverSynced: '這台裝置尚未同步過',
    waiting_other: '{{count}} 筆紀錄等待上傳',
    waitingHelp: '已儲存在這台裝置，連線後會自動上傳。上傳後家人才看得到。',
    waitingList: '等待上傳',
    more: '還有 {{count}} 筆',
    refused_other: '{{count}} 筆紀錄無法上傳',
    refusedHelp: '目前只存在這台裝置，請點下方按鈕處理。',
    refusedList: '無法上傳',
    refusedInFuture:
        '這筆紀錄的時間還沒到，可能是裝置的時間不準。時間到了會自動上傳。',
    refusedAtLimit:
        '您帳號裡的這類紀錄已達上限。這筆紀錄仍保存在這台裝置，但家人和您的其他裝置看不到。請撥打衛教專線詢問。',
    refusedOther: '系統沒有收下這筆紀錄。請再試一次，或捨棄後重新輸入。',
    discard: '捨棄',
    discardTitle: '要捨棄這筆變更嗎？',
    discardMessage: '{{record}}\n這筆變更只存在這台裝置，捨棄後無法復原。',
    deletion: '已刪除',
    update: {
        title: '請更新 App',
        own: '{{names}}是用新版 App 設定的，這個版本不會列出用藥時間，也不會提醒。更新之前，請照藥袋上的指示用藥。',
        shared: '{{names}}是用新版 App 設定的，這個版本無法列出用藥時間。',
    },
    clock: {
        fast: '這台裝置的時間快了 {{amount}}',
        slow: '這台裝置的時間慢了 {{amount}}',
        help: '提醒依照裝置的時間響起，所以會不準時。請到裝置的「設定」開啟自動設定日期與時間。',
    },
    tables: {
        'plan-revisions': '藥品設定',
        'dose-events': '服藥紀錄',
        supplies: '剩餘藥量',
        stays: '住院',
        prescriptions: '處方箋',
        visits: '回診',
        vitals: '生理數值',
        'measuring-plans': '量測計畫',
        'vital-targets': '目標值',
        'meal-logs': '飲食',
        'exercise-logs': '運動',
        bookmarks: '收藏文章',
    },
};
