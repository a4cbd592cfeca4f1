import type { IconName } from '@/components/ui';
import { i18n } from '@/i18n';
import { listText } from '@/i18n/lists';
import type { Tone } from '@/styles/tokens';
import type { Scope } from '@medication-reminder/core';

const SCOPE_TILES = {
    vitals: { icon: 'pulse', tone: 'danger' },
    meds: { icon: 'capsule', tone: 'primary' },
    visits: { icon: 'calendar', tone: 'secondary' },
    dietExercise: { icon: 'restaurant', tone: 'warning' },
} satisfies Record<Scope, { icon: IconName; tone: Tone }>;

// A scope that only a newer app knows is still named, since it is still shared.

export const scopeTile = (scope: Scope): { icon: IconName; tone: Tone } =>
    SCOPE_TILES[scope] ?? { icon: 'document', tone: 'neutral' };

export const scopeName = (scope: Scope): string =>
    i18n.t(
        scope in SCOPE_TILES ? `sharing.scopes.${scope}` : 'sharing.newerScope',
    );

export function scopeList(scopes: Scope[]): string {
    if (scopes.length === 0) return i18n.t('sharing.nothing');
    return listText(scopes.map(scopeName));
}
