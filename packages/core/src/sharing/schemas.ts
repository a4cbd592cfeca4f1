import { z } from 'zod';
import { idSchema, instantSchema, LIMITS } from '../common';
import { SCOPES } from './scopes';

export const MAX_OPEN_INVITES = 100;

const scopeSchema = z.enum(SCOPES, 'unknown_scope');

/** Without repeats and in a fixed order, so that two sets compare as lists. */
const scopesSchema = z
    .array(scopeSchema)
    .overwrite((chosen) =>
        [...new Set(chosen)].sort(
            (a, b) => SCOPES.indexOf(a) - SCOPES.indexOf(b),
        ),
    );

export const inviteInputSchema = z.object({
    scopes: scopesSchema.min(1, 'no_scope'),
});

export const openInviteSchema = z.object({
    id: idSchema,
    scopes: scopesSchema,
    createdAt: instantSchema,
    expiresAt: instantSchema,
});
export type OpenInvite = z.infer<typeof openInviteSchema>;

/** The only answer that holds the code: the server keeps just its hash. */
export const newInviteSchema = openInviteSchema.extend({ code: z.string() });
export type NewInvite = z.infer<typeof newInviteSchema>;

export const redeemSchema = z.object({
    code: z
        .string()
        .min(1, 'required')
        .max(LIMITS.noteLength, `too_long:${LIMITS.noteLength}`),
});

export const scopeChangeSchema = z.object({
    /** None pauses the share without ending it. */
    scopes: scopesSchema,
    /** What the caller saw, so that a stale screen turns nothing back on. */
    previousScopes: scopesSchema.optional(),
});
export type ScopeChange = z.infer<typeof scopeChangeSchema>;

const grantFields = {
    id: idSchema,
    patientId: idSchema,
    viewerId: idSchema,
    scopes: scopesSchema,
    createdAt: instantSchema,
};

const givenGrantSchema = z.object({
    ...grantFields,
    side: z.literal('given'),
    viewer: z.object({ name: z.string(), maskedContact: z.string() }),
    /** Whether the patient has answered the notice about this viewer. */
    acknowledged: z.boolean(),
});
export type GivenGrant = z.infer<typeof givenGrantSchema>;

/** All that a viewer learns of the patient, beside the granted rows. */
const receivedGrantSchema = z.object({
    ...grantFields,
    side: z.literal('received'),
    patient: z.object({
        name: z.string(),
        timeZone: z.string(),
        lastSyncAt: instantSchema.nullable(),
    }),
});
export type ReceivedGrant = z.infer<typeof receivedGrantSchema>;

export const grantSchema = z.discriminatedUnion('side', [
    givenGrantSchema,
    receivedGrantSchema,
]);
export type Grant = z.infer<typeof grantSchema>;

/** A viewer's first look at a scope within one hour. */
export const accessLineSchema = z.object({
    viewerId: idSchema,
    viewerName: z.string(),
    scope: scopeSchema,
    at: instantSchema,
});
export type AccessLine = z.infer<typeof accessLineSchema>;
