import { ARTICLE_CATEGORY_NAMES } from '@medication-reminder/core';
import type { education as english } from '../en/education';
import type { Translation } from '../translation';

export const education: Translation<typeof english> = {
    lists: '文章清單',
    matched: '為您推薦',
    saved: '我的收藏',
    recommended: '推薦文章',
    article: '衛教文章',
    category: '分類',
    categories: { all: '全部', ...ARTICLE_CATEGORY_NAMES['zh-TW'] },
    sample: '範例內容，未經醫療審核',
    reviewed: '審核日期：{{date}}',
    bookmark: '收藏：{{title}}',
    added: '已加入收藏',
    removed: '已取消收藏',
    none: '這裡還沒有文章',
    noneHelp: '文章會依您的用藥與疾病挑選，您可以到「設定」修改。',
    noneSaved: '還沒有收藏的文章',
    noneSavedHelp: '按文章上的書籤，就能收藏在這裡。',
    gone: '目前無法閱讀這篇文章',
    goneHelp: '文章可能已下架審核，請返回閱讀其他文章。',
};
