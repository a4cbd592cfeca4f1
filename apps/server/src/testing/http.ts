export interface Answer {
    status: number;
    headers: Headers;
    /** Parsed if it is JSON. */
    body: any;
}

type HeaderValues = Record<string, string>;
export type Call = (
    method: string,
    path: string,
    body?: unknown,
    headers?: HeaderValues,
) => Promise<Answer>;

export interface Client {
    call: Call;
    get(path: string): Promise<Answer>;
    post(path: string, body?: unknown): Promise<Answer>;
    put(path: string, body?: unknown): Promise<Answer>;
    patch(path: string, body?: unknown): Promise<Answer>;
    delete(path: string, body?: unknown): Promise<Answer>;
}

export function clientOver(call: Call): Client {
    return {
        call,
        get: (path) => call('GET', path),
        post: (path, body) => call('POST', path, body),
        put: (path, body) => call('PUT', path, body),
        patch: (path, body) => call('PATCH', path, body),
        delete: (path, body) => call('DELETE', path, body),
    };
}

export function httpClient(url: string, always: HeaderValues = {}): Client {
    return clientOver(async (method, path, body, headers) => {
        const response = await fetch(url + path, {
            method,
            redirect: 'manual',
            headers: {
                ...(body !== undefined && {
                    'content-type': 'application/json',
                }),
                // A kept connection would be dead after a restart.
                connection: 'close',
                ...always,
                ...headers,
            },
            body: JSON.stringify(body),
        });
        const text = await response.text();
        const isJson = response.headers.get('content-type')?.includes('json');
        return {
            status: response.status,
            headers: response.headers,
            body: isJson && text ? JSON.parse(text) : text,
        };
    });
}

/** The body of an answer that must have succeeded. */
export async function succeeded(answer: Promise<Answer>) {
    const { status, body } = await answer;
    if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
    return body;
}
