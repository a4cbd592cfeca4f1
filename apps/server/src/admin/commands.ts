import { z } from 'zod';
import type { Database } from '../db/database';
import { StartupError } from '../startupError';
import { normalizeEmail, removeEditor, setUpEditor } from './editors';

/** The password is made here, so none lands in a shell's history. */
export async function addEditorCommand(
    db: Database,
    [typed = '']: string[],
): Promise<void> {
    const email = normalizeEmail(typed);
    if (!z.email().safeParse(email).success)
        throw new StartupError(`"${typed}" is not an e-mail address.`);
    const password = await setUpEditor(db, email);
    console.log(
        `${email} can sign in at /admin of a server on this database.\nPassword, shown only now: ${password}`,
    );
}

export async function removeEditorCommand(
    db: Database,
    [email = '']: string[],
): Promise<void> {
    if (!(await removeEditor(db, email)))
        throw new StartupError(`There is no editor "${email}".`);
    console.log(`Removed ${email}.`);
}
