import { describe, expect, test } from 'vitest';
import {
    CITIES,
    dialerUrl,
    findCity,
    hotlineStatus,
    isHttpsPage,
    isTollFree,
    rankArticles,
    roundCoordinates,
} from '.';

describe('the hotline', () => {
    test.each([
        ['Thursday 08:59', '2027-01-07T08:59:59+08:00', false],
        ['Thursday 09:00', '2027-01-07T09:00:00+08:00', true],
        ['Thursday 11:59', '2027-01-07T11:59:59+08:00', true],
        ['Thursday 12:00', '2027-01-07T12:00:00+08:00', false],
        ['Thursday 12:30', '2027-01-07T12:30:00+08:00', false],
        ['Thursday 13:00', '2027-01-07T13:00:00+08:00', true],
        ['Friday 17:59', '2027-01-08T17:59:59+08:00', true],
        ['Friday 18:00', '2027-01-08T18:00:00+08:00', false],
        ['Saturday 10:00', '2027-01-09T10:00:00+08:00', false],
        ['Sunday 14:00', '2027-01-10T14:00:00+08:00', false],
        ['Sunday evening in Los Angeles', '2027-01-10T18:00:00-08:00', true],
        ['Friday evening in Los Angeles', '2027-01-08T18:00:00-08:00', false],
        ["New Year's Day, a Friday", '2027-01-01T10:00:00+08:00', true],
    ])('%s', (_name, at, open) => {
        expect(hotlineStatus(new Date(at))).toEqual({ open });
    });

    test('the dialer gets the digits alone', () => {
        expect(dialerUrl('+1 (800) 555-0199')).toBe('tel:+18005550199');
    });

    test.each([
        ['+886 (0)2 0000-0000', '+886200000000', '+886200000000', false],
        ['+886 02 0000 0000', '+886200000000', '+886200000000', false],
        ['(02) 0000-0000', '0200000000', '+886200000000', false],
        ['0800-000-000', '0800000000', '+886800000000', true],
        ['+886 809 000 000', '+886809000000', '+886809000000', true],
        ['08-800-0000', '088000000', '+88688000000', false],
        ['+1 800 555 0199', '+18005550199', '+18005550199', false],
    ])(
        '%s is dialled as %s, abroad as %s, and toll-free: %s',
        (number, home, abroad, free) => {
            expect(dialerUrl(number)).toBe(`tel:${home}`);
            expect(dialerUrl(number, true)).toBe(`tel:${abroad}`);
            expect(isTollFree(number)).toBe(free);
        },
    );
});

test('articles rank by medicine, then condition, then general; others drop out', () => {
    const about = (
        id: string,
        medicineIds: string[],
        conditionIds: string[],
    ) => ({
        id,
        medicineIds,
        conditionIds,
    });
    const articles = [
        about('general', [], []),
        about('another medicine', ['warfarin'], []),
        about('condition', ['warfarin'], ['diabetes']),
        about('both', ['metformin'], ['diabetes']),
        about('another condition', [], ['gout']),
        about('another of each', ['warfarin'], ['gout']),
        about('medicine', ['warfarin', 'metformin'], []),
    ];
    const patient = { medicineIds: ['metformin'], conditionIds: ['diabetes'] };
    expect(rankArticles(articles, patient).map(({ id }) => id)).toEqual([
        'both',
        'medicine',
        'condition',
        'general',
    ]);
});

test.each([
    ['https://example.com', true],
    ['HTTPS://example.com:8443/衛教?to=a@example.com#top', true],
    ['http://example.com', false],
    ['javascript:alert(1)//https://example.com', false],
    ['tel:119', false],
    ['//example.com', false],
    ['https://', false],
    ['https://clinic.example@other.example', false],
    ['https://example.com/a b', false],
])('%s may be opened: %s', (url, allowed) => {
    expect(isHttpsPage(url)).toBe(allowed);
});

test('a city is found by either name, however it is written', () => {
    expect(CITIES).toHaveLength(22);
    for (const city of CITIES) {
        expect(findCity(city.name)).toBe(city);
        expect(findCity(city.nameZh)).toBe(city);
    }
    for (const typed of [' taipei ', 'Taipei City', '台北', 'Ｔａｉｐｅｉ'])
        expect(findCity(typed)?.name).toBe('Taipei');
    expect(findCity('Hsinchu')?.nameZh).toBe('新竹市');
    expect(findCity('Atlantis')).toBeUndefined();
});

test('coordinates lose all but a tenth of a degree', () => {
    expect(roundCoordinates({ lat: 25.03396, lon: 121.56447 })).toEqual({
        lat: 25,
        lon: 121.6,
    });
});

test('each of the 22 cities is found by its own Chinese name, which says its kind', () => {
    expect(CITIES).toHaveLength(22);
    for (const city of CITIES) {
        expect(city.nameZh).toMatch(/^..[市縣]$/);
        expect(findCity(city.nameZh)).toBe(city);
    }
});
