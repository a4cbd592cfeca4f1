import {
    errorBodySchema,
    FORMAT_HEADER,
    RECORD_FORMAT,
    SECOND,
    tokensSchema,
    type Tokens,
} from '@medication-reminder/core';
import {
    create,
    isAxiosError,
    type AxiosInstance,
    type AxiosResponse,
    type CreateAxiosDefaults,
    type InternalAxiosRequestConfig,
} from 'axios';
import { ApiError } from './errors';
import { NOT_MODIFIED } from './pages';

declare module 'axios' {
    interface AxiosRequestConfig {
        /** The call fails rather than go out with another account's token. */
        accountId?: string;
        /** Set on the one repeat that follows a token refresh. */
        repeated?: boolean;
    }
}

export type SessionEnd = 'expired' | 'account_deleted';

interface ApiClientOptions extends CreateAxiosDefaults {
    tokens: {
        read(): Promise<Tokens | null>;
        write(tokens: Tokens): Promise<void>;
    };
    onSessionEnded(end: SessionEnd): void;
}

export const TIMEOUT = 10 * SECOND;
const WRONG_SECRET = /password|code|credentials/;

/** The subject of the access token. Only the server verifies it. */
export function accountOf(tokens: Tokens | null): string | undefined {
    const claims = tokens?.accessToken.split('.')[1];
    if (!claims) return undefined;
    return JSON.parse(atob(claims.replace(/-/g, '+').replace(/_/g, '/'))).sub;
}

function toApiError(error: unknown): unknown {
    if (!isAxiosError(error)) return error;
    if (!error.response) return new ApiError(0, 'unreachable');
    // A proxy or a hotel's sign-in page answers too, but not in our words.
    const { data: body } = errorBodySchema.safeParse(error.response.data);
    return body
        ? new ApiError(error.response.status, body.reason, body.message)
        : new ApiError(0, 'unreachable');
}

/** A hotel's sign-in page answers 200 to anything. Ours is JSON, or else has no body. */
function ownAnswer(response: AxiosResponse): AxiosResponse {
    if (
        typeof response.data === 'string' &&
        ![204, NOT_MODIFIED].includes(response.status)
    )
        throw new ApiError(0, 'unreachable');
    return response;
}

function isUnauthorized(error: unknown): error is ApiError {
    return error instanceof ApiError && error.status === 401;
}

export function createApiClient({
    tokens,
    onSessionEnded,
    ...defaults
}: ApiClientOptions): AxiosInstance {
    const client = create({
        timeout: TIMEOUT,
        headers: { [FORMAT_HEADER]: RECORD_FORMAT },
        ...defaults,
    });
    const refreshes = new Map<string, Promise<void>>();

    /** A late answer to one account must not end another's sign-in. */
    async function endSession(
        accountId: string | undefined,
        { reason }: ApiError,
    ): Promise<void> {
        if (accountOf(await tokens.read()) !== accountId) return;
        onSessionEnded(reason === 'account_deleted' ? reason : 'expired');
    }

    async function refresh(stale: Tokens): Promise<void> {
        const { refreshToken } = stale;
        // A sign-out, or another tab's refresh, may have come in between.
        const stillStored = async (): Promise<boolean> =>
            (await tokens.read())?.refreshToken === refreshToken;
        try {
            const { data } = await client.post('/auth/refresh', {
                refreshToken,
            });
            const { data: fresh } = tokensSchema.safeParse(data);
            if (!fresh) throw new ApiError(0, 'unreachable');
            if (await stillStored()) await tokens.write(fresh);
        } catch (error) {
            if (!isUnauthorized(error)) throw error;
            if (!(await stillStored())) return;
            await endSession(accountOf(stale), error);
            throw error;
        }
    }

    function refreshOnce(stale: Tokens): Promise<void> {
        const key = stale.accessToken;
        const running =
            refreshes.get(key) ??
            refresh(stale).finally(() => refreshes.delete(key));
        refreshes.set(key, running);
        return running;
    }

    async function recover(
        request: InternalAxiosRequestConfig,
        error: ApiError,
    ): Promise<unknown> {
        const stored = await tokens.read();
        if (!stored || error.reason === 'account_deleted') {
            const { Authorization } = request.headers;
            const sentAs = Authorization ? request.accountId : undefined;
            await endSession(sentAs, error);
            throw error;
        }
        if (request.repeated || accountOf(stored) !== request.accountId)
            throw error;
        if (request.headers.Authorization === `Bearer ${stored.accessToken}`)
            await refreshOnce(stored);
        return client.request({ ...request, repeated: true });
    }

    client.interceptors.request.use(async (request) => {
        if (request.url?.startsWith('/auth/')) return request;
        const stored = await tokens.read();
        request.headers.delete('Authorization');
        if (!stored) return request;
        request.accountId ??= accountOf(stored);
        if (request.accountId !== accountOf(stored))
            throw new ApiError(401, 'signed_out');
        request.headers.Authorization = `Bearer ${stored.accessToken}`;
        return request;
    });

    client.interceptors.response.use(ownAnswer, (thrown: unknown) => {
        const error = toApiError(thrown);
        const request = isAxiosError(thrown) ? thrown.config : undefined;
        if (
            !request ||
            request.url?.startsWith('/auth/') ||
            !isUnauthorized(error) ||
            WRONG_SECRET.test(error.reason)
        )
            throw error;
        return recover(request, error);
    });

    return client;
}
