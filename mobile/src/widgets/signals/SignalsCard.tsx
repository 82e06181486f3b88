import { useNavigation } from '@react-navigation/native';
import { useSignals } from '@shared/hooks/signals/use-signals';
import { Badge, Row, RowGroup, Skeleton } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const MAX_NAME_COUNT = 3;

/** "May need support" in one row, for the Dashboard. After a failed refresh it never says that nobody is listed. */
export function SignalsCard() {
    const { t } = useTranslation('signals');
    const navigation = useNavigation();
    const { data: summaries = [], isPending, isError, hasNextPage, refetch } = useSignals(MAX_NAME_COUNT);
    if (isPending) return <Skeleton className="h-20" />;
    const onlySummary = summaries.length === 1 ? summaries[0] : undefined;

    function describePeople(): string {
        const names = summaries.map(({ person }) => person.displayName).join(', ');
        if (onlySummary) return [names, ...onlySummary.kinds.map(kind => t(`kind.${kind}`))].join(' · ');
        return hasNextPage ? `${names}, …` : names || t('list.emptyTitle');
    }

    function openSignals() {
        if (onlySummary) navigation.navigate('SignalEntry', { userId: onlySummary.person.id });
        else navigation.navigate('Signals');
    }

    if (isError && summaries.length === 0) {
        return (
            <RowGroup>
                <Row icon="refresh-cw" title={t('title')} subtitle={t('list.unavailable')} onPress={refetch} />
            </RowGroup>
        );
    }
    return (
        <RowGroup>
            <Row
                icon={summaries.length === 0 ? 'heart' : undefined}
                title={t('title')}
                subtitle={describePeople()}
                leading={<Badge tone="warning" label={`${summaries.length}${hasNextPage ? '+' : ''}`} />}
                onPress={openSignals}
            />
            {isError && <Row icon="refresh-cw" title={t('list.unavailable')} hasChevron={false} onPress={refetch} />}
        </RowGroup>
    );
}
