import { HOUR, MINUTE } from '@medication-reminder/core';
import { afterAll, expect, test, vi } from 'vitest';
import { starterCondition } from '../content/starterList';
import { conditions } from '../content/tables';
import {
    httpClient,
    PATIENT_PROFILE,
    starterMedicine,
    startTestServer,
    succeeded,
} from '../testing';
import { refusal } from '../testing/suite';
import { addEditorCommand, removeEditorCommand } from './commands';
import { removeEditor, setUpEditor } from './editors';
import { EDITOR, signInAsEditor } from './testing/editor';

const server = await startTestServer();
afterAll(() => server.close());
const logIn = (identifier: string, password: string) =>
    server.post('/admin/api/login', { identifier, password });

test("the content team's role reads its four tables and no other", async () => {
    await server.signUpPatient();
    const [tables] = await server.db.privileged('operate').run({
        text: "select relname from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm') order by 1",
    });
    const readable: string[] = [];
    for (const { relname } of tables)
        await server.db
            .asContentTeam()
            .run({ text: `select from ${relname}` })
            .then(
                () => readable.push(relname),
                (error) => expect(error.message).toMatch('permission denied'),
            );
    expect(tables).toContainEqual({ relname: 'profiles' });
    expect(readable).toEqual([
        'articles',
        'conditions',
        'medicines',
        'partner_services',
    ]);

    const [callable] = await server.db.asContentTeam().run({
        text: "select proname from pg_proc where pronamespace = 'public'::regnamespace and has_function_privilege(oid, 'execute')",
    });
    expect(callable).toEqual([]);
});

test("every admin route needs an editor's token, which opens nothing else", async () => {
    const patient = await server.signUpPatient();
    const { paths } = (await server.get('/openapi.json')).body;
    const guarded = Object.keys(paths).filter((path) =>
        /^\/admin\/api\/(?!login)/.test(path),
    );
    expect(guarded.length).toBeGreaterThan(8);
    for (const path of guarded)
        for (const method of Object.keys(paths[path]))
            for (const caller of [server, patient]) {
                const url = path.replace('{id}', patient.id);
                expect(
                    (await caller.call(method.toUpperCase(), url)).status,
                ).toBe(401);
            }
    expect((await logIn(patient.identifier, patient.password)).status).toBe(
        401,
    );

    const { token } = await signInAsEditor(server);
    const asEditor = httpClient(server.url, {
        authorization: `Bearer ${token}`,
    });
    expect((await asEditor.get('/account')).status).toBe(401);
});

test.each([
    ['signing out', (editor) => editor.post('/logout')],
    ['twelve hours', () => server.clock.advance(12 * HOUR)],
    ['a new password', () => setUpEditor(server.db, EDITOR)],
    ["the editor's removal", () => removeEditor(server.db, EDITOR)],
])('a sign-in ends with %s', async (_cause, end) => {
    const editor = await signInAsEditor(server);
    expect((await editor.get('/articles')).status).toBe(200);
    await end(editor);
    expect((await editor.get('/articles')).status).toBe(401);
});

test('guessing is throttled, and no secret reaches the log', async () => {
    const { password, token } = await signInAsEditor(server);
    for (let guess = 0; guess < 10; guess++)
        expect((await logIn(EDITOR, 'a wrong guess')).status).toBe(401);
    expect((await logIn(EDITOR, password)).status).toBe(429);
    server.clock.advance(15 * MINUTE);
    expect((await logIn(' Editor@Example.com ', password)).status).toBe(200);
    for (const secret of [password, token, 'a wrong guess'])
        expect(server.logs.join()).not.toContain(secret);
});

test('a partner needs an https page, and the catalogue loses no row', async () => {
    const editor = await signInAsEditor(server);
    const [partner] = (await editor.get('/partner-services')).body.items;
    const refused = await editor.post('/partner-services', {
        ...partner,
        url: 'http://example.com',
    });
    expect([refused.status, refused.body.reason]).toEqual([422, 'https_only']);
    expect(
        (await editor.delete(`/partner-services/${partner.id}`)).status,
    ).toBe(204);
    expect(
        (await editor.put(`/partner-services/${partner.id}`, partner)).status,
    ).toBe(404);

    expect(
        (await editor.delete(`/medicines/${starterMedicine('aspirin').id}`))
            .status,
    ).toBe(404);
    await expect(
        server.db.asContentTeam().run({ text: 'delete from medicines' }),
    ).rejects.toThrow('permission denied');
});

test('the commands print a password that works until the editor is removed', async () => {
    const print = vi.spyOn(console, 'log').mockImplementation(() => {});
    await expect(addEditorCommand(server.db, ['nurse'])).rejects.toThrow(
        'not an e-mail address',
    );
    await addEditorCommand(server.db, ['Nurse@Example.com']);
    const password = print.mock.lastCall?.[0].split(' ').at(-1);
    expect((await logIn('nurse@example.com', password)).status).toBe(200);

    await removeEditorCommand(server.db, ['nurse@example.com']);
    expect((await logIn('nurse@example.com', password)).status).toBe(401);
    await expect(
        removeEditorCommand(server.db, ['nurse@example.com']),
    ).rejects.toThrow('no editor');
    print.mockRestore();
});

const RESOURCES = {
    articles: { publishedAt: '2027-08-01T00:00:00.000Z' },
    'partner-services': { active: false },
    medicines: { active: false },
    conditions: { active: false },
};

test.each(Object.entries(RESOURCES))(
    "%s take no duplicate, and no save over a colleague's change",
    async (name, change) => {
        const editor = await signInAsEditor(server);
        const [model] = (await editor.get(`/${name}`)).body.items;
        const typed = {
            ...model,
            name: 'Twice',
            title: 'Twice',
            publishedAt: null,
        };
        const answers = await Promise.all(
            ['Twice', ' TWICE', 'Ｔｗｉｃｅ'].map((text) =>
                editor.post(`/${name}`, { ...typed, name: text, title: text }),
            ),
        );
        expect(answers.map(({ body }) => body.reason).sort()).toEqual([
            'duplicate',
            'duplicate',
            undefined,
        ]);
        const seen = answers.find(({ status }) => status === 201)!.body;
        const path = `/${name}/${seen.id}`;
        expect(
            await editor.put(path, { ...model, revision: seen.revision }),
        ).toMatchObject(refusal(409, 'duplicate'));

        await succeeded(editor.put(path, { ...seen, ...change }));
        expect(await editor.put(path, seen)).toMatchObject(
            refusal(409, 'changed_meanwhile'),
        );
        if (name === 'articles')
            expect((await editor.post(`${path}/approve`, seen)).status).toBe(
                409,
            );
        expect((await editor.get(`/${name}`)).body.items).toContainEqual(
            expect.objectContaining({ id: seen.id, ...change }),
        );
    },
);

test('a retired condition leaves the list, and stays with those who have it', async () => {
    const patient = await server.signUpPatient();
    const editor = await signInAsEditor(server);
    const { id, name, nameZh } = starterCondition('hypertension');
    // A duplicate from before they were refused must not stand in the way.
    await server.db
        .asContentTeam()
        .orm.insert(conditions)
        .values({ name, nameZh });
    await succeeded(
        editor.put(`/conditions/${id}`, { name, nameZh, active: false }),
    );
    await succeeded(editor.put(`/conditions/${id}`, { name, nameZh }));

    expect(
        JSON.stringify((await server.get('/conditions')).body),
    ).not.toContain(id);
    expect(
        (await patient.put('/profile', PATIENT_PROFILE)).body.conditionIds,
    ).toEqual([id]);
    await expect(server.signUpPatient()).rejects.toThrow('unknown_condition');
});
