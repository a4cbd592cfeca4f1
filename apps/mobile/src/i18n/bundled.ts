import * as english from './en';
import * as chinese from './zh-TW';

/** The texts that need no loading. A phone words reminders with no screen open. */
export const BUNDLED = {
    en: { translation: english },
    'zh-TW': { translation: chinese },
};
