import { AccessEventRow } from '@entities/privacy/AccessEventRow';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useAccessEvents } from '@shared/hooks/privacy/use-access-events';
import { EmptyState, Hint, QueryList, Screen, SectionHeading } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function AccessHistory() {
    const { t } = useTranslation('privacy');
    const { formatDay } = useFormatters();
    const query = useAccessEvents();
    const overviewHint = <Hint icon="info" text={t('access.overviews')} />;
    return (
        <Screen title={t('access.title')} body="fixed">
            <QueryList
                query={query}
                getSectionKey={event => formatDay(event.createdAt)}
                renderSectionHeader={event => <SectionHeading title={formatDay(event.createdAt)} />}
                renderItem={event => <AccessEventRow event={event} />}
                footer={Boolean(query.data?.length) && overviewHint}
                empty={
                    <EmptyState
                        illustration="privacy"
                        title={t('access.emptyTitle')}
                        message={t('access.emptyMessage')}
                    >
                        {overviewHint}
                    </EmptyState>
                }
            />
        </Screen>
    );
}
