import { useUnsentItems } from '@shared/hooks/offline-queue';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { signOut } from '@shared/lib/session/session';
import { Row } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function SignOutRow() {
    const { t } = useTranslation('settings');
    const requestConfirmation = useConfirmation();
    const unsentItems = useUnsentItems();

    function getWarning(): string {
        if (unsentItems.length === 0) return t('signOut.message');
        const warning = t('signOut.unsent', { count: unsentItems.length });
        return unsentItems.some(item => item.kind === 'supportRequest')
            ? `${t('signOut.unsentSupport')} ${warning}`
            : warning;
    }

    async function confirmSignOut() {
        const isConfirmed = await requestConfirmation({
            title: t('signOut.question'),
            message: getWarning(),
            confirmLabel: t(unsentItems.length > 0 ? 'signOut.confirmUnsent' : 'signOut.title'),
            isDestructive: unsentItems.length > 0,
        });
        if (isConfirmed) await signOut();
    }

    return <Row icon="log-out" title={t('signOut.title')} hasChevron={false} onPress={confirmSignOut} />;
}
