import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

export const ROOT = new URL('../../../', import.meta.url);

/** The SHA-256 of each file that a release fixed for good, by its path. */
export const RELEASED: Record<string, string> = JSON.parse(
    readFileSync(new URL('released.json', ROOT), 'utf8'),
);

/** `name` is a migration's, such as `0000_first`. */
export function isReleased(name: string): boolean {
    return Object.keys(RELEASED).some(
        (path) => basename(path) === `${name}.sql`,
    );
}

/** Ends the command before it can rewrite a released migration or its saved database. */
export function refuseIfReleased(name: string): void {
    if (!isReleased(name)) return;
    console.error(
        `${name} is released, and never changes. Start a new migration: npm run db:generate -- <name>`,
    );
    process.exit(1);
}
