import type { family as english } from '../en/family';
import type { Translation } from '../translation';

export const family: Translation<typeof english> = {
    audience: { label: '要看誰的紀錄', Home: '我自己', Family: '家人' },
    enterCode: '輸入邀請碼',
    enterCodeHelp: '查看家人的紀錄',
    empty: {
        title: '還沒有人與您分享',
        message: '請家人在首頁點「與家人分享」，再把邀請傳給您。',
    },
    offline: {
        title: '需要連線才能查看',
        message: '家人的紀錄不會存在這台裝置上，連線恢復後就會顯示。',
    },
    ended: {
        title: '目前沒有分享的紀錄',
        message: '這項分享已經停止或暫停。',
        back: '回上一頁',
    },
    localTime: '對方時間：{{date}} {{time}}',
    nameAndTime: '{{name}} · 對方時間 {{time}}',
    lastSync: '上次同步：{{when}}',
    neverSynced: '尚未同步',
    paused: '{{name}}目前沒有分享任何項目。',
    concerns: {
        used: '{{name}}：{{amount}}',
        times_other: '{{count}} 次',
        asNeeded: '需要時使用',
        limitReached: '已達藥袋上的上限',
        earlier_other: '之前還有 {{count}} 次',
        missed_other: '{{count}} 次用藥漏掉了',
        overdue_other: '{{count}} 種藥時間到了',
        noWord_other: '{{count}} 次用藥尚未回報',
        medicines_other: '{{count}} 種藥',
        stay: '住院中',
        since: '{{when}} 起',
        paused: '有藥暫停中',
        lowSupply: '藥快用完了',
        silence: '已經 {{span}}沒有消息',
        neverHeard: '還沒有收到任何消息',
        silenceHelp: '可能是手機關機，或沒有開啟 App',
        pickUp: '該領藥了',
        visit: '回診：{{when}}',
        more_other: '還有 {{count}} 件事',
    },
    known: {
        asOf: '截至{{when}}：{{facts}}',
        separator: '；',
        doses: '今天的用藥有 {{tally}}',
        reading: '{{reading}}（{{when}}）',
        visit: '下次回診 {{when}} {{place}}',
        nothing: '分享給您的項目中，沒有最近的紀錄',
    },
    call: {
        action: '打電話',
        label: '打電話給{{name}}',
        number: '對方的電話',
        hint: '給「打電話」按鈕使用，只存在這台裝置上。',
        save: '儲存電話',
        invalid: '請輸入完整的電話號碼，例如 0912 345 678，不含分機。',
    },
    settings: {
        open: '電話與通知',
        alertsOn: '通知已開啟',
        title: '電話與通知',
    },
    alerts: {
        title: '通知',
        by: {
            mail: '會寄到您登入用的電子郵件。信中只有連結，沒有姓名或健康資料。',
            sms: '會傳簡訊到您登入用的手機。簡訊只有連結，沒有姓名或健康資料。',
        },
        kinds: {
            unrecordedDose: '有藥還沒記錄',
            dangerousReading: '量到危險數值',
            asNeededLimit: '需要時用藥已達上限',
        },
        help: {
            unrecordedDose:
                '超過時間 2 小時才通知。一天最多 3 次，您當地的 {{from}} 到 {{to}} 不通知。',
            dangerousReading: '對方輸入後就通知，不分日夜。',
            asNeededLimit: '用到藥袋上的上限就通知，不分日夜。',
        },
        noEmergency:
            '這不是緊急服務，通知可能延遲或收不到。擔心時請直接打電話給對方，或撥{{emergency}}。',
        notAllowed:
            '{{name}}還沒有同意通知。對方可以在「與家人分享」中，您的名字下方開啟。',
        needsScope:
            '通知需要「用藥」或「生理數值」，{{name}}目前沒有分享這兩項。',
        noChannel: '這項服務無法傳送通知到您登入用的手機或電子郵件。',
    },
    calendar: {
        save: '存到我的行事曆',
        summary: '{{name}}回診：{{place}}',
    },
    unheard_other: '有 {{count}} 次用藥時間已過但尚未回報，沒有計入。',
    printReport: '列印報告',
    noMedicines: '目前沒有使用中的藥。',
    recordsTitle: '家人的紀錄',
    pages: {
        vitals: '數值',
        meds: '服藥',
        medicines: '藥品',
        visits: '回診',
        dietExercise: '生活',
    },
    leave: {
        action: '退出這項分享',
        title: '不再查看{{name}}的紀錄嗎？',
        message: '之後若要再看，需要請對方重新邀請。',
        confirm: '退出',
        done: '您已不再查看{{name}}的紀錄',
        failed: '尚未退出',
    },
    waiting: {
        title: '家人邀請您查看健康紀錄',
        message: '請先註冊或登入，邀請碼會自動幫您填好。',
    },
    join: {
        title: '加入分享',
        lead: '請輸入',
        accent: '邀請碼',
        help: '輸入 8 個英文字母與數字，或貼上收到的連結。',
        code: '邀請碼',
        whatTheySee:
            '邀請您的人會看到您的名字、部分手機號碼或電子郵件，以及您查看的時間。',
        action: '加入',
        openInApp: '改用 App 開啟',
    },
    joined: {
        title: '{{name}}已與您分享',
        message: '您可以查看以下紀錄，但不能修改。{{name}}可以隨時停止分享。',
        open: '查看紀錄',
    },
    errors: {
        alerts_not_allowed: '對方已關閉通知。',
        not_shared: '對方已不再分享這個項目。',
        code_too_short: '邀請碼共有 {{limit}} 個字。',
        unknown_code: '查無這組邀請碼，請逐字確認。',
        already_used:
            '這組邀請碼已經用過了。如果是您用的，請到「家人」查看；否則請對方重新邀請。',
        expired: '這組邀請碼已過期，請對方重新邀請。',
        cancelled: '對方已取消這組邀請碼，請對方重新邀請。',
        share_ended:
            '這組邀請碼是在上次停止分享之前產生的，您不能使用。請對方重新邀請。',
        own_code: '這是您自己的邀請碼，仍然有效，請交給您要邀請的人。',
        too_many_attempts: '輸入錯誤太多次了，請等 15 分鐘後再試。',
    },
};
