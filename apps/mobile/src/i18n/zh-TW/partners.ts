import { PARTNER_CATEGORY_NAMES } from '@medication-reminder/core';
import type { partners as english } from '../en/partners';
import type { Translation } from '../translation';

export const partners: Translation<typeof english> = {
    title: '合作服務',
    pitch: '飲食、醫療、生活與交通',
    outside: '點選後會開啟合作單位的網站，您的紀錄不會提供給對方。',
    categories: PARTNER_CATEGORY_NAMES['zh-TW'],
    sample: '範例，並非真實服務',
    empty: '目前沒有合作服務',
    emptyHelp: '請過幾天再來看看。',
    notOpened: '無法開啟這個網頁。',
};
