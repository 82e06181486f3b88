import { SupportQueueRow } from '@entities/support-queue/SupportQueueRow';
import type { SupportRequest } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { useAnnouncement } from '@shared/lib/accessibility';
import { getElapsedTime } from '@shared/lib/elapsed-time';
import { Banner, Row, RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const MAX_ROW_COUNT = 3;

function UrgentBanner({
    oldestRequest,
    count,
    onPress,
}: {
    oldestRequest: SupportRequest;
    count: number;
    onPress: () => void;
}) {
    const { t } = useTranslation('dashboard');
    const { formatElapsedTime } = useFormatters();
    const elapsedTime = getElapsedTime(oldestRequest.createdAt, useCurrentTime());
    const title = t('urgent.title', { count });
    // The message changes every minute, so only the title is announced.
    useAnnouncement(title);
    const message =
        elapsedTime.count < 1
            ? t('urgent.justArrived')
            : t('urgent.waiting', { duration: formatElapsedTime(elapsedTime) });
    return <Banner tone="urgent" icon="alert-octagon" title={title} message={message} onPress={onPress} />;
}

interface OpenRequestsProps {
    /** Urgent first, then longest waiting first. */
    requests: SupportRequest[];
}

export function OpenRequests({ requests }: OpenRequestsProps) {
    const { t } = useTranslation('dashboard');
    const navigation = useNavigation();
    const urgentRequests = requests.filter(request => request.urgency === 'urgent');
    const [oldestUrgentRequest] = urgentRequests;
    const openQueue = () => navigation.navigate('SupportQueue', { status: 'open' });
    const openRequest = ({ id }: SupportRequest) => navigation.navigate('SupportRequest', { requestId: id });

    return (
        <>
            {oldestUrgentRequest && (
                <UrgentBanner
                    oldestRequest={oldestUrgentRequest}
                    count={urgentRequests.length}
                    onPress={() => openRequest(oldestUrgentRequest)}
                />
            )}
            <RowGroup>
                {requests.length === 0 && (
                    <Row
                        icon="life-buoy"
                        title={t('requests.emptyTitle')}
                        subtitle={t('requests.emptyMessage')}
                        onPress={openQueue}
                    />
                )}
                {requests.slice(0, MAX_ROW_COUNT).map(request => (
                    <SupportQueueRow key={request.id} request={request} onPress={() => openRequest(request)} />
                ))}
                {requests.length > MAX_ROW_COUNT && <Row title={t('requests.seeAll')} onPress={openQueue} />}
            </RowGroup>
        </>
    );
}
