import type { RiskRecord } from '@nookwell/contract';
import { useConfirmRisk } from '@shared/hooks/compliance/use-risk-records';
import { useErrorMessage } from '@shared/hooks/errors/use-error-message';
import { Button, Hint, showToast } from '@shared/ui';
import { useTranslation } from 'react-i18next';

interface RiskCheckButtonsProps {
    record: RiskRecord;
    resolvedAt: string;
    onReopen: () => void;
}

/** Any resolved risk item can be reopened, and a red one is confirmed once. */
export function RiskCheckButtons({ record, resolvedAt, onReopen }: RiskCheckButtonsProps) {
    const { t } = useTranslation('compliance');
    const getErrorMessage = useErrorMessage();
    const { mutateAsync, isPending } = useConfirmRisk(record.id);
    if (!record.canCheck) return <Hint text={t('check.ownRisk')} />;

    /** An error is a toast, because the refetch that follows it can unmount these buttons. */
    async function confirmFix() {
        try {
            await mutateAsync({ resolvedAt });
            showToast(t('check.confirmedToast'));
        } catch (error) {
            showToast(getErrorMessage(error), 'danger');
        }
    }

    return (
        <>
            {record.colour === 'red' && !record.confirmedAt && (
                <Button icon="check" label={t('check.confirm')} isLoading={isPending} onPress={confirmFix} />
            )}
            <Button size="small" variant="secondary" icon="rotate-ccw" label={t('check.reopen')} onPress={onReopen} />
        </>
    );
}
