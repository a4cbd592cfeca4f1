import type { scan as english } from '../en/scan';
import type { Translation } from '../translation';

export const scan: Translation<typeof english> = {
    title: '掃描我的處方箋',
    offer: '拍下 QR 碼，不用打字',
    how: '拍下紙本處方箋上的 QR 碼',
    next: '請再拍另一個 QR 碼',
    howHelp: '把紙放平，光線要亮，手機靠近 QR 碼。',
    camera: '拍照',
    library: '從相簿選照片',
    paste: {
        open: '貼上 QR 碼的文字',
        label: 'QR 碼的文字',
        hint: '其他掃描程式讀出來的文字',
    },
    private:
        'QR 碼只在這台裝置上讀取。照片、姓名、身分證字號、生日和診斷都不會保存或傳送。',
    typeInstead: '改用手動輸入藥品',
    reading: '正在讀取 QR 碼…',
    readingHelp: '可能需要幾秒鐘。',
    restart: '重新開始',
    found_other: '讀到 {{count}} 種藥',
    another: {
        question:
            '藥比較多時，處方箋會有第二個 QR 碼。紙上還有沒掃到的 QR 碼嗎？',
        yes: '掃描下一個',
        no: '沒有了',
    },
    problems: {
        no_code: {
            title: '讀不到 QR 碼',
            help: '照片可能模糊、太暗或太遠。請靠近再拍一次，或改用手動輸入。',
        },
        bag_code: {
            title: '這像是藥袋上的條碼或網址',
            help: '請掃描紙本處方箋上的 QR 碼，或照藥袋手動輸入。',
        },
        electronic: {
            title: '這像是電子處方箋',
            help: '本 App 無法開啟電子處方箋，請照藥袋手動輸入。',
        },
        cut: {
            title: 'QR 碼的內容不完整',
            help: '如果還有另一個 QR 碼，請接著掃描；否則請重掃，或改用手動輸入。',
        },
        part_missing: {
            title: '這只是其中一段',
            help: '請再掃描紙上的另一個 QR 碼。',
        },
        first_code_missing: {
            title: '這是處方箋的第二個 QR 碼',
            help: '請再掃描第一個 QR 碼。',
        },
        two_prescriptions: {
            title: '這些 QR 碼來自兩張處方箋',
            help: '請先完成一張，再掃下一張。',
        },
        no_drugs: {
            title: '這個 QR 碼裡沒有藥品',
            help: '請看看紙上有沒有別的 QR 碼，或改用手動輸入。',
        },
        too_long: {
            title: '內容太長，不像處方箋',
            help: '請一次掃描一張處方箋，或改用手動輸入。',
        },
        not_a_prescription: {
            title: '這不是本 App 認得的處方箋',
            help: '請試試紙上其他的 QR 碼，或改用手動輸入。',
        },
        denied: {
            title: '尚未允許使用相機',
            help: '請到「設定」允許，或從相簿選照片，或改用手動輸入。',
        },
        unavailable: {
            title: '無法開啟這張圖片',
            help: '請換一張照片，或改用手動輸入。',
        },
    },
    old: {
        title: '這張處方箋的日期是 {{date}}',
        message: '之後可能已有新的處方。確定現在還是這樣用藥，再使用這一張。',
        today: '使用（剛領到藥）',
        earlier: '使用（之前領的）',
        no: '不使用',
    },
    known: {
        title: '這張處方箋已經加入過了',
        ordinary: '沒有做任何更改。',
        refillable: '沒有做任何更改。領完藥後，請在首頁按「已領藥」。',
    },
    review: {
        title: '請核對藥袋',
        help: '{{date}}的處方。請逐一和藥袋核對，按下確認才會儲存。',
        offline: '查不到藥名。請檢查網路，或照藥袋填寫。',
        confirm: '確認並儲存',
        waiting_other: '還有 {{count}} 種藥要請您確認',
        saved_other: '已儲存 {{count}} 種藥',
    },
    verdicts: {
        new: '新的藥',
        same: '沒變',
        changed: '有改變',
        unclear: '請確認',
        added: '已加入',
        skipped: '不加入',
    },
    unknownDrug: '查不到名稱的藥',
    moments: {
        before: { morning: '早餐前', noon: '午餐前', evening: '晚餐前' },
        after: { morning: '早餐後', noon: '午餐後', evening: '晚餐後' },
        any: { morning: '早上', noon: '中午', evening: '晚上' },
    },
    bedtime: '睡前',
    eyes: { OD: '右眼', OS: '左眼', OU: '雙眼' },
    days_other: '{{count}} 天',
    remindsAt: '{{times}} 提醒',
    from: '{{day}}開始',
    supply: '手邊共 {{amount}}',
    printed: '處方箋上：{{text}}',
    before: '原本：{{plan}}',
    paused: '暫停中',
    skip: '不加入',
    include: '放回來',
    blanks: {
        message: 'QR 碼沒有寫清楚：{{blanks}}。',
        name: '藥名',
        amount: '每次用量',
        times: '時間',
        weekdays: '星期幾',
        fill: '照藥袋填寫',
    },
    compare: {
        title: 'QR 碼沒有寫清楚用量。藥袋上還是這樣寫嗎？',
        same: '沒有變',
        changed: '有改變',
    },
    brand: {
        message:
            '這個藥和您的「{{name}}」成分相同，兩種都用可能會重複用藥。不確定時請詢問藥師。',
        replace: '取代原來的藥',
        both: '依醫囑兩種都用',
    },
    overlap:
        '這個藥和「{{names}}」含有相同成分。一起使用前，請先詢問醫師或藥師。',
    goesOn: {
        title: '這些是長期用藥',
        on: '這張處方用完後，會繼續提醒。',
        off: '這張處方用完後，新加入的藥就不再提醒。',
    },
    unlisted: {
        title: '這張處方箋上沒有的藥',
        help: '可能是別的醫師開的，所以照常提醒。醫師有交代停用的，才取消勾選。',
        kept: '繼續使用',
        paused: '將會暫停',
    },
    drugs: {
        title: '健保藥品',
        credit: '藥名資料來源：衛生福利部中央健康保險署。',
        sample: '範例藥品表，只有少數品項。資料來源：衛生福利部中央健康保險署。',
    },
};
