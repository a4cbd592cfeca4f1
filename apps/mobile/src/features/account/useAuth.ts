import { currentLanguage } from '@/i18n';
import {
    login,
    register,
    requestReset,
    resetPassword,
    verifyCode,
    type Credentials,
} from '@/services/account';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { beginSession } from './session';

export type { Credentials };

/** What a one-time code is for: a new account, or a new password. */
export type CodePurpose = 'register' | 'reset';

export interface SentCode extends Credentials {
    purpose: CodePurpose;
    challengeId: string;
}

// Passwords are among the variables, so nothing is kept once a screen closes.
const forgetful = { gcTime: 0 };

export function useSignIn(): UseMutationResult<void, Error, Credentials> {
    return useMutation({
        ...forgetful,
        mutationFn: async (credentials) =>
            beginSession(await login(credentials)),
    });
}

export function useSendCode(): UseMutationResult<
    SentCode,
    Error,
    Omit<SentCode, 'challengeId'>
> {
    return useMutation({
        ...forgetful,
        mutationFn: async ({ purpose, identifier, password }) => {
            const language = currentLanguage();
            const { challengeId } = await (purpose === 'register'
                ? register({
                      identifier,
                      password,
                      privacyConsent: true,
                      language,
                  })
                : requestReset({ identifier, language }));
            return { purpose, identifier, password, challengeId };
        },
    });
}

export function useAnswerCode({
    purpose,
    challengeId,
    password,
}: SentCode): UseMutationResult<void, Error, string> {
    return useMutation({
        ...forgetful,
        mutationFn: async (code) =>
            beginSession(
                await (purpose === 'register'
                    ? verifyCode({ challengeId, code })
                    : resetPassword({ challengeId, code, password })),
            ),
    });
}
