import { refreshMe } from '@shared/lib/session/membership';
import { showToast } from '@shared/ui';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from './session';

const POLL_INTERVAL_MS = 30_000;

/** Polls the administrator's scope, since a changed one alters most responses without an error, and announces it. */
export function useScopeUpdates(): void {
    const { t } = useTranslation('scopes');
    const { adminScope } = useMe().user;
    const announcedScope = useRef(adminScope);

    useEffect(() => {
        const timer = setInterval(() => void refreshMe(), POLL_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);

    useEffect(() => {
        if (announcedScope.current === adminScope) return;
        announcedScope.current = adminScope;
        showToast(t('changed', { scope: t(`name.${adminScope}`) }));
    }, [adminScope, t]);
}
