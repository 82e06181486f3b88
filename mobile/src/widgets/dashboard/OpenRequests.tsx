import { SupportQueueRow } from '@entities/support-queue/SupportQueueRow';
import { RepliedRequests } from '@features/support-queue/RepliedRequests';
import { MAX_PAGE_SIZE, type SupportRequest } from '@nookwell/contract';
import { useNavigation } from '@react-navigation/native';
import { useDashboard } from '@shared/hooks/dashboard/use-dashboard';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useRepliedSupportRequests } from '@shared/hooks/support-queue/use-open-support-requests';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { useAnnouncement } from '@shared/lib/accessibility';
import { getElapsedTime } from '@shared/lib/elapsed-time';
import { Banner, Row, RowGroup } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const MAX_ROW_COUNT = 3;

interface UrgentBannerProps {
    /** Undefined when every urgent request is on a later page of the queue. */
    receivedAt: string | undefined;
    count: number;
    onPress: () => void;
}

function UrgentBanner({ receivedAt, count, onPress }: UrgentBannerProps) {
    const { t } = useTranslation('dashboard');
    const { formatElapsedTime } = useFormatters();
    const now = useCurrentTime();
    const title = t('urgent.title', { count });
    // The message changes every minute, so only the title is announced.
    useAnnouncement(title);

    function formatWaitingTime(startTime: string): string {
        const elapsedTime = getElapsedTime(startTime, now);
        if (elapsedTime.count < 1) return t('urgent.justArrived');
        return t('urgent.waiting', { duration: formatElapsedTime(elapsedTime) });
    }

    const message = receivedAt && formatWaitingTime(receivedAt);
    return <Banner tone="urgent" icon="alert-octagon" title={title} message={message} onPress={onPress} />;
}

interface OpenRequestsProps {
    /** The first page of the open queue. */
    requests: SupportRequest[];
}

export function OpenRequests({ requests }: OpenRequestsProps) {
    const { t } = useTranslation('dashboard');
    const navigation = useNavigation();
    const urgentRequests = requests.filter(request => request.urgency === 'urgent');
    const [firstUrgentRequest] = urgentRequests;
    const totalUrgentCount = useDashboard().data?.openUrgentRequestCount ?? 0;
    // The page is polled more often than the figures, so they count only when it is full.
    const urgentCount = Math.max(urgentRequests.length, requests.length === MAX_PAGE_SIZE ? totalUrgentCount : 0);
    const hasRepliedRequests = Boolean(useRepliedSupportRequests().data?.length);
    const openQueue = () => navigation.navigate('SupportQueue', { status: 'open' });
    const openRequest = ({ id }: SupportRequest) => navigation.navigate('SupportRequest', { requestId: id });

    // "No open requests" would be false comfort above an unanswered message.
    if (requests.length === 0 && hasRepliedRequests) return <RepliedRequests />;

    return (
        <>
            {urgentCount > 0 && (
                <UrgentBanner
                    receivedAt={firstUrgentRequest?.receivedAt}
                    count={urgentCount}
                    onPress={() => (firstUrgentRequest ? openRequest(firstUrgentRequest) : openQueue())}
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
            <RepliedRequests />
        </>
    );
}
