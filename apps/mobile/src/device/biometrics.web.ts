import type * as phone from './biometrics';

export const hasBiometrics: typeof phone.hasBiometrics = async () => false;

export const checkBiometrics: typeof phone.checkBiometrics = async () =>
    'unavailable';
