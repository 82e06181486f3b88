import { SignalRow } from '@entities/signals/SignalRow';
import { useNavigation } from '@react-navigation/native';
import { useSignals } from '@shared/hooks/signals/use-signals';
import { Row, RowGroup, Skeleton } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const MAX_ROW_COUNT = 3;

/** The start of "May need support", for the Dashboard. After a failed refresh it never says that nobody is listed. */
export function SignalsCard() {
    const { t } = useTranslation('signals');
    const navigation = useNavigation();
    const { data: summaries = [], isPending, isError, hasNextPage, refetch } = useSignals(MAX_ROW_COUNT);
    const openList = () => navigation.navigate('Signals');
    if (isPending) return <Skeleton className="h-20" />;

    if (summaries.length === 0) {
        return (
            <RowGroup>
                <Row
                    icon={isError ? 'refresh-cw' : 'heart'}
                    title={t('title')}
                    subtitle={t(isError ? 'list.unavailable' : 'list.emptyTitle')}
                    onPress={isError ? refetch : openList}
                />
            </RowGroup>
        );
    }

    return (
        <RowGroup title={t('title')}>
            {summaries.map(summary => (
                <SignalRow
                    key={summary.person.id}
                    summary={summary}
                    onPress={() => navigation.navigate('SignalEntry', { userId: summary.person.id })}
                />
            ))}
            {hasNextPage && <Row title={t('list.seeAll')} onPress={openList} />}
            {isError && <Row icon="refresh-cw" title={t('list.unavailable')} hasChevron={false} onPress={refetch} />}
        </RowGroup>
    );
}
