import type { webApp as english } from '../en/webApp';
import type { Translation } from '../translation';

export const webApp: Translation<typeof english> = {
    tip: {
        title: '把這個網頁加入主畫面',
        message:
            '7 天沒開啟，瀏覽器就會把您登出，並清除照片與還沒上傳的紀錄。請按瀏覽器的「分享」，選「加入主畫面」，再從主畫面登入一次。',
    },
};
