import { deviceTimeZone } from '@/lib/timeZone';
import { useSession } from '@/stores/session';
import type { Scope } from '@medication-reminder/core';
import {
    createContext,
    useContext,
    useMemo,
    type ReactElement,
    type ReactNode,
} from 'react';

export interface RecordOwner {
    id: string;
    name: string;
    timeZone: string;
    readOnly: boolean;
    /** A sharing patient's, null if never. Undefined for one's own records. */
    lastSyncAt?: string | null;
    /** The same of their device that is furthest behind. Nothing after it counts as missed. */
    allSyncedAt?: string | null;
    /** What a sharing patient shares. */
    scopes?: readonly Scope[];
}

interface SharedRecordsProps {
    patient: Required<Omit<RecordOwner, 'readOnly' | 'scopes'>>;
    scopes: readonly Scope[];
    children: ReactNode;
}

const SharedOwner = createContext<RecordOwner | null>(null);

/** Everything inside shows this patient's records, read-only, from the server. */
export function SharedRecords({
    patient: { id, name, timeZone, lastSyncAt, allSyncedAt },
    scopes,
    children,
}: SharedRecordsProps): ReactElement {
    const owner = useMemo(
        () => ({
            id,
            name,
            timeZone,
            lastSyncAt,
            allSyncedAt,
            scopes,
            readOnly: true,
        }),
        [id, name, timeZone, lastSyncAt, allSyncedAt, scopes],
    );
    return <SharedOwner value={owner}>{children}</SharedOwner>;
}

export function useRecordOwner(): RecordOwner {
    const shared = useContext(SharedOwner);
    const account = useSession((session) => session.account);
    const timeZone = deviceTimeZone();
    const own = useMemo(
        () => ({
            id: account?.id ?? '',
            name: account?.profile?.displayName ?? '',
            timeZone,
            readOnly: false,
        }),
        [account, timeZone],
    );
    return shared ?? own;
}
