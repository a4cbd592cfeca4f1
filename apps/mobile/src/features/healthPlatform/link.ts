import { healthPlatform } from '@/device/healthPlatform';
import { deviceTimeZone } from '@/lib/timeZone';
import { untilSession, useSession } from '@/stores/session';
import {
    dangerOf,
    DAY,
    HOUR,
    readingsFromSamples,
    type VitalReading,
} from '@medication-reminder/core';
import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { offerRecords, readRecords, serverNow } from '../records';
import { setDeviceLinks, useDeviceLinks } from '../settings/deviceLinks';
import { answerImported } from '../vitals/advice';

/** As far back as Health Connect lets an app read. */
export const IMPORT_DAYS = 30;
/** A meter may hand its readings to the phone some time after measuring. */
const OVERLAP = 2 * DAY;

interface ImportState {
    outcome: 'none' | 'running' | 'done' | 'partial' | 'denied' | 'failed';
    /** The last import of this launch that went through. */
    at: Date | null;
}

export const NOT_YET: ImportState = { outcome: 'none', at: null };

export const useHealthImport = create<ImportState>(() => NOT_YET);

export function useHasHealthPlatform(): boolean | undefined {
    const { data, isError } = useQuery({
        queryKey: ['healthPlatform'],
        queryFn: healthPlatform.isAvailable,
    });
    return isError ? false : data;
}

export function linkedPatient(): string | undefined {
    const { account } = useSession.getState();
    return useDeviceLinks.getState().healthPlatform ? account?.id : undefined;
}

/** The ids of dangerous readings. One that was not stored, or was deleted, is read again. */
const answered = new Set<string>();

async function answerOnce(
    patientId: string,
    readings: VitalReading[],
): Promise<void> {
    await untilSession(({ locked, covered }) => !locked && !covered);
    if (linkedPatient() !== patientId) return;
    const unanswered = readings.filter(({ id }) => !answered.has(id));
    for (const { id } of unanswered.filter(dangerOf)) answered.add(id);
    await answerImported(unanswered);
}

async function importReadings(
    patientId: string,
): Promise<Partial<ImportState>> {
    const now = serverNow();
    const lastAt = useHealthImport.getState().at?.getTime() ?? 0;
    const since = Math.max(now.getTime() - IMPORT_DAYS * DAY, lastAt - OVERLAP);
    // Whole hours, so that a stream is thinned the same way each time.
    const range = { from: new Date(Math.ceil(since / HOUR) * HOUR), to: now };
    const read = await healthPlatform.read(range);
    if (read === 'denied') return { outcome: 'denied' };
    const samples = Array.isArray(read) ? read : read.some;

    const known = new Set(
        (await readRecords('vitals', range)).rows.map(({ id }) => id),
    );
    const fresh = readingsFromSamples(samples, {
        now,
        timeZone: deviceTimeZone(),
    }).filter(({ id }) => !known.has(id));
    // Storing needs the network, for which advice must not wait.
    void answerOnce(patientId, fresh);
    if (fresh.length > 0 && linkedPatient() === patientId)
        await offerRecords('vitals', fresh);
    // A type that failed is asked for the same days again.
    return samples === read
        ? { outcome: 'done', at: now }
        : { outcome: 'partial' };
}

export async function importIfLinked(): Promise<void> {
    const patientId = linkedPatient();
    if (!patientId || useHealthImport.getState().outcome === 'running') return;
    useHealthImport.setState({ outcome: 'running' });
    const result = await importReadings(patientId).catch(() => ({
        outcome: 'failed' as const,
    }));
    if (linkedPatient() === patientId) useHealthImport.setState(result);
}

/** False if the person allowed nothing, which leaves the link off. */
export async function switchHealthPlatform(on: boolean): Promise<boolean> {
    if (on && !(await healthPlatform.requestAccess())) return false;
    await setDeviceLinks({ healthPlatform: on });
    return true;
}
