import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToOnlineState = (listener: () => void) => onlineManager.subscribe(listener);
const getIsOnline = () => onlineManager.isOnline();

export function useIsOnline(): boolean {
    return useSyncExternalStore(subscribeToOnlineState, getIsOnline);
}
