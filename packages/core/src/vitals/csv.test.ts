import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { vitalsToCsv } from './csv';
import type { VitalReading } from './schemas';
import { reading } from './testing/readings';

const same = (word: string) => word;
const toCsv = (readings: VitalReading[]) =>
    vitalsToCsv(readings, {
        column: same,
        type: same,
        period: same,
        context: (context) => `at ${context}`,
        meal: same,
        source: same,
    });
const readBack = (csv: string) =>
    Papa.parse<Record<string, string>>(csv, {
        header: true,
        skipEmptyLines: true,
    }).data;

test('rows run oldest first, after a byte order mark, and hold all of a reading', () => {
    const pressure = reading('bp', '120/80', '03-10 01:00', { sensor: true });
    const glucose = reading('glucose', '99', '03-09 07:00', {
        glucoseContext: 'beforeMeal',
        meal: 'breakfast',
        source: 'import',
    });
    expect(toCsv([pressure, glucose]).split('\r\n')).toEqual([
        '\uFEFF"date","time","period","type","v1","v2","unit","context","note","source","timeZone","meal","sensor","instant","id"',
        `"2027-03-09","07:00","morning","glucose",99,,"mg/dL","at beforeMeal","","import","Asia/Taipei","breakfast",,"2027-03-08T23:00:00.000Z","${glucose.id}"`,
        `"2027-03-10","01:00","evening","bp",120,80,"mmHg",,"","manual","Asia/Taipei",,1,"2027-03-09T17:00:00.000Z","${pressure.id}"`,
        '',
    ]);
});

test.each([
    ['飯後, "頭暈"\n休息後好轉', ''],
    ['=1+1', '\t'],
    ['＝1+1', '\t'],
    ['+886 2', '\t'],
    ['-2 kg', '\t'],
    ['@home', '\t'],
    ['1/2', '\t'],
])('the note %j stays the same text', (note, guard) => {
    const csv = toCsv([reading('hr', '72', '03-10 07:00', { note })]);
    expect(readBack(csv).map((row) => row.note)).toEqual([guard + note]);
});
