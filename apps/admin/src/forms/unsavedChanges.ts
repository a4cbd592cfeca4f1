import type { Identifier } from 'react-admin';
import { signInStore } from '../api';

export interface UnsavedChanges {
    /** Only the fields that differ from the saved row. */
    fields: Record<string, unknown>;
    /** Of the article that they were typed over. */
    revision?: number;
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
};
