import { expect, test } from 'vitest';
import {
    grantChangeSchema,
    grantSchema,
    inviteInputSchema,
    redeemSchema,
} from '.';
import { refusalsOf } from '../common/testing/refusals';

test('scopes come without repeats, in one order', () => {
    expect(
        inviteInputSchema.parse({
            scopes: ['visits', 'dietExercise', 'vitals', 'meds', 'vitals'],
        }).scopes,
    ).toEqual(['vitals', 'meds', 'visits', 'dietExercise']);
});

test('an invite needs a known scope, while a grant may be left with none', () => {
    expect(refusalsOf(inviteInputSchema, { scopes: [] })).toEqual([
        'scopes: no_scope',
    ]);
    expect(refusalsOf(inviteInputSchema, { scopes: ['bookmarks'] })).toEqual([
        'scopes,0: unknown_scope',
    ]);
    expect(grantChangeSchema.parse({ scopes: [] })).toEqual({ scopes: [] });
});

test("a received grant holds the patient's name, zone and last sync, and no more", () => {
    const id = '00000000-0000-4000-8000-000000000001';
    const patient = {
        name: 'Sample',
        timeZone: 'UTC',
        lastSyncAt: null,
        allSyncedAt: null,
    };
    const grant = {
        id,
        patientId: id,
        viewerId: id,
        scopes: ['vitals'],
        createdAt: '2027-03-10T00:00:00.000Z',
        side: 'received',
        mayAlert: false,
        alerts: [],
        alertChannel: null,
        patient,
    };
    expect(
        grantSchema.parse({
            ...grant,
            patient: { ...patient, identifier: 'patient@example.com' },
            viewer: { name: 'Another', maskedContact: '0912•••678' },
        }),
    ).toEqual(grant);
});

test('a code to redeem may be a whole pasted message, but not nothing', () => {
    const refusals = (length: number) =>
        refusalsOf(redeemSchema, { code: 'x'.repeat(length) });
    expect([0, 1000, 1001].map(refusals)).toEqual([
        ['code: required'],
        [],
        ['code: too_long:1000'],
    ]);
});
