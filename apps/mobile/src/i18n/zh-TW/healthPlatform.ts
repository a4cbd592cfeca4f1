import type { healthPlatform as english } from '../en/healthPlatform';
import type { Translation } from '../translation';

export const healthPlatform: Translation<typeof english> = {
    names: {
        appleHealth: 'Apple 健康',
        healthConnect: '健康資料同步',
        none: '手機的健康 App',
    },
    unavailable: {
        appleHealth: '這台裝置無法使用。',
        healthConnect: '目前無法使用，請先安裝或更新「健康資料同步」。',
        none: '瀏覽器無法連結，請使用手機 App。',
    },
    status: {
        none: '把最近 {{days}} 天與之後的生理數值加入健康紀錄。看得到生理數值的家人也會看到。',
        running: '正在讀取新的數值…',
        done: '已檢查過新的數值。如果有缺漏，請到「{{name}}」確認讀取權限。',
        partial: '有幾種數值無法匯入，請到「{{name}}」確認讀取權限。',
        denied: '尚未允許。請到「{{name}}」允許本 App 讀取生理數值。',
        failed: '暫時無法匯入。需要網路連線，下次開啟 App 時會再試一次。',
    },
};
