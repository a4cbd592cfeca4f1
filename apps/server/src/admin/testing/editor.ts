import { httpClient, succeeded, type TestServer } from '../../testing';
import { setUpEditor } from '../editors';

export const EDITOR = 'editor@example.com';

/** A client whose paths are under /admin/api. */
export async function signInAsEditor(server: TestServer, email = EDITOR) {
    const password = await setUpEditor(server.db, email);
    const { token } = await succeeded(
        server.post('/admin/api/login', { identifier: email, password }),
    );
    const client = httpClient(`${server.url}/admin/api`, {
        authorization: `Bearer ${token}`,
    });
    return { ...client, token: token as string, password };
}
