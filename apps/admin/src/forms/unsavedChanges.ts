import type { Identifier, RaRecord } from 'react-admin';
import { signInStore } from '../api';

export interface UnsavedChanges {
    /** Only the fields that differ from the saved row. */
    fields: Record<string, unknown>;
    /** Of the row that they were first typed over. */
    revision?: number;
    /** The saved row, for when a colleague deletes it. */
    row?: Partial<RaRecord>;
}

const keyOf = (resource: string, id: Identifier = 'new'): string =>
    `unsaved ${signInStore.read()?.email} ${resource} ${id}`;

/**
 * A form is emptied by a switch of language, a refresh or an ended sign-in, so
 * what is typed waits in the browser until it is saved or discarded.
 */
export const unsavedChanges = {
    read: (resource: string, id?: Identifier): UnsavedChanges | null =>
        JSON.parse(localStorage.getItem(keyOf(resource, id)) ?? 'null'),
    write: (
        resource: string,
        id: Identifier | undefined,
        changes: UnsavedChanges,
    ): void =>
        localStorage.setItem(keyOf(resource, id), JSON.stringify(changes)),
    clear: (resource: string, id?: Identifier): void =>
        localStorage.removeItem(keyOf(resource, id)),
    /** The saved rows over which something has been typed. */
    rowsOf: (resource: string): RaRecord[] =>
        Object.keys(localStorage)
            .filter((key) => key.startsWith(keyOf(resource, '')))
            .map((key) => JSON.parse(localStorage.getItem(key)!).row)
            .filter((row) => row?.id),
};
