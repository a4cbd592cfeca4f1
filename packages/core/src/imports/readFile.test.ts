import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
    IMPORT_LIMITS,
    MAX_IMPORT_BYTES,
    newReadings,
    readReadingsFile,
    type ImportAnswers,
} from '.';
import { toWallClock } from '../time';
import { formatVital, vitalReadingSchema } from '../vitals';
import { workbook } from './testing/workbook';

const now = new Date('2027-01-11T07:00:00Z');
const utf8 = (text: string) => new TextEncoder().encode(text);
const read = (
    file: string | Uint8Array,
    answers?: ImportAnswers,
    name = 'readings.csv',
) =>
    readReadingsFile(typeof file === 'string' ? utf8(file) : file, {
        name,
        timeZone: 'Asia/Taipei',
        now,
        answers,
    });

/** Each reading as `2027-01-05 07:00 bp 128/82`, then whatever else it has. */
async function lines(...file: Parameters<typeof read>) {
    const { readings, question, refusal } = await read(...file);
    expect([question, refusal]).toEqual([null, null]);
    return readings.map((reading) => {
        const { type, takenAt, timeZone, glucoseContext, meal, sensor, note } =
            reading;
        const rest = [
            glucoseContext,
            meal,
            sensor && 'sensor',
            timeZone !== 'Asia/Taipei' && timeZone,
            note,
        ];
        return [
            ...Object.values(toWallClock(takenAt, timeZone)),
            type,
            formatVital(type, reading),
            ...rest,
        ]
            .filter(Boolean)
            .join(' ');
    });
}

describe('other apps’ exports', () => {
    test.each([
        [
            'OMRON connect',
            '"Measurement Date","Timezone","SYS(mmHg)","DIA(mmHg)","Pulse(bpm)","Irregular heartbeat detected","Device"\n"2024/11/21 11:40","Asia/Bangkok","131","84","66","1","HEM"',
            [
                '2024-11-21 11:40 bp 131/84 Asia/Bangkok',
                '2024-11-21 11:40 hr 66 Asia/Bangkok',
            ],
        ],
        [
            'OMRON in Chinese',
            '測量日期,時區,收縮壓（mmHg）,舒張壓（mmHg）,脈搏（bpm）,機種\n2027/01/05 07:10,Asia/Taipei,128,82,70,HEM',
            ['2027-01-05 07:10 bp 128/82', '2027-01-05 07:10 hr 70'],
        ],
        [
            'OMRON scales',
            '"測量日期","時區","體重(kg)","體脂肪(%)"\n"2027/01/05 07:10","Asia/Taipei","65.5","31.2"',
            ['2027-01-05 07:10 weight 65.5'],
        ],
        [
            'OMRON’s report',
            'Date,Time,Systolic (mmHg),Diastolic (mmHg),Pulse (bpm),Symptoms,Notes\nJan 12 2025,08:12,120,80,-,-,-\n"Dec 25, 2025",6:10 AM,141,90,72,-,dizzy',
            [
                '2025-01-12 08:12 bp 120/80',
                '2025-12-25 06:10 bp 141/90 dizzy',
                '2025-12-25 06:10 hr 72',
            ],
        ],
        [
            'Blood Pressure Monitor',
            'timestampUnixMs; systolic; diastolic; pulse; notes\n1799107200000; 122; 79; null; null',
            ['2027-01-05 08:00 bp 122/79'],
        ],
        [
            'SmartBP',
            'Date,Systolic(mmHg),Diastolic(mmHg),Pulse(BPM),Weight(kgs),Pulse pressure(mmHg)\n2027-01-05 21:00,130,80,,65.2,50',
            ['2027-01-05 21:00 bp 130/80', '2027-01-05 21:00 weight 65.2'],
        ],
        [
            'Withings',
            'Date,"Heart rate",Systolic,Diastolic,Comments\n"2027-01-05 07:00:12",64,,,',
            ['2027-01-05 07:00 hr 64'],
        ],
        [
            'Withings scales',
            'Date,"Weight (kg)","Fat mass (kg)"\n"2027-01-05 07:00:12",70.349998,21.5',
            ['2027-01-05 07:00 weight 70.35'],
        ],
        [
            'Zepp Life',
            'time,weight,height,bmi\n2021-02-05 00:30:20+0000,58.4,160,22.8',
            ['2021-02-05 08:30 weight 58.4'],
        ],
        [
            'openScale',
            'DATE,TIME,BMI,WEIGHT\n2026-04-23,20:30:13.974,24.1,72.3',
            ['2026-04-23 20:30 weight 72.3'],
        ],
        [
            'mySugr',
            '"Date","Time","Tags","Blood Glucose Measurement (mg/dL)","Activity Duration (Minutes)","Body weight (lbs)","Timezone"\n"Aug 7, 2017","9:42:20 AM","Breakfast, After the meal","152","30","175.4","GMT+08:00"',
            [
                '2017-08-07 09:42 glucose 152 postMeal breakfast',
                '2017-08-07 09:42 weight 79.56',
            ],
        ],
        [
            'Accu-Chek',
            'Serial number;Download date;Download time\n0001;09.12.2015;10:00\nDate;Time;Result;Unit;Temperature warning;Before meal;After meal;Control test\n08.12.2015;07:30;5,5;mmol/l;;X;;\n08.12.2015;07:40;120;mg/dl;;;;X',
            ['2015-12-08 07:30 glucose 99 beforeMeal'],
        ],
        [
            'LibreView',
            'Glucose Data,Generated on,01-11-2027 06:00 UTC\nDevice,Serial Number,Device Timestamp,Record Type,Historic Glucose mmol/L,Scan Glucose mmol/L\nLibre,A1,12-25-2026 01:15 PM,0,6.1,\nLibre,A1,12-25-2026 01:20 PM,1,,6.4',
            [
                '2026-12-25 13:15 glucose 110 random sensor',
                '2026-12-25 13:20 glucose 115 random',
            ],
        ],
        [
            'LibreView in Chinese',
            '葡萄糖數據\n裝置,序號,裝置時間戳記,記錄類型,歷史葡萄糖 mg/dL,掃描葡萄糖 mg/dL\nLibre,A1,2027-01-05 13:15,0,110,',
            ['2027-01-05 13:15 glucose 110 random sensor'],
        ],
    ])('%s', async (_app, file, readings) => {
        expect(await lines(file)).toEqual(readings);
    });
});

describe('a person’s own sheet', () => {
    const SHEET =
        '血壓紀錄\n姓名,範例\n\n日期,早 第1遍,早 第2遍,早 平均,晚 第1遍\n116/1/5,128/82,１２６／８０,127/81,135/85/72\n116/1/6,,,,\n平均,128/82,126/80,127/81,135/85\n';
    const READINGS = [
        '2027-01-05 07:00 bp 128/82',
        '2027-01-05 07:01 bp 126/80',
        '2027-01-05 18:00 bp 135/85',
        '2027-01-05 18:00 hr 72',
    ];

    test.each([
        ['UTF-8', utf8(SHEET)],
        [
            'Big5',
            createMultibyteEncoder('big5')(SHEET.replaceAll('\n', '\r\n')),
        ],
        [
            'UTF-16 with tabs',
            Buffer.from(`\uFEFF${SHEET.replaceAll(',', '\t')}`, 'utf16le'),
        ],
    ])('in %s gives its readings and no average', async (_encoding, bytes) => {
        expect(await lines(bytes)).toEqual(READINGS);
        expect(await read(bytes)).toMatchObject({
            untimed: 4,
            skipped: [
                { row: 6, reason: 'no_value' },
                { row: 7, reason: 'average' },
            ],
        });
    });

    test.each([
        [
            'two header rows',
            ',早上,,,晚上,,\n日期,收縮壓,舒張壓,脈搏,收縮壓,舒張壓,脈搏\n2027/1/5,128,82,70,135,85,',
            [
                '2027-01-05 07:00 bp 128/82',
                '2027-01-05 07:00 hr 70',
                '2027-01-05 18:00 bp 135/85',
            ],
        ],
        [
            'a time for each sitting',
            '日期,早上,,,晚上,,,備註\n,時間,高壓,低壓,時間,高壓,低壓,\n2027/1/5(二),0630,128,82,下午 9:15,135,85,頭暈',
            ['2027-01-05 06:30 bp 128/82 頭暈', '2027-01-05 21:15 bp 135/85'],
        ],
        [
            'units in a row of their own',
            'Date,Weight,Pulse\n,lbs,bpm\n2027/1/5,175.4,70',
            ['2027-01-05 07:00 weight 79.56', '2027-01-05 07:00 hr 70'],
        ],
        [
            'the second reading first',
            '日期,早 第2遍,早 第1遍\n2027/1/5,126/80,128/82',
            ['2027-01-05 07:01 bp 126/80', '2027-01-05 07:00 bp 128/82'],
        ],
        [
            'a merged date',
            '日期,時段,血壓\n2027/1/5,早,\n,晚,135/85',
            ['2027-01-05 18:00 bp 135/85'],
        ],
        [
            'times as Excel shows them',
            '時間,體重\n2027/1/5 上午 12:05,65\n2027/1/5 下午 12:05,"65,5"',
            ['2027-01-05 00:05 weight 65', '2027-01-05 12:05 weight 65.5'],
        ],
        [
            'glucose by meal',
            '日期,空腹,早餐後,晚餐前,睡前\n2027-01-05,110,160,120,140',
            [
                '2027-01-05 07:00 glucose 110 fasting',
                '2027-01-05 09:00 glucose 160 postMeal breakfast',
                '2027-01-05 18:00 glucose 120 beforeMeal dinner',
                '2027-01-05 22:00 glucose 140 bedtime',
            ],
        ],
        [
            'the year in the title',
            '115年 體重\n日期,早\n12月31日,65\n1月1日,66',
            ['2026-12-31 07:00 weight 65', '2027-01-01 07:00 weight 66'],
        ],
        [
            'tables side by side',
            '日期,體重,,日期,體重\n2026/11/1,65,,2026/12/1,66',
            ['2026-11-01 07:00 weight 65', '2026-12-01 07:00 weight 66'],
        ],
        [
            'this evening, already',
            '日期,晚上血壓\n2027/1/11,120/80',
            ['2027-01-11 15:00 bp 120/80'],
        ],
    ])('with %s', async (_form, file, readings) => {
        expect(await lines(file)).toEqual(readings);
    });

    test('in a workbook, with dates and times as cells, and a part too large to unpack at once', async () => {
        const day = new Date('2027-01-05T00:00:00Z');
        const file = workbook({
            血壓: [
                ['日期', '時間', '收縮壓', '舒張壓'],
                [day, new Date('1899-12-30T21:30:00Z'), 128, 82],
                [day, null, 80, 120],
            ],
            說明: Array(9000).fill(['no readings here, only a long text']),
        });
        expect(await lines(file, {}, 'msf:1000')).toEqual([
            '2027-01-05 21:30 bp 128/82',
        ]);
        expect((await read(file, {}, 'a.xlsx')).skipped).toEqual([
            {
                sheet: '血壓',
                row: 3,
                reason: 'diastolic_not_below_systolic',
                text: '80/120',
            },
        ]);
    });
});

describe('what the file does not settle is asked', () => {
    test.each([
        [
            'Date,Pulse\n01/02/2026,70',
            'dateOrder',
            ['mdy', 'dmy'],
            { dateOrder: 'dmy' },
            '2026-02-01 07:00 hr 70',
        ],
        [
            'Date,Pulse\n13/02/2026,70\n02/14/2026,71',
            'dateOrder',
            ['mdy', 'dmy'],
            { dateOrder: 'dmy' },
            '2026-02-13 07:00 hr 70',
        ],
        [
            'Date,Pulse\n26/11/05,70',
            'dateOrder',
            ['ymd', 'dmy'],
            { dateOrder: 'ymd' },
            '2026-11-05 07:00 hr 70',
        ],
        [
            '日期,脈搏\n3月5日,70',
            'year',
            [2026, 2025, 2024, 2023, 2022],
            { year: 2025 },
            '2025-03-05 07:00 hr 70',
        ],
        [
            'Date,Weight\n2027-01-05,150',
            'weightUnit',
            ['kg', 'lb'],
            { weightUnit: 'lb' },
            '2027-01-05 07:00 weight 68.04',
        ],
        [
            'Date,Glucose\n2027-01-05,5.5',
            'glucoseUnit',
            ['mg/dL', 'mmol/L'],
            { glucoseUnit: 'mmol/L' },
            '2027-01-05 07:00 glucose 99 random',
        ],
        [
            '日期,早,晚\n2027-01-05,70,',
            'vital',
            ['glucose', 'weight', 'hr', 'spo2'],
            { vital: 'hr' },
            '2027-01-05 07:00 hr 70',
        ],
    ])('%j', async (file, about, choices, answers, reading) => {
        const { question, readings } = await read(file);
        expect([
            readings,
            question.about,
            question.choices.map(({ answer }) => answer),
        ]).toEqual([[], about, choices]);
        expect(await lines(file, answers as ImportAnswers)).toEqual([reading]);
    });
});

test('every row that gives no reading is listed with its cause', async () => {
    const { readings, skipped } = await read(
        'Date,Time,SYS,DIA,Timezone\n2027-01-05,07:00,12O,80\n2027-01-05,07:00,300,80\n2027-02-30,07:00,120,80\n2027-01-05,25:00,120,80\n2027-01-12,07:00,120,80\n2027-01-05,07:00,120,\n2027-01-05,07:00,120,80,Mars\n2027-01-05,07:00,120,80',
    );
    expect(readings).toHaveLength(1);
    expect(skipped.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
        '2 not_a_number',
        '3 out_of_range',
        '4 unreadable_date',
        '5 unreadable_time',
        '6 in_future',
        '7 half_a_pair',
        '8 unknown_zone',
    ]);
});

test.each([
    ['file_too_large', new Uint8Array(MAX_IMPORT_BYTES + 1), 'a.csv'],
    [
        'too_many_rows',
        `Date,Pulse\n${'2027-01-05,70\n'.repeat(IMPORT_LIMITS.rows)}`,
        'a.csv',
    ],
    ['no_columns', '2027-01-05,128,82', 'a.csv'],
    ['no_columns', '', 'a.csv'],
    ['unreadable_file', 'Date,Pulse', 'a.xls'],
])('a file is refused as %s', async (refusal, file, name) => {
    expect(await read(file, {}, name)).toMatchObject({ refusal, readings: [] });
});

test('importing twice adds nothing, and two equal readings of a sitting stay two', async () => {
    const file =
        'Date,SYS,DIA\n2027-01-05 07:00,120,80\n2027-01-05 07:00,120,80';
    const [{ readings: first }, { readings: second }] = [
        await read(file),
        await read(file),
    ];
    expect(newReadings(first, [])).toHaveLength(2);
    expect(newReadings(second, first)).toEqual([]);
    expect(newReadings(second, [{ ...first[0], v1: 125 }])).toEqual([
        second[1],
    ]);
    const typedIn = {
        ...first[0],
        id: 'typed in',
        takenAt: first[0].takenAt.replace(':00.', ':41.'),
    };
    expect(newReadings(second, [typedIn])).toHaveLength(1);
});

test('no cells make it throw, or give a reading that the form would refuse', async () => {
    const cell = fc.oneof(
        fc.constantFrom(
            '日期',
            'Time',
            '早',
            '平均',
            '收縮壓',
            '舒張壓',
            '體重',
            '血糖',
            '時區',
            'Unit',
            '1/5',
            '2027/1/5',
            '0.5',
            '99999',
            '128/82',
            '70',
            '',
            'GMT+14',
            '"',
            '9999999999999',
            '13/13/13',
        ),
        fc.string({ maxLength: 8 }),
    );
    await fc.assert(
        fc.asyncProperty(
            fc.array(fc.array(cell, { maxLength: 5 }), { maxLength: 6 }),
            async (rows) => {
                const { readings } = await read(
                    `日期,${rows.map((row) => row.join(',')).join('\n')}`,
                );
                for (const reading of readings)
                    expect(vitalReadingSchema.parse(reading)).toEqual(reading);
            },
        ),
        { seed: 16, numRuns: 400 },
    );
});

test.each(['Sp O2 (%)', 'SpO₂', 'O2 sat'])(
    'a sheet’s column %j is blood oxygen',
    async (header) => {
        const sheet = workbook({
            Log: [
                ['Date', 'Pulse', header],
                ['2027-01-05 07:10', 70, 95],
            ],
        });
        expect(await lines(sheet)).toContain('2027-01-05 07:10 spo2 95');
    },
);
