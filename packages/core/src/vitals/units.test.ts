import { expect, test } from 'vitest';
import { readNumber } from './parse';

test.each([
    ['bp', ['毫米汞柱']],
    ['glucose', ['mgdl', '毫克／分升']],
    ['weight', ['kgs']],
    ['hr', ['/min', '次/分', '次／分鐘', '次', '下']],
] as const)('%s may be followed by %j', (type, units) => {
    for (const unit of units)
        expect(readNumber(type, `90 ${unit}`)).toEqual({ value: 90 });
});

test.each([
    ['glucose', 'mmol', 'mmol/L'],
    ['weight', 'lbs', 'lb'],
    ['weight', '磅', 'lb'],
] as const)('%s in %s is known as another unit', (type, typed, unit) => {
    expect(readNumber(type, `9 ${typed}`)).toMatchObject({
        reason: 'wrong_unit',
        otherUnit: { unit },
    });
});
