import { api } from '@/api/client';
import { readAllPages } from '@/api/pages';
import type {
    AccessLine,
    GivenGrant,
    Grant,
    GrantChange,
    NewInvite,
    OpenInvite,
    Page,
    ReceivedGrant,
    Scope,
} from '@medication-reminder/core';
import type { AxiosRequestConfig } from 'axios';

export const fetchInvites = (): Promise<OpenInvite[]> =>
    readAllPages(api, '/share/invites');

export async function postInvite(scopes: Scope[]): Promise<NewInvite> {
    return (await api.post<NewInvite>('/share/invites', { scopes })).data;
}

export async function deleteInvite(id: string): Promise<void> {
    await api.delete(`/share/invites/${id}`);
}

export async function redeemInvite(code: string): Promise<ReceivedGrant> {
    return (await api.post<ReceivedGrant>('/share/redeem', { code })).data;
}

export const fetchGrants = (config?: AxiosRequestConfig): Promise<Grant[]> =>
    readAllPages(api, '/share/grants', config);

export async function patchGrant(
    id: string,
    change: GrantChange,
): Promise<GivenGrant> {
    return (await api.patch<GivenGrant>(`/share/grants/${id}`, change)).data;
}

export async function acknowledgeGrant(id: string): Promise<void> {
    await api.post(`/share/grants/${id}/acknowledge`);
}

export async function deleteGrant(id: string): Promise<void> {
    await api.delete(`/share/grants/${id}`);
}

export async function fetchAccessHistory(
    cursor?: string,
): Promise<Page<AccessLine>> {
    const params = { cursor };
    return (await api.get('/share/access-history', { params })).data;
}
