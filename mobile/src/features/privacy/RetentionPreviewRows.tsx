import { RETENTION_KINDS } from '@entities/privacy/retention-periods';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import type { useRetentionPreview } from '@shared/hooks/privacy/use-retention';
import { ErrorNotice, Row, RowGroup, SkeletonRows } from '@shared/ui';
import { useTranslation } from 'react-i18next';

/** One row for each period that is set. */
export function RetentionPreviewRows({ query }: { query: ReturnType<typeof useRetentionPreview> }) {
    const { t } = useTranslation('privacy');
    const { formatDate } = useFormatters();
    const preview = query.data;
    if (!preview) {
        return query.error ? (
            <ErrorNotice error={query.error} onRetry={query.refetch} />
        ) : (
            <SkeletonRows rowCount={2} />
        );
    }

    const rows = RETENTION_KINDS.flatMap(({ name }) => {
        const records = preview[name];
        if (!records) return [];
        return (
            <Row
                key={name}
                icon="trash-2"
                title={t(`retention.${name}.count`, { count: records.count })}
                subtitle={t(`retention.${name}.cutoff`, { date: formatDate(records.cutoffDate) })}
            />
        );
    });
    return (
        <RowGroup>
            {rows.length > 0 ? rows : <Row icon="check-circle" title={t('retention.nothingDeleted')} />}
        </RowGroup>
    );
}
