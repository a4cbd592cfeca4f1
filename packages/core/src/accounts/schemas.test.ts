import { expect, test } from 'vitest';
import {
    deleteAccountSchema,
    loginSchema,
    profileInputSchema,
    registerSchema,
    requestResetSchema,
    resetPasswordSchema,
    verifyCodeSchema,
} from '.';
import { refusalsOf } from '../common/testing/refusals';

const ID = '00000000-0000-4000-8000-000000000001';

test('registering needs an identifier, eight characters and consent', () => {
    const form = {
        identifier: '0912345678',
        password: ' 234567 ',
        privacyConsent: true,
    };
    expect(registerSchema.parse(form)).toEqual({ ...form, language: 'zh-TW' });
    expect(
        refusalsOf(registerSchema, {
            identifier: ' ',
            password: '1234567',
            privacyConsent: false,
        }),
    ).toEqual([
        'identifier: required',
        'password: password_too_short:8',
        'privacyConsent: consent_required',
    ]);
    expect(
        refusalsOf(registerSchema, { ...form, password: 'x'.repeat(201) }),
    ).toEqual(['password: too_long:200']);
});

test('a one-time code is read whatever its width, spaces and hyphens', () => {
    const typed = (code: string) => ({ challengeId: ID, code });
    expect(verifyCodeSchema.parse(typed('１２３ 4-56')).code).toBe('123456');
    expect(refusalsOf(verifyCodeSchema, typed(' - '))).toEqual([
        'code: required',
    ]);
});

test('a viewer gives a name alone, and a patient declares eligibility', () => {
    const person = { displayName: 'Sample', timeZone: 'Asia/Taipei' };
    const viewer = { role: 'viewer', ...person };
    expect(profileInputSchema.parse({ ...viewer, birthYear: 1954 })).toEqual(
        viewer,
    );
    const patient = {
        role: 'patient',
        ...person,
        birthYear: 1954,
        sex: 'female',
        medicineIds: [ID],
        eligibilityConfirmed: true,
    };
    expect(profileInputSchema.parse(patient)).toEqual({
        ...patient,
        conditionIds: [],
    });
    expect(
        refusalsOf(profileInputSchema, {
            ...patient,
            sex: undefined,
            medicineIds: Array(201).fill(ID),
            eligibilityConfirmed: false,
        }),
    ).toEqual([
        'sex: required',
        'medicineIds: too_many:200',
        'eligibilityConfirmed: declaration_required',
    ]);
});

test('signing in and deleting take any password, and a reset only a long one', () => {
    const empty = { identifier: '', password: '' };
    expect(refusalsOf(loginSchema, empty)).toEqual([
        'identifier: required',
        'password: required',
    ]);
    expect(refusalsOf(requestResetSchema, empty)).toEqual([
        'identifier: required',
    ]);
    expect(refusalsOf(deleteAccountSchema, empty)).toEqual([
        'password: required',
    ]);

    const short = {
        identifier: 'a',
        challengeId: ID,
        code: '1',
        password: 'short',
    };
    expect(refusalsOf(loginSchema, short)).toEqual([]);
    expect(
        refusalsOf(resetPasswordSchema, { ...short, challengeId: '1' }),
    ).toEqual(['challengeId: invalid_id', 'password: password_too_short:8']);
});
