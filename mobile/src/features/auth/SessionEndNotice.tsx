import { CrisisLineList } from '@features/support/CrisisLineList';
import { useSession } from '@shared/hooks/session';
import { Banner } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** Shows the `endReason` of the previous session, and what became of its unsent items. */
export function SessionEndNotice() {
    const { t } = useTranslation('auth');
    const { endReason, unsentItemCount, hasErasedSupportRequest, hasErasedIncident } = useSession();
    return (
        <>
            {hasErasedSupportRequest && (
                <>
                    <Banner
                        isAlert
                        tone="danger"
                        icon="alert-triangle"
                        title={t('sessionEnd.unsentSupport.title')}
                        message={t('sessionEnd.unsentSupport.message')}
                    />
                    <CrisisLineList hasTitle={false} />
                </>
            )}
            {hasErasedIncident && (
                <Banner
                    isAlert
                    tone="danger"
                    icon="alert-triangle"
                    title={t('sessionEnd.unsentIncident.title')}
                    message={t('sessionEnd.unsentIncident.message')}
                />
            )}
            {endReason && (
                <Banner
                    isAlert
                    tone="warning"
                    icon="info"
                    title={t(`sessionEnd.${endReason}.title`)}
                    message={
                        unsentItemCount > 0
                            ? t('sessionEnd.unsent', { count: unsentItemCount })
                            : t(`sessionEnd.${endReason}.message`)
                    }
                />
            )}
        </>
    );
}
