import { RowAvatar } from '@entities/people/RowAvatar';
import type { SupportRequest } from '@nookwell/contract';
import { useFormatters } from '@shared/hooks/locale/use-formatters';
import { useCurrentTime } from '@shared/hooks/use-current-time';
import { getElapsedTime } from '@shared/lib/elapsed-time';
import { Row } from '@shared/ui';
import { useTranslation } from 'react-i18next';
import { RequestStatusBadge, UrgentBadge } from './RequestBadges';

function useAgeLabel(receivedAt: string): string {
    const { t } = useTranslation('supportQueue');
    const { formatShortDate } = useFormatters();
    const { unit, count } = getElapsedTime(receivedAt, useCurrentTime());
    if (count < 1) return t('age.now');
    return unit === 'days' ? formatShortDate(receivedAt) : t(`age.${unit}`, { count });
}

export function SupportQueueRow({ request, onPress }: { request: SupportRequest; onPress: () => void }) {
    const { t } = useTranslation(['supportQueue', 'support']);
    const name = request.person?.displayName ?? '';
    const summary = `${t(`support:category.${request.category}`)} · ${useAgeLabel(request.receivedAt)}`;
    const isUnclosed = request.status !== 'closed';
    const subtitleLines = [
        summary,
        request.authorRepliedAt && t('replies.awaiting'),
        isUnclosed && request.isExcess && t('excess.label'),
        isUnclosed && request.hasUndeliveredAlert && t('undelivered.title'),
    ];
    return (
        <Row
            title={name}
            subtitle={subtitleLines.filter(Boolean).join('\n')}
            leading={<RowAvatar name={name} />}
            trailing={
                isUnclosed && request.urgency === 'urgent' ? (
                    <UrgentBadge />
                ) : (
                    <RequestStatusBadge status={request.status} />
                )
            }
            hasChevron={false}
            onPress={onPress}
        />
    );
}
