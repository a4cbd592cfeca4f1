import { z } from 'zod';
import {
    idSchema,
    instantSchema,
    languageSchema,
    nameSchema,
    textSchema,
    timeZoneSchema,
} from '../common';

export const SEXES = ['female', 'male', 'other'] as const;
export const MIN_PASSWORD_LENGTH = 8;
export const CODE_LENGTH = 6;
export const EARLIEST_BIRTH_YEAR = 1900;

/** A phone number or e-mail address as typed. The server normalises it. */
const identifier = textSchema(254).min(1, 'required');
const password = z.string().min(1, 'required').max(200, 'too_long:200');
const newPassword = password.min(
    MIN_PASSWORD_LENGTH,
    `password_too_short:${MIN_PASSWORD_LENGTH}`,
);
/** The language of the message that carries the code. */
const language = languageSchema.default('zh-TW');

export const registerSchema = z.object({
    identifier,
    password: newPassword,
    privacyConsent: z.literal(true, 'consent_required'),
    language,
});

export const challengeSchema = z.object({ challengeId: idSchema });

export const verifyCodeSchema = challengeSchema.extend({
    code: textSchema(40)
        .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
        .min(1, 'required'),
});

export const loginSchema = z.object({ identifier, password });
export const refreshSchema = z.object({ refreshToken: textSchema(500).min(1) });
export const requestResetSchema = z.object({ identifier, language });
export const resetPasswordSchema = verifyCodeSchema.extend({
    password: newPassword,
});
export const deleteAccountSchema = z.object({ password });
export const changePasswordSchema = z.object({ password, newPassword });
export type PasswordChange = z.infer<typeof changePasswordSchema>;

export const tokensSchema = z.object({
    accessToken: z.string(),
    refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

const person = { displayName: nameSchema, timeZone: timeZoneSchema };
const chosenIds = z.array(idSchema).max(200, 'too_many:200');

/** The profile as the sender last saw it; empty if it saw none. */
const previous = z
    .object({
        displayName: nameSchema,
        birthYear: z.int().nullable(),
        sex: z.enum(SEXES).nullable(),
        medicineIds: chosenIds,
        conditionIds: chosenIds,
    })
    .partial()
    .optional();

export const profileInputSchema = z.discriminatedUnion('role', [
    z.object({ role: z.literal('viewer'), ...person, previous }),
    z.object({
        role: z.literal('patient'),
        ...person,
        previous,
        birthYear: z.int().min(EARLIEST_BIRTH_YEAR).max(2099),
        sex: z.enum(SEXES, 'required'),
        medicineIds: chosenIds,
        conditionIds: chosenIds.default([]),
        eligibilityConfirmed: z.literal(true, 'declaration_required'),
    }),
]);
export type ProfileInput = z.infer<typeof profileInputSchema>;

/** A profile's id is its account's. */
export const profileSchema = z.object({
    id: idSchema,
    role: z.enum(['patient', 'viewer']),
    ...person,
    birthYear: z.int().nullable(),
    sex: z.enum(SEXES).nullable(),
    medicineIds: chosenIds,
    conditionIds: chosenIds,
    eligibilityConfirmedAt: instantSchema.nullable(),
    createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** From `GET /account`. `profile` is null until setup is done. */
export const accountSchema = z.object({
    id: idSchema,
    identifier: z.string(),
    profile: profileSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;
