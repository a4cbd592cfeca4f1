import { expect, test } from 'vitest';
import { CONTENT_RESOURCES, weatherRecordSchema } from '.';
import { refusalsOf } from '../common/testing/refusals';

test('a weather record is kept if it is possible, with whole humidity', () => {
    const record = {
        tempC: 27,
        humidity: 70,
        description: 'Cloudy',
        aqi: 2,
        pm25: 14,
    };
    expect(weatherRecordSchema.parse({ ...record, humidity: 70.4 })).toEqual(
        record,
    );
    for (const wrong of [{ tempC: 300 }, { humidity: 101 }, { aqi: 85 }])
        expect(
            weatherRecordSchema.safeParse({ ...record, ...wrong }).success,
        ).toBe(false);
});

test('an editor cannot approve an article by saving it, and an edit names its revision', () => {
    const { input, edit } = CONTENT_RESOURCES.articles;
    const article = {
        title: 'Salt',
        body: 'Use less.',
        category: 'diet',
        locale: 'en',
    };
    expect(input.parse({ ...article, reviewStatus: 'approved' })).toEqual({
        ...article,
        medicineIds: [],
        conditionIds: [],
        publishedAt: null,
    });
    expect(edit.safeParse(article).success).toBe(false);
    expect(edit.parse({ ...article, revision: 3 }).revision).toBe(3);
});

test('a new partner is inactive, and links to an https page', () => {
    const { input } = CONTENT_RESOURCES['partner-services'];
    const partner = {
        category: 'food',
        title: 'Meals',
        titleZh: '送餐',
        summary: 'Delivered daily',
        summaryZh: '每日配送',
        url: 'https://example.com',
    };
    expect(input.parse(partner)).toEqual({ ...partner, active: false });
    expect(refusalsOf(input, { ...partner, url: 'tel:119' })).toEqual([
        'url: https_only',
    ]);
});

test('what profiles and plans point at cannot be deleted, and an editor sets no id', () => {
    const resources = Object.entries(CONTENT_RESOURCES);
    expect(
        resources
            .filter(([, { deletable }]) => deletable)
            .map(([name]) => name),
    ).toEqual(['articles', 'partner-services']);
    for (const [, { row, input }] of resources) {
        expect(row.shape).toHaveProperty('id');
        expect(input.shape).not.toHaveProperty('id');
    }
});
