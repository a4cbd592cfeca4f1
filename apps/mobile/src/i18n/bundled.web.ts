import * as english from './en/first';
import * as chinese from './zh-TW/first';

export const BUNDLED = {
    en: { translation: { ...english } },
    'zh-TW': { translation: { ...chinese } },
};
