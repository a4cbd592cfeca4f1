import { deviceTimeZone } from '@/lib/timeZone';
import { useEffect } from 'react';
import { useProfile } from '../account/useProfile';
import { useSaveProfile } from '../account/useSaveProfile';

/** Alerts wait out a relative's night, so the server must know where she is. A patient's sync tells it. */
export function useReportOwnZone(): void {
    const profile = useProfile();
    const { mutate } = useSaveProfile();
    const hasMoved =
        profile?.role === 'viewer' && profile.timeZone !== deviceTimeZone();
    const displayName = hasMoved ? profile.displayName : undefined;
    useEffect(() => {
        if (displayName) mutate({ role: 'viewer', displayName });
    }, [displayName, mutate]);
}
