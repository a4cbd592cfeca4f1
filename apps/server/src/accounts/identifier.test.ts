import { expect, test } from 'vitest';
import { normalizeIdentifier } from './identifier';

test.each([
    ['0912-345-678', '+886912345678'],
    ['+886 912 345 678', '+886912345678'],
    ['０９１２３４５６７８', '+886912345678'],
    ['+886 0912 345 678', '+886912345678'],
    ['886912345678', '+886912345678'],
    ['\u202a+886 912‑345‑678\u202c', '+886912345678'],
    ['+1 (202) 555-0143', '+12025550143'],
    ['+81 90-1234-5678', '+819012345678'],
    [' Mei.Lin@Example.COM ', 'mei.lin@example.com'],
    ['ｍｅｉ＠ｅｘａｍｐｌｅ。ｃｏｍ', 'mei@example.com'],
])('%s is kept as %s', (typed, kept) => {
    expect(normalizeIdentifier(typed)).toBe(kept);
});

test.each([
    '0912',
    '02-2345-6789',
    'call 0912345678',
    '0912345678#12',
    'mei@',
    'mei@example.com,other@example.com',
    'mei@example.com\r\nBcc: other@example.com',
])('%j is refused', (typed) => {
    expect(() => normalizeIdentifier(typed)).toThrow(/mobile number/);
});
