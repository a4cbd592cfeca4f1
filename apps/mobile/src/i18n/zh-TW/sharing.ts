import type { sharing as english } from '../en/sharing';
import type { Translation } from '../translation';

export const sharing: Translation<typeof english> = {
    title: '與家人分享',
    newerScope: '其他紀錄（更新 App 後可查看）',
    nothing: '目前沒有項目',
    scopes: {
        vitals: '生理數值',
        meds: '用藥',
        visits: '回診',
        dietExercise: '飲食與運動',
    },
    scopeHelp: {
        vitals: '血壓、血糖等與目標值',
        meds: '藥品、服藥紀錄與藥量',
        visits: '醫院、科別、時間與備註',
        dietExercise: '文字紀錄，不含照片',
    },
    intro: {
        title: '讓家人放心',
        message:
            '家人或朋友能看什麼，由您決定。對方不能修改，您也能隨時停止分享。',
    },
    invite: {
        title: '邀請家人',
        question: '要讓對方看哪些紀錄？',
        pastToo: '勾選的項目包含過去與之後的紀錄。',
        never: '對方也會看到您的名字、當地時間與上次同步時間，但看不到您的聯絡方式、疾病、照片、收藏的文章，以及您還分享給誰。',
        label: '這是給誰的？（選填）',
        labelHint: '只有您看得到，方便分辨尚未使用的邀請。',
        create: '產生邀請碼',
    },
    code: {
        title: '您的邀請碼',
        validity: '限一人使用，48 小時內有效',
        send: '傳送邀請',
        copyCode: '複製邀請碼',
        copyLink: '複製連結',
        copied: '已複製',
        messageCopied: '已複製邀請，請貼到訊息中傳送。',
        copyFailed: '無法複製，請直接把邀請碼唸給對方。',
        qr: '邀請連結的 QR 碼',
        scan: '對方就在身邊嗎？請對方用手機相機掃描。',
        shownOnce:
            '拿到邀請碼的人都能使用，請只交給您要邀請的人。離開這一頁後就不會再顯示。',
        message:
            '我想用「用藥提醒」和你分享我的健康紀錄。請在 48 小時內開啟連結，或在 App 輸入邀請碼 {{code}}。\n{{link}}',
    },
    open: {
        title: '尚未使用的邀請',
        hoursLeft_other: '剩 {{count}} 小時',
        minutesLeft_other: '剩 {{count}} 分鐘',
        made: '{{when}} 產生',
        barred: '{{names}}之後已停止分享，不能使用這個邀請',
        cancel: '取消「{{scopes}}」的邀請',
        cancelled: '已取消邀請',
        notCancelled: '尚未取消。{{cause}}',
    },
    viewers: {
        title: '誰能看您的紀錄',
        none: '目前沒有分享給任何人。',
        joined: '加入時間：{{when}}',
        joinedAs: '{{when}} 以「{{name}}」的名字加入',
        saving: '儲存中…',
        notChanged: '尚未變更',
    },
    alerts: {
        allow: '允許通知對方',
        help: '開啟後，對方可以選擇在您有藥沒記錄、量到危險數值，或需要時用藥達到上限時收到通知。這不是緊急服務，身體不舒服請撥{{emergency}}。',
        chosen: '對方會收到：{{kinds}}',
        noneChosen: '對方還沒有開啟任何通知，目前不會傳送。',
    },
    revoke: {
        action: '停止分享',
        title: '要停止分享給{{name}}嗎？',
        message: '對方會立刻看不到您的紀錄。之後若要再分享，需要重新邀請。',
        done: '{{name}}已經看不到您的紀錄',
        failed: '尚未停止分享：{{name}}可能還看得到您的紀錄',
    },
    preview: {
        title: '對方看到的畫面',
        notice: '這是{{name}}看到的畫面',
    },
    notice: {
        title: '{{name}}現在看得到您的紀錄',
        message: '{{contact}}\n分享項目：{{scopes}}',
        leftTitle: '{{name}}曾經看得到您的紀錄，到 {{when}} 為止',
        review: '查看設定',
        known: '是我邀請的',
    },
    history: {
        title: '誰看過您的紀錄',
        summary: '查看的時間與項目',
        help: '有人查看時，系統會記下來；同一人看同一項目，每小時只記第一次。',
        printed: { report: '列印或匯出報告', pillChart: '列印用藥表' },
        empty: '還沒有人查看過',
    },
    errors: {
        no_scope: '請至少勾選一個項目。',
        too_many_invites: '尚未使用的邀請太多了，請先取消一個。',
        already_used: '已經有人用這個邀請加入了，您可以在這一頁停止分享。',
        scopes_changed: '設定已在其他裝置變更，請確認開關後再試一次。',
        not_found: '這一項已經結束了。',
    },
};
