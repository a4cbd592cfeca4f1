import type { IconName } from '@/components/ui';
import type { Tone } from '@/styles/tokens';
import type { ArticleCategory } from '@medication-reminder/core';

export const CATEGORY_LOOKS: Record<
    ArticleCategory,
    { icon: IconName; tone: Tone }
> = {
    disease: { icon: 'pulse', tone: 'secondary' },
    sideEffects: { icon: 'capsule', tone: 'warning' },
    care: { icon: 'heart', tone: 'primary' },
    comorbidity: { icon: 'body', tone: 'danger' },
    diet: { icon: 'nutrition', tone: 'success' },
    exercise: { icon: 'walk', tone: 'info' },
};
