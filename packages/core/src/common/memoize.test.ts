import { expect, test } from 'vitest';
import { memoize } from './memoize';

test('answers are remembered, zero too, until there are too many', () => {
    const computed: number[] = [];
    const double = memoize((value: number) => {
        computed.push(value);
        return 2 * value;
    }, 2);
    expect([0, 1, 0, 1, 2, 0].map(double)).toEqual([0, 2, 0, 2, 4, 0]);
    expect(computed).toEqual([0, 1, 2, 0]);
});
