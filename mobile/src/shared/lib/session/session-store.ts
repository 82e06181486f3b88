import type { Membership } from '@nookwell/contract';
import { create } from 'zustand';

export interface SessionState {
    /**
     * `verified` is a session without an organisation. `unavailable` is a session whose user could be read neither
     * from storage nor from the API.
     */
    status: 'loading' | 'signedOut' | 'verified' | 'member' | 'unavailable';
    token: string | null;
    me: Membership | null;
    /** When `me` was requested, in milliseconds since the epoch; 0 when it comes from storage. */
    meUpdatedAt: number;
    /** Why the server ended the previous session. */
    endReason: 'expired' | 'removed' | null;
    /** How many items wait on the phone for the user whose session expired. */
    unsentItemCount: number;
    hasJustJoined: boolean;
}

export const SIGNED_OUT_STATE: SessionState = {
    status: 'signedOut',
    token: null,
    me: null,
    meUpdatedAt: 0,
    endReason: null,
    unsentItemCount: 0,
    hasJustJoined: false,
};

export const useSessionStore = create<SessionState>(() => ({ ...SIGNED_OUT_STATE, status: 'loading' }));
