import type { AuthProvider } from 'react-admin';
import { callApi, signInStore } from './api';

export const authProvider: AuthProvider = {
    async login({ email, password }) {
        signInStore.write(
            await callApi('POST', 'login', { identifier: email, password }),
        );
    },
    async logout() {
        // Refused if the sign-in has already ended, which is just as good.
        if (signInStore.read()) await callApi('POST', 'logout').catch(() => {});
        signInStore.clear();
    },
    async checkAuth() {
        // `false` goes to the sign-in page without an error message.
        if (!signInStore.read()) return Promise.reject({ message: false });
    },
    async checkError(error) {
        if (error?.status === 401) throw error;
    },
    async getIdentity() {
        const email = signInStore.read()?.email ?? '';
        return { id: email, fullName: email };
    },
};
