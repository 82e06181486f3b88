import type { SupportStatus } from '@nookwell/contract';
import { Badge, type IconName, type StatusTone } from '@shared/ui';
import { useTranslation } from 'react-i18next';

const STATUS_APPEARANCES: Record<SupportStatus, { icon: IconName; tone: StatusTone }> = {
    open: { icon: 'clock', tone: 'neutral' },
    acknowledged: { icon: 'check-circle', tone: 'success' },
    closed: { icon: 'archive', tone: 'neutral' },
};

export function RequestStatusBadge({ status }: { status: SupportStatus }) {
    const { t } = useTranslation('support');
    return <Badge label={t(`status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}

export function UrgentBadge() {
    const { t } = useTranslation('support');
    return <Badge label={t('urgency.urgent')} tone="danger" icon="alert-octagon" />;
}
