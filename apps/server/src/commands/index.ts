import { addEditorCommand, removeEditorCommand } from '../admin/commands';
import { backUp, restore } from '../backup/commands';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open';
import { readSettings } from '../settings';
import { StartupError } from '../startupError';
import { serve } from './serve';

interface Command {
    /** Those in angle brackets are required. */
    parameters: string;
    summary: string;
    run(db: Database, args: string[]): Promise<void>;
}

/** Each works on the database that the settings name, and then ends. */
const COMMANDS: Record<string, Command> = {
    backup: {
        parameters: '<file>',
        summary: 'Save the whole database to a new file',
        run: backUp,
    },
    restore: {
        parameters: '<file> [log ...]',
        summary: 'Replace the database with a backup, less deleted accounts',
        run: restore,
    },
    'add-editor': {
        parameters: '<e-mail>',
        summary: 'Make an admin tool account, or give it a new password',
        run: addEditorCommand,
    },
    'remove-editor': {
        parameters: '<e-mail>',
        summary: 'Remove an admin tool account',
        run: removeEditorCommand,
    },
};

const USAGE = [
    'Usage: medication-reminder [command]',
    '',
    'With no command, serves the API and the app. Settings come from the environment.',
    '',
    ...Object.entries(COMMANDS).map(
        ([name, { parameters, summary }]) =>
            `  ${`${name} ${parameters}`.padEnd(28)}${summary}`,
    ),
].join('\n');

export async function runCommand([name, ...args]: string[]): Promise<void> {
    if (name === undefined) return serve(readSettings(process.env));
    if (['help', '--help', '-h'].includes(name)) return console.log(USAGE);

    const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
    const required = command?.parameters.match(/</g)?.length ?? 0;
    if (!command || args.length < required) throw new StartupError(USAGE);
    const db = await openDatabase(readSettings(process.env));
    try {
        await command.run(db, args);
    } finally {
        await db.close();
    }
}
