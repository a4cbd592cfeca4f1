import { expect, test, vi } from 'vitest';
import { tokenStore } from './tokens';

const phone = vi.hoisted(() => ({ OS: 'android' }));

vi.mock('react-native', () => ({ Platform: phone }));
vi.mock('expo-secure-store', () => ({
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: () => Promise.reject(new Error('Could not decrypt')),
}));

test('tokens that Android cannot decrypt count as none, so the password is asked for', async () => {
    phone.OS = 'android';
    expect(await tokenStore.read()).toBeNull();
});

test('a keychain that iOS has not unlocked yet ends no sign-in', async () => {
    phone.OS = 'ios';
    await expect(tokenStore.read()).rejects.toThrow();
});
