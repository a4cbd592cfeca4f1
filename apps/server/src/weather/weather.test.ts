import Fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../testing';

const RECORD = {
    tempC: 18.4,
    humidity: 88,
    description: 'Rain',
    aqi: 4,
    pm25: 61,
};
let answer: [status: number, body: unknown] = [200, RECORD];
const asked: { query: unknown; authorization?: string }[] = [];
const source = Fastify().get('/now', ({ query, headers }, reply) => {
    asked.push({ query, authorization: headers.authorization });
    return reply.code(answer[0]).send(answer[1]);
});
const WEATHER_URL = `${await source.listen({ host: '127.0.0.1', port: 0 })}/now?key=operator-key`;

const local = await startTestServer();
const production = await startTestServer({ mode: 'production' });
afterAll(() =>
    Promise.all([local.close(), production.close(), source.close()]),
);
const patient = await local.signUpPatient();
const member = await production.signUpViewer();

test('outside production the fixed record is labelled as a sample', async () => {
    const sample = {
        tempC: 27,
        humidity: 70,
        description: 'Cloudy',
        aqi: 2,
        pm25: 14,
        sample: true,
    };
    expect((await patient.get('/weather?city=Taipei')).body).toEqual(sample);
    expect(
        (await patient.get('/weather?lat=25&lon=121.5&language=zh-TW')).body,
    ).toEqual({
        ...sample,
        description: '多雲',
    });
});

test.each([
    ['', 'no_place'],
    ['lat=25', 'no_place'],
    ['lat=&lon=', 'required'],
    ['lat=91&lon=0', 'invalid_input'],
    ['lat=north&lon=0', 'invalid_input'],
    ['city=Atlantis', 'unknown_city'],
])('"%s" is refused', async (query, reason) => {
    const { status, body } = await patient.get(`/weather?${query}`);
    expect([status, body.reason]).toEqual([422, reason]);
});

test("production has no weather but the operator's", async () => {
    const without = await member.get('/weather?city=Taipei');
    expect([without.status, without.body.reason]).toEqual([
        503,
        'no_weather_source',
    ]);

    await production.restart({ env: { WEATHER_URL } });
    expect((await member.get('/weather?city=台南')).body).toEqual({
        ...RECORD,
        sample: false,
    });
    await member.get('/weather?lat=25.03396&lon=121.56447&language=zh-TW');
    expect(asked).toEqual([
        { query: { key: 'operator-key', city: 'Tainan', language: 'en' } },
        {
            query: {
                key: 'operator-key',
                lat: '25',
                lon: '121.6',
                language: 'zh-TW',
            },
        },
    ]);

    for (answer of [
        [500, RECORD],
        [200, '<html>'],
        [200, { ...RECORD, aqi: 155 }],
    ] as (typeof answer)[]) {
        const { status, body } = await member.get('/weather?city=Taipei');
        expect([status, body.reason]).toEqual([503, 'weather_unavailable']);
    }
    expect(production.logs.join()).not.toMatch(/operator-key|121\.5/);
});
