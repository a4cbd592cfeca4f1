import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../testing';
import { buildCircle, type Caller, type Circle } from './testing/circle';
import {
    routeExpectations,
    type Expectation,
} from './testing/routeExpectations';
import { findTables, mentions, rowsIn } from './testing/tables';

let server: TestServer;
let circle: Circle;
let expectations: Record<string, Expectation>;
let routes: string[];

beforeAll(async () => {
    server = await startTestServer({ now: '2027-03-10T04:00:00Z' });
    circle = await buildCircle(server);
    expectations = routeExpectations(circle, server.clock.now());
    const { paths } = (await server.get('/openapi.json')).body;
    routes = Object.keys(paths).flatMap((path) =>
        Object.keys(paths[path]).map(
            (method) => `${method.toUpperCase()} ${path}`,
        ),
    );
});
afterAll(() => server.close());

/** Always asks for the owner's data, whether or not the route takes a patient. */
async function check(route: string, caller: Caller) {
    const { open, status, id, query, body, holds } = expectations[route]!;
    const [method = '', path = ''] = route.split(' ');
    const search = [`patientId=${circle.owner.id}`, query].filter(Boolean);
    const answer = await caller.client.call(
        method,
        `${path.replace('{id}', id ?? '')}?${search.join('&')}`,
        body?.(caller),
    );
    const label = `${route} as ${caller.name}`;
    const signedIn = typeof status === 'number' ? status : status(caller);
    expect
        .soft(answer.status, label)
        .toBe(open || caller.person ? signedIn : 401);
    expect.soft(circle.leaksIn(answer.body, caller), label).toEqual([]);
    if (!open)
        expect
            .soft(answer.headers.get('cache-control'), label)
            .toBe('no-store');
    const wanted = answer.status === 200 && holds?.(caller);
    if (wanted)
        expect.soft(JSON.stringify(answer.body), label).toContain(wanted);
}

/** All but the access history, to which a viewer's reads rightly add. */
async function ownersRows() {
    const db = server.db.privileged('operate');
    const rows = [];
    for (const { name } of await findTables(db))
        if (name !== 'access_log') rows.push(...(await rowsIn(db, name)));
    return rows.filter((row) => mentions(row, circle.owner.id));
}

it('has an expectation for every route, in testing/routeExpectations.ts', () => {
    expect(Object.keys(expectations).sort()).toEqual(routes.toSorted());
});

it('gives each caller what is theirs, and lets only the owner change anything', async () => {
    const stated = routes.filter((route) => route in expectations);
    const before = await ownersRows();
    expect(circle.callers).toHaveLength(20);
    for (const caller of circle.callers) {
        if (caller.isOwner) expect(await ownersRows()).toEqual(before);
        // Reads come first, while all that they look for is still there.
        for (const method of ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'])
            for (const route of stated)
                if (route.startsWith(method)) await check(route, caller);
    }
    expect(await ownersRows()).not.toEqual(before);
}, 120_000);
