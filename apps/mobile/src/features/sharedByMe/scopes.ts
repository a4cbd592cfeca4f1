import type { IconName } from '@/components/ui';
import { i18n } from '@/i18n';
import { listText } from '@/i18n/lists';
import type { Tone } from '@/styles/tokens';
import type { Scope } from '@medication-reminder/core';

export const SCOPE_TILES = {
    vitals: { icon: 'pulse', tone: 'danger' },
    meds: { icon: 'capsule', tone: 'primary' },
    visits: { icon: 'calendar', tone: 'secondary' },
    dietExercise: { icon: 'restaurant', tone: 'warning' },
} satisfies Record<Scope, { icon: IconName; tone: Tone }>;

export const scopeName = (scope: Scope): string =>
    i18n.t(`sharing.scopes.${scope}`);

export function scopeList(scopes: Scope[]): string {
    if (scopes.length === 0) return i18n.t('sharing.nothing');
    return listText(scopes.map(scopeName));
}
