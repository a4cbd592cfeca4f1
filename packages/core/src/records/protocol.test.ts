import { expect, test } from 'vitest';
import {
    definitionOf,
    isTableName,
    syncAnswerSchema,
    syncRequestSchema,
    TABLE_NAMES,
    timeOfRow,
} from '.';
import { refusalsOf } from '../common/testing/refusals';

test('each table is shared under its own scope, and bookmarks under none', () => {
    const under = (scope: string | null) =>
        TABLE_NAMES.filter((table) => definitionOf(table).scope === scope);
    expect(
        ['vitals', 'meds', 'visits', 'dietExercise', null].map(under),
    ).toEqual([
        ['vitals', 'vital-targets', 'measuring-plans'],
        ['plan-revisions', 'dose-events', 'supplies', 'stays', 'prescriptions'],
        ['visits'],
        ['meal-logs', 'exercise-logs'],
        ['bookmarks'],
    ]);
});

test('a time field and a choice name a field of their table', () => {
    for (const table of TABLE_NAMES) {
        const { schema, timeField, choices = {} } = definitionOf(table);
        const named = [timeField ?? 'id', ...Object.keys(choices)];
        expect(Object.keys(schema.shape)).toEqual(
            expect.arrayContaining(named),
        );
    }
});

test('what grows daily is stored by month, and logs lie in the past', () => {
    const having = (trait: 'monthly' | 'pastOnly' | 'immutable') =>
        TABLE_NAMES.filter((table) => definitionOf(table)[trait]);
    const logs = ['vitals', 'meal-logs', 'exercise-logs'];
    expect(having('monthly')).toEqual(['dose-events', ...logs]);
    expect(having('pastOnly')).toEqual(logs);
    expect(having('immutable')).toEqual(['plan-revisions']);
});

test('only a listed name is a table', () => {
    expect(['vitals', 'profiles', 'constructor'].map(isTableName)).toEqual([
        true,
        false,
        false,
    ]);
});

test('a row is placed by its time field, if its table has one', () => {
    const row = { id: '1', updatedAt: 'written', takenAt: 'measured' };
    expect(timeOfRow('vitals', row)).toBe('measured');
    expect(timeOfRow('bookmarks', row)).toBeNull();
});

test('a sync request passes bad rows on, and refuses a bad cursor or too many', () => {
    const epoch = 'a0'.repeat(16);
    const changes = [{ table: 'unknown', row: 7 }];
    const request = {
        cursor: `${epoch}.12`,
        changes,
        timeZone: 'Mars/Olympus',
    };
    expect(syncRequestSchema.parse(request)).toEqual({
        ...request,
        holdsMore: false,
    });
    for (const cursor of [epoch, `${epoch}.1x`, `x${epoch}.1`, 'a.1'])
        expect(refusalsOf(syncRequestSchema, { cursor, changes })).toEqual([
            'cursor: invalid_cursor',
        ]);
    expect(
        refusalsOf(syncRequestSchema, {
            cursor: null,
            changes: Array(501).fill(changes[0]),
        }),
    ).toEqual(['changes: too_many:500']);
});

test('a sync answer keeps the fields that this version lacks, and needs a stamp on each row', () => {
    const row = { id: '1', updatedAt: 'written', newField: 1 };
    const answer = {
        serverTime: '2027-03-10T00:00:00.000Z',
        format: 2,
        cursor: 'next',
        changes: [{ table: 'newer', row, moved: true }],
        more: false,
        refused: [{ index: 0, reason: 'in_future' }],
    };
    for (const reload of [null, 'long_history', 'restored'])
        expect(syncAnswerSchema.parse({ ...answer, reload })).toEqual({
            ...answer,
            reload,
        });
    const changes = [{ table: 'vitals', row: { id: '1' } }];
    expect(
        syncAnswerSchema.safeParse({ ...answer, changes, reload: null })
            .success,
    ).toBe(false);
});
