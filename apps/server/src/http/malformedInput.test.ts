import { doseIdFor, TABLE_NAMES, TAIPEI } from '@medication-reminder/core';
import fc from 'fast-check';
import type { InjectOptions } from 'fastify';
import { expect, test } from 'vitest';
import { signInAsEditor } from '../admin/testing/editor';
import { rowFor } from '../records/testing/rows';
import { PATIENT_PROFILE, succeeded } from '../testing';
import {
    exampleOf,
    pathsIn,
    replaced,
    type Operation,
} from '../testing/examples';
import { serverForFile } from '../testing/suite';
import { throttleCounts } from '../throttles/tables';

// Each route of the OpenAPI document gets a request that passes validation,
// and then that request with one or two of its values spoiled.

const RUNS_PER_ROUTE = Number(process.env.FUZZ_RUNS ?? 40);
const NOW = '2027-03-10T00:00:00.000Z';
const ID = '11111111-1111-4111-8111-111111111111';
const DEEP = 'stands for deep nesting, which JSON.stringify cannot write';
const SQL =
    /\bselect\b.*\bfrom\b|insert into|violates|syntax error|Failed query/i;

const MALFORMED: unknown[] = [
    ...['', ' ', 'a\0b', '\ud800', 'x\udfff', '\\u0000', 'x'.repeat(70_000)],
    ...[
        "'); drop table records; --",
        '{a,"b}',
        '%',
        '__proto__',
        'constructor',
    ],
    ...['0000-01-01', '9999-12-31', '2027-02-30', '2099-12-31', '2000-01-01'],
    ...[
        '0000-01-01T00:00:00Z',
        '9999-12-31T23:59:59-23:59',
        '2027-03-10T24:00:00Z',
    ],
    ...['2000-01-01T00:00:00+23:59', '2099-12-31T23:59:59.999999999-23:59'],
    ...[
        'Mars/Olympus',
        '+25:00',
        '24:00',
        'infinity',
        'NaN',
        ID.replace(/1/g, '0'),
    ],
    ...[0, -1, 0.1, 2 ** 31, 2 ** 53 - 1, -1e308, true, null, undefined],
    ...[[], {}, [null], { toString: 1 }, Array(2000).fill(ID), DEEP],
];
const malformed = fc.oneof(
    { arbitrary: fc.constantFrom(...MALFORMED), weight: 8 },
    { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
    { arbitrary: fc.jsonValue(), weight: 1 },
);

const server = await serverForFile({ now: NOW });
server.clock.freeze();
const patient = await server.signUpPatient();
const { cursor } = await succeeded(
    patient.post('/sync', { cursor: null, changes: [] }),
);

const KNOWN = {
    ...PATIENT_PROFILE,
    'format uuid': ID,
    'format date-time': NOW,
    'format date': '2027-03-10',
    identifier: 'somebody@example.com',
    patientId: patient.id,
    cursor: `${NOW}_${ID}`,
    from: '2027-03-01',
    to: NOW,
    times: ['08:00'],
    time: '08:00',
    startTime: '08:00',
    move: { from: NOW, to: '2027-03-11T00:00:00.000Z' },
    timeZone: TAIPEI,
    url: 'https://example.com/',
    code: 'ABCD2345',
    city: 'Taipei',
    lat: 25,
    lon: 121.5,
    recordedOnly: false,
    addIfDeleted: false,
};
const VITALS = { type: 'bp', v1: 120, v2: 80, glucoseContext: null };
const KNOWN_BY_PATH: Record<string, object> = {
    '/vitals/{id}': VITALS,
    '/vital-targets/{id}': {
        ...VITALS,
        low: 90,
        high: 130,
        low2: 60,
        high2: 80,
    },
    '/stays/{id}': { from: '2027-03-01T00:00:00.000Z' },
    // Its example is no as-needed plan.
    '/med-plans/{id}': { asNeededLimit: null, monthly: null },
    '/dose-events/{id}': { id: doseIdFor(ID, NOW) },
    '/measuring-plans/{id}': { kind: 'times', type: 'glucose' },
    '/drugs/search': { text: undefined },
    '/share/access-history': { cursor: `${NOW}_${ID}_vitals` },
    '/sync': {
        cursor,
        changes: TABLE_NAMES.map((table) => ({
            table,
            row: rowFor(table, NOW),
            deleted: false,
        })),
    },
};

type Parts = { path: object; query: object; body?: unknown };

function validRequest(
    path: string,
    { parameters = [], requestBody }: Operation,
): Parts {
    const known = { ...KNOWN, ...KNOWN_BY_PATH[path] };
    const valuesIn = (place: string) => {
        const here = parameters.filter((parameter) => parameter.in === place);
        const properties = Object.fromEntries(
            here.map(({ name, schema }) => [name, schema]),
        );
        return exampleOf({ type: 'object', properties }, known) as object;
    };
    const body = requestBody?.content['application/json']?.schema;
    return {
        path: valuesIn('path'),
        query: valuesIn('query'),
        body: body && exampleOf(body, known),
    };
}

function inUrl(value: unknown): string {
    const text =
        typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
    return text.isWellFormed() ? encodeURIComponent(text) : '%ED%A0%80';
}

async function send(
    method: string,
    pattern: string,
    parts: Parts,
    token: string,
) {
    const path = pattern.replace(/\{(\w+)\}/g, (_, name) =>
        inUrl(parts.path[name]),
    );
    const query = Object.entries(parts.query)
        .filter(([, value]) => value !== undefined)
        .flatMap(([name, value]) =>
            [value].flat().map((each) => `${name}=${inUrl(each)}`),
        );
    const answer = await server.app.inject({
        method: method as InjectOptions['method'],
        url: `${path}?${query.join('&')}`,
        headers: {
            authorization: `Bearer ${token}`,
            'content-type': 'application/json',
        },
        payload: JSON.stringify(parts.body)?.replaceAll(
            `"${DEEP}"`,
            '['.repeat(20_000) + ']'.repeat(20_000),
        ),
    });
    // A throttle that stayed shut would hide the rest of its route.
    if (answer.statusCode === 429)
        await server.db.privileged('operate').orm.delete(throttleCounts);
    return answer;
}

const { paths } = await succeeded(server.get('/openapi.json'));
const routes = Object.entries<Record<string, Operation>>(paths)
    .flatMap(([path, methods]) =>
        Object.entries(methods).map(
            ([method, operation]) =>
                [
                    method.toUpperCase(),
                    path,
                    validRequest(path, operation),
                ] as const,
        ),
    )
    .filter(([, , parts]) => pathsIn(parts).some(isInput));

function isInput(path: string[]) {
    return path.length > 1;
}

test('the document lists the routes', () => {
    expect(routes.length).toBeGreaterThan(50);
});

const editor = await signInAsEditor(server);

test.each(routes)(
    '%s %s never fails on malformed input',
    async (method, path, valid) => {
        const token = path.startsWith('/admin')
            ? editor.token
            : patient.tokens.accessToken;
        const untouched = await send(method, path, valid, token);
        // A new route whose input the schema cannot tell needs a line in KNOWN.
        expect(untouched.statusCode, untouched.body).not.toBe(422);

        const places = pathsIn(valid).filter(
            (place) => isInput(place) || (place[0] === 'body' && valid.body),
        );
        const spoiled = fc.array(
            fc.tuple(fc.constantFrom(...places), malformed),
            { minLength: 1, maxLength: 2 },
        );
        await fc.assert(
            fc.asyncProperty(spoiled, async (changes) => {
                const parts = changes.reduce(
                    (request, [place, value]) =>
                        replaced(request, place, value),
                    valid,
                );
                server.logs.length = 0;
                const answer = await send(method, path, parts, token);
                const logged = server.logs.join('');
                expect(answer.statusCode, logged).toBeLessThan(500);
                expect(logged).not.toMatch(SQL);
                if (answer.statusCode < 400) return;
                expect(answer.body).not.toMatch(SQL);
                expect(answer.json()).toEqual({
                    reason: expect.stringMatching(/^[a-z][a-z\d_]*$/),
                    message: expect.any(String),
                });
            }),
            {
                seed: 20270310 + path.length,
                numRuns: RUNS_PER_ROUTE,
                endOnFailure: true,
            },
        );
    },
);
