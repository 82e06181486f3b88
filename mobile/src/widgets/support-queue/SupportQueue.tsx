import { SupportQueueRow } from '@entities/support-queue/SupportQueueRow';
import { RepliedRequests } from '@features/support-queue/RepliedRequests';
import type { SupportStatus } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import {
    useOpenSupportRequests,
    useRepliedSupportRequests,
} from '@shared/hooks/support-queue/use-open-support-requests';
import { useSupportQueue } from '@shared/hooks/support-queue/use-support-queue';
import { Chips, EmptyState, QueryList, Screen } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const STATUSES: SupportStatus[] = ['open', 'acknowledged', 'closed'];

interface SupportQueueProps {
    status: SupportStatus;
    onStatusChange: (status: SupportStatus) => void;
}

export function SupportQueue({ status, onStatusChange }: SupportQueueProps) {
    const { t } = useTranslation(['supportQueue', 'support']);
    const navigation = useNavigation();
    const query = useSupportQueue(status);
    const hasRepliedRequests = Boolean(useRepliedSupportRequests().data?.length);
    const openPage = useOpenSupportRequests().data;
    // The count is known only when one page holds every open request.
    const openCount = openPage?.nextCursor === null ? openPage.items.length || undefined : undefined;
    const options = STATUSES.map(value => ({
        value,
        label: t(`support:status.${value}`),
        count: value === 'open' ? openCount : undefined,
    }));

    return (
        <Screen
            title={t('title')}
            body="fixed"
            subheader={<Chips label={t('filterLabel')} options={options} value={status} onChange={onStatusChange} />}
        >
            <QueryList
                key={status}
                query={query}
                header={status === 'open' && hasRepliedRequests && <RepliedRequests />}
                renderItem={request => (
                    <SupportQueueRow
                        request={request}
                        onPress={() => navigation.navigate('SupportRequest', { requestId: request.id })}
                    />
                )}
                empty={
                    <EmptyState
                        illustration={status === 'open' ? 'allClear' : 'support'}
                        title={t(`empty.${status}.title`)}
                        message={t(`empty.${status}.message`)}
                    />
                }
            />
        </Screen>
    );
}
