import { i18n } from '@/i18n';
import { zoneName } from '@/i18n/dates';
import { gatherBy, zoneOffset, type Visit } from '@medication-reminder/core';

/** Of zones whose clocks agree at that instant, only the first. */
export function distinctClocks(zones: string[], at: Date): string[] {
    const byClock = gatherBy(zones, (zone) => zoneOffset(at.getTime(), zone));
    return Array.from(byClock.values(), (same) => same[0]!);
}

/** A visit's time on its own clock, which is named where it is not the one `here`. */
export function visitTimeText(
    { at, timeZone }: Visit,
    here: string,
    textIn: (timeZone: string) => string,
): string {
    const [, other] = distinctClocks([here, timeZone ?? here], new Date(at));
    return other
        ? i18n.t('visits.onClock', {
              when: textIn(other),
              zone: zoneName(other),
          })
        : textIn(here);
}
