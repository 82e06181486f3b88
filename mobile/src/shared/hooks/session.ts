import { hasRole, type Membership } from '@nookwell/contract';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSessionStore } from '@shared/lib/session/session-store';

export function useSession() {
    return useSessionStore(
        useShallow(({ status, endReason, unsentItemCount }) => ({ status, endReason, unsentItemCount }))
    );
}

/** The signed-in user and their organisation, for screens that only members reach. */
export function useMe(): Membership {
    const currentMe = useSessionStore(state => state.me);
    // A screen can render once more between the end of the session and its own removal.
    const [initialMe] = useState(currentMe);
    const me = currentMe ?? initialMe;
    if (!me) throw new Error('useMe was called without a signed-in member');
    return me;
}

export function useIsAdministrator(): boolean {
    return hasRole(useMe().user.role, 'admin');
}
