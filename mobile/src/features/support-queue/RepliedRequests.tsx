import { SupportQueueRow } from '@entities/support-queue/SupportQueueRow';
import { useNavigation } from '@react-navigation/native';
import { useRepliedSupportRequests } from '@shared/hooks/support-queue/use-open-support-requests';
import { Row, RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const MAX_ROW_COUNT = 3;

/** The acknowledged requests whose author wrote last. Renders nothing without one. */
export function RepliedRequests() {
    const { t } = useTranslation('supportQueue');
    const navigation = useNavigation();
    const requests = useRepliedSupportRequests().data ?? [];
    if (requests.length === 0) return null;

    return (
        <RowGroup>
            {requests.slice(0, MAX_ROW_COUNT).map(request => (
                <SupportQueueRow
                    key={request.id}
                    request={request}
                    onPress={() => navigation.navigate('SupportRequest', { requestId: request.id })}
                />
            ))}
            {requests.length > MAX_ROW_COUNT && (
                <Row
                    title={t('replies.seeAll', { totalCount: requests.length })}
                    onPress={() => navigation.navigate('SupportQueue', { status: 'acknowledged' })}
                />
            )}
        </RowGroup>
    );
}
