import { expect, test } from 'vitest';
import { TAIPEI } from '../time';
import type { VitalType } from './definitions';
import {
    formFor,
    readingsFrom,
    targetFormSchema,
    vitalFormSchema,
    type VitalForm,
} from './forms';
import type { VitalReading } from './schemas';
import { NOW, reading } from './testing/readings';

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
    expect(refusals(at(''))).toEqual(['when: invalid_time']);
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

test('a blank pulse is none, and other types take no pulse', () => {
    const pressure = submit('bp', { v1: '120/80', companion: ' ' });
    expect(pressure.data?.companion).toBeNull();
    const weight = submit('weight', { v1: '65', companion: '72' });
    expect(weight.data?.companion).toBeNull();
});

test('the form starts empty, or from the reading that is edited', () => {
    const empty = {
        v1: '',
        v2: '',
        companion: '',
        glucoseContext: null,
        when: null,
        note: '',
    };
    expect(formFor(undefined)).toEqual(empty);
    expect(
        formFor(reading('bp', '120/80', '03-10 07:00', { note: '頭暈' })),
    ).toEqual({ ...empty, v1: '120', v2: '80', note: '頭暈' });
    expect(formFor(reading('glucose', '99', '03-10 07:00'))).toEqual({
        ...empty,
        v1: '99',
        glucoseContext: 'random',
    });
});

function rowsOf(form: Partial<VitalForm>, editing?: VitalReading) {
    const ids = ['first', 'second'];
    return readingsFrom(submit('bp', { v1: '120/80', ...form }).data!, {
        type: 'bp',
        timeZone: TAIPEI,
        editing,
        now: NOW,
        newId: () => ids.shift()!,
    });
}

test('a pulse becomes a reading of its own, stamped at saving with the pressure', () => {
    const both = {
        takenAt: NOW.toISOString(),
        timeZone: TAIPEI,
        glucoseContext: null,
        source: 'manual',
    };
    expect(rowsOf({ companion: '72', note: '頭暈' })).toEqual([
        { ...both, id: 'first', type: 'bp', v1: 120, v2: 80, note: '頭暈' },
        { ...both, id: 'second', type: 'hr', v1: 72, v2: null, note: '' },
    ]);
});

test('an edit keeps the id and the source, and the time unless one is chosen', () => {
    const saved = reading('bp', '150/90', '03-09 07:00', {
        source: 'healthPlatform',
    });
    const { id, takenAt, source } = saved;
    expect(rowsOf({}, saved)).toMatchObject([{ id, takenAt, source, v1: 120 }]);
    expect(
        rowsOf({ when: { date: '2027-03-08', time: '08:00' } }, saved),
    ).toMatchObject([{ id, takenAt: '2027-03-08T00:00:00.000Z' }]);
});
