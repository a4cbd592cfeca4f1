import type { lock as english } from '../en/lock';
import type { Translation } from '../translation';

export const lock: Translation<typeof english> = {
    title: '歡迎回來',
    remindersGoOn: '解鎖後就能查看紀錄。鎖定時仍會照常提醒。',
    prompt: '請確認是您本人',
    unlock: '解鎖',
    usePassword: '改用密碼',
    triesLeft_other: '辨識不成功，還可以再試 {{count}} 次。',
    passwordNeeded: '無法確認您的臉部或指紋，請改用密碼。',
    offer: '臉部或指紋解鎖',
    offerDetail: '開啟 App 或離開 5 分鐘後，先確認身分。',
    unavailable: '需使用已設定臉部或指紋辨識的手機。',
    notEnabled: {
        failed: '辨識不成功，尚未開啟。',
        unavailable: '目前無法使用，請檢查手機的設定。',
    },
};
