import {
    mergeProfile,
    type Account,
    type Profile,
    type ProfileInput,
} from '@medication-reminder/core';
import { eq } from 'drizzle-orm';
import { conditions, medicines } from '../content/tables';
import type { Queries } from '../db/access';
import { HttpError, signedOut } from '../http/errors';
import { accounts, profiles } from './tables';

type PatientInput = Extract<ProfileInput, { role: 'patient' }>;

export async function readAccount(
    { orm }: Queries,
    id: string,
): Promise<Account> {
    const [account] = await orm
        .select({
            id: accounts.id,
            identifier: accounts.identifier,
            profile: profiles,
        })
        .from(accounts)
        .leftJoin(profiles, eq(profiles.id, accounts.id))
        .where(eq(accounts.id, id));
    if (!account) throw signedOut();
    return account;
}

function requireListed(
    reason: string,
    chosen: string[],
    listed: { id: string }[],
    chosenBefore: string[] = [],
): void {
    const known = new Set([...listed.map(({ id }) => id), ...chosenBefore]);
    if (!chosen.every((id) => known.has(id)))
        throw new HttpError(422, reason, 'Choose from the list.');
}

/** The sponsor's medicine is needed to enrol, not to stay. Retired entries may be kept. */
async function checkChoices(
    { orm }: Queries,
    input: PatientInput,
    before: Profile | null,
): Promise<void> {
    const listed = await orm.select().from(medicines);
    const isEligible = listed.some(
        ({ id, sponsorProduct }) =>
            sponsorProduct && input.medicineIds.includes(id),
    );
    if (!isEligible && before?.role !== 'patient')
        throw new HttpError(
            422,
            'no_sponsor_medicine',
            "This service is for patients on one of the sponsor's medicines. If you are unsure, ask your doctor or call the hotline.",
        );
    requireListed(
        'unknown_medicine',
        input.medicineIds,
        listed,
        before?.medicineIds,
    );
    requireListed(
        'unknown_condition',
        input.conditionIds,
        await orm.select().from(conditions),
        before?.conditionIds,
    );
}

export async function saveProfile(
    tx: Queries,
    id: string,
    sent: ProfileInput,
    now: Date,
): Promise<Profile> {
    // Two devices that save at once take turns.
    await tx.orm
        .select({ id: profiles.id })
        .from(profiles)
        .where(eq(profiles.id, id))
        .for('no key update');
    const { profile: before } = await readAccount(tx, id);
    const input = mergeProfile(before, sent);
    const profile: Profile = {
        birthYear: null,
        sex: null,
        medicineIds: [],
        conditionIds: [],
        eligibilityConfirmedAt: null,
        createdAt: now.toISOString(),
        ...before,
        ...input,
        id,
    };
    if (input.role === 'patient') {
        if (input.birthYear > now.getUTCFullYear())
            throw new HttpError(
                422,
                'invalid_birth_year',
                'The birth year is in the future.',
            );
        await checkChoices(tx, input, before);
        profile.medicineIds = [...new Set(input.medicineIds)];
        profile.conditionIds = [...new Set(input.conditionIds)];
        profile.eligibilityConfirmedAt ??= now.toISOString();
    } else if (before?.role === 'patient') {
        throw new HttpError(
            409,
            'already_patient',
            'A patient stays a patient, and can view others as one.',
        );
    }
    await tx.orm
        .insert(profiles)
        .values(profile)
        .onConflictDoUpdate({ target: profiles.id, set: profile });
    return profile;
}
