import { INVITE_CODE_LENGTH, tidyInviteCode } from '@medication-reminder/core';
import { create } from 'zustand';

interface PendingInvite {
    /** Opens the join screen once there is a profile; '' opens it empty. */
    code: string | null;
}

export const usePendingInvite = create<PendingInvite>(() => ({ code: null }));

export function enterInviteCode(typed: string): void {
    const code = tidyInviteCode(typed).slice(0, INVITE_CODE_LENGTH);
    usePendingInvite.setState({ code });
}
