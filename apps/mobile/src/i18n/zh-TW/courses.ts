import type { courses as english } from '../en/courses';
import type { Translation } from '../translation';

export const courses: Translation<typeof english> = {
    step: '第 {{number}} 階段，共 {{of}} 階段',
    over: '療程已結束，之後不再服藥。',
    pauseTitle: '要暫停「{{name}}」嗎？',
    resumeTitle: '要恢復「{{name}}」嗎？',
    now: '目前：{{place}}',
    then: '到那一天：{{place}}',
    runsOn: '暫停期間，療程的天數照樣往下算。',
    runsOnOrWaits:
        '暫停期間，療程的天數照樣往下算。恢復時，也可以選擇從這個階段接下去。',
    way: '{{label}}：{{place}}',
    wherePaused: '從暫停的地方接下去',
    byCalendar: '照原本的日期',
};
