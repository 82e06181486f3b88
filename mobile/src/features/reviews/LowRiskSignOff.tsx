import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { useLowRiskReviews, useSignOffLowRisk } from '@shared/hooks/reviews/use-reviews';
import { useConfirmation } from '@shared/hooks/use-confirmation';
import { triggerSuccessHaptic } from '@shared/lib/haptics';
import { Banner, Button, ErrorNotice, showToast } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** Signs off exactly the assessments that it counted. Renders nothing without any. */
export function LowRiskSignOff() {
    const { t } = useTranslation('reviews');
    const requestConfirmation = useConfirmation();
    const getErrorMessage = useErrorMessage();
    const { data, error, refetch } = useLowRiskReviews();
    const { mutateAsync, isPending } = useSignOffLowRisk();
    if (!data) return <ErrorNotice error={error} onRetry={refetch} />;
    const { assessmentIds } = data;
    const count = assessmentIds.length;
    if (count === 0) return null;

    async function handlePress() {
        const isConfirmed = await requestConfirmation({
            title: t('lowRisk.confirmTitle', { count }),
            message: t('lowRisk.confirmMessage'),
            confirmLabel: t('lowRisk.confirm'),
        });
        if (!isConfirmed) return;
        try {
            const { signedCount } = await mutateAsync(assessmentIds);
            triggerSuccessHaptic();
            showToast(signedCount > 0 ? t('lowRisk.done', { count: signedCount }) : t('lowRisk.nothingLeft'));
        } catch (signOffError) {
            showToast(getErrorMessage(signOffError), 'danger');
        }
    }

    return (
        <Banner tone="success" icon="check-circle" title={t('lowRisk.title', { count })} message={t('lowRisk.message')}>
            <Button size="small" label={t('lowRisk.action')} isLoading={isPending} onPress={handlePress} />
        </Banner>
    );
}
