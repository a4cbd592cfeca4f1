import { addEditorCommand, removeEditorCommand } from '../admin/commands';
import { backUp, restore } from '../backup/commands';
import type { Database } from '../db/database';
import { describeDatabase, explained, openDatabase } from '../db/open';
import { importDrugs } from '../drugs/commands';
import { readSettings, type Settings } from '../settings';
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
        summary:
            'Replace the database with a backup, less what has been ended since',
        run: restore,
    },
    'import-drugs': {
        parameters: '<file>',
        summary: 'Load or update the national drug table',
        run: importDrugs,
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

async function runOnce(
    command: Command,
    args: string[],
    settings: Settings,
): Promise<void> {
    if (settings.mode === 'stand-in')
        throw new StartupError(
            'A stand-in keeps its data in its own memory, where no command reaches. Use MODE=local, as npm start does.',
        );
    const db = await openDatabase(settings);
    try {
        console.log(`Using ${describeDatabase(settings)}.`);
        await command.run(db, args);
    } finally {
        await db.close();
    }
}

export async function runCommand([name, ...args]: string[]): Promise<void> {
    if (name && ['help', '--help', '-h'].includes(name))
        return console.log(USAGE);
    const command =
        name && Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined;
    const required = command?.parameters.match(/</g)?.length ?? 0;
    if (name !== undefined && (!command || args.length < required))
        throw new StartupError(USAGE);

    const settings = readSettings(process.env);
    try {
        await (command ? runOnce(command, args, settings) : serve(settings));
    } catch (error) {
        throw explained(error, settings);
    }
}
