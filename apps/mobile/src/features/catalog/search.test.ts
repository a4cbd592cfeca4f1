import { expect, test } from 'vitest';
import { searchCatalog, splitStrength } from './search';

const entries = [
    { name: 'Amlodipine', nameZh: '脈優' },
    { name: 'Valsartan', nameZh: '得安穩' },
    { name: 'Aspirin', nameZh: '伯基（阿斯匹靈）' },
    { name: 'Nifedipine', nameZh: '冠達悅' },
    { name: 'Alendronate', nameZh: '福善美' },
    { name: 'Type 2 diabetes', nameZh: '第二型糖尿病' },
];
const found = (typed) => searchCatalog(entries, typed).map(({ name }) => name);

test.each([
    ['ＡＭＬＯ', 'Amlodipine'],
    ['阿斯匹靈', 'Aspirin'],
    ['type 2', 'Type 2 diabetes'],
    ['脈優錠５毫克', 'Amlodipine'],
    ['得安穩膜衣錠 80 公絲', 'Valsartan'],
    ['伯基腸溶微粒膠囊100毫克', 'Aspirin'],
    ['冠達悅歐樂持續性藥效錠30毫克', 'Nifedipine'],
    ['Amlodipine Besylate 5mg/tab', 'Amlodipine'],
])('“%s” finds %s', (typed, name) => {
    expect(found(typed)).toEqual([name]);
});

test.each([
    '可得安穩膜衣錠',
    '福善美保骨錠',
    'Amlodipine 5mg/Valsartan 80mg',
    'Amlodipine/Valsartan',
])('the combination “%s” finds none of its ingredients', (typed) => {
    expect(found(typed)).toEqual([]);
});

test('nothing typed lists all, and a form or strength alone lists none', () => {
    expect(found(' ')).toHaveLength(entries.length);
    expect(found('膜衣錠 5mg')).toEqual([]);
});

test.each([
    ['脈優錠５毫克', '脈優錠', '5毫克'],
    [' Metformin 500 mg ', 'Metformin', '500 mg'],
    ['Exforge 5/80mg', 'Exforge', '5/80mg'],
    ['Vitamin B12', 'Vitamin B12', null],
    ['Vitamin B12 500 mcg', 'Vitamin B12 500 mcg', null],
    ['500 mg', '500 mg', null],
])('"%s" is named "%s", with the strength %s', (typed, name, strength) => {
    expect(splitStrength(typed)).toEqual({ name, strength });
});
