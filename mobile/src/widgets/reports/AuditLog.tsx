import { AuditEventRow } from '@entities/reports/AuditEventRow';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useAuditEvents } from '@shared/hooks/reports/use-reports';
import { EmptyState, QueryList, Screen, SectionHeading } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function AuditLog() {
    const { t } = useTranslation('reports');
    const { formatDay } = useFormatters();
    const query = useAuditEvents();
    return (
        <Screen title={t('audit.title')} body="fixed">
            <QueryList
                query={query}
                getSectionKey={event => formatDay(event.createdAt)}
                renderSectionHeader={event => <SectionHeading title={formatDay(event.createdAt)} />}
                renderItem={event => <AuditEventRow event={event} />}
                empty={
                    <EmptyState
                        illustration="history"
                        title={t('audit.emptyTitle')}
                        message={t('audit.emptyMessage')}
                    />
                }
            />
        </Screen>
    );
}
