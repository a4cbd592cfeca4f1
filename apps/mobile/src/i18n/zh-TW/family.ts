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
    readOnly: '僅供查看。所有時間都是{{name}}那裡的時間。',
    paused: '{{name}}目前沒有分享任何項目。',
    card: {
        meds: '今天的藥',
        vitals: '最新生理數值',
        visits: '下次回診',
        dietExercise: '飲食與運動',
    },
    recordsTitle: '家人的紀錄',
    pages: {
        vitals: '數值',
        meds: '用藥',
        visits: '回診',
        dietExercise: '飲食運動',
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
        openInApp: '已安裝 App？改用 App 開啟',
    },
    joined: {
        title: '{{name}}已與您分享',
        message: '您可以查看以下紀錄，但不能修改。{{name}}可以隨時停止分享。',
        open: '開始查看',
    },
    errors: {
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
