/** A call that failed. `reason` is the server's, or `unreachable`. */
export class ApiError extends Error {
    /** 0 when no answer came. */
    readonly status: number;
    readonly reason: string;

    constructor(status: number, reason: string, message = reason) {
        super(message);
        this.name = 'ApiError';
        this.status = status;
        this.reason = reason;
    }

    /** The same call may well succeed later. */
    get isTemporary(): boolean {
        return this.status === 0 || this.status === 429 || this.status >= 500;
    }
}

export function isRefusal(error: unknown, reason: string): boolean {
    return error instanceof ApiError && error.reason === reason;
}

/** The server may have done what was asked, and only its answer be lost. */
export function mayHaveWorked(error: unknown): boolean {
    return (
        error instanceof ApiError && (error.status === 0 || error.status >= 500)
    );
}
