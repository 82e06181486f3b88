import type { TrackedRequest, TrackingStatus } from '@shared/hooks/support/use-own-support-requests';
import { Badge, type IconName, type StatusTone } from '@shared/ui';
import { useTranslation } from 'react-i18next';

type BadgeStatus = TrackingStatus | 'newReply' | 'needsReaders';

const BADGE_STYLES: Record<BadgeStatus, { tone: StatusTone; icon: IconName }> = {
    sending: { tone: 'neutral', icon: 'send' },
    queued: { tone: 'warning', icon: 'wifi-off' },
    rejected: { tone: 'danger', icon: 'alert-circle' },
    sent: { tone: 'neutral', icon: 'send' },
    acknowledged: { tone: 'success', icon: 'check-circle' },
    closed: { tone: 'neutral', icon: 'archive' },
    newReply: { tone: 'success', icon: 'message-circle' },
    needsReaders: { tone: 'warning', icon: 'alert-triangle' },
};

/** What the author most needs to know about a request, in one badge. */
export function getBadgeStatus({ status, isUnread, needsReaders }: TrackedRequest): BadgeStatus {
    if (needsReaders) return 'needsReaders';
    return isUnread && status !== 'closed' ? 'newReply' : status;
}

export function TrackingBadge({ status }: { status: BadgeStatus }) {
    const { t } = useTranslation('support');
    return <Badge label={t(`status.${status}`)} {...BADGE_STYLES[status]} />;
}
