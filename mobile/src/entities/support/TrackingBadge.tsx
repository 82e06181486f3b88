import type { TrackingStatus } from '@shared/hooks/support/use-own-support-requests';
import { Badge, type IconName, type StatusTone } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const BADGE_STYLES: Record<TrackingStatus, { tone: StatusTone; icon: IconName }> = {
    sending: { tone: 'neutral', icon: 'send' },
    queued: { tone: 'warning', icon: 'wifi-off' },
    rejected: { tone: 'danger', icon: 'alert-circle' },
    sent: { tone: 'neutral', icon: 'send' },
    acknowledged: { tone: 'success', icon: 'check-circle' },
    closed: { tone: 'neutral', icon: 'archive' },
};

export function TrackingBadge({ status }: { status: TrackingStatus }) {
    const { t } = useTranslation('support');
    return <Badge label={t(`status.${status}`)} {...BADGE_STYLES[status]} />;
}
