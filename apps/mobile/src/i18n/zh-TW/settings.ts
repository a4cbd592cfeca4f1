import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
    profile: { patient: '個人與用藥資料', viewer: '修改姓名' },
    enrol: '以病友身分加入',
    enrolDetail: '使用自己的用藥提醒與健康紀錄。',
    reminders: '通知提醒',
    remindersDetail: '開啟、關閉或測試提醒。',
    sharing: '與家人分享',
    sharingDetail: '決定誰可以看哪些紀錄。',
    sync: '同步狀態',
    syncDetail: '查看紀錄是否已上傳。',
    display: '顯示',
    language: '語言 Language',
    languages: { 'zh-TW': '繁體中文', en: 'English', phone: '依手機設定' },
    largeText: '大字體',
    links: '解鎖與連結',
    messaging: '加入官方帳號',
    messagingDetail: '會開啟您的通訊軟體。',
    messagingUnset: '目前還沒有官方帳號。',
    messagingOffline: '需要網路連線。',
    account: '隱私與帳號',
    password: {
        title: '變更密碼',
        current: '目前的密碼',
        help: '變更後，您的其他裝置需要重新登入。如果忘記目前的密碼，請先登出，再按「忘記密碼」。',
        done: '密碼已變更',
    },
    download: {
        title: '下載我的資料',
        detail: '包含伺服器上的資料，和這台裝置的照片。',
        busy: '正在準備檔案…',
        lacks_other: '有 {{count}} 筆紀錄還沒同步，不在檔案裡。',
    },
    deletion: {
        title: '刪除帳號',
        final: '刪除後無法復原。',
        keepCopy: '如果想留一份資料，請先到設定使用「下載我的資料」。',
        server: '資料全部刪除',
        serverDetail: '包含個人資料，以及伺服器上的所有紀錄。',
        sharing: '分享全部結束',
        sharingDetail: '包含您分享給別人的，和別人分享給您的。',
        device: '不再提醒',
        deviceDetail:
            '這台裝置的紀錄與照片會立即清除，其他裝置則在下次連線時清除。',
        password: '您的密碼',
        action: '刪除我的帳號',
        question: '確定要永久刪除帳號嗎？',
        confirm: '永久刪除',
        done: '您的帳號已刪除',
    },
    privacy: {
        title: '隱私權政策',
        version: '版本 {{version}}',
        onWebsite: '完整的政策內容在我們的網站上。',
        open: '閱讀隱私權政策',
        sample: '範例，非正式法律文件',
        sampleDetail:
            '本服務的營運單位尚未提供隱私權政策。以下是 App 如何處理您資料的摘要。',
        topics: {
            server: {
                title: '伺服器保存的資料',
                text: '您的手機號碼或電子郵件、密碼的雜湊值、登入狀態，以及同意本政策的時間；您的姓名與時區。病友另有出生年、性別、藥品、疾病、服藥、回診、生理數值、飲食、運動與收藏的文章。也會記錄您分享給誰，以及對方何時查看。',
            },
            device: {
                title: '只留在裝置上的資料',
                text: '餐點和藥品的照片不會上傳。App 不會取得您的臉部或指紋，手機只會告知辨識是否成功。為了離線使用，裝置會保留近期紀錄的副本，登出時清除。',
            },
            readers: {
                title: '誰看得到您的紀錄',
                text: '您本人，以及您邀請的人。對方只看得到您選擇的項目，您可以隨時停止分享。撰寫衛教文章的團隊看不到您的紀錄。伺服器的營運單位可以存取資料庫。',
            },
            others: {
                title: '其他服務',
                text: '驗證碼由郵件或簡訊服務寄送。查詢天氣時，概略位置或您選的縣市會傳給伺服器與氣象資料來源。如果連結手機的健康 App，其中的生理數值會加入您的紀錄。當機報告可能傳送給 Google 的 Crashlytics，內容不含健康資料。',
            },
            rights: {
                title: '您的權利',
                text: '您可以在設定中更正個人資料、下載資料或刪除帳號。刪除後，伺服器只保留帳號編號的雜湊值，讓您的其他裝置知道要清除資料。先前的伺服器備份會保留到備份被移除為止。',
            },
        },
    },
    errors: {
        wrong_password: '密碼不正確。',
    },
};
