import type { SupportRequest } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { Card, Icon, Text, type IconName } from '@shared/ui';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RequestStatusBadge, UrgentBadge } from './RequestBadges';

/** A longer gap between `createdAt` and `receivedAt` means that the request waited in the author's offline queue. */
const DELAYED_RECEIPT_MINUTES = 2;

function EventLine({ icon, label, timestamp }: { icon: IconName; label: string; timestamp: string | null }) {
    const { formatDateTime } = useFormatters();
    if (!timestamp) return null;
    return (
        <View accessible className="flex-row items-center gap-2.5">
            <Icon name={icon} size={16} tone="muted" />
            <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
                <Text variant="caption" className="shrink">
                    {label}
                </Text>
                <Text variant="caption" tone="muted">
                    {formatDateTime(timestamp)}
                </Text>
            </View>
        </View>
    );
}

export function RequestSummary({ request }: { request: SupportRequest }) {
    const { t } = useTranslation(['supportQueue', 'support']);
    const isDelayed = differenceInMinutes(request.receivedAt, request.createdAt) >= DELAYED_RECEIPT_MINUTES;
    const name = request.acknowledgedByName;
    return (
        <Card className="gap-3">
            <View className="flex-row flex-wrap gap-1.5">
                {request.urgency === 'urgent' && <UrgentBadge />}
                <RequestStatusBadge status={request.status} />
            </View>
            <Text variant="subheading">{t(`support:category.${request.category}`)}</Text>
            <Text selectable tone={request.message ? 'default' : 'muted'}>
                {request.message ?? t('request.noMessage')}
            </Text>
            <View className="my-1 h-px bg-muted" />
            <EventLine icon="send" label={t('request.sent')} timestamp={request.createdAt} />
            {isDelayed && <EventLine icon="inbox" label={t('request.received')} timestamp={request.receivedAt} />}
            <EventLine
                icon="check"
                label={name ? t('request.acknowledgedBy', { name }) : t('request.acknowledged')}
                timestamp={request.acknowledgedAt}
            />
            <EventLine
                icon="archive"
                label={
                    request.closedByName ? t('request.closedBy', { name: request.closedByName }) : t('request.closed')
                }
                timestamp={request.closedAt}
            />
        </Card>
    );
}
