import { useLanguage } from '@shared/hooks/locale/use-language';
import { useIsOnline } from '@shared/hooks/network';
import { useSessionStore } from '@shared/lib/session/session-store';
import { useEffect } from 'react';
import { useUpdateProfile } from './use-account-mutations';

/** Keeps the language of the member's e-mails equal to the app's. A failed update is repeated on reconnect. */
export function useMailLanguageSync(): void {
    const language = useLanguage();
    const isOnline = useIsOnline();
    const userId = useSessionStore(state => state.me?.user.id);
    const { mutate } = useUpdateProfile();

    // The stored language is not a dependency: two phones in different languages would overwrite it in an infinite loop.
    useEffect(() => {
        if (isOnline && userId && useSessionStore.getState().me?.user.language !== language) mutate({ language });
    }, [isOnline, language, mutate, userId]);
}
