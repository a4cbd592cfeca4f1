import { i18n } from '.';

/** "A, B" or "甲、乙". Whatever is empty is left out. */
export function listText(
    items: readonly (string | false | null | undefined)[],
): string {
    return items.filter(Boolean).join(i18n.t('common.listSeparator'));
}
