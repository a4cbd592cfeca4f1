import { queryClient } from '@/lib/queryClient';
import {
    type Grant,
    type ReceivedGrant,
    type Scope,
    compareText,
    knownScopes,
} from '@medication-reminder/core';
import { useEffect, useState } from 'react';
import { useProfile } from '../account/useProfile';
import { useSyncStatus } from '../records';

export type SharedPatient = ReceivedGrant['patient'] & { id: string };

/** A grant as its viewer sees it. */
export interface Share {
    grantId: string;
    patient: SharedPatient;
    scopes: Scope[];
    /** The viewer's name, when it is the patient who looks through their eyes. */
    previewFor?: string;
}

/** Newest first, so that somebody who has just joined lands on that patient. */
export function receivedShares(grants: Grant[]): Share[] {
    return grants
        .filter((grant) => grant.side === 'received')
        .sort((a, b) => compareText(b.createdAt, a.createdAt))
        .map(({ id, patientId, patient, scopes }) => ({
            grantId: id,
            patient: { ...patient, id: patientId },
            scopes: knownScopes(scopes),
        }));
}

/** What the viewer of one's own grant sees, if that grant still stands. */
export function usePreviewShare(
    grants: Grant[],
    grantId?: string,
): Share | undefined {
    const profile = useProfile();
    const lastSyncAt = useSyncStatus('lastSyncAt');
    const grant = grants.find(({ id }) => id === grantId);
    if (!profile || grant?.side !== 'given') return undefined;
    const { id, displayName: name, timeZone } = profile;
    return {
        grantId: grant.id,
        patient: { id, name, timeZone, lastSyncAt },
        scopes: knownScopes(grant.scopes),
        previewFor: grant.viewer.name,
    };
}

/**
 * Holds a newer sync time back until the rows have been read again. With the
 * old rows, a dose that was just taken would read as missed.
 */
export function useCaughtUp(patient: SharedPatient): SharedPatient {
    const { id, lastSyncAt } = patient;
    const [caughtUpTo, setCaughtUpTo] = useState(lastSyncAt);
    useEffect(() => {
        if (lastSyncAt === caughtUpTo) return;
        let current = true;
        void queryClient
            .invalidateQueries({ queryKey: ['shared', id] })
            .then(() => current && setCaughtUpTo(lastSyncAt));
        return () => {
            current = false;
        };
    }, [id, lastSyncAt, caughtUpTo]);
    return { ...patient, lastSyncAt: caughtUpTo };
}
