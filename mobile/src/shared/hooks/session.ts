import { hasRole, hasScope, type Language, type Membership, type RequiredScope } from '@nookwell/contract';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSessionStore } from '@shared/lib/session/session-store';

import { usePendingItems } from './offline-queue';

export function useSession() {
    return useSessionStore(
        useShallow(({ status, endReason, unsentItemCount, erasedKinds }) => ({
            status,
            endReason,
            unsentItemCount,
            erasedKinds,
        }))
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

export function useHasScope(requiredScope: RequiredScope): boolean {
    return hasScope(useMe().user, requiredScope);
}

/** `user.muteReminder`, or the change to it that is still in the offline queue. */
export function useIsReminderMuted(): boolean {
    const { user } = useMe();
    const meUpdatedAt = useSessionStore(state => state.meUpdatedAt);
    const [pendingItem] = usePendingItems('reminderMute', meUpdatedAt);
    return pendingItem?.request.body.muteReminder ?? user.muteReminder;
}

/** `user.displayName`, or the change to it that is still in the offline queue. */
export function useDisplayName(): string {
    const { user } = useMe();
    const meUpdatedAt = useSessionStore(state => state.meUpdatedAt);
    const [pendingItem] = usePendingItems('nameChange', meUpdatedAt);
    return pendingItem?.request.body.displayName ?? user.displayName;
}

/** `user.language`, or the change to it that is still in the offline queue. */
export function useMailLanguage(): Language {
    const { user } = useMe();
    const meUpdatedAt = useSessionStore(state => state.meUpdatedAt);
    const [pendingItem] = usePendingItems('languageChange', meUpdatedAt);
    return pendingItem?.request.body.language ?? user.language;
}
