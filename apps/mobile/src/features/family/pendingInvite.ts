import { create } from 'zustand';

interface PendingInvite {
    /** Opens the join screen once there is a profile; '' opens it empty. */
    code: string | null;
}

export const usePendingInvite = create<PendingInvite>(() => ({ code: null }));
