import { expect, test } from 'vitest';
import { TAIPEI } from '../time';
import type { VitalType } from './definitions';
import { targetFormSchema, vitalFormSchema, type VitalForm } from './forms';
import { NOW } from './testing/readings';

const submit = (type: VitalType, form: Partial<VitalForm>) =>
    vitalFormSchema(type, TAIPEI, () => NOW).safeParse({
        v1: '',
        v2: '',
        companion: '',
        glucoseContext: null,
        when: null,
        note: '',
        ...form,
    });
const refusals = (result: { error?: { issues: readonly object[] } }) =>
    (result.error?.issues as { path: string[]; message: string }[]).map(
        ({ path, message }) => `${path}: ${message}`,
    );

test('a pressure with its pulse and an untouched time is one entry', () => {
    expect(
        submit('bp', { v1: '120', v2: '80', companion: '７２', note: ' 頭暈 ' })
            .data,
    ).toEqual({
        v1: 120,
        v2: 80,
        companion: 72,
        glucoseContext: null,
        takenAt: null,
        note: '頭暈',
    });
});

test('every wrong field is named at once', () => {
    expect(refusals(submit('bp', { v1: '12O', companion: '300' }))).toEqual([
        'v1: not_a_number',
        'v2: required',
        'companion: out_of_range',
    ]);
    expect(refusals(submit('glucose', { v1: '99' }))).toEqual([
        'glucoseContext: context_required',
    ]);
});

test('the form takes this minute and refuses the next', () => {
    const at = (time: string) =>
        submit('hr', { v1: '72', when: { date: '2027-03-10', time } });
    expect(at('22:00').data?.takenAt).toBe(NOW.toISOString());
    expect(refusals(at('22:01'))).toEqual(['when: in_future']);
});

test('a target may leave limits empty, but not unreadable', () => {
    const form = { low: '', high: '６８。５', low2: '', high2: '' };
    const schema = targetFormSchema('weight');
    expect(schema.parse(form)).toEqual({
        low: null,
        high: 68.5,
        low2: null,
        high2: null,
    });
    expect(refusals(schema.safeParse({ ...form, low: '6O' }))).toEqual([
        'low: not_a_number',
    ]);
});
