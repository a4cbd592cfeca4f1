import { ApiError } from '@/api/errors';
import * as core from '@medication-reminder/core';
import type { AxiosAdapter } from 'axios';
import {
    aPlan,
    aVisit,
    marked,
    nextId,
    taipei,
} from '../../../../packages/core/src/doses/testing/builders';
import { aPrescription } from '../../../../packages/core/src/prescriptions/testing/builders';
import {
    reading,
    target,
} from '../../../../packages/core/src/vitals/testing/readings';

// A patient with something on every screen, and a server that only recites it.
// The core's schemas keep the answers in shape; browser tests use the real server.

export const NOW = taipei('03-10 08:30');
const at = taipei('03-10 07:00').toISOString();
const [patientId, relativeId] = [nextId(), nextId()];
const medicine = { id: nextId(), name: 'Aspirin', nameZh: '阿斯匹靈' };

export const account = {
    id: patientId,
    identifier: 'patient@example.com',
    profile: {
        id: patientId,
        role: 'patient',
        displayName: 'Test Patient',
        birthYear: 1955,
        sex: 'female',
        timeZone: core.TAIPEI,
        medicineIds: [medicine.id],
        conditionIds: [],
    },
} as core.Account;

export const plan = aPlan({ times: ['08:00', '20:00'] });
export const visit = aVisit(taipei('03-12 14:30'), { notes: 'Fasting' });
const stamped = () => ({ id: nextId(), updatedAt: at, at });
export const meal = core.mealLogSchema.parse({
    ...stamped(),
    mealType: 'breakfast',
    description: 'Congee',
});
export const exercise = core.exerciseLogSchema.parse({
    ...stamped(),
    activity: 'Walk',
    minutes: 30,
    intensity: 'light',
});

const tables = {
    'plan-revisions': [
        plan,
        aPlan({ customName: 'Painkiller', asNeeded: true, times: [] }),
    ].map(core.firstRevision),
    'dose-events': [{ ...marked(plan, '03-09 08:00'), updatedAt: at }],
    supplies: [
        core.supplySchema.parse({
            id: plan.id,
            updatedAt: at,
            countedAt: at,
            count: 3,
            unitsPerDose: 1,
        }),
    ],
    stays: [],
    prescriptions: [aPrescription([plan], { date: '2027-02-15' })],
    visits: [aVisit(taipei('03-02 09:00')), visit],
    vitals: [
        reading('bp', '190/125', '03-09 21:00'),
        reading('bp', '128/82', '03-10 07:00', { note: 'Left arm' }),
        reading('weight', '61.5', '03-10 07:00'),
    ],
    'vital-targets': [
        target('bp', { id: core.targetIdFor('bp', null), high: 130 }),
    ],
    'measuring-plans': [],
    'meal-logs': [meal],
    'exercise-logs': [exercise],
    bookmarks: [],
};

export const article = core.articleSchema.parse({
    id: nextId(),
    title: 'Sample article',
    body: '## Heading\n\n**Bold** and a [link](https://example.com).\n\n- One\n- Two',
    category: 'care',
    locale: 'en',
    reviewStatus: 'approved',
    reviewedAt: at,
    sample: false,
});

const shared = {
    scopes: core.SCOPES,
    createdAt: at,
    patient: {
        name: 'Test Relative',
        timeZone: core.TAIPEI,
        lastSyncAt: at,
        allSyncedAt: at,
    },
    mayAlert: true,
    alerts: [],
    alertChannel: 'mail',
};
export const given = core.grantSchema.parse({
    ...shared,
    id: nextId(),
    side: 'given',
    patientId,
    viewerId: relativeId,
    viewer: {
        name: 'Test Relative',
        joinedAs: 'Test Relative',
        maskedContact: 'r***@example.com',
    },
    acknowledged: false,
});
export const received = core.grantSchema.parse({
    ...shared,
    id: nextId(),
    side: 'received',
    patientId: relativeId,
    viewerId: patientId,
});

const lists = {
    ...tables,
    medicines: [{ ...medicine, sponsorProduct: true, conditionTags: [] }],
    conditions: [],
    articles: [article],
    'partner-services': [
        core.partnerServiceSchema.parse({
            id: nextId(),
            category: 'food',
            title: 'Sample meals',
            titleZh: '範例餐點',
            summary: 'Delivered',
            summaryZh: '送到家',
            url: 'https://example.com',
            sample: true,
        }),
    ],
    'share/grants': [given, received],
    'share/departures': [],
    'share/invites': [
        core.openInviteSchema.parse({
            ...shared,
            id: nextId(),
            label: '',
            barredFor: [],
            expiresAt: taipei('03-12 07:00').toISOString(),
        }),
    ],
    'share/access-history': [
        core.accessLineSchema.parse({
            viewerId: relativeId,
            viewerName: 'Test Relative',
            maskedContact: 'r***@example.com',
            scope: 'vitals',
            at,
        }),
    ],
};

function answerTo(path: string, body: { cursor?: string }) {
    if (path in lists) return { items: lists[path], nextCursor: null };
    return {
        account,
        'auth/register': { challengeId: nextId() },
        config: core.operatorConfigSchema.parse({
            hotlineNumber: '0800 000 000',
            messagingUrl: null,
            privacyPolicyUrl: null,
            privacyPolicyVersion: '1',
            sample: true,
            hasWeather: true,
        }),
        sync: {
            cursor: '1',
            changes: Object.entries(body.cursor ? {} : tables).flatMap(
                ([table, rows]) => rows.map((row) => ({ table, row })),
            ),
            refused: [],
            more: false,
            reload: null,
            serverTime: new Date().toISOString(),
        },
    }[path];
}

export const recitingServer: AxiosAdapter = async (config) => {
    const data = answerTo(config.url.slice(1), JSON.parse(config.data ?? '{}'));
    if (!data) throw new ApiError(0, 'unreachable');
    return { data, status: 200, statusText: '', headers: {}, config };
};
