import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
    afterAll,
    beforeAll,
    describe,
    expect,
    onTestFinished,
    test,
    vi,
} from 'vitest';
import { runCommand } from '../commands';
import { createTestDatabase, succeeded, type Person } from '../testing';
import { serverForFile, serverForTest } from '../testing/suite';
import { importDrugs } from './commands';
import { drugFile, HEADER, type Period } from './testing/drugFiles';

const folder = mkdtempSync(join(tmpdir(), 'drugs-'));
afterAll(() => rmSync(folder, { recursive: true }));
const printed = vi.spyOn(console, 'log').mockImplementation(() => {});

const server = await serverForFile({
    env: { LOG_LEVEL: 'info' },
});
const patient = await server.signUpPatient();

function written(content: string | Buffer): string {
    const file = join(folder, 'drugs.csv');
    writeFileSync(file, content);
    return file;
}
const load = (content: string | Buffer, ...flags: string[]) =>
    importDrugs(server.db, [written(content), ...flags]);
const search = async (body: object, who: Person = patient) =>
    (await succeeded(who.post('/drugs/search', body))).items;
const codesFor = async (text: string) =>
    (await search({ text })).map(({ code }) => code);

describe('the sample of local mode', () => {
    test('is labelled, and gives the products of the codes that it holds', async () => {
        expect(
            await search({ codes: ['bc21571100', 'ZZ00000000', 'BC21571100'] }),
        ).toEqual([
            {
                code: 'BC21571100',
                name: 'NORVASC TABLETS 5MG',
                nameZh: '脈優錠５毫克',
                ingredients: 'AMLODIPINE (BESYLATE) 5 MG',
                form: '錠劑',
                sample: true,
            },
        ]);
    });

    test.each([
        ['脈優', 'BC21571100'],
        ['脈優錠5毫克', 'BC21571100'],
        ['ＮＯＲＶＡＳＣ　５ｍｇ/tab', 'BC21571100'],
        ['Amlodipine 5mg (脈優)', 'BC21571100'],
        ['amlodipine', 'BC21571100'],
        ['amlodipine 10', 'BC26467100'],
        ['bc2157', 'BC21571100'],
        ['庫魯化錠 500 毫克', 'BC071521G0'],
        ['福善美錠70毫克', 'BC23167100'],
        ['政德可化凝', 'AC55271100'],
        ['立普妥膜衣錠', 'BC22886100'],
        ['nitroglycerin 0.6mg', 'BC20802100'],
        ['諾和密斯30諾易筆', 'KC00820266'],
    ])('finds "%s" first', async (text, code) => {
        expect((await codesFor(text))[0]).toBe(code);
    });

    test.each(['', '%', '5', "'; --", '沒有這種藥'])(
        'finds nothing for "%s"',
        async (text) => {
            expect(await codesFor(text)).toEqual([]);
        },
    );

    test('is searched without a term or a code reaching the log', async () => {
        await search({ text: 'norvasc' });
        await patient.post('/drugs/search', {
            text: 'norvasc',
            codes: ['BC21571100'],
        });
        expect(server.logs.join()).toContain('/drugs/search');
        expect(server.logs.join()).not.toMatch(/norvasc|BC21571100/i);
    });

    test.each([
        {},
        { text: 'a', codes: [] },
        { text: 'a'.repeat(101) },
        { codes: Array(201).fill('A') },
    ])('refuses a search that is unclear or too long (%#)', async (body) => {
        expect((await patient.post('/drugs/search', body)).status).toBe(422);
    });
});

const PERIODS: Period[] = [
    {
        code: 'AC00001100',
        from: '2000101',
        name: 'FUTURE',
        ingredients: 'WRONG 1 MG',
    },
    { code: 'AC00001100', from: '1100101', to: '1991231' },
    {
        code: 'AC00001100',
        from: ' 990101',
        to: '1091231',
        name: 'FORMER',
        price: '0',
    },
    {
        code: 'A000002100',
        name: 'TESTOPINE',
        nameZh: '"範例"測試平',
        price: '0.00',
    },
    {
        code: 'AC00003100',
        name: 'TESTOPINE PLUS',
        from: '1150101',
        ingredients: 'TESTOPINE 5 MG+4028100600 12.5 MG',
    },
    {
        code: 'AC00003100',
        name: 'OLD',
        to: '1141231',
        ingredients: 'TESTOPINE 5 MG+OTHERIDE 12.5 MG',
    },
];
const FILE = drugFile(PERIODS);

describe('an imported table', () => {
    beforeAll(() => load(FILE));

    test('holds the row in force of each product, with sound ingredients, in place of the sample', async () => {
        expect(printed).toHaveBeenLastCalledWith(
            'Imported 3 drugs from 6 rows. Rows left out: 0.',
        );
        expect(
            await search({ codes: ['AC00001100', 'AC00003100', 'BC21571100'] }),
        ).toMatchObject([
            {
                name: 'TESTOPINE TABLETS 5MG',
                ingredients: 'TESTOPINE (BESYLATE) 5 MG',
                sample: false,
            },
            {
                name: 'TESTOPINE PLUS',
                ingredients: 'TESTOPINE 5 MG+OTHERIDE 12.5 MG',
            },
        ]);
    });

    test('ranks last what is no longer paid for', async () => {
        expect(await codesFor('testopine')).toEqual([
            'AC00001100',
            'AC00003100',
            'A000002100',
        ]);
    });

    test('leaves the medicine list, which decides who may join, alone', async () => {
        expect(
            JSON.stringify(await succeeded(server.get('/medicines'))),
        ).not.toMatch(/testopine/i);
    });

    test.each([
        ['another table', 'a,b\n1,2\n', /lacks the columns 藥品代號/],
        [
            'an archive',
            Buffer.from('PK\x03\x04\x14\x00\xff\xfe\n', 'latin1'),
            /unzipped, in UTF-8/,
        ],
        ['an empty file', '', /holds no drugs/],
        ['a header alone', HEADER, /holds no drugs/],
        [
            'a file cut in a row',
            FILE.slice(0, -200),
            /cut short or damaged at line 7/,
        ],
        [
            'a file cut between rows',
            drugFile(PERIODS.slice(0, 4)),
            /4 rows and the last import had 6/,
        ],
        [
            'dates rewritten by a spreadsheet',
            FILE.replace('1100101', '2021/1/1'),
            /Row 2: "2021\/1\/1" is no Minguo date/,
        ],
    ])('is not changed by %s', async (_, content, cause) => {
        const before = await search({ text: 'testopine' });
        await expect(load(content)).rejects.toThrow(cause);
        expect(await search({ text: 'testopine' })).toEqual(before);
    });

    test('is not changed by a file that is not there', async () => {
        await expect(
            importDrugs(server.db, [join(folder, 'none.csv')]),
        ).rejects.toThrow(/Cannot read .*ENOENT/);
    });

    test('is read alike with other line ends, blank rows and padded cells', async () => {
        const before = await search({ text: 'testopine' });
        await load(
            `${FILE.slice(1).replaceAll('\r\n', '\n\n').replaceAll(',AC0', ', ac0')}${','.repeat(19)}\n`,
        );
        expect(await search({ text: 'testopine' })).toEqual(before);
    });

    test('leaves out the odd bad row of a large file, and says so', async () => {
        const many = Array.from({ length: 1500 }, (_, at) => ({
            code: `AC${10_000 + at}100`,
        }));
        await load(drugFile([...many, { code: 'X' }]));
        expect(printed).toHaveBeenCalledWith('Row 1501: "X" is no drug code.');
        expect(await search({ codes: ['AC11499100'] })).toHaveLength(1);
        expect(await codesFor('testopine')).toHaveLength(20);
    });

    test('is replaced by a shorter one only when the operator says so, and a running server follows', async () => {
        await load(drugFile([{ code: 'AC00009100' }]), '--allow-fewer');
        expect(await codesFor('testopine')).toEqual(['AC00009100']);
    });
});

test('the command loads a new database, and the sample then stays out', async () => {
    const database = await createTestDatabase();
    onTestFinished(database.remove);
    for (const [name, value] of Object.entries({
        ...database.env,
        MODE: 'local',
    }))
        vi.stubEnv(name, value);
    await runCommand(['import-drugs', written(FILE)]).finally(() =>
        vi.unstubAllEnvs(),
    );
    const next = await serverForTest({ database });
    const codes = ['AC00001100', 'BC21571100'];
    expect(await search({ codes }, await next.signUpPatient())).toMatchObject([
        { code: codes[0] },
    ]);
    expect(await next.post('/drugs/search', { codes })).toMatchObject({
        status: 401,
    });
});
