import { SCOPES } from '@medication-reminder/core';
import { rowFor } from '../../records/testing/rows';
import { PATIENT_PROFILE, VIEWER_PROFILE } from '../../testing';
import { SCOPE_OF, type Caller, type Circle, type Resource } from './circle';

export interface Expectation {
    /** Needs no token, and holds nobody's data. */
    open?: true;
    /** For a signed-in caller. Unless the route is open, the signed-out get 401. */
    status: number | ((caller: Caller) => number);
    /** What takes the place of `{id}`. */
    id?: string;
    query?: string;
    body?: (caller: Caller) => unknown;
    /** Text that an answer of 200 must hold, so that an empty one fails. */
    holds?: (caller: Caller) => string | false;
}
type Expectations = Record<string, Expectation>;

const ANY_ID = '00000000-0000-4000-8000-000000000000';

const open = (status: number): Expectation => ({ open: true, status });
const patients = (status: number) => (caller: Caller) =>
    caller.isPatient ? status : 403;
const ownerOnly = (status: number) => (caller: Caller) =>
    caller.isOwner ? status : 404;
const forOwner = (text: string) => (caller: Caller) => caller.isOwner && text;
const each = (routes: string[], expectation: Expectation): Expectations =>
    Object.fromEntries(routes.map((route) => [route, expectation]));

/** Writes name the owner's row and the owner, and must land on the caller's own. */
function recordRoutes({ owner, rows }: Circle, now: string): Expectations {
    const theirs = {
        profileId: owner.id,
        patientId: owner.id,
        ownerId: owner.id,
    };
    const routes = Object.entries(SCOPE_OF).flatMap(([name, scope]) => {
        const row = rows[name as Resource];
        const { id, updatedAt } = row;
        const list: Expectation = {
            status: ({ isOwner, scopes }) =>
                isOwner || (scope && scopes.includes(scope)) ? 200 : 403,
            holds: () => updatedAt,
        };
        const put: Expectation = {
            status: patients(200),
            id,
            body: () => ({
                ...row,
                ...theirs,
                customName: 'Mine',
                updatedAt: now,
            }),
        };
        const remove: Expectation = {
            status: patients(204),
            id,
            query: `updatedAt=${now}`,
        };
        return [
            [`GET /${name}`, list],
            [`PUT /${name}/{id}`, put],
            ...(name === 'plan-revisions'
                ? []
                : [[`DELETE /${name}/{id}`, remove]]),
        ];
    });
    const change = { table: 'visits', row: rowFor('visits', now, theirs) };
    return {
        ...Object.fromEntries(routes),
        'POST /sync': {
            status: patients(200),
            body: () => ({
                cursor: null,
                changes: [change],
                sentAt: now,
                ...theirs,
            }),
            holds: forOwner('Secretamol'),
        },
    };
}

function shareRoutes({ owner, otherGrant, openInvite }: Circle): Expectations {
    const { id } = otherGrant;
    return {
        'GET /share/invites': { status: 200, holds: forOwner(openInvite.id) },
        'POST /share/invites': {
            status: patients(201),
            body: () => ({ scopes: SCOPES, patientId: owner.id }),
        },
        'DELETE /share/invites/{id}': {
            status: ownerOnly(204),
            id: openInvite.id,
        },
        'POST /share/redeem': {
            status: 404,
            body: () => ({ code: 'AAAAAAAA' }),
        },
        'GET /share/grants': {
            status: 200,
            holds: ({ isOwner, scopes }) =>
                (isOwner || scopes.length > 0) && owner.id,
        },
        'PATCH /share/grants/{id}': {
            status: ownerOnly(200),
            id,
            body: () => ({ scopes: SCOPES }),
        },
        'POST /share/grants/{id}/acknowledge': { status: ownerOnly(204), id },
        'DELETE /share/grants/{id}': { status: ownerOnly(204), id },
        // Only that grant's viewer may, who is none of these callers.
        'PUT /share/grants/{id}/alerts': {
            status: ownerOnly(403),
            id,
            body: () => ({ kinds: [] }),
        },
        'POST /share/grants/{id}/prints': {
            status: ownerOnly(403),
            id,
            body: () => ({ printout: 'report' }),
        },
        'GET /share/departures': { status: 200, holds: forOwner('Passer-by') },
        'GET /share/access-history': {
            status: 200,
            holds: forOwner('Other Viewer'),
        },
    };
}

function accountRoutes({ owner }: Circle): Expectations {
    return {
        // Sent without a body: a token alone gets nobody anything here.
        ...each(
            [
                'POST /auth/register',
                'POST /auth/verify-code',
                'POST /auth/login',
                'POST /auth/refresh',
                'POST /auth/logout',
                'POST /auth/request-reset',
                'POST /auth/reset-password',
            ],
            open(422),
        ),
        'GET /account': { status: 200, holds: forOwner(owner.identifier) },
        'GET /account/export': { status: 200, holds: forOwner('Secretamol') },
        'DELETE /account': {
            status: 401,
            body: () => ({ password: 'not it' }),
        },
        'POST /account/password': {
            status: 401,
            body: () => ({ password: 'not it', newPassword: 'a new password' }),
        },
        'GET /profile/choices': { status: 200 },
        'GET /profile': { status: 200, holds: (caller) => caller.person!.id },
        'PUT /profile': {
            status: 200,
            body: ({ isPatient }) => ({
                ...(isPatient ? PATIENT_PROFILE : VIEWER_PROFILE),
                id: owner.id,
            }),
        },
    };
}

const CONTENT_ROUTES: Expectations = {
    ...each(
        [
            'GET /healthz',
            'GET /config',
            'GET /openapi.json',
            'GET /medicines',
            'GET /conditions',
        ],
        open(200),
    ),
    'GET /articles': { status: 200 },
    'GET /articles/{id}': { status: 404, id: ANY_ID },
    'GET /partner-services': { status: 200 },
    'POST /drugs/search': { status: 200, body: () => ({ text: 'norvasc' }) },
    'GET /weather': { status: 200, query: 'city=Taipei' },
};

const ADMIN_ROUTES: Expectations = {
    'POST /admin/api/login': open(422),
    ...each(
        [
            ...[
                'articles',
                'partner-services',
                'medicines',
                'conditions',
            ].flatMap((name) => [
                `GET /admin/api/${name}`,
                `POST /admin/api/${name}`,
                `PUT /admin/api/${name}/{id}`,
            ]),
            'DELETE /admin/api/articles/{id}',
            'DELETE /admin/api/partner-services/{id}',
            'POST /admin/api/articles/{id}/approve',
            'POST /admin/api/articles/{id}/withdraw',
            'POST /admin/api/logout',
        ],
        { status: 401, id: ANY_ID },
    ),
};

/** Every route of the API needs an entry: who may call it, and what they get. */
export function routeExpectations(circle: Circle, now: Date): Expectations {
    return {
        ...recordRoutes(circle, now.toISOString()),
        ...shareRoutes(circle),
        ...accountRoutes(circle),
        ...CONTENT_ROUTES,
        ...ADMIN_ROUTES,
    };
}
