import { WorkplaceRow } from '@entities/risk/WorkplaceRow';
import { sortWorkplaceItems } from '@nookwell/contract';
import { useLatestAssessment } from '@shared/hooks/assessment/use-assessment-state';
import { RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** The user's open risk items that link to a training item. */
export function RelatedRisks({ trainingId }: { trainingId: string }) {
    const { t } = useTranslation('training');
    const riskItems = useLatestAssessment().assessment?.riskItems ?? [];
    const relatedItems = riskItems.filter(item => item.status === 'open' && item.trainingIds.includes(trainingId));
    if (relatedItems.length === 0) return null;
    return (
        <RowGroup title={t('relatedRisks')}>
            {sortWorkplaceItems(relatedItems).map((item, index) => (
                <WorkplaceRow key={item.id} item={item} rank={index + 1} />
            ))}
        </RowGroup>
    );
}
