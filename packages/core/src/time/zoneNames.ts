export const TAIPEI = 'Asia/Taipei';

const knownZones = new Set<string>();

export function isTimeZone(name: string): boolean {
    if (knownZones.has(name)) return true;
    if (!/^[A-Z][\w+/-]{1,63}$/.test(name)) return false;
    try {
        new Intl.DateTimeFormat('en', { timeZone: name }).format(0);
    } catch {
        return false;
    }
    // Bounded, because Intl accepts a name in any mix of cases.
    if (knownZones.size < 1000) knownZones.add(name);
    return true;
}
