import { StartupError } from '../startupError';

class DatabaseUnavailableError extends Error {
    override name = 'DatabaseUnavailableError';
}

/** Lost connection, deadlock, exhausted resources, shutdown or timeout, failed disk. */
const UNAVAILABLE_CLASSES = /^(08|40|53|57|58)/;

export const INSUFFICIENT_PRIVILEGE = '42501';

/** PostgreSQL's five-character code, if PostgreSQL raised the error. */
export function sqlStateOf(error: unknown): string | undefined {
    if (!(error instanceof Error)) return undefined;
    if ('severity' in error && 'code' in error) return String(error.code);
    return sqlStateOf(error.cause);
}

/** Tells a database that is away from a statement that it refused. */
export function asDatabaseFailure(
    error: unknown,
    { connecting = false } = {},
): unknown {
    const state = sqlStateOf(error);
    if (state && !connecting && !UNAVAILABLE_CLASSES.test(state)) return error;
    return new DatabaseUnavailableError('The database cannot be reached', {
        cause: error,
    });
}

export function isUnavailable(error: unknown): error is Error {
    return (
        error instanceof DatabaseUnavailableError ||
        (error instanceof Error && isUnavailable(error.cause))
    );
}

/** What lies at the bottom of an error, which need not be an Error. */
export function rootCauseOf(error: unknown): string {
    const { cause, message, code, name } = Object(error);
    return cause ? rootCauseOf(cause) : message || code || name;
}

export function diskFailure(dataDir: string, error: unknown): StartupError {
    return new StartupError(
        `The embedded database in ${dataDir} cannot be used (${rootCauseOf(error)}). Its disk may be full, or the folder not writable. Mend that and start again.`,
    );
}
