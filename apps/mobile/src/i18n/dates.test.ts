import { afterEach, expect, test, vi } from 'vitest';
import { formatDate, formatSpan } from './dates';

vi.mock('.', () => ({ i18n: { language: 'zh-TW' } }));
afterEach(() => void vi.restoreAllMocks());

/** As phones list Chinese: by script, and never as `zh-TW`. */
const LISTED = ['en', 'zh', 'zh-Hans', 'zh-Hans-CN', 'zh-Hant', 'zh-Hant-TW'];

/** Hermes's lookup drops subtags from the end, and then takes the phone's language. */
const resolved = (tag: string): string =>
    LISTED.includes(tag) ? tag : resolved(tag.replace(/-?\w+$/, '') || 'en');

test('Chinese dates are Traditional under Hermes', () => {
    const { DateTimeFormat } = Intl;
    vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(
        function (tag, options) {
            return new DateTimeFormat(resolved(tag as string), options);
        },
    );
    expect(formatDate('2027-03-10', 'weekday')).toBe('週三');
});

test('a span that crosses a new year names both years', () => {
    const until = (first: string) =>
        formatSpan({ first, last: '2027-03-10' }, '2027-03-10');
    expect(until('2026-03-11')).toBe('2026年3月11日 – 2027年3月10日');
    expect(until('2027-03-04')).toBe('3月4日 – 3月10日');
});
