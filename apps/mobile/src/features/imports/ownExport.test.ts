import {
    readReadingsFile,
    vitalReadingSchema,
    vitalsToCsv,
} from '@medication-reminder/core';
import { expect, test } from 'vitest';
import { rowFor } from '../../../../server/src/records/testing/rows';
import * as en from '../../i18n/en';
import * as zh from '../../i18n/zh-TW';

const now = new Date('2027-12-01T00:00:00Z');
const readings = [
    ['2027-01-05T00:10:41.250Z', { note: '飯後, "頭暈"\n再量一次' }],
    [
        '2027-01-05T00:10:42.000Z',
        { type: 'hr', v1: 70, v2: null, note: '=1+1' },
    ],
    [
        '2027-01-05T04:00:00.000Z',
        {
            type: 'glucose',
            v1: 22,
            v2: null,
            glucoseContext: 'beforeMeal',
            meal: 'lunch',
            note: '平均',
        },
    ],
    [
        '2027-01-05T05:00:00.000Z',
        {
            type: 'glucose',
            v1: 140,
            v2: null,
            glucoseContext: 'random',
            source: 'healthPlatform',
            sensor: true,
        },
    ],
    [
        '2027-01-05T06:00:00.000Z',
        {
            type: 'glucose',
            v1: 99,
            v2: null,
            glucoseContext: 'fasting',
            source: 'import',
            note: 'a; "b", "c"',
        },
    ],
    [
        '2027-01-06T00:00:00.000Z',
        { type: 'weight', v1: 120.55, v2: null, note: '-' },
    ],
    // The second 01:30 of that night.
    [
        '2027-11-07T06:30:00.000Z',
        { type: 'spo2', v1: 96, v2: null, timeZone: 'America/New_York' },
    ],
].map(([at, fields]: any) =>
    vitalReadingSchema.parse(
        rowFor('vitals', at, { ...fields, updatedAt: now.toISOString() }),
    ),
);

test.each([en, zh])(
    'the app’s own export comes back unchanged (%#)',
    async ({ vitals }) => {
        const csv = vitalsToCsv(readings, {
            column: (column) => vitals.csv[column],
            type: (type) => vitals.types[type].name,
            period: (period) => vitals.groups[period],
            context: (context) => vitals.groups[context],
            meal: (meal) => vitals.meals[meal],
            source: (source) => vitals.sources[source],
        });
        const file = await readReadingsFile(new TextEncoder().encode(csv), {
            name: 'vitals.csv',
            timeZone: 'Asia/Tokyo',
            now,
        });
        expect(file.skipped).toEqual([]);
        expect(file.readings).toEqual(readings);
    },
);
