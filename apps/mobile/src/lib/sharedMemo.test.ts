import { expect, test, vi } from 'vitest';
import { sharedMemo } from './sharedMemo';

test('an answer is worked out again only for another subject or other inputs', () => {
    const memo = sharedMemo();
    const [mother, father] = [{}, {}];
    const compute = vi.fn(() => ({}));

    const first = memo(mother, ['Monday'], compute);
    expect(memo(father, ['Monday'], compute)).not.toBe(first);
    expect(memo(mother, ['Monday'], compute)).toBe(first);
    expect(memo(mother, ['Tuesday'], compute)).not.toBe(first);
    expect(compute).toHaveBeenCalledTimes(3);
});
