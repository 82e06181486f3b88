import { RETENTION_KINDS, usePeriodFormatter } from '@entities/privacy/retention-periods';
import { useRetentionPolicy } from '@shared/hooks/privacy/use-retention';
import { ErrorNotice, Row, RowGroup, SkeletonRows } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** States the organisation's retention periods to any member. */
export function RetentionRows() {
    const { t } = useTranslation('privacy');
    const formatPeriod = usePeriodFormatter();
    const { data: policy, error, refetch } = useRetentionPolicy();
    if (!policy) return error ? <ErrorNotice error={error} onRetry={refetch} /> : <SkeletonRows rowCount={3} />;

    return (
        <RowGroup footer={t('retention.memberFooter')}>
            {RETENTION_KINDS.map(({ name, field, icon }) => (
                <Row
                    key={name}
                    icon={icon}
                    title={t(`retention.${name}.ownTitle`)}
                    value={formatPeriod(policy[field])}
                />
            ))}
        </RowGroup>
    );
}
