import { afterEach, expect, test, vi } from 'vitest';
import { deviceTimeZone } from './timeZone';

afterEach(() => {
    vi.restoreAllMocks();
    vi.useRealTimers();
});

test('a journey is noticed although Date keeps its old offset, as under Hermes', () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    const intl = vi.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
    const travelTo = (timeZone: string) =>
        intl.mockReturnValue({ timeZone } as never);

    travelTo('Asia/Taipei');
    expect([deviceTimeZone(), deviceTimeZone()]).toEqual([
        'Asia/Taipei',
        'Asia/Taipei',
    ]);
    expect(intl).toHaveBeenCalledTimes(1);

    travelTo('America/Vancouver');
    vi.setSystemTime(Date.now() + 1000);
    expect(deviceTimeZone()).toBe('America/Vancouver');
});
