import { api } from '@/api/client';

export async function fetchExport(): Promise<unknown> {
    return (await api.get('/account/export')).data;
}

export async function requestDeletion(password: string): Promise<void> {
    await api.delete('/account', { data: { password } });
}
