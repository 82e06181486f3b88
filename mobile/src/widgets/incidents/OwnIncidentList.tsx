import { DetailList } from '@entities/incidents/DetailList';
import { FollowUpDetails } from '@entities/incidents/FollowUpDetails';
import { IncidentCard } from '@entities/incidents/IncidentCard';
import { TrackingBadge } from '@entities/support/TrackingBadge';
import { RejectedItemActions } from '@features/outbox/RejectedItemActions';
import type { Incident } from '@nookwell/contract';
import { useOwnIncidents } from '@shared/hooks/incidents/use-incidents';
import { getDeliveryStatus, type QueueItem } from '@shared/lib/offline-queue/queue-item';
import { Badge, EmptyState, Hint, QueryList, Screen } from '@shared/ui';
import { useTranslation } from 'react-i18next';

function PendingCard({ item }: { item: QueueItem<'incident'> }) {
    return (
        <IncidentCard report={item.request.body} badge={<TrackingBadge status={getDeliveryStatus(item)} />}>
            {item.status === 'rejected' && <RejectedItemActions item={item} />}
        </IncidentCard>
    );
}

function StoredCard({ incident }: { incident: Incident }) {
    const { t } = useTranslation('incidents');
    const badge = incident.followedUpAt ? (
        <Badge tone="success" icon="check-circle" label={t('own.followedUp')} />
    ) : (
        <Badge icon="archive" label={t('own.recorded')} />
    );
    return (
        <IncidentCard report={incident} badge={badge}>
            {!incident.isSelfReported && <DetailList details={[[t('fields.recorder'), incident.recorderName]]} />}
            {incident.followedUpAt ? <FollowUpDetails incident={incident} /> : null}
        </IncidentCard>
    );
}

export function OwnIncidentList() {
    const { t } = useTranslation('incidents');
    const { query, pendingItems } = useOwnIncidents();
    const items: (QueueItem<'incident'> | Incident)[] = [...pendingItems, ...(query.data ?? [])];

    return (
        <Screen title={t('own.title')} body="fixed">
            <QueryList
                query={query}
                items={items}
                layout="cards"
                keyExtractor={item => ('id' in item ? item.id : item.targetId)}
                renderItem={item => ('id' in item ? <StoredCard incident={item} /> : <PendingCard item={item} />)}
                footer={items.length > 0 && <Hint icon="archive" text={t('report.retention')} />}
                empty={<EmptyState illustration="allClear" title={t('own.emptyTitle')} message={t('own.empty')} />}
            />
        </Screen>
    );
}
