import { useSession } from '@shared/hooks/session';
import { Banner } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** Shows the `endReason` of the previous session. */
export function SessionEndNotice() {
    const { t } = useTranslation('auth');
    const { endReason, unsentItemCount } = useSession();
    if (!endReason) return null;
    return (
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
    );
}
