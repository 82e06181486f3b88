import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { EmptyState } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** Replaces the review of a day before `cutoffDate`, which would list everyone as not checked in. */
export function DeletedDayNotice({ cutoffDate }: { cutoffDate: string }) {
    const { t } = useTranslation('privacy');
    const { formatDate } = useFormatters();
    return (
        <EmptyState
            illustration="privacy"
            title={t('retention.deletedDayTitle')}
            message={t('retention.deletedDayMessage', { date: formatDate(cutoffDate) })}
        />
    );
}
