import type { RiskRecord } from '@nookwell/contract';
import { useConfirmRisk } from '@shared/hooks/compliance/use-risk-records';
import { Button, Hint, MutationButton, showToast } from '@shared/ui';
import { useTranslation } from 'react-i18next';

interface RiskCheckButtonsProps {
    record: RiskRecord;
    resolvedAt: string;
    onReopen: () => void;
}

/** Any resolved risk item can be reopened, and a red one is confirmed once. */
export function RiskCheckButtons({ record, resolvedAt, onReopen }: RiskCheckButtonsProps) {
    const { t } = useTranslation('compliance');
    const mutation = useConfirmRisk(record.id);
    if (!record.canCheck) return <Hint text={t('check.ownRisk')} />;
    return (
        <>
            {record.colour === 'red' && !record.confirmedAt && (
                <MutationButton
                    mutation={mutation}
                    icon="check"
                    label={t('check.confirm')}
                    onPress={() =>
                        mutation.mutate({ resolvedAt }, { onSuccess: () => showToast(t('check.confirmedToast')) })
                    }
                />
            )}
            <Button size="small" variant="secondary" icon="rotate-ccw" label={t('check.reopen')} onPress={onReopen} />
        </>
    );
}
