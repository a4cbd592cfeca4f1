import type { report as english } from '../en/report';
import type { Translation } from '../translation';

export const report: Translation<typeof english> = {
    title: '居家健康紀錄報告',
    summaryTitle: '給醫師看',
    show: '給醫師看摘要',
    born: '{{year}} 年生',
    made: '{{moment}} 依病人自行記錄的資料產生，非診斷結果。',
    ownEntries: '依病人自行記錄的資料整理，非診斷結果。',
    byRelative: '由家人列印。未分享的項目：{{lacks}}。',
    none: '沒有紀錄',
    conditions: '疾病',
    target: '目標值：{{target}}',
    latestOnly: '僅列最近 {{shown}} 筆',
    stays: {
        title: '住院',
        ongoing: '尚未出院',
        note: '（這段期間的藥不算漏服）',
    },
    asNeeded: {
        title: '需要時用藥',
        total_other: '{{count}} 天，共 {{total}}',
        cut: '以下為最近幾天與超過上限的日子：',
        overLimit: '超過藥袋上限（{{limit}}）',
    },
    dangers: {
        sensor: '感測器當天 {{readings}}中最極端的一筆',
        more: '另有較早的 {{more}} 筆，列在報告的每日紀錄。',
    },
    medicines: {
        title: '用藥',
        adherence:
            '服藥率 {{percent}}%（已使用 {{taken}}、略過 {{skipped}}、漏用或未記錄 {{missed}}）',
        noDoses: '期間內沒有排定的用藥',
        taken: '已用 {{taken}}／{{due}} 次（{{percent}}%）',
        skipped: '略過 {{skipped}} 次',
        held: '另 {{held}} 次在住院期間',
        used: '共用了 {{total}}',
        unused: '未使用',
        noneDue: '沒有排定',
        times_other: '{{count}} 次',
    },
    states: {
        notStarted: '尚未開始',
        paused: '暫停中',
        ended: '療程結束',
        removed: '已停用',
        needsUpdate: '請更新 App 才能顯示',
    },
    changes: {
        recorded: '{{date}} 起有紀錄',
        changed: '{{date}} 調整（原為 {{before}}）',
        step: '{{date}} 起 {{amounts}}',
        paused: '{{date}} 起暫停',
        resumed: '{{date}} 起恢復',
        stopped: '{{date}} 停用',
        finished: '用到 {{date}}',
    },
    chart: {
        change: '用藥異動',
        key: '圖中的 ▼ 是藥品開始記錄、調整或結束的日子，只標示時間，不代表因果。',
        several_other: '{{count}} 種藥',
    },
    daily: {
        sensor: '感測器範圍',
        legend: '數值依時間排列；早餐前包含空腹。',
    },
};
