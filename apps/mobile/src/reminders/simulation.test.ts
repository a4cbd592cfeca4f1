import type { ExpoNotifications } from '@/device/reminders/expoRequests';
import type { ReminderEvent } from '@/device/reminders/service';
import { HOUR, zoneOffset } from '@medication-reminder/core';
import { describe, expect, it } from 'vitest';
import { realService, type ServiceFactory } from './testing/phone';
import { simulateYears } from './testing/simulatedYear';

function withEvents(
    change: (events: readonly ReminderEvent[]) => ReminderEvent[],
): ServiceFactory {
    return (...parts) => {
        const service = realService(...parts);
        const schedule = service.schedule.bind(service);
        service.schedule = (events) => schedule(change(events));
        return service;
    };
}

function withLibrary(changes: Partial<ExpoNotifications>): ServiceFactory {
    return (expo, ...rest) => realService({ ...expo, ...changes }, ...rest);
}

const isSummer = (at: string) =>
    zoneOffset(Date.parse(at), 'Europe/London') > 0;

const FAULTS: [string, ServiceFactory, RegExp][] = [
    [
        'the renew notice is left out',
        withEvents((events) => events.filter(({ kind }) => kind !== 'renew')),
        /without a renew notice/,
    ],
    [
        'nothing is ever cancelled',
        withLibrary({ cancelScheduledNotificationAsync: async () => {} }),
        /after being recorded|wrong time|limit was passed/,
    ],
    [
        'doses ring an hour late in summer',
        withEvents((events) =>
            events.map((event) =>
                event.kind === 'dose' && isSummer(event.at)
                    ? {
                          ...event,
                          at: new Date(
                              Date.parse(event.at) + HOUR,
                          ).toISOString(),
                      }
                    : event,
            ),
        ),
        /wrong time|did not ring/,
    ],
    [
        'the next dose is scheduled under two ids',
        withEvents((events) => [
            ...events
                .filter(({ kind }) => kind === 'dose')
                .slice(0, 1)
                .map((event) => ({ ...event, id: `${event.id} again` })),
            ...events,
        ]),
        /rang twice/,
    ],
    [
        "Android's list is trusted after a force stop",
        (...parts) => Object.assign(realService(...parts), { armed: true }),
        /did not ring/,
    ],
];

describe('simulated years of plans, edits, travel, restarts and idle weeks', () => {
    it('ring every dose within the capacity once, on time, and warn before any silence', async () => {
        const totals = await simulateYears(1, 6);
        for (const count of Object.values(totals))
            expect(count).toBeGreaterThan(10);
    });

    it.each(FAULTS)('fail when %s', async (_name, service, broken) => {
        await expect(simulateYears(1, 6, service)).rejects.toThrow(broken);
    });
});
