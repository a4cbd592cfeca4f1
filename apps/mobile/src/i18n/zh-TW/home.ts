import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english> = {
    share: '與家人分享',
    greeting: { morning: '早安', afternoon: '午安', evening: '晚安' },
};
