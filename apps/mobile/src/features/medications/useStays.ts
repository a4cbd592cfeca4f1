import type { Load } from '@/lib/load';
import { useNow } from '@/lib/useNow';
import { stayAt, type Stay } from '@medication-reminder/core';
import { useRecordOwner, useRecords } from '../records';
import { freshNow } from './usePlans';

export interface Stays extends Load {
    stays: Stay[];
    /** The stay that the patient is in now. */
    current: Stay | undefined;
}

/** The record owner's hospital stays, for the patient or for a viewer. */
export function useStays(): Stays {
    const now = useNow();
    const { readOnly } = useRecordOwner();
    const { rows: stays, status, retry } = useRecords('stays');
    return {
        stays,
        current: stayAt(stays, freshNow(now)),
        // A device that was upgraded offline has not loaded this table, and must still list doses.
        status: readOnly ? status : 'ready',
        retry,
    };
}
