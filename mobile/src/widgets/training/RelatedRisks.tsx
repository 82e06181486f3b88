import { WorkplaceRow } from '@entities/risk/WorkplaceRow';
import { sortWorkplaceItems } from '@nookwell/contract';
import { useLatestAssessment } from '@shared/hooks/assessment/use-assessment-state';
import { RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** The user's open risk items that link to a training item, each with its rank on My Workplace. */
export function RelatedRisks({ trainingId }: { trainingId: string }) {
    const { t } = useTranslation('training');
    const riskItems = useLatestAssessment().assessment?.riskItems ?? [];
    const openItems = sortWorkplaceItems(riskItems.filter(item => item.status === 'open'));
    const relatedItems = openItems.filter(item => item.trainingIds.includes(trainingId));
    if (relatedItems.length === 0) return null;
    return (
        <RowGroup title={t('relatedRisks')}>
            {relatedItems.map(item => (
                <WorkplaceRow key={item.id} item={item} rank={openItems.indexOf(item) + 1} />
            ))}
        </RowGroup>
    );
}
