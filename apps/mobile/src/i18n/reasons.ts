import { i18n, type Area } from '.';

/**
 * Words for a reason from a schema or the server, such as `too_long:100`.
 * An area's own `errors` come before the common ones.
 */
export function reasonText(reason: string, area: Area = 'common'): string {
    const [word, limit] = reason.split(':');
    const key = [`${area}.errors.${word}`, `common.errors.${word}`].find(
        (candidate) => i18n.exists(candidate),
    );
    return i18n.t(key ?? '', {
        limit,
        defaultValue: i18n.t('common.errors.unknown'),
    });
}

/** Words for anything thrown. Errors that have a `reason` get their own. */
export function errorText(error: unknown, area?: Area): string {
    const named = error instanceof Error && 'reason' in error;
    return reasonText(named ? String(error.reason) : 'unknown', area);
}
