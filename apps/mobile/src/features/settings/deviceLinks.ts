import { useSession } from '@/stores/session';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

/** What the signed-in account has switched on, on this device alone. */
export interface DeviceLinks {
    biometrics: boolean;
    healthPlatform: boolean;
}

const UNLINKED: DeviceLinks = { biometrics: false, healthPlatform: false };
const keyOf = (accountId: string): string => `links/${accountId}`;

export const useDeviceLinks = create<DeviceLinks>(() => UNLINKED);

export async function loadDeviceLinks(accountId: string): Promise<DeviceLinks> {
    const stored = await AsyncStorage.getItem(keyOf(accountId));
    const links = { ...UNLINKED, ...JSON.parse(stored ?? '{}') };
    useDeviceLinks.setState(links);
    return links;
}

export async function setDeviceLinks(
    changes: Partial<DeviceLinks>,
): Promise<void> {
    const { account } = useSession.getState();
    if (!account) return;
    const links = { ...useDeviceLinks.getState(), ...changes };
    await AsyncStorage.setItem(keyOf(account.id), JSON.stringify(links));
    useDeviceLinks.setState(links);
}

/** Gives another account the switches of the one that is signed in. */
export function copyDeviceLinks(accountId: string): Promise<void> {
    const links = useDeviceLinks.getState();
    return AsyncStorage.setItem(keyOf(accountId), JSON.stringify(links));
}

export async function wipeDeviceLinks(accountId: string): Promise<void> {
    useDeviceLinks.setState(UNLINKED);
    await AsyncStorage.removeItem(keyOf(accountId));
}
