import {
    ARTICLE_CATEGORY_NAMES,
    PARTNER_CATEGORY_NAMES,
} from '@medication-reminder/core';
import type { en } from './en';
import { reactAdminInChinese } from './reactAdmin.zh-TW';

export const zhTW: typeof en = {
    title: '內容管理 · 用藥提醒',
    signInHelp: '申請帳號或重設密碼，請洽系統管理員。',
    resources: {
        articles: {
            name: '衛教文章',
            empty: '還沒有文章',
            action: { create: '撰寫文章', show: '查看已儲存的版本' },
            page: { create: '新文章' },
            message: {
                delete_content:
                    '文章會從 App 移除，而且無法復原。想保留內容，請改用「下架」。',
            },
            notifications: {
                created: '文章已存為草稿',
                updated: '文章已儲存',
                deleted: '文章已刪除',
            },
            fields: {
                title: '標題',
                body: '內文',
                category: '分類',
                locale: '語言',
                medicineIds: '相關藥品',
                conditionIds: '適用疾病',
                publishedAt: '上架時間',
                reviewStatus: '狀態',
                reviewedBy: '核准人',
                reviewedAt: '核准時間',
            },
            help: {
                body: '「## 」開頭是小標題，「- 」開頭是條列，**前後各兩個星號**是粗體。',
                locale: '翻譯請另寫一篇，分開核准。',
                conditionIds: '藥品和疾病都不選，所有病友都會看到。',
                publishedAt: '以您所在的時區為準。留白則核准後立即上架。',
            },
        },
        'partner-services': {
            name: '合作服務',
            empty: '還沒有合作服務',
            action: { create: '新增合作服務' },
            page: { create: '新的合作服務' },
            message: {
                delete_content:
                    '刪除後無法復原。想暫時隱藏，請關閉「在 App 顯示」。',
            },
            notifications: {
                created: '已新增合作服務',
                updated: '合作服務已儲存',
                deleted: '合作服務已刪除',
            },
            fields: {
                category: '分類',
                titleZh: '中文名稱',
                summaryZh: '中文簡介',
                title: '英文名稱',
                summary: '英文簡介',
                url: '網址',
                active: '在 App 顯示',
            },
            help: {
                url: '須以 https:// 開頭。',
                active: '不需核准：開啟並儲存後，病友就看得到。',
            },
        },
        medicines: {
            name: '藥品',
            empty: '還沒有藥品。清單裡有贊助藥廠的藥品，病友才能加入。',
            action: { create: '新增藥品' },
            page: { create: '新藥品' },
            notifications: { created: '已新增藥品', updated: '藥品已儲存' },
            fields: {
                name: '學名',
                nameZh: '中文藥名',
                conditionTags: '適應症',
                sponsorProduct: '贊助藥廠的藥品',
                active: '開放病友選擇',
            },
            help: {
                name: '請填英文。修改後病友的提醒也會跟著變，請勿改成另一種藥。',
                nameZh: '藥袋上的商品名，不含劑型與含量。沒有的話，請再填一次學名。',
                sponsorProduct: '病友至少要使用其中一種，才能加入。',
                active: '關閉後，已在服用的病友不受影響。',
            },
        },
        conditions: {
            name: '疾病',
            empty: '還沒有疾病',
            action: { create: '新增疾病' },
            page: { create: '新疾病' },
            notifications: { created: '已新增疾病', updated: '疾病已儲存' },
            fields: {
                name: '英文名稱',
                nameZh: '中文名稱',
                active: '開放病友選擇',
            },
            help: { active: '關閉後，已選擇的病友不受影響。' },
        },
    },
    articleCategories: ARTICLE_CATEGORY_NAMES['zh-TW'],
    partnerCategories: PARTNER_CATEGORY_NAMES['zh-TW'],
    preview: '預覽',
    onApproval: '核准後立即上架',
    noMatch: '沒有符合的項目',
    status: {
        draft: '草稿',
        approved: '已核准',
        scheduled: '已核准，等待上架',
        sample: '範例，未經審核',
        deleted: '已被同事刪除',
    },
    whoSees: {
        draft: '病友看不到這份草稿。通過醫療審核後，請按「核准」。',
        approved: '病友看得到這篇文章。',
        scheduled: '到了下方的上架時間，病友就看得到。',
        sample: '病友看得到這篇範例，文章上會註明未經審核。',
        deleted:
            '因為您有還沒儲存的修改，所以只有您看得到。請按「修改」來儲存或捨棄。',
    },
    editingApproved: '修改並儲存後，這篇文章會先下架，重新核准才會再出現。',
    approve: {
        action: '核准',
        question: '要核准「%{title}」嗎？',
        warning: '請確認內容已通過醫療審核。系統會記下您的電子郵件與時間。',
        done: '文章已核准',
    },
    withdraw: {
        action: '下架',
        question: '要下架「%{title}」嗎？',
        warning: '文章會變回草稿，已收藏的病友也看不到。',
        done: '文章已下架',
    },
    unsaved: {
        restored: '表單裡有您還沒儲存的修改。',
        overtaken:
            '同事已經存了較新的版本。儲存前請先查看，因為下方您修改的欄位會蓋過對方的內容。',
        deleted:
            '同事已刪除這筆資料。您輸入的內容保留在下方，儲存後會重新加入。',
        discard: '捨棄我的修改',
    },
    problems: {
        required: '請填寫這一欄',
        too_long: '最多 %{limit} 個字',
        https_only: '請輸入以 https:// 開頭的完整網址',
        year_out_of_range: '請確認年份是否正確',
        invalid_text: '內容含有無法儲存的字元',
        unknown: '請檢查這一欄',
    },
    errors: {
        unreachable: '連不上伺服器，請再試一次。',
        wrong_password: '電子郵件或密碼不正確。',
        too_many_attempts: '嘗試次數太多，請等 15 分鐘。',
        signed_out: '登入已失效，請重新登入後繼續。',
        changed_meanwhile: '沒有完成：您開啟之後，同事修改了這筆資料。',
        duplicate: '沒有儲存：清單裡已經有相同的一筆。',
        not_found: '這筆資料已經不存在。',
        unknown: '沒有成功，請稍後再試。',
    },
    ra: reactAdminInChinese,
};
