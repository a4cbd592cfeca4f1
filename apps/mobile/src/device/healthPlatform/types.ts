import type { HealthSample, InstantRange } from '@medication-reminder/core';

/** `some` holds what could be read when a type failed. */
export type HealthRead = HealthSample[] | { some: HealthSample[] };

/** The phone's health store. The app only ever reads it. */
export interface HealthPlatform {
    name: 'appleHealth' | 'healthConnect' | 'none';
    isAvailable(): Promise<boolean>;
    /** False if the person allowed nothing, where the platform tells. */
    requestAccess(): Promise<boolean>;
    /** The samples of the allowed types, or `denied` if none is allowed. */
    read(range: InstantRange): Promise<HealthRead | 'denied'>;
}
