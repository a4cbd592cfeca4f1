import type { pillChart as english } from '../en/pillChart';
import type { Translation } from '../translation';

export const pillChart: Translation<typeof english> = {
    open: '列印用藥表',
    title: '貼在牆上的用藥表',
    help: '一張 A4，列出幾點用什麼藥。中文旁邊加上：',
    language: '中文旁邊的語言',
    languages: { en: '英文', id: '印尼文', vi: '越南文' },
    unreviewed:
        '翻譯由 AI 模型撰寫，藥名與備註照原文列印。請和照顧者一起看過，並與藥袋核對。',
    print: '列印',
    sharePdf: '分享 PDF',
    fileName: '用藥表-{{date}}',
};
