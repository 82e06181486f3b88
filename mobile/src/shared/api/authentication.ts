import { useSessionStore } from '@shared/lib/session/session-store';

import { ApiError } from './errors';

const rejectionListeners = new Set<(error: ApiError) => void>();

export function getSessionToken(): string | null {
    return useSessionStore.getState().token;
}

/** Calls `listener` when the API responds with 401 or 403 to a request that carried the current session's token. */
export function addTokenRejectionListener(listener: (error: ApiError) => void): void {
    rejectionListeners.add(listener);
}

export function reportTokenRejection(token: string, error: Error): void {
    const isRejection = error instanceof ApiError && (error.status === 401 || error.status === 403);
    if (isRejection && token === getSessionToken()) rejectionListeners.forEach(listener => listener(error));
}
