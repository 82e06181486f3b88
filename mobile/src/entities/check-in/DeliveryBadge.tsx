import type { DeliveryStatus } from '@shared/lib/offline-queue/queue-item';
import { Badge } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const BADGE_STYLES = {
    sending: { tone: 'neutral', icon: 'send' },
    queued: { tone: 'warning', icon: 'wifi-off' },
    sent: { tone: 'success', icon: 'check' },
} as const;

export function DeliveryBadge({ status }: { status: Exclude<DeliveryStatus, 'rejected'> }) {
    const { t } = useTranslation('checkIn');
    return <Badge label={t(`status.${status}`)} {...BADGE_STYLES[status]} />;
}
