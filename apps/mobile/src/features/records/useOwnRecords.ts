import { keepIdentity } from '@/database/selection';
import { afterDrawing } from '@/device/frames';
import { HiddenTabContext } from '@/lib/hiddenTab';
import { useRecordsState, type RecordsState } from '@/stores/records';
import { patientIdOf, useSession } from '@/stores/session';
import type {
    AnyRow,
    InstantRange,
    TableName,
} from '@medication-reminder/core';
import {
    use,
    useCallback,
    useEffect,
    useReducer,
    useState,
    useSyncExternalStore,
} from 'react';
import { shallow } from 'zustand/shallow';
import type { RecordsResult } from './useRecords';

interface View {
    rows: AnyRow[];
    complete: boolean;
}

type Selector = (
    state: RecordsState,
    table: TableName,
    range?: InstantRange,
) => View;

const NOTHING: View = { rows: [], complete: true };

/** Remembers its last answer, and gives the same while the rows are the same. */
function createSelector(): Selector {
    let inputs: unknown[] = [];
    let view = NOTHING;
    return ({ open, versions }, table, range) => {
        const next = [open, table, versions[table], range];
        if (shallow(inputs, next)) return view;
        inputs = next;
        const found = open?.store.rows(table, range) ?? [];
        const rows = keepIdentity(view.rows, found);
        const complete = open?.store.missing(table, range).length === 0;
        if (rows !== view.rows || complete !== view.complete)
            view = { rows, complete };
        return view;
    };
}

/** A hidden tab hears of a change after the one on view has been drawn. */
function useSubscription(): (onChange: () => void) => () => void {
    const isHidden = use(HiddenTabContext);
    return useCallback(
        (onChange) =>
            useRecordsState.subscribe(() =>
                isHidden() ? afterDrawing(onChange) : onChange(),
            ),
        [isHidden],
    );
}

/** `range` must keep its identity while its instants stay the same. */
export function useOwnRecords(
    table: TableName,
    range: InstantRange | undefined,
): RecordsResult<AnyRow> {
    const hasRecords = useSession((s) => Boolean(patientIdOf(s)));
    const engine = useRecordsState((state) => state.open?.engine);
    const [select] = useState(createSelector);
    const { rows, complete } = useSyncExternalStore(useSubscription(), () =>
        hasRecords ? select(useRecordsState.getState(), table, range) : NOTHING,
    );
    // A load that failed is tried again after each sync that succeeds.
    const syncedAt = useRecordsState((state) =>
        complete ? null : state.status.lastSyncAt,
    );
    const [retries, retry] = useReducer((count: number) => count + 1, 0);
    const attempt = JSON.stringify([table, range, retries, syncedAt]);
    const [failed, setFailed] = useState<string>();
    useEffect(() => {
        if (complete) return;
        let current = true;
        engine?.load(table, range).catch(() => current && setFailed(attempt));
        return () => {
            current = false;
        };
    }, [engine, table, range, complete, attempt]);
    const incomplete = failed === attempt ? 'unavailable' : 'loading';
    return { rows, status: complete ? 'ready' : incomplete, retry };
}
