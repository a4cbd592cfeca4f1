import { SCOPES, TAIPEI } from '@medication-reminder/core';
import { expect, test, vi } from 'vitest';
import { readRecords } from '../../records';
import { gatherReport, readEveryReading } from './gather';

vi.mock('@/api/client', () => ({}));
vi.mock('@/lib/queryClient', () => ({}));
vi.mock('../../catalog/queries', () => ({}));
vi.mock('../../records', () => ({ readRecords: vi.fn() }));

const subject = {
    owner: { id: '', name: '', timeZone: TAIPEI, readOnly: false },
    scopes: SCOPES,
    profile: null,
};
const recent = {
    days: 90,
    now: new Date('2027-03-10T12:00Z'),
    timeZone: TAIPEI,
};

function withUnloaded(unloaded: string) {
    vi.mocked(readRecords).mockImplementation(async (table) => ({
        rows: [],
        status: table === unloaded ? 'unavailable' : 'ready',
    }));
}

test.each([
    'vitals',
    'vital-targets',
    'plan-revisions',
    'dose-events',
    'stays',
])('no report is made while %s have not loaded', async (table) => {
    withUnloaded(table);
    await expect(gatherReport(subject, recent)).rejects.toMatchObject({
        reason: 'not_loaded',
    });
});

test('"all readings" is never a part of them', async () => {
    withUnloaded('vitals');
    await expect(readEveryReading(subject, '2027-03-10')).rejects.toMatchObject(
        {
            reason: 'not_loaded',
        },
    );
});

test('a patient with no records gets an empty report', async () => {
    withUnloaded('visits');
    expect(await gatherReport(subject, recent)).toMatchObject({
        span: { first: '2026-12-11', last: '2027-03-10' },
        medicines: [],
        adherence: { percent: null },
    });
});

test('a table outside the scopes is never asked for', async () => {
    vi.mocked(readRecords).mockClear();
    withUnloaded('none');
    await gatherReport({ ...subject, scopes: ['vitals'] }, recent);
    expect(
        vi
            .mocked(readRecords)
            .mock.calls.map(([table]) => table)
            .sort(),
    ).toEqual(['measuring-plans', 'vital-targets', 'vitals']);
});
