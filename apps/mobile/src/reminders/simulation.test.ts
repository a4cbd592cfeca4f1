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
        /after being recorded|wrong time|held dose|limit was passed/,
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
        'half a tablet rings as one',
        withEvents((events) =>
            events.map((event) => ({
                ...event,
                body: event.body.replace('0.5', '1'),
            })),
        ),
        /wrong amount/,
    ],
    [
        'no dose is set beyond the renew notice',
        withEvents((events) => {
            const renew = events.find(({ kind }) => kind === 'renew');
            return events.filter(
                ({ kind, at }) => kind !== 'dose' || !renew || at < renew.at,
            );
        }),
        /assured dose/,
    ],
    [
        'nothing asks whether a stay is over',
        withEvents((events) => events.filter(({ kind }) => kind !== 'stay')),
        /in hospital/,
    ],
    [
        'a dose that Android lost stays lost',
        (...parts) => {
            const service = realService(...parts);
            if (service.android) service.android.showNow = async () => {};
            return service;
        },
        /never shown/,
    ],
    [
        "Android's list is trusted after a force stop",
        (...parts) =>
            Object.assign(realService(...parts), {
                armed: true,
                setExactly: true,
            }),
        /did not ring/,
    ],
];

describe('simulated years of plans, edits, travel, stays, restarts and idle weeks', () => {
    it('ring every dose within the capacity once, on time, and warn before any silence', async () => {
        const totals = await simulateYears(1, 6);
        for (const [name, count] of Object.entries(totals))
            expect(count, name).toBeGreaterThan(3);
    });

    it.each(FAULTS)('fail when %s', async (_name, service, broken) => {
        await expect(simulateYears(1, 6, service)).rejects.toThrow(broken);
    });
});
