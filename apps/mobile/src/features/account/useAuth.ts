import { isRefusal, mayHaveWorked } from '@/api/errors';
import { currentLanguage } from '@/i18n';
import {
    changePassword,
    login,
    register,
    requestReset,
    resetPassword,
    verifyCode,
    type Credentials,
} from '@/services/account';
import type { PasswordChange, Tokens } from '@medication-reminder/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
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
    identifier,
    password,
}: SentCode): UseMutationResult<void, Error, string> {
    const wasCut = useRef(false);

    /** After a lost answer the code is used up, and the typed password already works. */
    async function signInInstead(refusal: unknown): Promise<Tokens> {
        const isDone =
            isRefusal(refusal, 'already_registered') ||
            (wasCut.current && isRefusal(refusal, 'code_expired'));
        if (!isDone) throw refusal;
        return login({ identifier, password }).catch((error: unknown) => {
            throw isRefusal(error, 'wrong_password') ? refusal : error;
        });
    }

    return useMutation({
        ...forgetful,
        mutationFn: async (code) => {
            const answer =
                purpose === 'register'
                    ? verifyCode({ challengeId, code })
                    : resetPassword({ challengeId, code, password });
            await beginSession(await answer.catch(signInInstead));
        },
        onError: (error) => void (wasCut.current ||= mayHaveWorked(error)),
    });
}

export function useChangePassword(): UseMutationResult<
    void,
    Error,
    PasswordChange
> {
    const wasCut = useRef(false);
    return useMutation({
        ...forgetful,
        mutationFn: (change) =>
            changePassword(change).catch((error: unknown) => {
                if (!wasCut.current || !isRefusal(error, 'wrong_password'))
                    throw error;
                // The try whose answer was lost may have set the new one.
                return changePassword({
                    ...change,
                    password: change.newPassword,
                });
            }),
        onError: (error) => void (wasCut.current ||= mayHaveWorked(error)),
    });
}
