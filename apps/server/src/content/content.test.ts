import {
    ARTICLE_CATEGORIES,
    HOUR,
    LANGUAGES,
    PARTNER_CATEGORIES,
} from '@medication-reminder/core';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { EDITOR, signInAsEditor } from '../admin/testing/editor';
import { starterMedicine, startTestServer, succeeded } from '../testing';
import { articles } from './tables';

const server = await startTestServer({ now: '2027-03-10T00:00:00Z' });
afterAll(() => server.close());
const patient = await server.signUpPatient();
const editor = await signInAsEditor(server);
const { orm } = server.db.privileged('operate');

const TEXT = {
    title: 'Foot care',
    body: 'Look daily.',
    category: 'care',
    locale: 'en',
} as const;
let written = 0;
// A duplicate would be refused.
const write = (fields = {}) =>
    succeeded(
        editor.post('/articles', {
            ...TEXT,
            body: `${TEXT.body} ${++written}`,
            ...fields,
        }),
    );
const approve = ({ id, revision }) =>
    editor.post(`/articles/${id}/approve`, { revision });
const listed = async (path: string, reader = patient) =>
    (await succeeded(reader.get(path))).items;

async function isVisible({ id }) {
    const inList = (await listed('/articles')).some((each) => each.id === id);
    expect((await patient.get(`/articles/${id}`)).status).toBe(
        inList ? 200 : 404,
    );
    return inList;
}

test.each([
    ['en', /119(?! in Taiwan)/],
    ['zh-TW', /(?<!台灣是 )119/],
])('samples in %s say that 119 holds in Taiwan', async (locale, bare) => {
    const bodies = (await listed(`/articles?locale=${locale}`))
        .map(({ body }) => body)
        .join();
    expect(bodies).toContain('119');
    expect(bodies).not.toMatch(bare);
});

test('samples cover every category, are labelled, and claim no review', async () => {
    for (const locale of LANGUAGES) {
        const samples = await listed(`/articles?locale=${locale}`);
        expect(samples.map(({ category }) => category).sort()).toEqual(
            [...ARTICLE_CATEGORIES, ...ARTICLE_CATEGORIES].sort(),
        );
        for (const sample of samples)
            expect(sample).toMatchObject({
                locale,
                sample: true,
                reviewedAt: null,
            });
    }
    const partners = await listed('/partner-services');
    expect(new Set(partners.map(({ category }) => category))).toEqual(
        new Set(PARTNER_CATEGORIES),
    );
    for (const { url, sample } of partners)
        expect([new URL(url).origin, sample]).toEqual([
            'https://example.com',
            true,
        ]);
});

test('an article shows only between its approval and its withdrawal', async () => {
    const draft = await write({ reviewStatus: 'approved', sample: true });
    expect(draft).toMatchObject({ reviewStatus: 'draft', sample: false });
    expect(await isVisible(draft)).toBe(false);

    const approved = await succeeded(approve(draft));
    expect(approved).toMatchObject({
        reviewedBy: EDITOR,
        publishedAt: approved.reviewedAt,
    });
    expect(approved.reviewedAt).toMatch(/^2027-03-10T00:0/);
    expect(await isVisible(draft)).toBe(true);
    expect(JSON.stringify(await listed('/articles'))).not.toContain(EDITOR);

    await succeeded(editor.post(`/articles/${draft.id}/withdraw`));
    expect(await isVisible(draft)).toBe(false);
});

test.each([
    { title: 'Other' },
    { body: 'Other' },
    { category: 'diet' as const },
    { medicineIds: [starterMedicine('warfarin').id] },
    { publishedAt: '2027-01-01T00:00:00.000Z' },
])(
    'the database makes a draft of an approved article on %o',
    async (change) => {
        const { id } = await succeeded(approve(await write()));
        const [edited] = await orm
            .update(articles)
            .set({ ...change, reviewStatus: 'approved' })
            .where(eq(articles.id, id))
            .returning();
        expect(edited).toMatchObject({
            reviewStatus: 'draft',
            reviewedBy: null,
            reviewedAt: null,
        });
    },
);

test('the database takes no approval without a reviewer, and keeps one through an empty save', async () => {
    const [{ id, revision, reviewStatus }] = await orm
        .insert(articles)
        .values({
            ...TEXT,
            reviewStatus: 'approved',
            publishedAt: '2027-01-01T00:00:00Z',
        })
        .returning();
    expect(reviewStatus).toBe('draft');
    await expect(
        orm
            .update(articles)
            .set({ reviewStatus: 'approved' })
            .where(eq(articles.id, id)),
    ).rejects.toThrow();

    const approved = await succeeded(approve({ id, revision }));
    expect(await succeeded(editor.put(`/articles/${id}`, approved))).toEqual(
        approved,
    );
});

test('nobody approves or overwrites a text that they have not seen', async () => {
    const seen = await write();
    const path = `/articles/${seen.id}`;
    await succeeded(
        editor.put(path, { ...seen, body: 'Changed by a colleague.' }),
    );
    for (const late of [await approve(seen), await editor.put(path, seen)])
        expect([late.status, late.body.reason]).toEqual([
            409,
            'changed_meanwhile',
        ]);
    expect(await isVisible(seen)).toBe(false);
});

test('a future-dated article waits for its date', async () => {
    const article = await write({ publishedAt: '2027-03-10T00:30:00Z' });
    await succeeded(approve(article));
    expect(await isVisible(article)).toBe(false);
    server.clock.advance(HOUR / 2);
    expect(await isVisible(article)).toBe(true);
});

test('inactive partners and medicines are absent', async () => {
    for (const resource of ['/partner-services', '/medicines']) {
        const [first, ...rest] = await listed(resource);
        await succeeded(
            editor.put(`${resource}/${first.id}`, { ...first, active: false }),
        );
        expect(await listed(resource)).toEqual(rest);
    }
});

test('articles and partners are for patients, who cannot write them', async () => {
    const viewer = await server.signUpViewer();
    for (const path of ['/articles', '/partner-services']) {
        expect(await listed(path, viewer)).toEqual([]);
        expect((await server.get(path)).status).toBe(401);
    }
    await expect(
        server.db
            .asUser(patient.user)
            .run({ text: "update articles set title = 'x'" }),
    ).rejects.toThrow('permission denied');
});

test('production starts with no content at all', async () => {
    const production = await startTestServer({ mode: 'production' });
    try {
        const team = await signInAsEditor(production);
        for (const path of [
            '/articles',
            '/partner-services',
            '/medicines',
            '/conditions',
        ])
            expect((await team.get(path)).body.items).toEqual([]);
    } finally {
        await production.close();
    }
});
