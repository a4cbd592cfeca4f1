import { errorText, reasonText } from '@/i18n/reasons';
import {
    INVITE_CODE_LENGTH,
    type ReceivedGrant,
} from '@medication-reminder/core';
import { useState } from 'react';
import { useRedeemInvite } from '../sharedByMe/mutations';
import { enterInviteCode, usePendingInvite } from './pendingInvite';

export interface Joining {
    code: string;
    error?: string;
    busy: boolean;
    /** Set once joined, until another link arrives. */
    grant?: ReceivedGrant;
    enter(typed: string): void;
    submit(): void;
}

/** The field's text is the pending invite, so a link fills it at any time. */
export function useJoin(): Joining {
    const pending = usePendingInvite((invite) => invite.code);
    const code = pending ?? '';
    const redeem = useRedeemInvite();
    const [refusal, setRefusal] = useState<{ code: string; text: string }>();

    const submit = (): void => {
        if (redeem.isPending) return;
        if (code.length < INVITE_CODE_LENGTH) {
            const reason = `code_too_short:${INVITE_CODE_LENGTH}`;
            return setRefusal({ code, text: reasonText(reason, 'family') });
        }
        setRefusal(undefined);
        redeem.mutate(code, {
            onSuccess: () => usePendingInvite.setState({ code: null }),
            onError: (error) =>
                setRefusal({ code, text: errorText(error, 'family') }),
        });
    };
    return {
        code,
        error: refusal?.code === code ? refusal.text : undefined,
        busy: redeem.isPending,
        grant: pending === null ? redeem.data : undefined,
        enter: enterInviteCode,
        submit,
    };
}
