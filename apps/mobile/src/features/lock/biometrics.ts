import {
    checkBiometrics,
    hasBiometrics,
    type BiometricCheck,
} from '@/device/biometrics';
import { i18n } from '@/i18n';
import { useSession } from '@/stores/session';
import { useQuery } from '@tanstack/react-query';
import { setDeviceLinks, useDeviceLinks } from '../settings/deviceLinks';

export const UNLOCK_TRIES = 3;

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
export async function tryUnlock(triesLeft: number): Promise<number> {
    const outcome = await check();
    if (outcome === 'passed') useSession.setState({ locked: false });
    if (outcome === 'unavailable') return 0;
    return outcome === 'failed' ? triesLeft - 1 : triesLeft;
}
