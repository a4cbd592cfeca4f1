import {
    maskContact,
    SCOPES,
    shiftDate,
    startOfDate,
    TAIPEI,
    toWallClock,
    type ProfileInput,
} from '@medication-reminder/core';
import { eq } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import { createAccount } from '../accounts/credentials';
import { generatedSecret } from '../accounts/keys';
import { hashPassword } from '../accounts/passwords';
import { saveProfile } from '../accounts/profiles';
import { accounts } from '../accounts/tables';
import type { Queries } from '../db/access';
import type { Services } from '../http/routes';
import { readPlans } from '../records/readPlans';
import { writeRecords } from '../records/write';
import { shareGrants } from '../sharing/tables';
import { claimSample } from './content';
import { SAMPLE_PATIENTS, SAMPLE_RELATIVE } from './people';
import { firstRecords, recordsBetween } from './records';
import { samplePeople } from './tables';

const DAYS = 90;

export interface SampleFamily {
    members: { identifier: string; role: 'patient' | 'relative' }[];
    password: string;
}

/** Three groups of four letters, easy to type on a phone. */
function typeablePassword(): string {
    const letters = 'abcdefghjkmnpqrstuvwxyz';
    const group = (): string =>
        Array.from(
            { length: 4 },
            () => letters[randomInt(letters.length)],
        ).join('');
    return [group(), group(), group()].join('-');
}

async function createFamily(
    services: Services,
    tx: Queries,
    password: string,
): Promise<void> {
    const today = toWallClock(services.clock.now(), TAIPEI).date;
    const start = startOfDate(shiftDate(today, 1 - DAYS), TAIPEI);
    const hash = await hashPassword(password);
    const signUp = async (
        identifier: string,
        profile: ProfileInput,
    ): Promise<string> => {
        const accountId = await createAccount(services, tx, identifier, hash);
        await saveProfile(tx, accountId, profile, start);
        await tx.orm
            .insert(samplePeople)
            .values({ accountId, filledUntil: start.toISOString() });
        return accountId;
    };

    const { identifier, ...relative } = SAMPLE_RELATIVE;
    const viewerId = await signUp(identifier, { ...relative, role: 'viewer' });
    for (const patient of SAMPLE_PATIENTS) {
        const { displayName, birthYear, sex, conditionIds, bags } = patient;
        const patientId = await signUp(patient.identifier, {
            role: 'patient',
            displayName,
            timeZone: TAIPEI,
            birthYear,
            sex,
            medicineIds: bags.flatMap(({ medicine }) => medicine?.id ?? []),
            conditionIds,
            eligibilityConfirmed: true,
        });
        await writeRecords(
            tx,
            patientId,
            firstRecords(patient, start, today),
            start,
        );
        await tx.orm.insert(shareGrants).values({
            patientId,
            viewerId,
            scopes: [...SCOPES],
            viewerName: relative.displayName,
            maskedContact: maskContact(identifier),
            acknowledged: true,
            createdAt: start.toISOString(),
        });
    }
}

/** At most once a day, so that a restart does not fill in what is being tried. */
async function fillUntilNow(
    tx: Queries,
    now: Date,
): Promise<SampleFamily['members']> {
    const members = await tx.orm
        .select({
            id: accounts.id,
            identifier: accounts.identifier,
            filledUntil: samplePeople.filledUntil,
        })
        .from(samplePeople)
        .innerJoin(accounts, eq(accounts.id, samplePeople.accountId))
        .for('update', { of: samplePeople });
    const today = startOfDate(toWallClock(now, TAIPEI).date, TAIPEI);

    const signIns: SampleFamily['members'] = [];
    for (const { id, identifier, filledUntil } of members) {
        const patient = SAMPLE_PATIENTS.find(
            (each) => each.identifier === identifier,
        );
        signIns.push({ identifier, role: patient ? 'patient' : 'relative' });
        const from = new Date(filledUntil);
        if (!patient || from >= today) continue;
        const plans = await readPlans({ db: tx, userId: id, ownerId: id, now });
        await writeRecords(
            tx,
            id,
            recordsBetween(patient, plans, from, now),
            now,
        );
        await tx.orm
            .update(samplePeople)
            .set({ filledUntil: now.toISOString() })
            .where(eq(samplePeople.accountId, id));
    }
    return signIns.sort((a, b) =>
        (a.role + a.identifier).localeCompare(b.role + b.identifier),
    );
}

/** Makes the family on a new database, and keeps its records ending today. */
export async function loadSampleFamily(
    services: Services,
): Promise<SampleFamily> {
    const { db, clock } = services;
    const password = await generatedSecret(db, 'sample', typeablePassword());
    const members = await db.privileged('operate').transaction(async (tx) => {
        if (await claimSample(tx, 'family'))
            await createFamily(services, tx, password);
        return fillUntilNow(tx, clock.now());
    });
    return { members, password };
}
