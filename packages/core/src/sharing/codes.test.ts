import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
    codeInInviteLink,
    formatInviteCode,
    INVITE_ALPHABET,
    inviteLink,
    makeInviteCode,
    readInviteCode,
} from './codes';
import { maskContact, readPhoneNumber } from './contact';

describe('invite codes', () => {
    it('hold no two characters that look alike', () => {
        expect(INVITE_ALPHABET).not.toMatch(/[0O1IL]/);
        for (const pair of ['8B', '6G', '5S', 'VU', '2Z'])
            expect(
                [...pair].filter((c) => INVITE_ALPHABET.includes(c)),
            ).toHaveLength(1);
    });

    it.each([
        'k7mp-2x85',
        ' K7MP 2X85\n',
        'Ｋ７ＭＰ－２Ｘ８５',
        'K7MP\u3000—\u200b2X85',
        'K7MPー2X85',
        'K7MP-ZXBS',
        '邀請碼 K7MP-2X85',
        '邀請碼：K7MP2X85，48 小時內有效',
        'Here make sure, type K7MP 2X85 when asked',
        'use k7mp-2x85 by 2027-0311',
        'https://example.com/app/join#K7MP2X85',
        'medication-reminder://app/join#k7mp-2x85',
        '請開啟 https://example.com/app/join?from=chat#K7MP2X85。謝謝',
    ])('reads %j', (typed) => {
        expect(readInviteCode(typed)).toBe('K7MP2X85');
    });

    it('reads back every code from its printed form and its link', () => {
        const draws = fc.infiniteStream(fc.nat());
        fc.assert(
            fc.property(draws, (stream) => {
                const code = makeInviteCode(
                    (limit) => stream.next().value % limit,
                );
                const link = inviteLink('https://example.com/', code);
                expect(code).toHaveLength(8);
                expect(link).toBe(
                    `https://example.com/app/join?openExternalBrowser=1#${code}`,
                );
                expect(readInviteCode(formatInviteCode(code))).toBe(code);
                expect(readInviteCode(link)).toBe(code);
            }),
            { seed: 5 },
        );
    });

    it('are printed in two halves', () => {
        expect(formatInviteCode('K7MP2X85')).toBe('K7MP-2X85');
    });

    it('finds no code in other links', () => {
        expect(
            codeInInviteLink('https://example.com/app/join'),
        ).toBeUndefined();
        expect(
            codeInInviteLink('https://example.com/app/home#top'),
        ).toBeUndefined();
    });
});

describe('a masked contact', () => {
    it.each([
        ['+886912345678', '0912•••678'],
        ['+12025550143', '+120•••143'],
        ['daughter@example.com', 'dau•••@example.com'],
        ['ab@example.com', 'a•••@example.com'],
        ['a@example.com', '•••@example.com'],
    ])('shows %s as %s', (identifier, masked) => {
        expect(maskContact(identifier)).toBe(masked);
    });
});

it('reads each look-alike as the character that codes hold', () => {
    expect(readInviteCode('BGSUZ')).toBe('865V2');
});

it.each([
    ['０９１２－３４５－６７８', '0912-345-678'],
    ['\u202a+886 912‑345‑678\u202c', '+886 912-345-678'],
    ['(02) 2345 6789', '(02) 2345 6789'],
    ['2345-6789#12', null],
    ['0912', null],
    ['媽媽', null],
])('reads the phone number %j as %j', (typed, read) => {
    expect(readPhoneNumber(typed)).toBe(read);
});
