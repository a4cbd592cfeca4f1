import { expect, test } from 'vitest';
import { TAIPEI } from '../time';
import { companionOf } from './companions';
import type { VitalType } from './definitions';
import {
    formFor,
    readingsFrom,
    targetFormSchema,
    vitalFormSchema,
    type EditedReading,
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
        meal: null,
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
        meal: null,
        when: null,
        note: '',
    };
    expect(formFor(undefined)).toEqual(empty);
    expect(
        formFor({
            reading: reading('bp', '120/80', '03-10 07:00', { note: '頭暈' }),
            companion: reading('hr', '72', '03-10 07:00'),
        }),
    ).toEqual({ ...empty, v1: '120', v2: '80', companion: '72', note: '頭暈' });
    expect(
        formFor({ reading: reading('glucose', '99', '03-10 07:00') }),
    ).toEqual({
        ...empty,
        v1: '99',
        glucoseContext: 'random',
    });
});

function rowsOf(
    form: Partial<VitalForm>,
    editing?: EditedReading,
    neighbours: VitalReading[] = [],
) {
    const ids = ['first', 'second'];
    return readingsFrom(submit('bp', { v1: '120/80', ...form }).data!, {
        type: 'bp',
        timeZone: TAIPEI,
        editing,
        neighbours,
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
    expect(rowsOf({}, { reading: saved })).toMatchObject([
        { id, takenAt, source, v1: 120 },
    ]);
    expect(
        rowsOf(
            { when: { date: '2027-03-08', time: '08:00' } },
            { reading: saved },
        ),
    ).toMatchObject([{ id, takenAt: '2027-03-08T00:00:00.000Z' }]);
});

test('re-dating a pressure moves its pulse, which keeps its own id and note', () => {
    const pressure = reading('bp', '150/90', '03-09 07:00');
    const pulse = reading('hr', '72', '03-09 07:00', { note: '心悸' });
    const when = { date: '2027-03-08', time: '08:00' };
    const takenAt = '2027-03-08T00:00:00.000Z';
    expect(
        rowsOf(
            { when, companion: '70' },
            { reading: pressure, companion: pulse },
        ),
    ).toMatchObject([
        { id: pressure.id, takenAt },
        { id: pulse.id, takenAt, v1: 70, note: '心悸' },
    ]);
});

test('a second reading for one time falls after the first', () => {
    const first = reading('bp', '150/90', '03-09 07:00');
    const when = { date: '2027-03-09', time: '07:00' };
    expect(rowsOf({ when }, undefined, [first])).toMatchObject([
        { takenAt: '2027-03-08T23:00:00.001Z' },
    ]);
    expect(rowsOf({ when }, { reading: first }, [first])).toMatchObject([
        { takenAt: first.takenAt },
    ]);
});

test('of two stored pressures with one instant, only the one saved with the pulse has it', () => {
    const later = { updatedAt: NOW.toISOString() };
    const rows = [
        reading('bp', '150/90', '03-09 07:00'),
        reading('bp', '140/85', '03-09 07:00', later),
        reading('hr', '72', '03-09 07:00', later),
        reading('hr', '80', '03-09 07:01'),
    ];
    expect(rows.map((row) => companionOf(row, rows)?.v1)).toEqual([
        undefined,
        72,
        undefined,
        undefined,
    ]);
});
