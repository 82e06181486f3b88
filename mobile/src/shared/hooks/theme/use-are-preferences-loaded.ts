import { usePreferenceStore } from '@shared/config/preference-store';
import { useSyncExternalStore } from 'react';

export function useArePreferencesLoaded(): boolean {
    return useSyncExternalStore(usePreferenceStore.persist.onFinishHydration, usePreferenceStore.persist.hasHydrated);
}
