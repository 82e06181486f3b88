import { CrisisLineList } from '@features/support/CrisisLineList';
import { useSession } from '@shared/hooks/session';
import { Banner } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** Shows the `endReason` of the previous session, and what became of its unsent items. */
export function SessionEndNotice() {
    const { t } = useTranslation('auth');
    const { endReason, unsentItemCount, erasedKinds } = useSession();
    const hasErasedRequest = erasedKinds.includes('supportRequest');
    return (
        <>
            {(hasErasedRequest || erasedKinds.includes('authorReply')) && (
                <>
                    <Banner
                        isAlert
                        tone="danger"
                        icon="alert-triangle"
                        title={t(`sessionEnd.unsentSupport.${hasErasedRequest ? 'title' : 'replyTitle'}`)}
                        message={t('sessionEnd.unsentSupport.message')}
                    />
                    <CrisisLineList hasTitle={false} />
                </>
            )}
            {erasedKinds.includes('incident') && (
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
