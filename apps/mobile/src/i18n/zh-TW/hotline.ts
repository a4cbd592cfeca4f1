import type { hotline as english } from '../en/hotline';
import type { Translation } from '../translation';

export const hotline: Translation<typeof english> = {
    title: '撥打衛教專線',
    pitch: '衛教師一對一諮詢',
    open: '服務中',
    closed: '非服務時間',
    weekdays: '週一至週五（台灣時間）',
    holidays: '本 App 無法判斷國定假日，假日即使顯示服務中，也可能無人接聽。',
    advice: '對用藥有疑問，請詢問醫師或撥打衛教專線，請勿自行停藥或調整劑量。',
    emergency: '這不是急救專線，情況緊急請撥{{emergency}}。',
    call: '撥打專線',
    tollFree: '免付費專線：{{number}}',
    charged: '{{number}}，依一般通話費率計費',
    abroad: {
        tollFree: '{{number}} 只在台灣免付費，從國外可能無法撥通',
        charged: '{{number}}，從國外撥打依國際電話計費',
    },
    sampleNumber: '範例號碼，不會有人接聽：{{number}}',
    closedTitle: '現在是非服務時間',
    closedMessage:
        '衛教師接聽時間為週一至週五 {{hours}}（台灣時間）。情況緊急請撥{{emergency}}。',
    callAnyway: '仍要撥打',
    noDialer: '這台裝置無法撥打電話，請用電話撥 {{number}}。',
};
