import { AccessEventRow } from '@entities/privacy/AccessEventRow';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useAccessEvents } from '@shared/hooks/privacy/use-access-events';
import { EmptyState, QueryList, Screen, SectionHeading, Text } from '@shared/ui';
import { useTranslation } from 'react-i18next';

export function AccessHistory() {
    const { t } = useTranslation('privacy');
    const { formatDay } = useFormatters();
    const query = useAccessEvents();
    return (
        <Screen title={t('access.title')} body="fixed">
            <QueryList
                query={query}
                header={
                    query.data?.length ? (
                        <Text variant="caption" tone="muted">
                            {t('access.scope')}
                        </Text>
                    ) : undefined
                }
                getSectionKey={event => formatDay(event.createdAt)}
                renderSectionHeader={event => <SectionHeading title={formatDay(event.createdAt)} />}
                renderItem={event => <AccessEventRow event={event} />}
                empty={<EmptyState illustration="privacy" title={t('access.emptyTitle')} message={t('access.scope')} />}
            />
        </Screen>
    );
}
