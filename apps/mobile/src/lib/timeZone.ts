import { SECOND } from '@medication-reminder/core';

let known: { second: number; name: string } | undefined;

/**
 * Intl is slow, so its answer serves for a second. `getTimezoneOffset` cannot
 * tell when to ask: under Hermes, Date keeps the zone in which the app started.
 */
export function deviceTimeZone(): string {
    const second = Math.floor(Date.now() / SECOND);
    if (known?.second !== second)
        known = {
            second,
            name: Intl.DateTimeFormat().resolvedOptions().timeZone,
        };
    return known.name;
}
