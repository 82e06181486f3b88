import { EmptyState } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function NoOpenRisks() {
    const { t } = useTranslation('reports');
    return <EmptyState illustration="allClear" title={t('risks.emptyTitle')} message={t('risks.emptyMessage')} />;
}
