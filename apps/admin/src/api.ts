import { fetchUtils, HttpError } from 'react-admin';
import { reasonKey } from './i18n';

interface SignIn {
    token: string;
    email: string;
}

const KEY = 'editor';

/** Kept for this tab only, so closing it signs the editor out of the browser. */
export const signInStore = {
    read: (): SignIn | null =>
        JSON.parse(sessionStorage.getItem(KEY) ?? 'null'),
    write: (signIn: SignIn): void =>
        sessionStorage.setItem(KEY, JSON.stringify(signIn)),
    clear: (): void => sessionStorage.removeItem(KEY),
};

/** The message of what it throws is the key of a text. */
export async function callApi<Answer>(
    method: string,
    path: string,
    body?: unknown,
): Promise<Answer> {
    const { json } = await fetchUtils
        .fetchJson(`/admin/api/${path}`, {
            method,
            body: JSON.stringify(body),
            user: {
                authenticated: true,
                token: `Bearer ${signInStore.read()?.token}`,
            },
        })
        .catch((error: unknown) => {
            throw error instanceof HttpError
                ? new HttpError(
                      reasonKey('errors', error.body?.reason),
                      error.status,
                  )
                : new Error('errors.unreachable');
        });
    return json;
}
