import * as chinese from './zh-TW';

export const BUNDLED = { 'zh-TW': { translation: chinese } };
