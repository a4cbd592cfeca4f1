import {
    checkBiometrics,
    hasBiometrics,
    type BiometricCheck,
} from '@/device/biometrics';
import { i18n } from '@/i18n';
import { UNLOCKED, useSession } from '@/stores/session';
import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { setDeviceLinks, useDeviceLinks } from '../settings/deviceLinks';

export const UNLOCK_TRIES = 3;

export const useTriesLeft = create<number>(() => UNLOCK_TRIES);

function check(): Promise<BiometricCheck> {
    return checkBiometrics({
        promptMessage: i18n.t('lock.prompt'),
        cancelLabel: i18n.t('common.cancel'),
    });
}

/** Also while switched on without them, so that it can be switched off. */
export function useOffersBiometrics(): boolean {
    const enabled = useDeviceLinks((links) => links.biometrics);
    const { data } = useQuery({
        queryKey: ['biometrics'],
        queryFn: hasBiometrics,
    });
    return enabled || data === true;
}

/** Switching on takes one good check, so that nobody locks themselves out. */
export async function switchBiometrics(on: boolean): Promise<BiometricCheck> {
    const outcome = on ? await check() : 'passed';
    if (outcome === 'passed') await setDeviceLinks({ biometrics: on });
    return outcome;
}

/** Gives the tries that are left afterwards. Cancelling costs none. */
export async function tryUnlock(): Promise<number> {
    const outcome = await check();
    if (outcome === 'passed') useSession.setState(UNLOCKED);
    if (outcome === 'unavailable') useTriesLeft.setState(0);
    if (outcome === 'failed') useTriesLeft.setState((left) => left - 1);
    return useTriesLeft.getState();
}
