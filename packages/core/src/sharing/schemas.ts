import { z } from 'zod';
import {
    idSchema,
    instantSchema,
    languageSchema,
    LIMITS,
    textSchema,
} from '../common';
import { ALERT_CHANNELS, ALERT_KINDS, SCOPES } from './scopes';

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
    /** Whom it is meant for. Only the patient ever sees it. */
    label: textSchema(LIMITS.nameLength).default(''),
});
export type InviteInput = z.infer<typeof inviteInputSchema>;

export const openInviteSchema = z.object({
    id: idSchema,
    scopes: scopesSchema,
    label: z.string(),
    createdAt: instantSchema,
    expiresAt: instantSchema,
    /** Names of those whose share has ended since it was made: it refuses them. */
    barredFor: z.array(z.string()),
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

export const grantChangeSchema = z
    .object({
        /** None pauses the share without ending it. */
        scopes: scopesSchema.optional(),
        /** What the caller saw, so that a stale screen turns nothing back on. */
        previousScopes: scopesSchema.optional(),
        /** The patient's consent to alerts. The viewer then chooses among them. */
        mayAlert: z.boolean().optional(),
    })
    .refine(({ scopes, mayAlert }) => scopes || mayAlert !== undefined, {
        path: ['scopes'],
        error: 'required',
    });
export type GrantChange = z.infer<typeof grantChangeSchema>;

const alertKindsSchema = z
    .array(z.enum(ALERT_KINDS, 'unknown_alert'))
    .overwrite((chosen) => [...new Set(chosen)]);

export const alertChoiceSchema = z.object({
    /** None turns them off. */
    kinds: alertKindsSchema,
    /** Of the messages. */
    language: languageSchema.default('zh-TW'),
});
export type AlertChoice = z.infer<typeof alertChoiceSchema>;

export const PRINTOUTS = ['report', 'pillChart'] as const;
export type Printout = (typeof PRINTOUTS)[number];
export const printSchema = z.object({ printout: z.enum(PRINTOUTS) });

const grantFields = {
    id: idSchema,
    patientId: idSchema,
    viewerId: idSchema,
    scopes: scopesSchema,
    createdAt: instantSchema,
    /** All that a viewer learns of the patient, beside the granted rows. */
    patient: z.object({
        name: z.string(),
        timeZone: z.string(),
        lastSyncAt: instantSchema.nullable(),
        /** Earlier than that while another device in use has not synced. */
        allSyncedAt: instantSchema.nullable(),
    }),
    mayAlert: z.boolean(),
    /** What the viewer has chosen, as far as the patient now allows it. */
    alerts: alertKindsSchema,
    /** How alerts would reach this viewer. Null if the service cannot send them. */
    alertChannel: z.enum(ALERT_CHANNELS).nullable(),
};

const givenGrantSchema = z.object({
    ...grantFields,
    side: z.literal('given'),
    viewer: z.object({
        name: z.string(),
        /** Their name when they joined, which renaming does not change. */
        joinedAs: z.string(),
        maskedContact: z.string(),
    }),
    /** Whether the patient has answered the notice about this viewer. */
    acknowledged: z.boolean(),
});
export type GivenGrant = z.infer<typeof givenGrantSchema>;

const receivedGrantSchema = z.object({
    ...grantFields,
    side: z.literal('received'),
});
export type ReceivedGrant = z.infer<typeof receivedGrantSchema>;

export const grantSchema = z.discriminatedUnion('side', [
    givenGrantSchema,
    receivedGrantSchema,
]);
export type Grant = z.infer<typeof grantSchema>;

/** Somebody who joined and left before the patient answered the notice about them. */
export const departureSchema = z.object({
    /** The ended grant's. */
    id: idSchema,
    name: z.string(),
    maskedContact: z.string(),
    scopes: scopesSchema,
    createdAt: instantSchema,
    endedAt: instantSchema,
});
export type Departure = z.infer<typeof departureSchema>;

/** A viewer's first look at a scope, or first print of a page, within one hour. */
export const accessLineSchema = z.object({
    viewerId: idSchema,
    /** As they were named when they joined. */
    viewerName: z.string(),
    maskedContact: z.string(),
    /** For a print, the first of the scopes that it could draw on. */
    scope: scopeSchema,
    printed: z.enum(PRINTOUTS).optional(),
    at: instantSchema,
});
export type AccessLine = z.infer<typeof accessLineSchema>;
