import {
    authenticateAsync,
    hasHardwareAsync,
    isEnrolledAsync,
    type LocalAuthenticationError,
} from 'expo-local-authentication';

export type BiometricCheck = 'passed' | 'failed' | 'cancelled' | 'unavailable';

interface BiometricPrompt {
    promptMessage: string;
    cancelLabel: string;
}

const OUTCOMES: Partial<Record<LocalAuthenticationError, BiometricCheck>> = {
    user_cancel: 'cancelled',
    system_cancel: 'cancelled',
    app_cancel: 'cancelled',
    lockout: 'unavailable',
    not_available: 'unavailable',
    not_enrolled: 'unavailable',
    passcode_not_set: 'unavailable',
};

export async function hasBiometrics(): Promise<boolean> {
    return (await hasHardwareAsync()) && isEnrolledAsync();
}

/** Never rejects. The way round is the account's password, not the phone's PIN. */
export async function checkBiometrics(
    prompt: BiometricPrompt,
): Promise<BiometricCheck> {
    try {
        const result = await authenticateAsync({
            ...prompt,
            disableDeviceFallback: true,
            // Hides the button that iOS would otherwise offer.
            fallbackLabel: '',
        });
        return result.success ? 'passed' : (OUTCOMES[result.error] ?? 'failed');
    } catch {
        return 'unavailable';
    }
}
