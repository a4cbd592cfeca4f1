import { ARTICLE_CATEGORY_NAMES } from '@medication-reminder/core';

export const education = {
    lists: 'Article lists',
    matched: 'For you',
    saved: 'Saved',
    recommended: 'Recommended for you',
    article: 'Article',
    category: 'Category',
    categories: { all: 'All', ...ARTICLE_CATEGORY_NAMES.en },
    sample: 'Sample, not medically reviewed',
    reviewed: 'Reviewed on {{date}}',
    bookmark: 'Bookmark: {{title}}',
    added: 'Added to Saved',
    removed: 'Removed from Saved',
    none: 'No articles here yet',
    noneHelp:
        'Articles follow your medicines and conditions, which you can change in Settings.',
    noneSaved: 'Nothing saved yet',
    noneSavedHelp: 'Press the bookmark on an article to keep it here.',
    gone: 'This article is not available',
    goneHelp:
        'It may have been taken down for review. Go back for other articles.',
};
