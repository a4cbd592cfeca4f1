import { queryClient } from '@/lib/queryClient';
import {
    compareText,
    knownScopes,
    type Grant,
    type Scope,
} from '@medication-reminder/core';
import { useEffect, useState } from 'react';

export type SharedPatient = Grant['patient'] & { id: string };

/** A grant as its viewer sees it. */
export interface Share extends Pick<
    Grant,
    'mayAlert' | 'alerts' | 'alertChannel'
> {
    grantId: string;
    patient: SharedPatient;
    scopes: Scope[];
    /** The viewer's name, when it is the patient who looks through their eyes. */
    previewFor?: string;
}

function shareOf(grant: Grant): Share {
    const { id, patientId, patient, mayAlert, alerts, alertChannel } = grant;
    return {
        grantId: id,
        patient: { ...patient, id: patientId },
        scopes: knownScopes(grant.scopes),
        mayAlert,
        alerts,
        alertChannel,
        previewFor: grant.side === 'given' ? grant.viewer.name : undefined,
    };
}

/** Newest first, so that somebody who has just joined lands on that patient. */
export function receivedShares(grants: Grant[]): Share[] {
    return grants
        .filter((grant) => grant.side === 'received')
        .sort((a, b) => compareText(b.createdAt, a.createdAt))
        .map(shareOf);
}

/** What the viewer of one's own grant sees, if that grant still stands. */
export function previewShare(
    grants: Grant[],
    grantId?: string,
): Share | undefined {
    const grant = grants.find(({ id }) => id === grantId);
    return grant?.side === 'given' ? shareOf(grant) : undefined;
}

/**
 * Reads the rows again when the patient has synced, and holds the newer times
 * back until then. With the old rows, a dose just taken would read as missed.
 */
export function useCaughtUp(patient: SharedPatient): SharedPatient {
    const { id, lastSyncAt, allSyncedAt } = patient;
    const [caughtUp, setCaughtUp] = useState({ lastSyncAt, allSyncedAt });
    const isBehind =
        lastSyncAt !== caughtUp.lastSyncAt ||
        allSyncedAt !== caughtUp.allSyncedAt;
    useEffect(() => {
        if (!isBehind) return;
        let current = true;
        const rows = { queryKey: ['shared', id] };
        // A first read that is still under way may date from before the sync.
        void queryClient
            .cancelQueries(rows)
            .then(() => queryClient.invalidateQueries(rows))
            .then(() => current && setCaughtUp({ lastSyncAt, allSyncedAt }));
        return () => {
            current = false;
        };
    }, [id, isBehind, lastSyncAt, allSyncedAt]);
    return { ...patient, ...caughtUp };
}
